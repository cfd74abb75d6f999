import { clamp, maxBy, range } from 'es-toolkit';

import { createContext, readBrightness } from './canvas';

const STRIP_COUNT = 24;
const BAND_COUNT = 16;
const MAX_SLOPE = 0.25;
const MAX_INK_BRIGHTNESS = 170;
const SLICE_WIDTH = 4;

/**
 * Straightens the lines of a curved book page, which Tesseract cannot follow. The page is cut into
 * vertical strips, and each band of a strip is shifted until its lines meet its neighbour's.
 */
export function dewarpImage(image: CanvasRenderingContext2D): CanvasRenderingContext2D {
  const { width, height } = image.canvas;
  const stripWidth = width / STRIP_COUNT;
  const bandHeight = Math.ceil(height / BAND_COUNT);
  const profiles = measureInkProfiles(image);
  const curves = range(BAND_COUNT + 1).map((bandIndex) =>
    traceCurve(profiles, bandIndex * bandHeight, {
      radius: bandHeight,
      maxShift: Math.round(stripWidth * MAX_SLOPE),
    }),
  );

  const output = createContext(width, height);
  for (const x of range(0, width, SLICE_WIDTH)) {
    const edges = curves.map((curve) => interpolateCurve(curve, x / stripWidth - 0.5));
    for (const bandIndex of range(BAND_COUNT)) {
      const [top = 0, bottom = 0] = edges.slice(bandIndex);
      output.drawImage(
        image.canvas,
        x,
        top,
        SLICE_WIDTH,
        bottom - top,
        x,
        bandIndex * bandHeight,
        SLICE_WIDTH,
        bandHeight,
      );
    }
  }
  return output;
}

/** Returns the number of ink pixels in each pixel row of each strip. */
function measureInkProfiles(image: CanvasRenderingContext2D): number[][] {
  const { width, height } = image.canvas;
  const brightness = readBrightness(image);
  const stripWidth = width / STRIP_COUNT;
  return range(STRIP_COUNT).map((stripIndex) =>
    range(height).map((y) => {
      const start = y * width + stripIndex * stripWidth;
      return brightness
        .subarray(start, start + stripWidth)
        .reduce((inkCount, value) => inkCount + Number(value < MAX_INK_BRIGHTNESS), 0);
    }),
  );
}

type SearchWindow = { radius: number; maxShift: number };

/** Follows the text from `centerY` in the middle strip outwards, and returns its y in each strip. */
function traceCurve(profiles: number[][], centerY: number, window: SearchWindow): number[] {
  const followStrips = (strips: number[][]): number[] => {
    let y = centerY;
    return strips.slice(1).map((profile, index) => {
      y += findBestShift(strips[index] ?? [], profile, y, window);
      return y;
    });
  };
  const centerIndex = STRIP_COUNT / 2;
  const leftHalf = followStrips(profiles.slice(0, centerIndex + 1).toReversed());
  return [...leftHalf.toReversed(), centerY, ...followStrips(profiles.slice(centerIndex))];
}

function findBestShift(
  profile: number[],
  nextProfile: number[],
  centerY: number,
  { radius, maxShift }: SearchWindow,
): number {
  const rows = range(centerY - radius, centerY + radius);
  const getCorrelation = (shift: number): number =>
    rows.reduce((sum, y) => sum + (profile[y] ?? 0) * (nextProfile[y + shift] ?? 0), 0);
  // Zero comes first, so that it wins in a blank area.
  return maxBy([0, ...range(-maxShift, maxShift + 1)], getCorrelation) ?? 0;
}

function interpolateCurve(curve: number[], position: number): number {
  const index = clamp(Math.floor(position), 0, curve.length - 2);
  const [start = 0, end = 0] = curve.slice(index);
  return start + (end - start) * (position - index);
}
