import { sumBy, uniq } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';
import type { NotesProfile } from '@/features/generation/facts/notes-profile';
import { getStem, isAcronym, isContentWord, splitWords } from '@/features/generation/language/text';
import { isRareWord } from '@/features/generation/terms/technical-terms';
import { isSpecificWord } from '@/features/generation/terms/vague-terms';

const EVERYDAY_WORD_WEIGHT = 0.75;
const VAGUE_WORD_WEIGHT = 0.25;

/** Counts the words of the clue, of which a rare one, an acronym or a defined term counts in full. */
export function measureInformation({ clue, clueStems }: Fact, profile: NotesProfile): number {
  if (profile.isFactList || !profile.vocabulary.language.isEnglish) return clueStems.length;

  return sumBy(uniq(splitWords(clue).filter(isContentWord)), (word) => {
    if (!isSpecificWord(word.toLowerCase())) return VAGUE_WORD_WEIGHT;
    const isInformative =
      isRareWord(word) || isAcronym(word) || profile.definedKeys.has(getStem(word));
    return isInformative ? 1 : EVERYDAY_WORD_WEIGHT;
  });
}
