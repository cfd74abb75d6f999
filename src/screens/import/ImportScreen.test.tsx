import { screen } from '@testing-library/react-native';
import { addSource, addSubject } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { createFakeFilePicker } from '@test/fakes/fake-file-picker';
import { buildImageFile, buildPdfFile } from '@test/fakes/fake-files';
import {
  RECOGNIZED_TEXT,
  slowTextRecognizer,
  unsupportedTextRecognizer,
} from '@test/fakes/fake-text-recognizer';
import { openImport } from '@test/import-steps';
import { fillField, pressButton, renderApp } from '@test/render-app';
import { runImport } from '@test/run-import';
import { range } from 'es-toolkit';

import { listUnsavedSources } from '@/features/sources/source-repository';

function createLecturePicker(fileCount: number) {
  const pdfs = range(fileCount).map((index) => buildPdfFile({ name: `Lecture ${index + 1}.pdf` }));
  return createFakeFilePicker({ pdfs });
}

describe('Import', () => {
  it.each([
    [2, 'Adding to Cell Biology'],
    [3, /runs as a quick quiz/],
  ])('with %i saved sources on Free, says %s', async (sourceCount, expectedText) => {
    const services = createTestServices();
    const subject = await addSubject(services);
    await Promise.all(range(sourceCount).map(() => addSource(services, { subjectId: subject.id })));
    renderApp(services);
    await pressButton(/Cell Biology/);
    await pressButton('Import');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('acceptance 3: a photo of printed text gives editable text and a character count', async () => {
    await openImport();
    await pressButton('Photo or screenshot');
    expect(await screen.findByDisplayValue(RECOGNIZED_TEXT)).toBeEnabled();
    expect(screen.getByText(`1 page · ${RECOGNIZED_TEXT.length} characters`)).toBeOnTheScreen();
  });

  it('stays on the choices when the picker is dismissed', async () => {
    await openImport({ filePicker: createFakeFilePicker({ pdfs: [] }) });
    await pressButton('PDF file');
    expect(screen.getByRole('button', { name: 'PDF file' })).toBeOnTheScreen();
  });

  it('reports a picker that fails to open', async () => {
    const takePhoto = () => Promise.reject(new Error('No camera'));
    await openImport({ filePicker: { ...createFakeFilePicker(), takePhoto } });
    await pressButton('Camera scan');
    expect(await screen.findByText(/That didn’t open/)).toBeOnTheScreen();
  });

  it('refuses a file over 200 MB, naming the limit', async () => {
    const pdfs = [buildPdfFile({ byteCount: 200_000_001 })];
    await openImport({ filePicker: createFakeFilePicker({ pdfs }) });
    await pressButton('PDF file');
    expect(await screen.findByText(/Lecture 4.pdf is over the 200 MB limit/)).toBeOnTheScreen();
  });
});

describe('batch import', () => {
  it('acceptance 9: five PDFs become five sources on Pro', async () => {
    await openImport({ tier: 'pro', filePicker: createLecturePicker(5) });
    await pressButton('PDF file');
    expect(await screen.findAllByRole('tab', { name: /Lecture \d/ })).toHaveLength(5);
  });

  it('continues after an upgrade on the Paywall', async () => {
    await openImport({ filePicker: createLecturePicker(2) });
    await pressButton(/Import up to 20 at once/);
    await pressButton('Continue with Yearly');
    await pressButton(/Several PDFs/);
    expect(await screen.findAllByRole('tab', { name: /Lecture \d/ })).toHaveLength(2);
  });

  it('refuses 21 files, naming the limit', async () => {
    await openImport({ tier: 'pro', filePicker: createLecturePicker(21) });
    await pressButton('PDF file');
    expect(await screen.findByText(/You chose 21, and the limit is 20/)).toBeOnTheScreen();
  });
});

describe('a PDF of 60 pages', () => {
  beforeEach(async () => {
    const pdfs = [buildPdfFile({ pages: range(60).map(() => RECOGNIZED_TEXT) })];
    await openImport({ filePicker: createFakeFilePicker({ pdfs }) });
    await pressButton('PDF file');
  });

  it('keeps the original page numbers of the chosen range', async () => {
    await fillField('First page', '58');
    await fillField('Last page', '60');
    await pressButton('Read 3 pages');
    expect(await screen.findByRole('button', { name: 'Page 58, selected' })).toBeOnTheScreen();
  });

  it('refuses a range of 51 pages', async () => {
    await fillField('Last page', '51');
    expect(screen.getByRole('button', { name: 'Read pages' })).toBeDisabled();
  });

  it('returns to the choices on Cancel', async () => {
    await screen.findByText('Which pages?');
    await pressButton('Cancel');
    expect(await screen.findByRole('button', { name: 'PDF file' })).toBeOnTheScreen();
  });
});

describe('extraction in progress', () => {
  it('shows the current file and page', async () => {
    const pdfs = [buildPdfFile(), buildPdfFile({ name: 'Scan.pdf', pages: [RECOGNIZED_TEXT, {}] })];
    const filePicker = createFakeFilePicker({ pdfs });
    await openImport({ tier: 'pro', filePicker, textRecognizer: slowTextRecognizer });
    await pressButton('PDF file');
    expect(await screen.findByText('Scan File 2 of 2 · Page 2 of 2')).toBeOnTheScreen();
  });

  it('leaves no source after Cancel', async () => {
    const services = await openImport({ textRecognizer: slowTextRecognizer });
    await pressButton('Photo or screenshot');
    await pressButton('Cancel');
    await screen.findByRole('button', { name: 'PDF file' });
    expect(await listUnsavedSources(services.database)).toEqual([]);
  });

  it('can be retried after a restart', async () => {
    const services = createTestServices();
    const stalledServices = { ...services, textRecognizer: slowTextRecognizer };
    // The first progress report follows the storing of the file. The import then never finishes.
    await new Promise((resolve) => {
      void runImport(stalledServices, [buildImageFile()], { onProgress: resolve });
    });
    renderApp(services);
    await pressButton(/Continue with Whiteboard/);
    await pressButton('Try again');
    expect(await screen.findByLabelText('Page text')).toHaveDisplayValue(RECOGNIZED_TEXT);
  });
});

describe('a failed import', () => {
  it('acceptance 4: a blank image fails with a message', async () => {
    const images = [buildImageFile({ text: '' })];
    await openImport({ filePicker: createFakeFilePicker({ images }) });
    await pressButton('Photo or screenshot');
    expect(await screen.findByText('No readable text found.')).toBeOnTheScreen();
  });

  it.each([
    ['PASSWORD_PROTECTED', 'This PDF needs a password.'],
    ['DAMAGED_FILE', 'This file couldn’t be opened.'],
    ['DISK_FULL', 'Your phone is out of space.'],
  ] as const)('explains %s', async (errorCode, expectedTitle) => {
    await openImport({ filePicker: createFakeFilePicker({ pdfs: [buildPdfFile({ errorCode })] }) });
    await pressButton('PDF file');
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('offers the other choices when recognition is unsupported', async () => {
    await openImport({ textRecognizer: unsupportedTextRecognizer });
    await pressButton('Photo or screenshot');
    await pressButton('Import something else');
    expect(await screen.findByRole('button', { name: 'Paste text' })).toBeOnTheScreen();
  });
});
