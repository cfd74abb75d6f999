import { lowerFirst } from 'es-toolkit';

import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { hasTrait, isKnownWord } from '@/features/generation/language/lexicon';
import { isAcronym, isTitleCase } from '@/features/generation/language/text';
import { isFiniteVerb } from '@/features/generation/language/verb-forms';
import {
  hasTag,
  isNoun,
  isOneOf,
  joinWords,
  matchPhrase,
  type Word,
} from '@/features/generation/language/word';
import { createWordSet, MONTHS } from '@/features/generation/language/word-lists';

export type Referent = 'he' | 'she' | 'it' | 'they';

/** A third-person pronoun in the subject of a clause. */
export type Pronoun = { word: Word; referent: Referent; isPossessive: boolean };

export const PERSONAL_PRONOUNS = createWordSet('he her him his she');
export const PLURAL_PRONOUNS = createWordSet('their them they');
export const PRONOUNS = new Set([...PERSONAL_PRONOUNS, ...PLURAL_PRONOUNS, 'it', 'its']);

const REFERENTS_BY_PRONOUN = new Map<string, Referent>([
  ['he', 'he'],
  ['his', 'he'],
  ['she', 'she'],
  ['her', 'she'],
  ['it', 'it'],
  ['its', 'it'],
  ['they', 'they'],
  ['their', 'they'],
]);
const COMMA: Word = { text: ',', lowercase: ',', tag: 'PUNCT', hasLeadingSpace: false };
/** The "it" of "It is the duty of the mate to …" stands for what follows. */
const EXTRAPOSITION =
  /^it is (?:.*\b(?:duty|job|responsibility|role|task)\b.* to|\w+(?<!ed|lar|al) (?:for \w+ to|to|that)) /i;

/** Reads "She …", "Her crew …" or "Most of her crew …", where it refers to an earlier sentence. */
export function readSubjectPronoun(clause: Clause): Pronoun | null {
  const subject = getSubjectWords(clause);
  const word = subject[subject[1]?.text === 'of' && !isNoun(subject[0]) ? 2 : 0];
  const referent = word && REFERENTS_BY_PRONOUN.get(word.lowercase);
  if (!referent) return null;

  const isPossessive = word.lowercase !== referent;
  if (!isPossessive && subject.length > 1) return null;
  if (EXTRAPOSITION.test(joinWords(clause.words.slice(clause.subject.start)))) return null;
  return mayReferToOpening(referent, clause) ? null : { word, referent, isPossessive };
}

/** Puts `name` in the position of `pronoun`: "Her crew" becomes "Ellen MacArthur's crew". */
export function replacePronoun(
  words: readonly Word[],
  pronoun: Pronoun,
  name: readonly Word[],
): Word[] {
  const opensSentence = words[0] === pronoun.word && name[0]?.tag !== 'DET';
  const replacement = name.map((word, index): Word => {
    const text =
      index === 0 && !opensSentence && !keepsCapital(word, name)
        ? lowerFirst(word.text)
        : word.text;
    const spacedWord = { ...word, text, hasLeadingSpace: true };
    return pronoun.isPossessive && index === name.length - 1
      ? makePossessive(spacedWord, pronoun)
      : spacedWord;
  });
  // Without a comma, "With Amundsen he …" would give one long name.
  const needsComma = hasTag(words[words.indexOf(pronoun.word) - 1], 'NOUN', 'PROPN', 'PRON', 'ADV');
  return words.flatMap((word) =>
    word === pronoun.word ? [...(needsComma ? [COMMA] : []), ...replacement] : word,
  );
}

export function isPersonalReferent(referent: Referent): boolean {
  return referent === 'he' || referent === 'she';
}

/** In "When the tide turns, it …", the pronoun may mean a noun of the opening. A date is none. */
function mayReferToOpening(referent: Referent, { words, subject }: Clause): boolean {
  const opening = words.slice(0, subject.start);
  if (isPersonalReferent(referent) && !opening.some(isFiniteVerb))
    return matchPhrase(words, 0, ['according to']) !== null;
  return opening.some((word) => isNoun(word) && !isOneOf(word, MONTHS));
}

/** The capital of a word that opened its sentence may be only that. */
function keepsCapital({ text, tag }: Word, name: readonly Word[]): boolean {
  if (tag === 'DET') return false;
  const canBeName = hasTrait(text, 'personName') || hasTrait(text, 'placeName');
  return canBeName || !isKnownWord(text) || isAcronym(text) || isTitleCase(joinWords(name));
}

function makePossessive(word: Word, { referent }: Pronoun): Word {
  const suffix = referent === 'they' && word.text.endsWith('s') ? "'" : "'s";
  return { ...word, text: word.text + suffix, lowercase: word.lowercase + suffix, tag: 'ADJ' };
}
