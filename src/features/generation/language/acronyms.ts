import { isAcronym, isContentWord } from '@/features/generation/language/text';

type Abbreviation = { acronym: string; expansion: string };

const ACRONYM_IN_BRACKETS = /\(([A-Z][A-Za-z]{0,5}[A-Z])s?\)/g;
const ACRONYM_BEFORE_EXPANSION = /\b([A-Z]{2,7})(?: ?\(| [-–—=] |: | stands for |, )(?:the )?/g;
const MAX_EXPANSION_WORD_COUNT = 8;

/** Finds "central processing unit (CPU)", "CPU (central processing unit)" and "CPU = central …". */
export function listAbbreviations(text: string): Abbreviation[] {
  if (!/[A-Z][a-z]?[A-Z]/.test(text)) return [];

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
    const expansion = phrases
      .map((words) => words.join(' '))
      .find((entry) => hasInitials(entry, acronym));
    return expansion ? [{ acronym, expansion }] : [];
  });
}

export function hasInitials(phrase: string, acronym: string): boolean {
  if (phrase.charAt(0).toUpperCase() !== acronym.charAt(0).toUpperCase()) return false;

  const words = phrase.split(/[ -]/);
  const spellsAcronym = (parts: string[]): boolean =>
    parts
      .map((part) => (parts.length > 1 && isAcronym(part) ? part : part.charAt(0)))
      .join('')
      .toUpperCase() === acronym.toUpperCase();
  return spellsAcronym(words) || spellsAcronym(words.filter(isContentWord));
}
