import { screen } from '@testing-library/react-native';
import { addSubject } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { generateQuiz, pasteNotes } from '@test/import-steps';
import { missAndContinue } from '@test/quiz-steps';
import { pressButton, pressControl, renderApp } from '@test/render-app';

import { ruleBasedGenerator } from '@/features/generation/rule-based-generator';
import { listUnsavedSources } from '@/features/sources/source-repository';
import { SAMPLE_NOTES } from '@/screens/import/sample-notes';
import type { QuestionGenerator } from '@/types/generation';

/** Returns its questions only after a cancellation. */
const lateGenerator: QuestionGenerator = {
  generateQuestions: async (request) => {
    const questions = await ruleBasedGenerator.generateQuestions(request);
    await new Promise((resolve) => request.signal.addEventListener('abort', resolve));
    return questions;
  },
};

async function importNotes(notes: string, questionGenerator = ruleBasedGenerator) {
  const services = createTestServices({ questionGenerator });
  renderApp(services);
  await pressButton('Quick quiz');
  await pasteNotes(notes);
  return services;
}

describe('Generation Settings', () => {
  it('makes 10 questions from the sample notes by default', async () => {
    renderApp(createTestServices());
    await pressButton('Quick quiz');
    await pressButton('Paste text');
    await pressButton('Use sample notes');
    await pressButton('Continue');
    await pressButton('Generate questions');
    await pressButton('Start quiz');
    expect(await screen.findByLabelText('Question 1 of 10')).toBeOnTheScreen();
  });

  it('acceptance 5: the source of each of 10 multiple-choice questions contains its answer', async () => {
    await importNotes(SAMPLE_NOTES);
    await generateQuiz({ types: ['mcq'] });

    for (let questionNumber = 1; questionNumber <= 10; questionNumber += 1) {
      await screen.findByLabelText(`Question ${questionNumber} of 10`);
      await pressButton('I don’t know');
      const correctOption = await screen.findByRole('radio', { name: /, correct answer$/ });
      const answer = correctOption.props.accessibilityLabel.replace(', correct answer', '');
      await pressButton('Show source');
      expect(await screen.findByTestId('excerpt-highlight')).toHaveTextContent(answer, {
        exact: false,
      });
      await pressButton('Close sheet');
      await pressButton('Next');
    }
  });

  it.each([
    ['5', 'Fewer questions'],
    ['30', 'More questions'],
  ])('stops the count at %s', async (count, buttonName) => {
    await importNotes(SAMPLE_NOTES);
    await pressButton('Generate questions');
    await pressControl('radio', count);
    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  it('needs at least one question type', async () => {
    await importNotes(SAMPLE_NOTES);
    await pressButton('Generate questions');
    for (const name of [/Multiple choice/, /True or false/, /Short answer/]) {
      await pressControl('checkbox', name);
    }
    expect(screen.getByRole('button', { name: 'Start quiz' })).toBeDisabled();
  });

  it('reports a round with fewer questions than requested', async () => {
    await importNotes('Osmosis is the movement of water across a membrane.');
    await generateQuiz({ count: 20 });
    expect(await screen.findByText(/Generated \d of 20\./)).toBeOnTheScreen();
  });

  it('gives advice when no question results', async () => {
    await importNotes('remember to bring it along next time');
    await generateQuiz();
    expect(await screen.findByText(/No questions found/)).toBeOnTheScreen();
  });

  it('stores nothing after Cancel', async () => {
    const services = await importNotes(SAMPLE_NOTES, lateGenerator);
    await generateQuiz();
    await screen.findByText('10 of 10 questions ready');
    await pressButton('Cancel');
    await screen.findByText('How many questions?');
    expect(await listUnsavedSources(services.database)).toMatchObject([{ questionCount: 0 }]);
  });

  it('returns to the subject after the quiz', async () => {
    const services = createTestServices();
    await addSubject(services);
    renderApp(services);
    await pressButton(/Cell Biology/);
    await pressButton('Import');
    await pasteNotes('Osmosis is the movement of water across a membrane.');
    await generateQuiz({ types: ['short'] });
    await missAndContinue();
    await pressButton('Done');
    expect(await screen.findByRole('heading', { name: 'Cell Biology' })).toBeOnTheScreen();
  });
});
