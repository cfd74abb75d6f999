import { requireOptionalNativeModule } from 'expo';

import {
  devicePdfReader,
  deviceTextRecognizer,
} from '@/features/extraction/device/device-document-reader';
import { EXTRACTION_ERROR_CODES } from '@/features/extraction/extraction-error';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const CORNERS = [
  { x: 10, y: 10 },
  { x: 90, y: 10 },
  { x: 90, y: 30 },
  { x: 10, y: 30 },
];
const LINE = { text: 'Fog is low cloud.', confidence: 0.9, corners: CORNERS };
const RECOGNIZED_PAGE = { width: 100, height: 200, lines: [LINE] };
const TEXT_LAYER = {
  width: 595,
  height: 842,
  fragments: [{ text: 'Fog', left: 72, top: 72, width: 20, height: 12 }],
};

function installNativeModule() {
  const nativeModule = {
    recognizeText: jest.fn().mockResolvedValue(RECOGNIZED_PAGE),
    openDocument: jest.fn().mockResolvedValue(3),
    readTextLayer: jest.fn().mockResolvedValue(TEXT_LAYER),
    renderPage: jest.fn().mockResolvedValue('file:///cache/page.jpg'),
    closeDocument: jest.fn().mockResolvedValue(undefined),
  };
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  return nativeModule;
}

function recognizeText() {
  return deviceTextRecognizer.recognizeText('file:///page.jpg', new AbortController().signal);
}

function openDocument() {
  return devicePdfReader.openDocument('file:///notes.pdf');
}

it('returns the recognised lines', async () => {
  installNativeModule();

  expect(await recognizeText()).toEqual(RECOGNIZED_PAGE);
});

it('returns the text layer of the requested page', async () => {
  const nativeModule = installNativeModule();
  const document = await openDocument();

  expect(await document.readTextLayer(2)).toEqual(TEXT_LAYER);
  expect(nativeModule.readTextLayer).toHaveBeenCalledWith(expect.any(Number), 2);
});

it('renders the requested page at the requested size', async () => {
  const nativeModule = installNativeModule();
  const document = await openDocument();

  expect(await document.renderPage(2, 1600)).toBe('file:///cache/page.jpg');
  expect(nativeModule.renderPage).toHaveBeenCalledWith(expect.any(Number), 2, 1600);
});

it('closes its own document after a later one was opened', async () => {
  const nativeModule = installNativeModule();
  const firstDocument = await openDocument();
  await openDocument();

  await firstDocument.close();

  const [[firstId], [secondId]] = nativeModule.openDocument.mock.calls;
  expect(firstId).not.toBe(secondId);
  expect(nativeModule.closeDocument.mock.calls).toEqual([[firstId]]);
});

it.each(EXTRACTION_ERROR_CODES)('propagates the native error code %s', async (code) => {
  installNativeModule().openDocument.mockRejectedValue(
    Object.assign(new Error('Failed'), { code }),
  );

  await expect(openDocument()).rejects.toMatchObject({ name: 'ExtractionError', code });
});

it('reports an uncoded native error as a damaged file', async () => {
  const cause = new Error('Index out of bounds');
  installNativeModule().openDocument.mockRejectedValue(cause);

  await expect(openDocument()).rejects.toMatchObject({ code: 'DAMAGED_FILE', cause });
});

it('reports a PDF without pages as a damaged file', async () => {
  installNativeModule().openDocument.mockResolvedValue(0);

  await expect(openDocument()).rejects.toMatchObject({ code: 'DAMAGED_FILE' });
});

it('closes a PDF that it rejects for having no pages', async () => {
  const nativeModule = installNativeModule();
  nativeModule.openDocument.mockResolvedValue(0);

  await expect(openDocument()).rejects.toThrow('DAMAGED_FILE');

  expect(nativeModule.closeDocument).toHaveBeenCalledTimes(1);
});

it('rejects a native result of the wrong shape', async () => {
  const lines = [{ ...LINE, corners: CORNERS.slice(1) }];
  installNativeModule().recognizeText.mockResolvedValue({ ...RECOGNIZED_PAGE, lines });

  await expect(recognizeText()).rejects.toMatchObject({ code: 'DAMAGED_FILE' });
});

it.each([
  ['an image', recognizeText],
  ['a PDF', openDocument],
])('reports %s as unsupported where the native module is absent', async (_kind, readFile) => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);

  await expect(readFile()).rejects.toMatchObject({ code: 'RECOGNITION_UNSUPPORTED' });
});
