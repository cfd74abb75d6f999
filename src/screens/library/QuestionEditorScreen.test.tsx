import { screen } from '@testing-library/react-native';
import { addSavedQuestion, addSource, missQuestions, SPAN_TEXT } from '@test/builders';
import { createTestServices, type TestServices } from '@test/create-test-services';
import { fillField, pressButton, pressControl, renderApp } from '@test/render-app';
import { setTier } from '@test/set-tier';

import { FREE_LIMITS } from '@/features/billing/tier-rules';
import { getQuestion } from '@/features/questions/question-repository';
import { findReviewItem } from '@/features/review/review-repository';
import type { Question } from '@/types/question';

async function openEditor(overrides: Partial<Question> = {}, { isLocked = false } = {}) {
  const services = createTestServices();
  const { subject, question } = await addSavedQuestion(services, {
    prompt: 'What makes ATP?',
    ...overrides,
  });
  await missQuestions(services, [question]);
  if (isLocked) await lockOldestSource(services, subject.id);
  renderApp(services);
  await pressButton('Library');
  await pressControl('radio', /^Questions/);
  await pressButton(/What makes ATP/);
  return {
    getStoredQuestion: () => getQuestion(services.database, question.id),
    findStoredReviewItem: () => findReviewItem(services.database, question.id),
  };
}

async function lockOldestSource(services: TestServices, subjectId: string) {
  services.clock.advanceMinutes(1);
  for (let index = 0; index < FREE_LIMITS.sources; index += 1) {
    await addSource(services, { subjectId });
  }
  await setTier(services, 'pro');
  await setTier(services, 'free');
}

async function saveQuestion() {
  await pressButton('Save');
  await screen.findByText('Question saved.');
}

it('shows the passage behind the question', async () => {
  await openEditor();

  expect(await screen.findByTestId('excerpt-highlight')).toHaveTextContent(SPAN_TEXT);
});

it('shows a saved prompt in the Library', async () => {
  await openEditor();
  await fillField('Question', 'Which organelles make ATP?');
  await saveQuestion();

  expect(await screen.findByText('Which organelles make ATP?')).toBeOnTheScreen();
});

it('makes the ticked option the answer', async () => {
  const { getStoredQuestion } = await openEditor();
  await pressControl('radio', 'Option 3 is correct');
  await saveQuestion();

  expect((await getStoredQuestion()).answer).toBe('Lysosomes');
});

it('reverses a true or false answer', async () => {
  const { getStoredQuestion } = await openEditor({
    type: 'tf',
    options: ['True', 'False'],
    answer: 'True',
  });
  await pressControl('radio', 'False');
  await saveQuestion();

  expect((await getStoredQuestion()).answer).toBe('False');
});

it('adds an accepted answer', async () => {
  const { getStoredQuestion } = await openEditor({ type: 'short', options: [] });
  await pressButton('Accept another answer');
  await fillField('Accepted answer 1', 'Mitochondrion');
  await saveQuestion();

  expect((await getStoredQuestion()).acceptedAnswers).toEqual(['Mitochondria', 'Mitochondrion']);
});

it('shows an error beside a repeated option', async () => {
  await openEditor();
  await fillField('Option 4', 'the ribosomes');
  await pressButton('Save');

  expect(await screen.findByText('Make this different from the other options.')).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await openEditor();
  await fillField('Question', 'Half a thought');
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Half a thought');
});

it('restores a flagged question', async () => {
  const { getStoredQuestion } = await openEditor({ flagged: true });
  await pressButton('Restore question');
  await screen.findByText('Question restored.');

  expect((await getStoredQuestion()).flagged).toBe(false);
});

it('removes a question from review', async () => {
  const { findStoredReviewItem } = await openEditor();
  await pressButton('Remove from review');
  await screen.findByText(/^Removed from review/);

  expect(await findStoredReviewItem()).toBeNull();
});

it('deletes a question after a confirmation', async () => {
  await openEditor();
  await pressButton('Delete question');
  await pressButton('Delete');

  expect(await screen.findByText('No questions yet.')).toBeOnTheScreen();
});

describe('a locked question', () => {
  it('is read-only', async () => {
    await openEditor({}, { isLocked: true });

    expect(await screen.findByLabelText('Question')).toHaveProp('readOnly', true);
  });

  it('can be deleted', async () => {
    await openEditor({}, { isLocked: true });
    await pressButton('Delete question');
    await pressButton('Delete');

    expect(await screen.findByText('No questions yet.')).toBeOnTheScreen();
  });

  it('can be edited after an upgrade', async () => {
    const { getStoredQuestion } = await openEditor({}, { isLocked: true });
    await pressButton('Unlock with Pro');
    await pressButton('Continue with Yearly');
    await pressControl('radio', 'Option 3 is correct');
    await saveQuestion();

    expect((await getStoredQuestion()).answer).toBe('Lysosomes');
  });
});
