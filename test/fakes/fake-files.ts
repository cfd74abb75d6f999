import type { ExtractionErrorCode } from '@/features/extraction/extraction-error';
import type { PickedFile, TextLayer } from '@/types/extraction';

// A fake file's URI holds its content as JSON, so the fakes need no shared file system.

export type FakeImage = { text?: string; confidence?: number; errorCode?: ExtractionErrorCode };

/** A string is a page with a text layer; a `FakeImage` is a scanned page. */
export type FakePdf = { pages?: (string | FakeImage)[]; errorCode?: ExtractionErrorCode };

const URI_SCHEME = 'fake:';

export function encodeFakeUri(content: FakeImage | FakePdf) {
  return URI_SCHEME + JSON.stringify(content);
}

export function decodeFakeUri(uri: string): FakeImage & FakePdf {
  return JSON.parse(uri.slice(URI_SCHEME.length));
}

export function buildImageFile({
  name = 'Whiteboard.jpg',
  kind = 'photo',
  byteCount = 1000,
  ...image
}: FakeImage & Partial<Omit<PickedFile, 'uri'>> = {}): PickedFile {
  return { uri: encodeFakeUri(image), name, kind, byteCount };
}

export function buildPdfFile({
  name = 'Lecture 4.pdf',
  byteCount = 1000,
  ...pdf
}: FakePdf & Partial<Pick<PickedFile, 'name' | 'byteCount'>> = {}): PickedFile {
  return { uri: encodeFakeUri(pdf), name, kind: 'pdf', byteCount };
}

/** Lays out each line of `text` as a paragraph of its own, clear of the page margins. */
export function layOutText(text: string): TextLayer {
  const fragments = text
    .split('\n')
    .filter((line) => line !== '')
    .map((line, lineIndex) => ({
      text: line,
      left: 50,
      top: 200 + lineIndex * 40,
      width: line.length * 5,
      height: 10,
    }));
  return { width: 600, height: 800, fragments };
}
