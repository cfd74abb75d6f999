import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { listAbbreviations } from '@/features/generation/language/acronyms';
import { getPhraseKey } from '@/features/generation/language/text';
import { createTerm } from '@/features/generation/terms/create-term';
import { isRepeatedPhrase, type Vocabulary } from '@/features/generation/terms/vocabulary';

export const ABBREVIATION_POOL = 'abbreviations';

const SCORE = 6;
const PASSING_SCORE = 4.6;
const MIN_ACRONYM_LENGTH = 3;

/** "random access memory (RAM)". */
export const matchAbbreviation: FactPattern = ({ text }, vocabulary) =>
  listAbbreviations(text).map(({ acronym, expansion }): FactMatch => ({
    term: { ...createTerm(expansion, vocabulary, { isLabel: true }), kind: 'concept', aliases: [] },
    clue: acronym,
    question: `What does ${acronym} stand for?`,
    frame: null,
    specificity: 'unique',
    score: isInUse(acronym, vocabulary) ? SCORE : PASSING_SCORE,
    pool: ABBREVIATION_POOL,
  }));

/** Two letters are often the writer's own shorthand. */
function isInUse(acronym: string, vocabulary: Vocabulary): boolean {
  return (
    acronym.length >= MIN_ACRONYM_LENGTH && isRepeatedPhrase(vocabulary, getPhraseKey(acronym))
  );
}
