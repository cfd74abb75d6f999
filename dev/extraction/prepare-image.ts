import { ExtractionError } from '@/features/extraction/extraction-error';

import { createContext, readBrightness } from './canvas';
import { fetchBlob } from './fetch-blob';

const MAX_PIXEL_SIZE = 2400;
const MAX_UPSCALE_FACTOR = 1.5;
const THUMBNAIL_PIXEL_SIZE = 128;
/** Enough for a page number, and too few for a sentence. */
const MAX_BLANK_INK_PIXEL_COUNT = 36;
const BACKGROUND_BLUR = 'blur(30px)';

/** Applies the image's EXIF rotation. */
export async function decodeImage(imageUri: string): Promise<ImageBitmap> {
  return createImageBitmap(await fetchBlob(imageUri)).catch((error: unknown) => {
    throw new ExtractionError('DAMAGED_FILE', { cause: error });
  });
}

export function isBlankImage(bitmap: ImageBitmap): boolean {
  const thumbnail = createContext(THUMBNAIL_PIXEL_SIZE, THUMBNAIL_PIXEL_SIZE);
  thumbnail.filter = 'grayscale(1)';
  thumbnail.drawImage(bitmap, 0, 0, THUMBNAIL_PIXEL_SIZE, THUMBNAIL_PIXEL_SIZE);
  const pixels = readBrightness(thumbnail);
  return pixels.filter((value) => value !== pixels[0]).length <= MAX_BLANK_INK_PIXEL_COUNT;
}

/** Returns the image as dark text on even white, which Tesseract depends on. */
export function prepareImage(bitmap: ImageBitmap): CanvasRenderingContext2D {
  const scale = Math.min(
    MAX_UPSCALE_FACTOR,
    MAX_PIXEL_SIZE / Math.max(bitmap.width, bitmap.height),
  );
  const image = createContext(bitmap.width * scale, bitmap.height * scale);
  const { canvas } = image;
  image.filter = 'grayscale(1)';
  image.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();

  if (hasLightText(image)) {
    image.filter = 'invert(1)';
    image.drawImage(canvas, 0, 0);
  }

  // Colour dodge with an inverted blur divides each pixel by its background, removing shadows.
  image.globalCompositeOperation = 'color-dodge';
  image.filter = `${BACKGROUND_BLUR} invert(1)`;
  image.drawImage(canvas, 0, 0);
  return image;
}

/** Text covers few pixels, so the deviations from the local brightness are skewed towards it. */
function hasLightText(image: CanvasRenderingContext2D): boolean {
  const blurredImage = createContext(image.canvas.width, image.canvas.height);
  blurredImage.globalCompositeOperation = 'copy';
  blurredImage.filter = BACKGROUND_BLUR;
  blurredImage.drawImage(image.canvas, 0, 0);

  const background = readBrightness(blurredImage);
  const skewness = readBrightness(image).reduce((sum, value, index) => {
    const deviation = value - (background[index] ?? value);
    return sum + deviation * deviation * deviation;
  }, 0);
  return skewness > 0;
}
