import { screen } from '@testing-library/react-native';
import { createTestServices, type TestServices } from '@test/create-test-services';
import { fillField, pressButton, renderApp, restartApp } from '@test/render-app';
import { getStringAsync } from 'expo-clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const NOTES = '# Enzymes\n\nAmylase breaks starch down into sugars.';

async function openPasteText() {
  await pressButton('Quick quiz');
  await pressButton('Paste text');
}

describe('Paste text', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = createTestServices();
    renderApp(services);
    await openPasteText();
  });

  it('counts the characters', async () => {
    await fillField('Your notes', 'x'.repeat(1200));
    expect(screen.getByText('1,200 / 100,000 characters')).toBeOnTheScreen();
  });

  it('titles the source with its first heading', async () => {
    await fillField('Your notes', NOTES);
    await pressButton('Continue');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Enzymes');
  });

  it('pastes from the clipboard', async () => {
    jest.mocked(getStringAsync).mockResolvedValue(NOTES);
    await pressButton('Paste from clipboard');
    expect(screen.getByLabelText('Your notes')).toHaveDisplayValue(NOTES);
  });

  it('explains an empty clipboard', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('');
    await pressButton('Paste from clipboard');
    expect(screen.getByRole('alert')).toHaveTextContent(/nothing to paste/);
  });

  it('refuses a paste of only invisible characters', async () => {
    await fillField('Your notes', '\0'.repeat(30));
    await pressButton('Continue');
    expect(screen.getByRole('alert')).toHaveTextContent(/too short/);
  });

  it('accepts exactly 100,000 characters', async () => {
    await fillField('Your notes', 'x'.repeat(100_000));
    expect(screen.getByText('100,000 / 100,000 characters')).toBeOnTheScreen();
  });

  it('refuses a longer text whole, naming the limit', async () => {
    await fillField('Your notes', NOTES);
    await fillField('Your notes', 'x'.repeat(100_001));
    expect(screen.getByRole('alert')).toHaveTextContent(/the limit is 100,000/);
    expect(screen.getByLabelText('Your notes')).toHaveDisplayValue(NOTES);
  });

  it('refuses a text that is too short', async () => {
    await fillField('Your notes', 'Amylase'.padEnd(40));
    await pressButton('Continue');
    expect(screen.getByRole('alert')).toHaveTextContent(/at least 20 characters/);
  });

  it('keeps typed text after the learner leaves', async () => {
    await fillField('Your notes', NOTES);
    await pressButton('Back');
    await pressButton('Paste text');
    expect(await screen.findByLabelText('Your notes')).toHaveDisplayValue(NOTES);
  });

  it('keeps typed text across a restart', async () => {
    await fillField('Your notes', NOTES);
    restartApp(services);
    await openPasteText();
    expect(await screen.findByLabelText('Your notes')).toHaveDisplayValue(NOTES);
  });

  it('starts empty once the text has become a source', async () => {
    await fillField('Your notes', NOTES);
    await pressButton('Continue');
    restartApp(services);
    await openPasteText();
    expect(await screen.findByLabelText('Your notes')).toHaveDisplayValue('');
  });

  it('restores cleared text with Undo', async () => {
    await fillField('Your notes', NOTES);
    await pressButton('Clear');
    await pressButton('Undo');
    expect(screen.getByLabelText('Your notes')).toHaveDisplayValue(NOTES);
  });
});
