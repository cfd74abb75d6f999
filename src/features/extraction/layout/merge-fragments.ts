import { countBy, minBy, sortBy, sumBy } from 'es-toolkit';

import { isListMarker } from '@/features/extraction/cleanup/list-markers';
import {
  getBottom,
  getCenterY,
  getRight,
  isOnSameRow,
} from '@/features/extraction/layout/geometry';
import type { TextFragment } from '@/types/extraction';

const MIN_SPACE_EM = 0.12;
const MAX_SPACE_EM = 0.8;
/** Hyphens and commas that hang into a narrow gutter can make it narrower than a wide space. */
const MIN_GUTTER_EM = 0.4;
const MIN_COLUMN_LINE_COUNT = 5;
const MAX_MARKER_GAP_EM = 3;
const MAX_SCRIPT_HEIGHT_EM = 0.85;
const MIN_SCRIPT_OFFSET_EM = 0.08;
const MAX_OVERPRINT_OFFSET_EM = 0.15;

// The letters are common exponents. They spell none of the endings of "1st" to "4th".
const PLAIN_CHARACTERS = '0123456789+-−ikntxyz';
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻ⁱᵏⁿᵗˣʸᶻ';
const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉₊₋₋';

/** A segment that fragments starting up to `maxNextLeft` can still extend. */
type Chain = { segment: TextFragment; maxNextLeft: number };

/** Merges fragments into segments: runs of words that cross no gutter or table cell. */
export function mergeFragments(fragments: readonly TextFragment[]): TextFragment[] {
  const sortedFragments = sortBy(fragments, ['left']);
  // A first pass shows where many lines start, which is the left edge of a column.
  const lineCountsByLeft = countBy(
    chainFragments(sortedFragments, () => false),
    ({ left }) => Math.round(left),
  );
  return chainFragments(
    sortedFragments,
    ({ left }) =>
      sumBy([-1, 0, 1], (offset) => lineCountsByLeft[Math.round(left) + offset] ?? 0) >=
      MIN_COLUMN_LINE_COUNT,
  );
}

function chainFragments(
  sortedFragments: readonly TextFragment[],
  isAtColumnEdge: (fragment: TextFragment) => boolean,
): TextFragment[] {
  const segments: TextFragment[] = [];
  let openChains: Chain[] = [];

  for (const fragment of sortedFragments) {
    openChains = openChains.filter(({ maxNextLeft }) => fragment.left <= maxNextLeft);
    const chain = minBy(
      openChains.filter(({ segment }) => isOnSameRow(segment, fragment)),
      ({ segment }) => Math.abs(getCenterY(segment) - getCenterY(fragment)),
    );
    if (!chain || (isAtColumnEdge(fragment) && isAcrossGutter(chain.segment, fragment))) {
      const segment = { ...fragment };
      segments.push(segment);
      openChains.push({ segment, maxNextLeft: getMaxNextLeft(segment) });
    } else if (!isOverprint(chain.segment, fragment)) {
      Object.assign(chain.segment, appendFragment(chain.segment, fragment));
      chain.maxNextLeft = getMaxNextLeft(chain.segment);
    }
  }
  return segments;
}

function getMaxNextLeft(segment: TextFragment): number {
  const maxGapEm = isListMarker(segment.text) ? MAX_MARKER_GAP_EM : MAX_SPACE_EM;
  return getRight(segment) + maxGapEm * segment.height;
}

function isAcrossGutter(segment: TextFragment, fragment: TextFragment): boolean {
  const gap = fragment.left - getRight(segment);
  return gap > MIN_GUTTER_EM * segment.height && !isListMarker(segment.text);
}

/** Shadows and imitated bold type print the same text twice. */
function isOverprint(segment: TextFragment, fragment: TextFragment): boolean {
  const offset = Math.abs(getRight(segment) - getRight(fragment));
  return segment.text.endsWith(fragment.text) && offset < MAX_OVERPRINT_OFFSET_EM * segment.height;
}

function appendFragment(segment: TextFragment, fragment: TextFragment): TextFragment {
  const hasSpace = fragment.left - getRight(segment) > MIN_SPACE_EM * segment.height;
  const isScript = fragment.height < MAX_SCRIPT_HEIGHT_EM * segment.height && !hasSpace;
  const addedText = isScript ? convertScript(segment, fragment) : fragment.text;
  const { top, height } =
    !isScript && fragment.text.length > segment.text.length ? fragment : segment;
  return {
    text: `${segment.text}${hasSpace ? ' ' : ''}${addedText}`,
    left: segment.left,
    top,
    width: Math.max(getRight(segment), getRight(fragment)) - segment.left,
    height,
  };
}

/** A text layer stores 10⁹ as "10" and a small raised "9", which must not become 109. */
function convertScript(segment: TextFragment, script: TextFragment): string {
  const offsetEm = (getBottom(script) - getBottom(segment)) / segment.height;
  if (Math.abs(offsetEm) < MIN_SCRIPT_OFFSET_EM) return script.text;

  const alphabet = offsetEm < 0 ? SUPERSCRIPTS : SUBSCRIPTS;
  const characters = Array.from(script.text, (plain) => alphabet[PLAIN_CHARACTERS.indexOf(plain)]);
  return characters.includes(undefined) ? script.text : characters.join('');
}
