import { screen } from '@testing-library/react-native';
import {
  addQuestion,
  addSavedQuestion,
  addSource,
  addSubject,
  missQuestions,
} from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { fillField, pressButton, pressControl, renderApp } from '@test/render-app';
import { setTier } from '@test/set-tier';

import type { Tier } from '@/types/billing';

async function openLibrary(tier: Tier = 'pro') {
  const services = createTestServices();
  await setTier(services, 'pro');
  const { source, question } = await addSavedQuestion(services, { prompt: 'What makes ATP?' });
  await missQuestions(services, [question]);
  await addQuestion(services, { sourceId: source.id, prompt: 'What is it?', flagged: true });
  const history = await addSubject(services, { name: 'History' });
  const treaties = await addSource(services, { subjectId: history.id, title: 'Treaties' });
  await addQuestion(services, {
    sourceId: treaties.id,
    type: 'short',
    prompt: 'Who signed first?',
  });
  await addSource(services, { title: 'Unsaved notes' });
  await setTier(services, tier);
  renderApp(services);
  await pressButton('Library');
}

/** Throws unless exactly one question is listed. */
function getOnlyPrompt() {
  return screen.getByText(/\?$/);
}

it('offers an import while the library is empty', async () => {
  renderApp(createTestServices());
  await pressButton('Library');

  expect(await screen.findByRole('button', { name: 'Import notes' })).toBeOnTheScreen();
});

it('counts only saved sources', async () => {
  await openLibrary();

  expect(await screen.findByText('Sources · 2')).toBeOnTheScreen();
});

it('highlights the match of a misspelt search', async () => {
  await openLibrary();
  await fillField('Search your library', 'treatys');

  expect(await screen.findByTestId('search-match')).toHaveTextContent('Treaties');
});

it('counts the questions in its message when only they match', async () => {
  await openLibrary();
  await fillField('Search your library', 'signed');

  expect(await screen.findByText('Your search found 1 question instead.')).toBeOnTheScreen();
});

it('leads to the questions when only they match', async () => {
  await openLibrary();
  await fillField('Search your library', 'signed');
  await pressButton('Show 1 question');

  expect(await screen.findByText('Who signed first?')).toBeOnTheScreen();
});

it.each([
  [/^Subject:/, 'History'],
  [/^Type:/, 'Short answer'],
])('filters the questions through the menu %s', async (menu, option) => {
  await openLibrary();
  await pressControl('radio', /^Questions/);
  await pressButton(menu);
  await pressControl('radio', new RegExp(option));

  expect(getOnlyPrompt()).toHaveTextContent('Who signed first?');
});

it.each([
  ['In review', 'What makes ATP?'],
  ['Reported', 'What is it?'],
])('filters a Free learner’s questions by "%s"', async (filter, prompt) => {
  await openLibrary('free');
  await pressControl('radio', /^Questions/);
  await pressControl('checkbox', filter);

  expect(getOnlyPrompt()).toHaveTextContent(prompt);
});

it('marks a source beyond the Free limits as locked', async () => {
  await openLibrary('free');

  expect(await screen.findByRole('button', { name: /Treaties/ })).toHaveTextContent(/Locked/);
});

it('opens the Paywall from the offer to unlock sources', async () => {
  await openLibrary('free');
  await pressButton(/Unlock 1 source with Pro/);

  expect(await screen.findByText('Dogear Pro')).toBeOnTheScreen();
});
