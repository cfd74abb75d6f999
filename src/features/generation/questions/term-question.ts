import type { Fact } from '@/features/generation/facts/fact';
import { capitalizeText, isCapitalized } from '@/features/generation/language/text';
import { attributeToNotes, mayFitOtherTerm } from '@/features/generation/questions/attribution';
import {
  createChoiceQuestion,
  type WrongOption,
} from '@/features/generation/questions/choice-question';
import type { Distractor } from '@/features/generation/questions/distractors';
import type { FactIndex } from '@/features/generation/questions/fact-index';
import { isDistinctive } from '@/features/generation/questions/shared-trait';
import { findTopic } from '@/features/generation/questions/topic';
import {
  addArticle,
  explainDistractor,
  formatPrompt,
  matchCase,
  neutralizeArticle,
} from '@/features/generation/questions/wording';
import { findSurname } from '@/features/generation/terms/name-lists';
import type { Term } from '@/features/generation/terms/term';
import { isBothOption, listCollectiveOptions } from '@/features/questions/collective-options';
import type { QuestionDraft } from '@/types/question';

const PLURAL_QUESTION = /^What (?:are|were) /;
const SUBJECT_POSITION = /(?:^|, )$/;
const NUMBERLESS_VERB = /^ (?:can|\w+ed) /;

/** Words a multiple-choice question that offers the fact's term and one to three `distractors`. */
export function createTermQuestion(
  fact: Fact,
  distractors: readonly Distractor[],
  index: FactIndex,
): QuestionDraft {
  const { vocabulary } = index;
  // Where the options need different articles, each brings its own into the gap.
  const hasOwnArticles =
    !fact.question && distractors.some(({ term }) => !fitsArticle(term, fact.term));
  const isSurnameAnswer =
    fact.term.kind === 'person' && vocabulary.surnames.has(fact.term.text.toLowerCase());
  const formatOption = (term: Term): string => {
    if (isSurnameAnswer && term.kind === 'person')
      return capitalizeText(findSurname(term.text) ?? term.midSentenceText);
    const text = hasOwnArticles ? term.midSentenceText : matchCase(term, fact.term);
    return capitalizeText(addArticle(hasOwnArticles ? term.article : '', text));
  };
  // The notes say nothing of a sister term that they lack, so they do not rule it out.
  const mayFitSupplement = !isDistinctive(fact) && distractors.some(({ fact: source }) => !source);
  const question = formatPrompt(fact, hasOwnArticles ? '' : fact.term.article) ?? '';

  return createChoiceQuestion(fact, {
    topic: findTopic(fact, [fact.term], vocabulary),
    prompt:
      mayFitSupplement || mayFitOtherTerm(fact, index) ? attributeToNotes(question) : question,
    answer: formatOption(fact.term),
    wrongOptions: [
      ...distractors.map(({ term, fact: source }) => ({
        option: formatOption(term),
        explanation: source && explainDistractor(source),
      })),
      ...explainCollectiveOptions(fact.term, distractors),
    ],
  });
}

/** What the notes say of the other term shows why "Both" is wrong. */
function explainCollectiveOptions(answer: Term, distractors: readonly Distractor[]): WrongOption[] {
  const terms = [answer, ...distractors.map(({ term }) => term)];
  const formatName = (term: Term): string => capitalizeText(matchCase(term, answer));
  const otherFact = distractors[0]?.fact;
  const texts = terms.map(({ midSentenceText }) => midSentenceText);
  // A capital on one term alone would single it out.
  return listCollectiveOptions(texts.some(isCapitalized) ? terms.map(formatName) : texts).map(
    (option) => ({
      option,
      explanation: otherFact && isBothOption(option) ? explainDistractor(otherFact) : null,
    }),
  );
}

/** Tells whether the prompt's grammar shows if the answer is singular or plural. */
export function showsNumber({ question, frame }: Fact): boolean {
  if (question) return PLURAL_QUESTION.test(question);
  const isSubjectGap = SUBJECT_POSITION.test(frame?.before ?? '');
  return isSubjectGap && !NUMBERLESS_VERB.test(frame?.after ?? '');
}

export function fitsArticle(term: Term, answer: Term): boolean {
  if (term.kind === 'modifier') return true;
  if (term.kind === 'concept') {
    const areBothCountable = term.isPlural
      ? answer.isPlural
      : term.article !== '' && answer.article !== '';
    if (answer.article === 'the' || areBothCountable) return true;
  }
  return neutralizeArticle(term.article) === neutralizeArticle(answer.article);
}
