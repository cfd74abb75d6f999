import { mapValues } from 'es-toolkit';

import { measureInformation } from '@/features/generation/facts/clue-information';
import type { NotesProfile } from '@/features/generation/facts/notes-profile';
import { isContentWord, splitWords } from '@/features/generation/language/text';
import { FINITE_AUXILIARIES, RELATIVE_WORDS } from '@/features/generation/language/word-lists';
import type { Candidate } from '@/features/generation/questions/candidate';
import { isUnknownWord } from '@/features/generation/questions/misspelling';
import { getShare, type Signals } from '@/features/generation/ranking/signals/signals';
import { isNumericTerm } from '@/features/generation/terms/term';

const WORDINGS = {
  hasArticle: /\b(?:an?|the)\b/i,
  hasPronoun: /\b(?:he|him|it|she|them|they)\b/i,
  hasFillerWord:
    /\b(?:different|essential|good|great|just|key|many|part|role|several|significant|various|very|vital)\b/,
  hasLoneLetter: /(?:^| )[B-HJ-Zb-z](?: |$)/,
  hasOpenComparison: /\b(?:better|fewer|further|greater|higher|less|lower|more)\b(?!.*than)/,
  hasInnerFullStop: /\. /,
};
const PAST_AUXILIARY = /\b(?:had|was|were)\b/;
const NAME = /^[A-Z][a-z]/;
const MAX_INFORMATION = 8;
const MAX_NAME_COUNT = 3;

/** Measures the wording that the learner reads. */
export function measureClue({ fact, question }: Candidate, profile: NotesProfile): Signals {
  const words = splitWords(fact.clue);
  const contentWords = words.filter(isContentWord);
  const names = words.slice(1).filter((word) => NAME.test(word));
  const information = question.type === 'short' ? measureInformation(fact, profile) : 0;

  return {
    ...mapValues(WORDINGS, (pattern) => pattern.test(fact.clue)),
    shortAnswerInformation: Math.min(information, MAX_INFORMATION),
    contentWordShare: getShare(words, isContentWord),
    nameCount: Math.min(names.length, MAX_NAME_COUNT),
    isNumberOfNamedThing: isNumericTerm(fact.term) && names.length > 0,
    hasDefinedTerm: fact.clueStems.some((stem) => profile.definedKeys.has(stem)),
    hasUnknownWord: contentWords.some(isUnknownWord),
    isInPastTense: PAST_AUXILIARY.test(question.prompt),
    isDefinedBySentence: fact.specificity !== 'descriptive' && hasMainClause(words),
  };
}

/** True for "the hull is wide", but not for "a hull that is wide". */
function hasMainClause(words: readonly string[]): boolean {
  const marker = words.find(
    (word) => FINITE_AUXILIARIES.has(word) || RELATIVE_WORDS.has(word.toLowerCase()),
  );
  return FINITE_AUXILIARIES.has(marker ?? '');
}
