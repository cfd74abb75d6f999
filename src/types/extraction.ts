import type { SourceKind } from '@/types/source';

// `TextRecognizer`, `PdfReader` and `ImageStore` reject with an `ExtractionError`.

// Coordinates start at the top left of the upright page. A page and its boxes share one unit,
// pixels or points, on both axes.

export type Point = { x: number; y: number };

export type Box = { left: number; top: number; width: number; height: number };

export type RecognizedLine = {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** Clockwise from the top left of the text as it is read, so they carry its rotation. */
  corners: [Point, Point, Point, Point];
};

/** `lines` can be in any order. */
export type RecognizedPage = { width: number; height: number; lines: RecognizedLine[] };

export type TextRecognizer = {
  /** Honouring `signal` is optional: the caller stops waiting and discards a late result. */
  recognizeText: (imageUri: string, signal: AbortSignal) => Promise<RecognizedPage>;
};

/** A word, a run of words or a line. `height` is the height of the font, not of the glyphs. */
export type TextFragment = Box & { text: string };

/** `fragments` can be in any order. It is empty for a scanned page. */
export type TextLayer = { width: number; height: number; fragments: TextFragment[] };

export type PdfDocument = {
  pageCount: number;
  readTextLayer: (pageIndex: number) => Promise<TextLayer>;
  /** Renders a temporary JPEG whose longer side has `maxPixelSize` pixels, and returns its URI. */
  renderPage: (pageIndex: number, maxPixelSize: number) => Promise<string>;
  close: () => Promise<void>;
};

export type PdfReader = {
  /** The app keeps one document open at a time, and awaits each call on it before the next. */
  openDocument: (fileUri: string) => Promise<PdfDocument>;
};

/** Holds page images, and each PDF until it has been read. Paths are relative to the store. */
export type ImageStore = {
  /** Moves the temporary file at `fileUri` to `path`. */
  saveFile: (fileUri: string, path: string) => Promise<void>;
  /** Returns a displayable URI for a stored image's relative path. */
  resolveUri: (path: string) => Promise<string>;
  listPaths: () => Promise<string[]>;
  /** Paths that do not exist are ignored. */
  deleteImages: (paths: readonly string[]) => Promise<void>;
  /** Deletes the pickers' cache copies and the rendered pages that were never saved. */
  deleteTemporaryFiles: () => Promise<void>;
  /** Deletes every stored and temporary file. */
  deleteAllFiles: () => Promise<void>;
};

export type PickedFile = {
  /** The picker's cache copy. */
  uri: string;
  /** Null where the picker reports none, as for a camera shot. */
  name: string | null;
  kind: Exclude<SourceKind, 'paste'>;
  byteCount: number;
};

export type CameraResult =
  { status: 'captured'; file: PickedFile } | { status: 'cancelled' } | { status: 'denied' };

export type FilePicker = {
  /** Asks for camera permission if it is undecided, then takes one photo. */
  takePhoto: () => Promise<CameraResult>;
  /**
   * Returns, once, the photo that arrived after Android destroyed the app's activity, or null. It
   * cannot tell a result of `takePhoto` from one of `pickImages`.
   */
  claimPendingPhoto: () => Promise<PickedFile | null>;
  /** Resolves to an empty array if the picker is dismissed. */
  pickImages: (options: { allowsMultiple: boolean }) => Promise<PickedFile[]>;
  /** Resolves to an empty array if the picker is dismissed. */
  pickPdfs: (options: { allowsMultiple: boolean }) => Promise<PickedFile[]>;
  /** Deletes the cache copies of `files`. Files that no longer exist are ignored. */
  discardFiles: (files: readonly PickedFile[]) => Promise<void>;
  openSystemSettings: () => Promise<void>;
};

export type ExtractionServices = {
  imageStore: ImageStore;
  textRecognizer: TextRecognizer;
  pdfReader: PdfReader;
  filePicker: FilePicker;
};
