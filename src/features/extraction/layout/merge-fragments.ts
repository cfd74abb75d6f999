import { minBy, sortBy } from 'es-toolkit';

import { isListMarker } from '@/features/extraction/cleanup/list-markers';
import {
  getBottom,
  getCenterY,
  getRight,
  isOnSameRow,
} from '@/features/extraction/layout/geometry';
import type { TextFragment } from '@/types/extraction';

const MIN_SPACE_EM = 0.12;
/** Less than the narrowest gutter between two columns. */
const MAX_SPACE_EM = 0.7;
const MAX_MARKER_GAP_EM = 3;
const MAX_SCRIPT_HEIGHT_EM = 0.85;
const MIN_SCRIPT_OFFSET_EM = 0.08;
const MAX_OVERPRINT_OFFSET_EM = 0.15;

const PLAIN_CHARACTERS = '0123456789+-−';
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻';
const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉₊₋₋';

/** Merges fragments into segments: runs of words that cross no gutter or table cell. */
export function mergeFragments(fragments: readonly TextFragment[]): TextFragment[] {
  const segments: TextFragment[] = [];
  let openSegments: TextFragment[] = [];

  for (const fragment of sortBy(fragments, ['left'])) {
    openSegments = openSegments.filter((segment) => fragment.left <= getMaxNextLeft(segment));
    const segment = minBy(
      openSegments.filter((candidate) => isOnSameRow(candidate, fragment)),
      (candidate) => Math.abs(getCenterY(candidate) - getCenterY(fragment)),
    );
    if (!segment) {
      const newSegment = { ...fragment };
      segments.push(newSegment);
      openSegments.push(newSegment);
    } else if (!isOverprint(segment, fragment)) {
      Object.assign(segment, appendFragment(segment, fragment));
    }
  }
  return segments;
}

function getMaxNextLeft(segment: TextFragment): number {
  const maxGapEm = isListMarker(segment.text) ? MAX_MARKER_GAP_EM : MAX_SPACE_EM;
  return getRight(segment) + maxGapEm * segment.height;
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
  const indexes = Array.from(script.text, (character) => PLAIN_CHARACTERS.indexOf(character));
  if (Math.abs(offsetEm) < MIN_SCRIPT_OFFSET_EM || indexes.includes(-1)) return script.text;

  const scriptCharacters = offsetEm < 0 ? SUPERSCRIPTS : SUBSCRIPTS;
  return indexes.map((index) => scriptCharacters[index]).join('');
}
