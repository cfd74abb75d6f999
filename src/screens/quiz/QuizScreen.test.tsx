import { screen } from '@testing-library/react-native';
import { addQuestions, addSavedQuestion, SPAN_TEXT } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { missAndContinue, startPracticeFromHome, submitOption, submitText } from '@test/quiz-steps';
import { advanceClock, fillField, pressButton, renderApp, restartApp } from '@test/render-app';
import { Keyboard } from 'react-native';

import { getQuestion } from '@/features/questions/question-repository';

const SHORT_ANSWER = { type: 'short', options: [] };

async function openQuiz(questionOverrides = {}, { extraQuestionCount = 0 } = {}) {
  const services = createTestServices();
  const { source, question } = await addSavedQuestion(services, questionOverrides);
  await addQuestions(services, source.id, extraQuestionCount);
  renderApp(services);
  await startPracticeFromHome();
  await screen.findByRole('button', { name: 'Submit' });
  return { services, question };
}

describe('Quiz', () => {
  it('disables Submit until there is a response', async () => {
    await openQuiz();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('reads the gap of a cloze prompt as "blank"', async () => {
    await openQuiz();
    expect(screen.getByLabelText('blank make most of the cell’s ATP.')).toBeOnTheScreen();
  });

  it('does not repeat a long answer that the explanation quotes', async () => {
    const answer = 'The sideways drift of a boat under sail';
    await openQuiz({
      options: [answer, 'A knot', 'A rope', 'A sail'],
      answer,
      acceptedAnswers: [answer],
      explanation: `Your notes say: “Leeway: ${answer}.”`,
    });
    await submitOption('A knot');
    expect(await screen.findByText(/^Your notes say/)).toBeOnTheScreen();
  });

  it('dismisses the keyboard before it asks about closing', async () => {
    await openQuiz(SHORT_ANSWER);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await pressButton('Close quiz');
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('does not count a long interruption as answering time', async () => {
    const { services } = await openQuiz();
    await advanceClock(services, 180);
    await missAndContinue();
    expect(await screen.findByLabelText('Time: 5:00')).toBeOnTheScreen();
  });

  it('explains the chosen wrong option', async () => {
    await openQuiz({
      optionExplanations: [{ option: 'Ribosomes', explanation: 'They assemble proteins.' }],
    });
    await submitOption('Ribosomes');
    expect(await screen.findByText('They assemble proteins.')).toBeOnTheScreen();
  });

  it('marks the right option after a miss', async () => {
    await openQuiz();
    await submitOption('Ribosomes');
    expect(
      await screen.findByRole('radio', { name: 'Mitochondria, correct answer' }),
    ).toBeOnTheScreen();
  });

  it('grades a true or false question', async () => {
    await openQuiz({ type: 'tf', options: ['True', 'False'], answer: 'False' });
    await submitOption('False');
    expect(await screen.findByText('Correct')).toBeOnTheScreen();
  });

  it.each([
    ['the mitochondrion', 'Incorrect'],
    ['mitochondra', 'Correct'],
  ])('acceptance 6: "%s" is graded %s', async (response, expectedVerdict) => {
    await openQuiz(SHORT_ANSWER);
    await submitText(response);
    expect(await screen.findByText(expectedVerdict)).toBeOnTheScreen();
  });

  it('shows the right spelling after a typo', async () => {
    await openQuiz(SHORT_ANSWER);
    await submitText('mitochondra');
    expect(await screen.findByText(/Check the spelling: Mitochondria/)).toBeOnTheScreen();
  });

  it('adds an overridden grade to the score', async () => {
    await openQuiz(SHORT_ANSWER);
    await submitText('powerhouse');
    await pressButton('I was right');
    await pressButton('Next');
    expect(await screen.findByLabelText('Score: 1 / 1')).toBeOnTheScreen();
  });

  it('counts "I don’t know" as a miss', async () => {
    await openQuiz();
    await missAndContinue();
    expect(await screen.findByLabelText('Missed: 1')).toBeOnTheScreen();
  });

  it('keeps the response when it cannot be stored', async () => {
    const { services } = await openQuiz(SHORT_ANSWER);
    await fillField('Your answer', 'mitochondria');
    jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Submit');
    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('mitochondria');
  });

  it('scores the answered questions when it is ended early', async () => {
    await openQuiz({}, { extraQuestionCount: 2 });
    await submitOption('Mitochondria');
    await pressButton('Close quiz');
    await pressButton('End quiz');
    expect(await screen.findByLabelText('Score: 1 / 1')).toBeOnTheScreen();
  });

  it('returns to the subject when it is ended without an answer', async () => {
    await openQuiz();
    await pressButton('Close quiz');
    await pressButton('End quiz');
    expect(await screen.findByRole('button', { name: 'Practice' })).toBeOnTheScreen();
  });

  it('resumes at the next question after a restart', async () => {
    const { services } = await openQuiz({}, { extraQuestionCount: 2 });
    await submitOption('Mitochondria');
    restartApp(services);
    await pressButton(/Continue your quiz/);
    expect(await screen.findByLabelText('Question 2 of 3')).toBeOnTheScreen();
  });
});

describe('Excerpt Sheet', () => {
  async function openExcerpt() {
    const quiz = await openQuiz();
    await submitOption('Mitochondria');
    await pressButton('Show source');
    return quiz;
  }

  it('highlights the span of the question', async () => {
    await openExcerpt();
    expect(await screen.findByTestId('excerpt-highlight')).toHaveTextContent(SPAN_TEXT);
  });

  it('hides the quiz from screen readers', async () => {
    await openExcerpt();
    await screen.findByTestId('excerpt-highlight');
    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  });

  it('returns the quiz to screen readers when it closes', async () => {
    await openExcerpt();
    await pressButton('Close sheet');
    expect(await screen.findByRole('button', { name: 'Next' })).toBeOnTheScreen();
  });

  it('flags a reported question', async () => {
    const { services, question } = await openExcerpt();
    await pressButton('Report bad question');
    expect(await getQuestion(services.database, question.id)).toMatchObject({ flagged: true });
  });

  it('restores a reported question on Undo', async () => {
    const { services, question } = await openExcerpt();
    await pressButton('Report bad question');
    await pressButton('Undo');
    expect(await getQuestion(services.database, question.id)).toMatchObject({ flagged: false });
  });
});
