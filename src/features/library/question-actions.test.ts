import { addQuestions, addSavedQuestion, missQuestions, SPAN_TEXT } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { setTier } from '@test/set-tier';

import { countQuotaUsage } from '@/features/billing/tier-checks';
import { FREE_LIMITS, TierLimitError } from '@/features/billing/tier-rules';
import { deleteQuestion, editQuestion } from '@/features/library/question-actions';
import { createQuestionForm, type QuestionForm } from '@/features/library/question-form';
import { getQuestion } from '@/features/questions/question-repository';
import type { Question } from '@/types/question';

const EXPLANATIONS = {
  explanation: 'Mitochondria do that.',
  optionExplanations: [
    { option: 'Ribosomes', explanation: 'They assemble proteins.' },
    { option: 'Lysosomes', explanation: 'They digest waste.' },
  ],
};

function buildChoices(...texts: string[]) {
  return { choices: texts.map((text) => ({ text })) };
}

async function saveEdit(changes: Partial<QuestionForm>, overrides: Partial<Question> = {}) {
  const services = createTestServices();
  const { question } = await addSavedQuestion(services, { ...EXPLANATIONS, ...overrides });
  const form = { ...createQuestionForm(question), ...changes };
  await editQuestion(services, { questionId: question.id, form });
  return getQuestion(services.database, question.id);
}

describe('editQuestion', () => {
  it('stores the new prompt as edited by the user', async () => {
    expect(await saveEdit({ prompt: 'What makes ATP?' })).toMatchObject({
      prompt: 'What makes ATP?',
      editedByUser: true,
    });
  });

  it('keeps the hash', async () => {
    expect(await saveEdit({ prompt: 'What makes ATP?' }, { hash: 'original' })).toMatchObject({
      hash: 'original',
    });
  });

  it('turns a typed run of underscores into a gap', async () => {
    expect((await saveEdit({ prompt: '___ make ATP.' })).prompt).toBe('_____ make ATP.');
  });

  it('accepts only the new answer after another option is ticked', async () => {
    expect(await saveEdit({ answerIndex: 1 })).toMatchObject({
      answer: 'Ribosomes',
      acceptedAnswers: ['Ribosomes'],
    });
  });

  it.each([{ answerIndex: 1 }, { prompt: 'What makes no ATP?' }])(
    'replaces the explanations with the passage after the edit %j',
    async (changes) => {
      expect(await saveEdit(changes)).toMatchObject({
        explanation: `Your notes say: “${SPAN_TEXT}”`,
        optionExplanations: [],
      });
    },
  );

  it('drops only the explanation of a replaced wrong option', async () => {
    expect(
      await saveEdit(buildChoices('Mitochondria', 'Ribosomes', 'Nuclei', 'Vacuoles')),
    ).toMatchObject({
      explanation: EXPLANATIONS.explanation,
      optionExplanations: [{ option: 'Ribosomes' }],
    });
  });

  it('distinguishes options that consist of punctuation', async () => {
    expect((await saveEdit(buildChoices(';', ':', ',', '.'))).options).toEqual([
      ';',
      ':',
      ',',
      '.',
    ]);
  });

  it.each([
    ['a blank prompt', { prompt: ' \n' }, 'Write the question.'],
    ['a long prompt', { prompt: 'x'.repeat(501) }, 'Use 500 characters or fewer.'],
    ['a blank option', buildChoices('Cell', ' ', 'Organ', 'Tissue'), 'Fill in this answer.'],
    [
      'options that grade alike',
      buildChoices('Cell', 'the cell.', 'Organ', 'Tissue'),
      'Make this different',
    ],
    ['three options', buildChoices('Cell', 'Organ', 'Tissue'), 'choices do not fit type mcq'],
    ['an answer that is no option', { answerIndex: 4 }, 'answerIndex is outside choices'],
  ])('rejects %s', async (_case, changes, message) => {
    await expect(saveEdit(changes)).rejects.toThrow(message);
  });

  it('rejects an edit of a locked question', async () => {
    const services = createTestServices();
    const { question } = await addSavedQuestion(services);
    services.clock.advanceMinutes(1);
    await addSavedQuestion(services);
    await setTier(services, 'pro');
    await setTier(services, 'free');

    await expect(
      editQuestion(services, { questionId: question.id, form: createQuestionForm(question) }),
    ).rejects.toThrow(TierLimitError);
  });
});

describe('deleteQuestion', () => {
  it('gives the freed quota to a suspended review item', async () => {
    const services = createTestServices();
    await setTier(services, 'pro');
    const { source, question } = await addSavedQuestion(services);
    await missQuestions(services, [question]);
    services.clock.advanceMinutes(1);
    await missQuestions(services, await addQuestions(services, source.id, FREE_LIMITS.reviewItems));
    await setTier(services, 'free');

    await deleteQuestion(services, question.id);

    expect(await countQuotaUsage(services.database, 'reviewItems')).toBe(FREE_LIMITS.reviewItems);
  });
});
