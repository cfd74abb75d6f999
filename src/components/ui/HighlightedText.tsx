import { Fragment, type ReactNode } from 'react';

import { TextSpan } from '@/components/ui/Text';

/** Returns the ranges of `text` to highlight, in order and without overlap. */
export type MatchFinder = (text: string) => { start: number; end: number }[];

type HighlightedTextProps = { text: string; findMatches?: MatchFinder };

/** Renders `text` inside a `Text`, with its search matches highlighted. */
export function HighlightedText({ text, findMatches }: HighlightedTextProps): ReactNode {
  const matches = findMatches?.(text) ?? [];
  return (
    <>
      {matches.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(matches[index - 1]?.end ?? 0, start)}
          <TextSpan testID="search-match" emphasis="highlight">
            {text.slice(start, end)}
          </TextSpan>
        </Fragment>
      ))}
      {text.slice(matches.at(-1)?.end ?? 0)}
    </>
  );
}
