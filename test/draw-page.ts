import { composePageTexts } from '@/features/extraction/cleanup/compose-page-texts';
import { segmentTextLayer } from '@/features/extraction/layout/segment-page';
import type { TextLayer } from '@/types/extraction';

const CHARACTER_WIDTH = 5;
const FONT_HEIGHT = 10;
const LINE_PITCH = 12;

/** Returns one fragment for each word of `lines`, set in a monospaced font from `top` down. */
export function drawWords(lines: string[], top = 200) {
  return lines.flatMap((line, lineIndex) =>
    Array.from(line.matchAll(/\S+/g), ({ 0: text, index }) => ({
      text,
      left: 50 + index * CHARACTER_WIDTH,
      top: top + lineIndex * LINE_PITCH,
      width: text.length * CHARACTER_WIDTH,
      height: FONT_HEIGHT,
    })),
  );
}

export function drawPage(lines: string[], { header = '', footer = '' } = {}): TextLayer {
  const fragments = [...drawWords([header], 30), ...drawWords(lines), ...drawWords([footer], 760)];
  return { width: 600, height: 800, fragments };
}

export function readPageTexts(pages: TextLayer[]) {
  return composePageTexts(pages.map(segmentTextLayer), new AbortController().signal);
}

/** Returns the non-empty lines that are stored for a single page. */
export async function readPageLines(page: TextLayer) {
  const [text] = await readPageTexts([page]);
  return text!.split(/\n+/);
}
