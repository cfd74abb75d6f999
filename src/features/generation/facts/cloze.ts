import { clamp } from 'es-toolkit';

import type { FactMatch } from '@/features/generation/facts/fact';
import { capitalizeText, trimFinalPunctuation } from '@/features/generation/language/text';
import { isNoun, joinWords, type Word, type WordRange } from '@/features/generation/language/word';
import type { Term } from '@/features/generation/terms/term';
import type { TextRange } from '@/features/notes/note-structure';

type Cloze = Pick<FactMatch, 'clue' | 'frame' | 'question'>;

/** Cuts `gap` out of an English clause. */
export function cutWords(words: readonly Word[], gap: WordRange): Cloze {
  return cutText(joinWords(words), findTextRange(words, gap));
}

/** Returns where the words of `range` are in `joinWords(words)`. */
export function findTextRange(words: readonly Word[], range: WordRange): TextRange {
  const end = joinWords(words.slice(0, range.end)).length;
  return { start: end - joinWords(words.slice(range.start, range.end)).length, end };
}

/** Cuts `gap` out of a sentence in any language. */
export function cutText(text: string, gap: TextRange): Cloze {
  const before = capitalizeText(text.slice(0, gap.start));
  const rest = trimFinalPunctuation(text.slice(gap.end));
  const fullStop = /[\u3040-\u9FFF]/.test(text) ? '。' : '.';
  const after = /[.?]["”]?$/.test(rest) ? rest : rest + fullStop;
  return {
    clue: `${before} ${rest}`,
    frame: { before, after, takesArticle: true },
    question: null,
  };
}

/** Cuts out a term that the learner marked, which may be only the modifier of a noun. */
export function cutTerm(
  markedTerm: Term,
  range: TextRange,
  { text, words }: { text: string; words: readonly Word[] },
): Cloze & { term: Term } {
  const [precedingArticle = ''] =
    words.length > 0 ? (/\b(?:the|an?) $/i.exec(text.slice(0, range.start)) ?? []) : [];
  const nextWordText = /^ ([a-z]+)/.exec(text.slice(range.end))?.[1];
  const nextWord = words.find((word) => word.text === nextWordText);
  const isModifier = markedTerm.kind === 'concept' && isNoun(nextWord);
  const term: Term = {
    ...markedTerm,
    article: precedingArticle.trim().toLowerCase() || markedTerm.article,
    ...(isModifier && { kind: 'modifier', category: nextWordText }),
  };
  // The words start after a discourse marker such as "However,", which the cloze leaves out too.
  const gapStart = range.start - precedingArticle.length;
  const offset = clamp(text.indexOf(words[0]?.text ?? ''), 0, gapStart);
  return {
    term,
    ...cutText(text.slice(offset), { start: gapStart - offset, end: range.end - offset }),
  };
}
