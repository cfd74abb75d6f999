import { screen } from '@testing-library/react-native';
import { addSource, addSubject, PAGE_TEXT } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { createFakeFilePicker } from '@test/fakes/fake-file-picker';
import { buildPdfFile } from '@test/fakes/fake-files';
import { pasteNotes } from '@test/import-steps';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '@test/render-app';
import { setTier } from '@test/set-tier';
import { range } from 'es-toolkit';

import { listUnsavedSources } from '@/features/sources/source-repository';

const OTHER_TEXT = 'Chloroplasts capture light energy in plant cells.';
const TWO_PAGES = [{ imageUri: 'first.jpg' }, { text: OTHER_TEXT }];
const FAILED_SOURCE = {
  kind: 'pdf',
  status: 'failed',
  errorCode: 'DAMAGED_FILE',
  pages: [],
} satisfies SourceOverrides;

type SourceOverrides = Parameters<typeof addSource>[1];

async function openUnsavedSource(overrides?: SourceOverrides) {
  const services = createTestServices();
  await services.imageStore.saveFile('file:///first.jpg', 'first.jpg');
  await addSource(services, overrides);
  renderApp(services);
  await pressButton(/Continue with/);
  return services;
}

describe('Extraction Review', () => {
  it('shows the text of the selected page', async () => {
    await openUnsavedSource({ pages: TWO_PAGES });
    await pressButton('Page 2');
    expect(screen.getByLabelText('Page text')).toHaveDisplayValue(OTHER_TEXT);
  });

  it.each(['Title', 'Page text'])('keeps an edit to "%s" across a restart', async (label) => {
    const services = await openUnsavedSource();
    await fillField(label, OTHER_TEXT);
    restartApp(services);
    await pressButton(/Continue with/);
    expect(await screen.findByLabelText(label)).toHaveDisplayValue(OTHER_TEXT);
  });

  it('keeps the previous title when the field is emptied', async () => {
    const services = await openUnsavedSource();
    await fillField('Title', ' ');
    expect(await listUnsavedSources(services.database)).toMatchObject([{ title: 'Organelles' }]);
  });

  it.each([
    ['empty', { text: '' }],
    ['hard to read', { ocrConfidence: 0.4 }],
  ])('marks a page that is %s', async (expectedMark, page) => {
    await openUnsavedSource({ pages: [{}, page] });
    expect(
      await screen.findByRole('button', { name: `Page 2, ${expectedMark}` }),
    ).toBeOnTheScreen();
  });

  it('opens the original page', async () => {
    await openUnsavedSource({ pages: TWO_PAGES });
    await pressButton('View page');
    expect(await screen.findByRole('button', { name: 'Close page' })).toBeOnTheScreen();
  });

  it('deletes a quick quiz’s source when the learner confirms leaving', async () => {
    const services = await openUnsavedSource();
    await screen.findByLabelText('Page text');
    await pressButton('Back');
    await pressButton('Discard notes');
    await screen.findByText('Add a subject to start.');
    expect(await listUnsavedSources(services.database)).toEqual([]);
  });

  it('returns to the subject without asking when the source is saved', async () => {
    const services = createTestServices();
    await addSubject(services);
    renderApp(services);
    await pressButton(/Cell Biology/);
    await pressButton('Import');
    await pasteNotes(OTHER_TEXT);
    await screen.findByLabelText('Page text');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /Chloroplasts/ })).toBeOnTheScreen();
  });
});

describe('page deletion', () => {
  it('keeps the numbers of the other pages', async () => {
    await openUnsavedSource({ pages: TWO_PAGES });
    await pressButton('Delete page');
    expect(await screen.findByText(/^Page 2 · /)).toBeOnTheScreen();
  });

  it('restores the page and its image with Undo', async () => {
    const services = await openUnsavedSource({ pages: TWO_PAGES });
    await pressButton('Delete page');
    await screen.findByDisplayValue(OTHER_TEXT);
    await pressButton('Undo');
    await screen.findByDisplayValue(PAGE_TEXT);
    await pressButton('Generate questions');
    await screen.findByText('How many questions?');
    expect(await services.imageStore.listPaths()).toEqual(['first.jpg']);
  });

  it('deletes the image once the learner moves on', async () => {
    const services = await openUnsavedSource({ pages: TWO_PAGES });
    await pressButton('Delete page');
    await pressButton('Generate questions');
    await screen.findByText('How many questions?');
    expect(await services.imageStore.listPaths()).toEqual([]);
  });

  it('deletes the source with its last page', async () => {
    const services = await openUnsavedSource();
    await pressButton('Delete page');
    await pressButton('Delete');
    await screen.findByText('Add a subject to start.');
    expect(await listUnsavedSources(services.database)).toEqual([]);
  });
});

describe('a failed source', () => {
  it('becomes ready when its text is typed', async () => {
    await openUnsavedSource(FAILED_SOURCE);
    await pressButton('Type the text instead');
    await fillField('Page text', OTHER_TEXT);
    await pressButton('Generate questions');
    expect(await screen.findByText('How many questions?')).toBeOnTheScreen();
  });

  it('becomes a quick quiz when its text is typed at the Free source limit', async () => {
    const services = createTestServices();
    const { id: subjectId } = await addSubject(services);
    await Promise.all(range(3).map(() => addSource(services, { subjectId })));
    await addSource(services, { ...FAILED_SOURCE, subjectId, title: 'Handout' });
    renderApp(services);
    await pressButton(/Cell Biology/);
    await pressButton(/Handout/);
    await pressButton('Type the text instead');
    await fillField('Page text', OTHER_TEXT);
    expect(await screen.findByText(/runs as a quick quiz/)).toBeOnTheScreen();
  });

  it('is replaced by the next file that the learner picks', async () => {
    const services = await openUnsavedSource(FAILED_SOURCE);
    await pressButton('Try another PDF');
    await screen.findByLabelText('Page text');
    expect(await listUnsavedSources(services.database)).toMatchObject([{ title: 'Lecture 4' }]);
  });

  it('is deleted without confirmation when its quick quiz is left', async () => {
    const services = await openUnsavedSource(FAILED_SOURCE);
    await screen.findByText('This file couldn’t be opened.');
    await pressButton('Back');
    await screen.findByText('Add a subject to start.');
    expect(await listUnsavedSources(services.database)).toEqual([]);
  });
});

describe('a batch', () => {
  beforeEach(async () => {
    const pdfs = [
      buildPdfFile({ name: 'Cells.pdf' }),
      buildPdfFile({ name: 'Locked.pdf', errorCode: 'PASSWORD_PROTECTED' }),
      buildPdfFile({ name: 'Plants.pdf', pages: [OTHER_TEXT] }),
    ];
    const services = createTestServices({ filePicker: createFakeFilePicker({ pdfs }) });
    await setTier(services, 'pro');
    renderApp(services);
    await pressButton('Quick quiz');
    await pressButton('PDF file');
  });

  it('switches between its sources', async () => {
    await pressControl('tab', 'Plants');
    expect(await screen.findByLabelText('Page text')).toHaveDisplayValue(OTHER_TEXT);
  });

  it('shows why one file failed', async () => {
    await pressControl('tab', 'Locked, not read');
    expect(await screen.findByText('This PDF needs a password.')).toBeOnTheScreen();
  });

  it('has one set of generation settings for its ready sources', async () => {
    await pressButton('Generate questions');
    expect(await screen.findByText('Cells and 1 more')).toBeOnTheScreen();
  });
});
