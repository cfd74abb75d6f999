import { getAdHocLabelPenalty } from '@/features/generation/facts/ad-hoc-label';
import { isCleanText } from '@/features/generation/facts/clean-text';
import { DEFINITION_GROUP } from '@/features/generation/facts/converse';
import { describesWholeList } from '@/features/generation/facts/entry-list';
import type { Fact } from '@/features/generation/facts/fact';
import { isIncidentalNumber } from '@/features/generation/facts/incidental-number';
import { isMainSubject, type NotesProfile } from '@/features/generation/facts/notes-profile';
import { rateDescription } from '@/features/generation/facts/rate-description';
import { getWordingPenalty } from '@/features/generation/facts/rough-wording';
import { isCommonWord, isMostly } from '@/features/generation/language/lexicon';
import { countWords } from '@/features/generation/language/text';
import { isAssumption } from '@/features/generation/outline/disputed-statements';

/** A fact that scores less is never asked. */
export const MIN_FACT_SCORE = 3;

const MAX_UNPENALIZED_WORD_COUNT = 20;
/** Only English sentences can be shortened, so other languages get more room. */
const MAX_CLUE_WORD_COUNTS = { english: 32, other: 36 };
const PENALTY_PER_EXTRA_WORD = 0.15;
const INCIDENTAL_NUMBER_PENALTY = 4;
/** A few words seldom define a term without the lines around them. */
const MIN_FULL_DEFINITION_WORD_COUNT = 8;
const BRIEF_DEFINITION_PENALTY = 1;

/** The other questions of the round name the main subject, and so give it away. */
const MAIN_SUBJECT_PENALTY = 2.5;
/** In a list of facts, the number is the point of a brief sentence. */
const LISTED_QUANTITY_BONUS = 2;
const MAX_BRIEF_FACT_WORD_COUNT = 11;
const BARE_ADJECTIVE_PENALTY = 2.5;

/** Adjusts a pattern's score by what only the notes as a whole can show. */
export function scoreFact(fact: Fact, profile: NotesProfile): number {
  const wordCount = countWords(fact.clue);
  const { language } = profile.vocabulary;
  const maxWordCount = MAX_CLUE_WORD_COUNTS[language.isEnglish ? 'english' : 'other'];
  if (fact.score <= 0 || fact.clueStems.length === 0 || wordCount > maxWordCount) return 0;

  if (describesWholeList(fact) || (fact.isLastResort && !profile.isShortFactList)) return 0;
  if (fact.specificity === 'descriptive' && isAssumption(fact.sentence.node)) return 0;

  const isBriefDefinition =
    !profile.isFactList &&
    fact.converse?.group === DEFINITION_GROUP &&
    wordCount < MIN_FULL_DEFINITION_WORD_COUNT;
  const score =
    fact.score -
    Math.max(0, wordCount - MAX_UNPENALIZED_WORD_COUNT) * PENALTY_PER_EXTRA_WORD +
    (fact.specificity === 'descriptive' ? rateDescription(fact, profile) : 0) -
    (isMainSubject(fact, profile) ? MAIN_SUBJECT_PENALTY : 0) +
    (profile.isFactList && fact.term.kind === 'quantity' && wordCount <= MAX_BRIEF_FACT_WORD_COUNT
      ? LISTED_QUANTITY_BONUS
      : 0) -
    (isIncidentalNumber(fact, profile) ? INCIDENTAL_NUMBER_PENALTY : 0) -
    (isBriefDefinition ? BRIEF_DEFINITION_PENALTY : 0) -
    (isBareAdjectiveLabel(fact) ? BARE_ADJECTIVE_PENALTY : 0) -
    getAdHocLabelPenalty(fact, profile.vocabulary);
  if (score < MIN_FACT_SCORE || !isCleanText(fact.clue, language)) return 0;
  return score - (language.isEnglish ? getWordingPenalty(fact.clue) : 0);
}

/** A label such as "Mild" or "Primary" leaves its noun to the page. */
function isBareAdjectiveLabel(fact: Fact): boolean {
  const labels = fact.entry ? [fact, ...(fact.claim?.choice?.counterparts ?? [])] : [];
  return labels.some(({ term: { text } }) => isMostly(text, 'adjective') && isCommonWord(text));
}
