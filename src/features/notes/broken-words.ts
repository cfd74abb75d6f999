import { collectVocabulary, hasBreakHyphen } from '@/features/extraction/cleanup/join-lines';

/** Not the dash after a lone term, nor the hyphen of "short-" before "and long-term". */
const LINE_END_HYPHEN =
  /-\n(?<=.{30}\n)(?<=([A-Za-zÀ-ÿ]{2,40})-\n)(?!(?:and|or|to) )(?=([a-zß-ÿ]{2,40}))/g;

/** Replaces each hyphen that only a line break put into a word with a soft hyphen. */
export function markBrokenWords(text: string): string {
  if (text.search(LINE_END_HYPHEN) < 0) return text;

  const vocabulary = collectVocabulary([[text]]);
  return text.replace(LINE_END_HYPHEN, (match, head: string, tail: string) =>
    hasBreakHyphen(`${head}-`, tail, vocabulary) ? '\u00AD\n' : match,
  );
}
