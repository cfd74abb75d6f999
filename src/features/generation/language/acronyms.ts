import { removeLeadingArticle } from '@/features/generation/language/articles';
import { isKnownWord } from '@/features/generation/language/lexicon';
import { isAcronym, isContentWord, splitWords } from '@/features/generation/language/text';

type Abbreviation = { acronym: string; expansion: string };

const ACRONYM_IN_BRACKETS = /\(([A-Z][A-Za-z]{0,5}[A-Z])s?\)/g;
const ACRONYM_BEFORE_EXPANSION = /\b([A-Z]{2,7})(?: ?\(| [-–—=] |: | stands for |, )(?:the )?/g;
/** The numeral of "iron(III)" is no acronym. */
const ATTACHED_NUMERAL = /(?<=[a-z])\([IVX]+\)/g;
/** These give an initial only where no phrase spells the acronym without them. */
const MINOR_PARTS = / and(?= )|(?<=\b(?:anti|co|multi|non|pre|re|semi|sub))-/gi;
const LINKING_WORD = /^(?:an?|and|of|or|the)$/i;
const MAX_EXPANSION_WORD_COUNT = 8;
const MIN_COMPOUND_PART_LENGTH = 3;
/** Two initials follow each other by chance in many sentences. */
const MIN_DISTINCTIVE_ACRONYM_LENGTH = 3;

/** Finds "central processing unit (CPU)", "CPU (central processing unit)" and "CPU = central …". */
export function listAbbreviations(sentence: string): Abbreviation[] {
  if (!/[A-Z][a-z]?[A-Z]/.test(sentence)) return [];

  const text = sentence.replace(ATTACHED_NUMERAL, '');
  const trailing = [...text.matchAll(ACRONYM_IN_BRACKETS)].map((match) => {
    const words = text.slice(0, match.index).trim().split(' ').slice(-MAX_EXPANSION_WORD_COUNT);
    return { acronym: match[1] ?? '', phrases: words.map((_, index) => words.slice(-index - 1)) };
  });
  const leading = [...text.matchAll(ACRONYM_BEFORE_EXPANSION)].map((match) => {
    const [phrase = ''] = text.slice(match.index + match[0].length).split(/[().,;:]/, 1);
    const words = phrase.split(' ', MAX_EXPANSION_WORD_COUNT);
    return { acronym: match[1] ?? '', phrases: words.map((_, index) => words.slice(0, index + 1)) };
  });
  return [...trailing, ...leading].flatMap(({ acronym, phrases }) => {
    const candidates = phrases
      .filter(([firstWord = '']) => !LINKING_WORD.test(firstWord))
      .map((words) => words.join(' '));
    const expansion =
      candidates.find((phrase) => spellsAcronym(phrase.replace(MINOR_PARTS, ''), acronym)) ??
      candidates.find((phrase) => spellsAcronym(phrase, acronym)) ??
      candidates.find(
        (phrase) => text.includes(`${phrase} (${acronym})`) && hasInnerInitial(phrase, acronym),
      );
    return expansion ? [{ acronym, expansion }] : [];
  });
}

/** Ignores articles, and a last word that the acronym omits: "Very High Frequency radio" and "VHF". */
export function hasInitials(phrase: string, acronym: string): boolean {
  const name = removeLeadingArticle(phrase);
  const letters = removeLeadingArticle(acronym);
  if (spellsAcronym(phrase, letters) || spellsAcronym(name, letters)) return true;
  return isDistinctiveAcronym(letters) && spellsAcronym(name.replace(/ \S+$/, ''), letters);
}

function isDistinctiveAcronym(text: string): boolean {
  return isAcronym(text) && text.length >= MIN_DISTINCTIVE_ACRONYM_LENGTH;
}

function spellsAcronym(phrase: string, acronym: string): boolean {
  if (phrase.charAt(0).toUpperCase() !== acronym.charAt(0).toUpperCase()) return false;

  const words = phrase.split(/[ -]/);
  return words.length > 1 && countSpellingWords(words, acronym.toUpperCase()) === words.length;
}

/** True for "ribonucleic acid" and "RNA": one of three letters is from inside one of two words. */
function hasInnerInitial(phrase: string, acronym: string): boolean {
  const [first = '', second = '', ...otherWords] = phrase.toUpperCase().split(' ');
  const [start = '', middle = '', end = ''] = acronym;
  if (acronym.length !== 3 || otherWords.length > 0 || !first.startsWith(start)) return false;
  return (
    (first.includes(middle, 1) && second.startsWith(end)) ||
    (second.startsWith(middle) && endsInWordWithInitial(second, end))
  );
}

/** True for "GATEWAY" and "W". Any other inner letter more likely stands for a word that is left out. */
function endsInWordWithInitial(compound: string, initial: string): boolean {
  return [...compound.slice(0, 1 - MIN_COMPOUND_PART_LENGTH)].some(
    (letter, index) =>
      index > 0 && letter === initial && isKnownWord(compound.slice(index).toLowerCase()),
  );
}

/** Tells whether `text` spells `acronym` out, as "estimated time of arrival" does "ETA". */
export function containsExpansion(text: string, acronym: string): boolean {
  if (!isDistinctiveAcronym(acronym)) return false;

  const words = splitWords(text);
  return words.some(
    (word, index) =>
      isContentWord(word) && countSpellingWords(words.slice(index), acronym) !== null,
  );
}

/** Returns how many of the leading `words` spell `letters`. A function word may be passed over. */
function countSpellingWords(
  [word, ...otherWords]: readonly string[],
  letters: string,
): number | null {
  if (letters === '') return 0;
  if (!word) return null;

  const initials =
    isAcronym(word) && letters.startsWith(word) ? word : word.charAt(0).toUpperCase();
  const countIfUsed = letters.startsWith(initials)
    ? countSpellingWords(otherWords, letters.slice(initials.length))
    : null;
  const count =
    countIfUsed ?? (isContentWord(word) ? null : countSpellingWords(otherWords, letters));
  return count === null ? null : count + 1;
}
