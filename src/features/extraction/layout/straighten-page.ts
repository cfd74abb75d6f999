import { getBounds, getTypicalValue } from '@/features/extraction/layout/geometry';
import type { Point, RecognizedLine, RecognizedPage, TextLayer } from '@/types/extraction';

/** Rotates a skewed or sideways page until its lines are level, and boxes each line. */
export function straightenPage({ width, height, lines }: RecognizedPage): TextLayer {
  const angle = -getTypicalValue(lines, getLineAngle);
  const pageBounds = getBounds(
    [0, width]
      .flatMap((x) => [0, height].map((y) => rotatePoint({ x, y }, angle)))
      .map(({ x, y }) => ({ left: x, top: y, width: 0, height: 0 })),
  );

  const fragments = lines.map(({ text, corners: [topLeft, topRight, bottomRight, bottomLeft] }) => {
    const start = rotatePoint(getMidpoint(topLeft, bottomLeft), angle);
    const end = rotatePoint(getMidpoint(topRight, bottomRight), angle);
    // On a curved page a line keeps some slope, and its bounding box would overlap the next line.
    const lineHeight = Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y);
    return {
      text,
      left: Math.min(start.x, end.x) - pageBounds.left,
      top: getMidpoint(start, end).y - lineHeight / 2 - pageBounds.top,
      width: Math.abs(end.x - start.x),
      height: lineHeight,
    };
  });
  return { width: pageBounds.width, height: pageBounds.height, fragments };
}

function getLineAngle({ corners: [topLeft, topRight] }: RecognizedLine): number {
  return Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
}

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}
