import { createTestServices } from '@test/create-test-services';
import { fillField, pressButton, pressControl, renderApp } from '@test/render-app';
import { setTier } from '@test/set-tier';
import { difference } from 'es-toolkit';

import { QUESTION_TYPE_LABELS, QUESTION_TYPES } from '@/features/questions/question-format';
import type { Tier } from '@/types/billing';
import type { QuestionType } from '@/types/question';
import type { Services } from '@/types/services';

/** Renders the app with an empty library and goes from Home to Import. */
export async function openImport({
  tier = 'free',
  ...overrides
}: Partial<Services> & { tier?: Tier } = {}) {
  const services = createTestServices(overrides);
  await setTier(services, tier);
  renderApp(services);
  await pressButton('Quick quiz');
  return services;
}

/** Goes from Import to Extraction Review. */
export async function pasteNotes(notes: string) {
  await pressButton('Paste text');
  await fillField('Your notes', notes);
  await pressButton('Continue');
}

/** Goes from Extraction Review to the quiz. */
export async function generateQuiz({
  types = QUESTION_TYPES,
  count = 10,
}: { types?: readonly QuestionType[]; count?: 5 | 10 | 20 | 30 } = {}) {
  await pressButton('Generate questions');
  await pressControl('radio', String(count));
  for (const type of difference(QUESTION_TYPES, types)) {
    await pressControl('checkbox', new RegExp(QUESTION_TYPE_LABELS[type]));
  }
  await pressButton('Start quiz');
}
