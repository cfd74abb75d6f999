import { ExtractionError } from '@/types/extraction';

import { fetchBlob } from './fetch-blob';

const MAX_PIXEL_SIZE = 2400;
const MAX_UPSCALE_FACTOR = 2;
const BACKGROUND_BLUR_PIXELS = 30;
const BYTES_PER_PIXEL = 4;

/** Returns the image upright and as dark text on even white, which Tesseract depends on. */
export async function prepareImage(imageUri: string): Promise<HTMLCanvasElement> {
  const bitmap = await createImageBitmap(await fetchBlob(imageUri)).catch((error: unknown) => {
    throw new ExtractionError('DAMAGED_FILE', { cause: error });
  });
  const scale = Math.min(
    MAX_UPSCALE_FACTOR,
    MAX_PIXEL_SIZE / Math.max(bitmap.width, bitmap.height),
  );
  const context = createContext(bitmap.width * scale, bitmap.height * scale);
  const { canvas } = context;

  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.filter = 'grayscale(1)';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();

  if (hasLightText(context)) {
    context.filter = 'invert(1)';
    context.drawImage(canvas, 0, 0);
  }

  // Colour dodge with an inverted blur divides each pixel by its background, removing shadows.
  context.globalCompositeOperation = 'color-dodge';
  context.filter = `blur(${BACKGROUND_BLUR_PIXELS}px) invert(1)`;
  context.drawImage(canvas, 0, 0);
  return canvas;
}

function createContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new ExtractionError('RECOGNITION_UNSUPPORTED');
  context.imageSmoothingQuality = 'high';
  return context;
}

/** Text covers few pixels, so the deviations from the local brightness are skewed towards it. */
function hasLightText(context: CanvasRenderingContext2D): boolean {
  const { canvas } = context;
  const blurredContext = createContext(canvas.width, canvas.height);
  blurredContext.filter = `blur(${BACKGROUND_BLUR_PIXELS}px)`;
  blurredContext.drawImage(canvas, 0, 0);

  const { data: pixels } = context.getImageData(0, 0, canvas.width, canvas.height);
  const { data: background } = blurredContext.getImageData(0, 0, canvas.width, canvas.height);
  let skewness = 0;
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    skewness += ((pixels[offset] ?? 0) - (background[offset] ?? 0)) ** 3;
  }
  return skewness > 0;
}
