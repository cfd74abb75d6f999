import { isCleanText } from '@/features/generation/facts/clean-text';
import type { Fact } from '@/features/generation/facts/fact';
import {
  getImportance,
  mentionsKeyTerm,
  type Importance,
  type NotesProfile,
} from '@/features/generation/facts/notes-profile';
import { getSubjectWords } from '@/features/generation/language/clause';
import { countWords, isAcronym } from '@/features/generation/language/text';
import { isOneOf, joinWords } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { listYears } from '@/features/generation/terms/dates';
import { isNumericTerm, isProperName } from '@/features/generation/terms/term';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

/** A fact that scores less is never asked. */
export const MIN_FACT_SCORE = 3;

const MAX_UNPENALIZED_WORD_COUNT = 18;
/** Only English sentences can be shortened, so other languages get more room. */
const MAX_CLUE_WORD_COUNTS = { english: 27, other: 36 };
const PENALTY_PER_EXTRA_WORD = 0.15;
const MIN_CLUE_STEM_COUNTS = { factList: 2, bullet: 3, prose: 4 };
const PENALTY_PER_MISSING_STEM = 2;
const INCIDENTAL_NUMBER_PENALTY = 4;
const AD_HOC_LABEL_PENALTY = 5.5;
const MIN_LIST_ENTRY_COUNT = 2;
const PROPERTY_VERBS = createWordSet('is are has have contain contains consist consists equals');

const IMPORTANCE_SCORES: Record<'prose' | 'factList', Record<Importance, number>> = {
  prose: { key: 1, recurring: -0.3, pervasive: -2.2, incidental: -4 },
  factList: { key: 0.8, recurring: 0, pervasive: -1.5, incidental: 0 },
};

/** Adjusts a pattern's score by what only the notes as a whole can show. */
export function scoreFact(fact: Fact, profile: NotesProfile): number {
  const wordCount = countWords(fact.clue);
  const { language } = profile.vocabulary;
  const maxWordCount = MAX_CLUE_WORD_COUNTS[language.isEnglish ? 'english' : 'other'];
  if (fact.score <= 0 || fact.clueStems.length === 0 || wordCount > maxWordCount) return 0;

  const score =
    fact.score -
    Math.max(0, wordCount - MAX_UNPENALIZED_WORD_COUNT) * PENALTY_PER_EXTRA_WORD +
    (fact.specificity === 'descriptive' ? rateDescription(fact, profile) : 0) -
    (isIncidentalNumber(fact, profile) ? INCIDENTAL_NUMBER_PENALTY : 0) -
    (hasAdHocLabel(fact, profile.vocabulary) ? AD_HOC_LABEL_PENALTY : 0);
  return score >= MIN_FACT_SCORE && isCleanText(fact.clue, language) ? score : 0;
}

/** A description is worth asking when its term matters and its clue says enough to identify it. */
function rateDescription({ term, clue, clueStems, sentence }: Fact, profile: NotesProfile): number {
  const setting = sentence.node.kind === 'listItem' ? 'bullet' : 'prose';
  const minStemCount = MIN_CLUE_STEM_COUNTS[profile.isFactList ? 'factList' : setting];
  const missingStemCount = Math.max(0, minStemCount - clueStems.length);
  const scores = IMPORTANCE_SCORES[profile.isFactList ? 'factList' : 'prose'];
  // Where or to whom a dated event happened is worth knowing, however rarely the name recurs.
  const isInDatedEvent = isProperName(term) && listYears(clue).length > 0;
  const importance = isInDatedEvent ? 'key' : getImportance(term, profile);
  // "The market price" recurs because a worked example follows it, not because it is a term.
  const isRunningExample =
    importance === 'recurring' &&
    term.article === 'the' &&
    setting === 'prose' &&
    !isAcronym(term.text);
  return (
    scores[isRunningExample ? 'incidental' : importance] -
    missingStemCount * PENALTY_PER_MISSING_STEM
  );
}

/** Prose is full of numbers from examples and anecdotes. Those that matter belong to a key term. */
function isIncidentalNumber({ term, sentence, frame }: Fact, profile: NotesProfile): boolean {
  const isCutFromProse = frame?.takesArticle && sentence.words.length > 0 && !profile.isFactList;
  if (!isNumericTerm(term) || !isCutFromProse) return false;

  const clause = sentence.clauses.find(({ words }) => joinWords(words).includes(term.text));
  if (!clause) return true;

  const subject = getSubjectWords(clause);
  if (term.kind === 'quantity')
    return !isOneOf(clause.verb, PROPERTY_VERBS) || !mentionsKeyTerm(subject, profile);

  // "The company" leaves the reader asking which, whatever else the sentence names.
  const hasUnnamedSubject = /^(?:[Tt]he|[Aa]n?) [^A-Z]*$/.test(joinWords(subject));
  return !mentionsKeyTerm(hasUnnamedSubject ? subject : clause.words, profile);
}

/** "Bad luck: storms hit twice" labels a thought. A term recurs, or stands beside other entries. */
function hasAdHocLabel(
  { isRemark, term, sentence: { node } }: Fact,
  vocabulary: Vocabulary,
): boolean {
  if (!isRemark || node.labelKey !== term.key || !/ [a-z]+$/.test(term.text)) return false;

  const siblings = node.parent?.children ?? [node.previous, node, node.next];
  const entryCount = siblings.filter((other) => other?.label && other.label !== other.text).length;
  return (
    entryCount < Math.max(MIN_LIST_ENTRY_COUNT, siblings.length / 2) &&
    listMentions(vocabulary, term.key).length === 1
  );
}
