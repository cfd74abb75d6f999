import { getCenterY } from '@/features/extraction/layout/geometry';
import { isEmptyPageText } from '@/features/extraction/page-quality';
import type { TextLayer } from '@/types/extraction';

const STAMP_MARGIN_SHARE = 0.06;
const MIN_ALPHANUMERIC_SHARE = 0.4;

/**
 * A scan can carry a scanner app's stamp at its edge, and a font without a Unicode table yields
 * only symbols. Neither counts as a text layer. After a page with body text, text at the edge is the
 * header of a blank page.
 */
export function hasUsableText(
  { fragments, height }: TextLayer,
  { followsTextPage = false } = {},
): boolean {
  const margin = followsTextPage ? 0 : height * STAMP_MARGIN_SHARE;
  const text = fragments
    .filter((fragment) => getCenterY(fragment) > margin && getCenterY(fragment) < height - margin)
    .map((fragment) => fragment.text)
    .join(' ');
  // Dots and underscores form the leaders of a table of contents and the blanks of a worksheet.
  const characters = text.replace(/[\s._]/g, '');
  const alphanumerics = characters.replace(/[^\p{L}\p{M}\p{N}]/gu, '');
  return (
    !isEmptyPageText(text) && alphanumerics.length >= characters.length * MIN_ALPHANUMERIC_SHARE
  );
}
