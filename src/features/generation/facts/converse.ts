import type { Converse, Fact } from '@/features/generation/facts/fact';
import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { switchNumber } from '@/features/generation/language/direct-question';
import { capitalizeText, quoteText } from '@/features/generation/language/text';
import { isPastVerb } from '@/features/generation/language/verb-forms';
import { joinWords } from '@/features/generation/language/word';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { CLOZE_GAP } from '@/features/questions/question-format';

export const DEFINITION_GROUP = 'definitions';
export const PREDICATE_GROUP = 'predicates';

/** These are said of a word, and so stand out among what is said of things. */
const NAMING_PREDICATE = /^(?:\w+ (?:also )?(?:called|known as)|stands for) /;
const CLASSIFICATION = /^is an? |^are [a-z]+s$/;

/** Asks which of four noun phrases is the meaning of `term`. */
export function askForDefinition(term: Term, definition: string): Converse {
  if (isProperName(term)) return askForDescription(term, definition);
  return {
    question: `What is meant by ${quoteText(term.midSentenceText)}?`,
    text: definition,
    group: DEFINITION_GROUP,
  };
}

/** Asks which of four remarks the notes make about `term`. */
export function askForDescription(term: Term, description: string): Converse {
  const name = term.kind === 'person' ? term.midSentenceText : quoteText(term.text);
  return {
    question: `Which of these describes ${name}?`,
    text: description,
    group: `descriptions of a ${term.kind}`,
  };
}

/** Asks which of four predicates completes the subject of `clause`. */
export function askForPredicate(clause: Clause, { isPlural }: Term): Converse | undefined {
  const { words, subject, verb } = clause;
  const text = joinWords(words.slice(subject.end));
  if (subject.start > 0 || NAMING_PREDICATE.test(text)) return undefined;
  return {
    question: `${capitalizeText(joinWords(getSubjectWords(clause)))} ${CLOZE_GAP}.`,
    text,
    isPast: isPastVerb(verb),
    textForOtherNumber: switchNumber(clause, isPlural) ?? undefined,
    group: PREDICATE_GROUP,
  };
}

/** True for "A sloop is a yacht". */
export function isClassification({ converse }: Fact): boolean {
  return converse?.group === PREDICATE_GROUP && CLASSIFICATION.test(converse.text);
}
