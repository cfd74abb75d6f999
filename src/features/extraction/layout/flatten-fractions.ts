import { getBounds, getCenterX, getCenterY, getRight } from '@/features/extraction/layout/geometry';
import type { TextFragment } from '@/types/extraction';

const FINAL_OPERATOR = /[=+−×≈]$/;
const MAX_OPERATOR_GAP_EM = 1;
const MAX_CENTER_OFFSET_EM = 0.3;
const MIN_PART_OFFSET_EM = 0.4;
const MAX_PART_OFFSET_EM = 0.95;

/** Rewrites each stacked fraction after an operator as "a/b" on the operator's row. */
export function flattenFractions(segments: readonly TextFragment[]): TextFragment[] {
  let flatSegments = [...segments];
  for (const operator of segments.filter(({ text }) => FINAL_OPERATOR.test(text))) {
    const parts = findFractionParts(operator, flatSegments);
    if (!parts) continue;

    const text = parts
      .map((part) => (part.text.includes(' ') ? `(${part.text})` : part.text))
      .join('/');
    const fraction = { ...getBounds(parts), top: operator.top, height: operator.height, text };
    flatSegments = [...flatSegments.filter((segment) => !parts.includes(segment)), fraction];
  }
  return flatSegments;
}

/** Returns the numerator and the denominator. */
function findFractionParts(
  operator: TextFragment,
  segments: readonly TextFragment[],
): TextFragment[] | undefined {
  const em = operator.height;
  const listParts = (direction: -1 | 1): TextFragment[] =>
    segments.filter((segment) => {
      const offsetEm = (direction * (getCenterY(segment) - getCenterY(operator))) / em;
      return offsetEm > MIN_PART_OFFSET_EM && offsetEm < MAX_PART_OFFSET_EM;
    });

  return listParts(-1)
    .flatMap((numerator) =>
      listParts(1)
        .filter(
          (part) => Math.abs(getCenterX(part) - getCenterX(numerator)) < MAX_CENTER_OFFSET_EM * em,
        )
        .map((denominator) => [numerator, denominator]),
    )
    .find(
      (parts) => Math.abs(getBounds(parts).left - getRight(operator)) < MAX_OPERATOR_GAP_EM * em,
    );
}
