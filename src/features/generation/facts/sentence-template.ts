import { compact, dropRightWhile, maxBy, takeRightWhile, takeWhile } from 'es-toolkit';

import { ARTICLES } from '@/features/generation/language/word-lists';

/** The lowercase text that parallel sentences share around their two slots. */
export type Template = { opening: string; link: string; ending: string };

/** Fewer sentences may share their wording by chance. */
const MIN_PARALLEL_COUNT = 3;

/** Returns the template of `text` that fits most of `neighbors`, among those that `isUsable` accepts. */
export function findTemplate(
  text: string,
  neighbors: readonly string[],
  isUsable: (template: Template) => boolean,
): Template | null {
  const countFits = (template: Template): number =>
    neighbors.filter((neighbor) => findValueRange(neighbor, template)).length;
  const templates = compact(neighbors.map((neighbor) => deriveTemplate(text, neighbor))).filter(
    isUsable,
  );
  const template = maxBy(templates, countFits);
  return template && countFits(template) >= MIN_PARALLEL_COUNT ? template : null;
}

/** Returns the offsets of the second slot of `template` in `text`, or null where it does not fit. */
export function findValueRange(
  text: string,
  { opening, link, ending }: Template,
): { start: number; end: number } | null {
  const lowercaseText = text.toLowerCase();
  const linkStart = lowercaseText.indexOf(link, opening.length);
  const [start, end] = [linkStart + link.length, text.length - ending.length];
  const fits =
    linkStart > 0 &&
    start < end &&
    lowercaseText.startsWith(opening) &&
    lowercaseText.endsWith(ending);
  return fits ? { start, end } : null;
}

function deriveTemplate(text: string, otherText: string): Template | null {
  const words = text.toLowerCase().split(' ');
  const otherWords = otherText.toLowerCase().split(' ');
  const opening = takeWhile(words, (word, index) => word === otherWords[index]);
  const ending = takeRightWhile(
    words,
    (word, index) => word === otherWords.at(index - words.length),
  );

  // Each slot holds at least one word.
  const listInnerWords = (allWords: string[]): string[] =>
    allWords.slice(opening.length + 1, -ending.length - 1);
  const otherInnerWords = listInnerWords(otherWords);
  const isShared = (word: string): boolean => otherInnerWords.includes(word);
  const linkedWords = dropRightWhile(
    listInnerWords(words),
    (word) => !isShared(word) || ARTICLES.has(word),
  );
  const link = takeRightWhile(linkedWords, isShared);
  if (link.length === 0) return null;

  return {
    opening: [...opening, ''].join(' '),
    link: ` ${link.join(' ')} `,
    ending: ['', ...ending].join(' '),
  };
}
