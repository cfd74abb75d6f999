import { escapeRegExp } from 'es-toolkit';
import type { ReactNode } from 'react';

import { type TextEmphasis, TextSpan } from '@/components/ui/Text';

type EmphasizedPhraseProps = { text: string; phrase: string; emphasis: TextEmphasis };

/** Renders `text` inside a `Text`, with the first whole-word match of `phrase` emphasised. */
export function EmphasizedPhrase({ text, phrase, emphasis }: EmphasizedPhraseProps): ReactNode {
  const start = text.search(new RegExp(`(?<!\\w)${escapeRegExp(phrase)}(?!\\w)`, 'i'));
  if (phrase === '' || start === -1) return text;

  const end = start + phrase.length;
  return (
    <>
      {text.slice(0, start)}
      <TextSpan emphasis={emphasis}>{text.slice(start, end)}</TextSpan>
      {text.slice(end)}
    </>
  );
}
