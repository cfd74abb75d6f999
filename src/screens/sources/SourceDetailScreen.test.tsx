import { screen } from '@testing-library/react-native';
import {
  addQuestion,
  addSavedQuestion,
  addSource,
  addSubject,
  PAGE_TEXT,
  SPAN_TEXT,
} from '@test/builders';
import { createTestServices, type TestServices } from '@test/create-test-services';
import { generateQuiz } from '@test/import-steps';
import { missAndContinue } from '@test/quiz-steps';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '@test/render-app';
import { setTier } from '@test/set-tier';
import { range } from 'es-toolkit';

const UNRELATED_TEXT = 'Osmosis is the movement of water across a membrane.';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

async function openSource() {
  await pressButton(/Cell Biology/);
  await pressButton(/Organelles/);
}

async function addSavedSource(overrides?: Parameters<typeof addSource>[1]) {
  const subject = await addSubject(services);
  return addSource(services, { subjectId: subject.id, ...overrides });
}

describe('a source with a question', () => {
  beforeEach(async () => {
    await addSavedQuestion(services);
    renderApp(services);
    await openSource();
  });

  it('opens the question in the editor', async () => {
    await pressButton(/make most of the cell’s ATP/);
    expect(await screen.findByDisplayValue(/make most of the cell’s ATP\.$/)).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    await pressButton('Delete source');
    await pressButton('Delete');
    expect(await screen.findByText('Add your first notes.')).toBeOnTheScreen();
  });

  it('is deleted with its last page', async () => {
    await pressButton('Edit text');
    await pressButton('Delete page');
    await pressButton('Delete');
    expect(await screen.findByText('Add your first notes.')).toBeOnTheScreen();
  });

  it('highlights the same passage after text is added above it', async () => {
    await pressButton('Edit text');
    await fillField('Page text', `${UNRELATED_TEXT} ${PAGE_TEXT}`);
    await pressButton('Done');
    await pressButton('Practice');
    await pressButton('I don’t know');
    await pressButton('Show source');
    expect(await screen.findByTestId('excerpt-highlight')).toHaveTextContent(SPAN_TEXT);
  });

  it('warns before it removes a question whose passage is gone', async () => {
    await pressButton('Edit text');
    await fillField('Page text', UNRELATED_TEXT);
    await pressButton('Done');
    await screen.findByText('Remove 1 question?');
    await pressButton('Apply edits');
    expect(await screen.findByText('No questions yet.')).toBeOnTheScreen();
  });

  it('offers an unfinished edit after a restart', async () => {
    await pressButton('Edit text');
    await fillField('Page text', UNRELATED_TEXT);
    restartApp(services);
    await openSource();
    await pressButton('Finish editing');
    expect(await screen.findByLabelText('Page text')).toHaveDisplayValue(UNRELATED_TEXT);
  });

  it('returns to the earlier text when an unfinished edit is discarded', async () => {
    await pressButton('Edit text');
    await fillField('Page text', UNRELATED_TEXT);
    await pressButton('Back');
    await pressButton('Discard edits');
    await pressButton('Discard');
    await pressButton('Edit text');
    expect(await screen.findByLabelText('Page text')).toHaveDisplayValue(PAGE_TEXT);
  });
});

describe('a source with page images', () => {
  beforeEach(async () => {
    const source = await addSavedSource({ pages: [{}, { imageUri: 'second.jpg' }] });
    await addQuestion(services, { sourceId: source.id, pageIndex: 1 });
    renderApp(services);
    await openSource();
  });

  it('asks before it deletes a page that has questions', async () => {
    await pressButton('Edit text');
    await pressButton('Page 2');
    await pressButton('Delete page');
    expect(await screen.findByText(/This also removes 1 question/)).toBeOnTheScreen();
  });

  it('opens the original page from the excerpt', async () => {
    await pressButton('Practice');
    await pressButton('I don’t know');
    await pressButton('Show source');
    await pressButton('View page');
    expect(await screen.findByRole('heading', { name: 'Page 2' })).toBeOnTheScreen();
  });
});

describe('generating more', () => {
  it('gives advice when no new question results', async () => {
    await addSavedSource({ pages: [{ text: UNRELATED_TEXT }] });
    renderApp(services);
    await openSource();
    await generateQuiz({ types: ['short'] });
    await missAndContinue();
    await pressButton('Done');
    await pressButton('Generate more');
    await pressControl('checkbox', /Multiple choice/);
    await pressControl('checkbox', /True or false/);
    await pressButton('Start quiz');
    expect(await screen.findByText(/No new questions found/)).toBeOnTheScreen();
  });
});

describe('a locked source', () => {
  beforeEach(async () => {
    await setTier(services, 'pro');
    const { subjectId } = await addSavedSource({ createdAt: 0 });
    await Promise.all(range(3).map(() => addSource(services, { subjectId, title: 'Newer notes' })));
    await setTier(services, 'free');
    renderApp(services);
    await openSource();
  });

  it('can be read but not edited', async () => {
    await pressButton('Page 1');
    expect(await screen.findByDisplayValue(PAGE_TEXT)).toBeDisabled();
  });

  it('unlocks after an upgrade', async () => {
    await pressButton('Unlock with Pro');
    await pressButton('Continue with Yearly');
    expect(await screen.findByRole('button', { name: 'Generate questions' })).toBeOnTheScreen();
  });
});
