import type { NoteSentence } from '@/features/generation/analyze-notes';
import { measureInformation } from '@/features/generation/facts/clue-information';
import { isEventVerb } from '@/features/generation/facts/event-verbs';
import type { Fact } from '@/features/generation/facts/fact';
import { getImportance, type Importance } from '@/features/generation/facts/importance';
import type { NotesProfile } from '@/features/generation/facts/notes-profile';
import { removeLeadingArticle } from '@/features/generation/language/articles';
import { getPhraseKey } from '@/features/generation/language/text';
import { isNoun, isOneOf, isPluralNoun } from '@/features/generation/language/word';
import { ARTICLES } from '@/features/generation/language/word-lists';
import { listYears } from '@/features/generation/terms/dates';
import { isProperName } from '@/features/generation/terms/term';
import { isBackReference } from '@/features/generation/terms/vague-terms';

type Setting = 'factList' | 'bullet' | 'prose';

const IMPORTANCE_SCORES: Record<'prose' | 'factList', Record<Importance, number>> = {
  prose: { key: 1, technical: 0.3, recurring: -1.2, pervasive: -2.2, incidental: -4 },
  factList: { key: 0.8, technical: 0.2, recurring: 0, pervasive: -0.5, incidental: 0 },
};
/** How much a clue must say, in the units of `measureInformation`. */
const MIN_INFORMATION: Record<Setting, number> = { factList: 2, bullet: 3, prose: 4 };
const MIN_CLAIM_INFORMATION = 3;
const MIN_ROLE_INFORMATION = 1.25;
const MIN_LAST_RESORT_INFORMATION = 1;
const PENALTY_PER_MISSING_WORD = 2;
const EXCLUSIVE_BONUS = 1.5;
const ANECDOTE_PENALTY = 4;
const TELEGRAPHIC_PENALTY = 1.5;
const EXAMPLE_OPENING = /^(?:For (?:example|instance)|(?:Now )?(?:Imagine|Suppose|Consider|Say)) /i;
const EXAMPLE_SENTENCE_COUNT = 3;
const IDEA_OR_RECORD =
  /\b(?:argu|believ|defin|demonstrat|formulat|hypothesi[sz])(?:ed|es)\b|\b(?:led|the first \w+|(?:showed|suggested) that)\b|“/;
/** This can be said of most events of a period. */
const APPRAISAL = /\b(?:mark|represent|signall?)ed an? (?:\w+ )?(?:change|era|point|shift)\b/;
const PRICE_OR_STATISTIC = /[$£€]\d|\d%.* \d{4}/;

/** A description is worth asking when its term matters and its clue says enough to identify it. */
export function rateDescription(fact: Fact, profile: NotesProfile): number {
  const setting = getSetting(fact, profile);
  const importance = getImportanceInContext(fact, profile);
  // A claim that is asked whole shows its term, so the rest of it need not identify the term.
  const minInformation = Math.min(
    MIN_INFORMATION[setting],
    fact.claim ? MIN_CLAIM_INFORMATION : Infinity,
    fact.isLastResort ? MIN_LAST_RESORT_INFORMATION : Infinity,
    fact.isRole ? MIN_ROLE_INFORMATION : Infinity,
  );
  const missingInformation = minInformation - measureInformation(fact, profile);
  const scores = IMPORTANCE_SCORES[profile.isFactList ? 'factList' : 'prose'];
  return (
    scores[importance] +
    (setting === 'factList' && fact.isExclusive ? EXCLUSIVE_BONUS : 0) -
    Math.max(0, missingInformation) * PENALTY_PER_MISSING_WORD -
    (APPRAISAL.test(fact.clue) || (setting !== 'factList' && isAnecdote(fact))
      ? ANECDOTE_PENALTY
      : 0) -
    (setting === 'bullet' && isTelegraphic(fact) ? TELEGRAPHIC_PENALTY : 0)
  );
}

function getSetting({ sentence }: Fact, { isFactList }: NotesProfile): Setting {
  if (isFactList) return 'factList';
  return sentence.node.kind === 'listItem' ? 'bullet' : 'prose';
}

function getImportanceInContext(fact: Fact, profile: NotesProfile): Importance {
  const { term, clue, sentence } = fact;
  const importance = getImportance(term, profile);
  // Where or to whom a dated event happened is worth knowing, however rarely the name recurs.
  const isDatedName = isProperName(term) && listYears(clue).length > 0;
  if (importance === 'incidental' && isDatedName) return 'technical';
  if (isBackReference(term) && !profile.isFactList) return 'incidental';
  if (term.article !== 'the') return importance;

  // "The market price" recurs because a worked example follows it, not because it is a term.
  if (importance === 'recurring' && getSetting(fact, profile) === 'prose') return 'incidental';
  const isInferred = importance === 'recurring' || importance === 'technical';
  return isInferred && continuesExample(sentence) ? 'incidental' : importance;
}

function continuesExample({ node, index }: NoteSentence): boolean {
  return node.sentences
    .slice(Math.max(0, index - EXAMPLE_SENTENCE_COUNT), index)
    .some(({ text }) => EXAMPLE_OPENING.test(text.replace(',', '')));
}

/** A teacher asks what a person is known for, and not what happened to them or what things cost. */
function isAnecdote({ term, clue, entry, sentence }: Fact): boolean {
  if (PRICE_OR_STATISTIC.test(clue)) return true;
  if (term.kind !== 'person' || entry) return false;
  return (
    !IDEA_OR_RECORD.test(clue) &&
    !sentence.words.some((word) => word.tag === 'VERB' && isEventVerb(word.text))
  );
}

/** True for "Skipper sends distress signal", whose articles a question would lack too. */
function isTelegraphic({ isRemark, sentence: { words } }: Fact): boolean {
  const lastWord = words.at(-1);
  const endsInSingular = isNoun(lastWord) && !isPluralNoun(lastWord?.text ?? '');
  return !isRemark && endsInSingular && !words.some((word) => isOneOf(word, ARTICLES));
}

/** The sentence that opens a section on its subject says what matters most about it. */
export function isTopicSentence({ term, isAboutTerm, sentence: { node, index } }: Fact): boolean {
  const heading = node.previous?.kind === 'heading' ? node.previous : null;
  if (!heading?.label || index > 0 || !isAboutTerm) return false;
  return heading.label
    .split(/ ?[()]/)
    .some((name) => getPhraseKey(removeLeadingArticle(name)) === term.key);
}
