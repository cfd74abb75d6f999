import { screen } from '@testing-library/react-native';
import { addSavedQuestion } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { generateRound } from '@test/generation';
import { renderApp } from '@test/render-app';

import { commonServices } from '@/common-services';

// Jest calls a module's factory when the module is first required.
jest.mock('wink-nlp', () => {
  throw new Error('wink-nlp was loaded');
});
jest.mock('wink-eng-lite-web-model', () => {
  throw new Error('wink-eng-lite-web-model was loaded');
});
jest.mock('stopword', () => {
  throw new Error('stopword was loaded');
});

describe('the language libraries', () => {
  it('are not loaded at start-up', async () => {
    const services = createTestServices({ questionGenerator: commonServices.questionGenerator });
    await addSavedQuestion(services);

    renderApp(services);

    expect(await screen.findByText('Your subjects')).toBeOnTheScreen();
  });

  it('are loaded by the first generation', async () => {
    const round = generateRound('Mitochondria are the organelles that make the ATP of a cell.');

    await expect(round).rejects.toThrow('wink-nlp was loaded');
  });
});
