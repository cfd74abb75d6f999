import { ExtractionError } from '@/features/extraction/extraction-error';

/** Returns the context of a new white canvas. */
export function createContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new ExtractionError('RECOGNITION_UNSUPPORTED');
  context.imageSmoothingQuality = 'high';
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return context;
}

/** Returns one byte for each pixel of a greyscale canvas, row by row. */
export function readBrightness(context: CanvasRenderingContext2D): Uint8Array {
  const { data } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  // Narrowing each RGBA pixel to its low byte keeps the red channel.
  return new Uint8Array(new Uint32Array(data.buffer));
}
