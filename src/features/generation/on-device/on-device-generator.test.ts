import {
  createFakeLanguageModel,
  createFixedLanguageModel,
  createSlowLanguageModel,
  createUnsupportedLanguageModel,
} from '@test/fakes/fake-language-model';
import { range, sortBy, uniq } from 'es-toolkit';

import type { LanguageModel } from '@/features/generation/on-device/language-model';
import { createOnDeviceGenerator } from '@/features/generation/on-device/on-device-generator';
import { MODEL_TIMEOUT_MS } from '@/features/generation/on-device/request-questions';
import { ruleBasedGenerator } from '@/features/generation/rule-based-generator';
import { CancelledError } from '@/lib/cancellation';
import type { GenerationRequest } from '@/types/generation';
import type { QuestionDraft } from '@/types/question';

const NOTES = `Weather instruments

The barometer measures air pressure. The anemometer measures wind speed.
The hygrometer measures relative humidity. The thermometer measures temperature.
The pyranometer measures solar radiation. The ceilometer measures cloud height.`;

const DISTRACTORS = ['thermometer', 'pyranometer', 'ceilometer'];

function buildItem(answer: string, quantity: string) {
  return {
    quote: `The ${answer} measures ${quantity}.`,
    answer,
    prompt: `Which instrument measures ${quantity}?`,
    distractors: DISTRACTORS,
  };
}

const BAROMETER = buildItem('barometer', 'air pressure');
const ANEMOMETER = buildItem('anemometer', 'wind speed');
const HYGROMETER = buildItem('hygrometer', 'relative humidity');

function buildRequest(overrides: Partial<GenerationRequest> = {}): GenerationRequest {
  return {
    pages: [{ pageIndex: 0, text: NOTES }],
    count: 3,
    types: ['mcq'],
    existingQuestions: [],
    seed: 1,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...overrides,
  };
}

function generateQuestions(model: LanguageModel, overrides?: Partial<GenerationRequest>) {
  return createOnDeviceGenerator(model).generateQuestions(buildRequest(overrides));
}

function listGenerators(questions: QuestionDraft[]) {
  return questions.map((question) => question.generator).sort();
}

afterEach(() => jest.useRealTimers());

it('returns the model’s questions when they are grounded', async () => {
  const model = createFixedLanguageModel([BAROMETER, ANEMOMETER, HYGROMETER]);

  const questions = await generateQuestions(model);

  expect(questions.map((question) => question.prompt).sort()).toEqual([
    BAROMETER.prompt,
    HYGROMETER.prompt,
    ANEMOMETER.prompt,
  ]);
});

it('spreads the model’s questions over the requested types', async () => {
  const model = createFixedLanguageModel([BAROMETER, ANEMOMETER, HYGROMETER]);

  const questions = await generateQuestions(model, { types: ['mcq', 'tf', 'short'] });

  expect(sortBy(questions, ['type'])).toMatchObject([
    { type: 'mcq', generator: 'onDeviceModel' },
    { type: 'short', generator: 'onDeviceModel' },
    { type: 'tf', generator: 'onDeviceModel' },
  ]);
});

it('returns no more than the requested count', async () => {
  const model = createFixedLanguageModel([BAROMETER, ANEMOMETER, HYGROMETER]);

  expect(await generateQuestions(model, { count: 2 })).toHaveLength(2);
});

it('fills a shortfall with rule-based questions', async () => {
  const questions = await generateQuestions(createFixedLanguageModel([BAROMETER]));

  expect(listGenerators(questions)).toEqual(['onDeviceModel', 'ruleBased', 'ruleBased']);
});

it('keeps the valid items of a response that also has a malformed one', async () => {
  const questions = await generateQuestions(createFixedLanguageModel([{ answer: 7 }, BAROMETER]));

  expect(listGenerators(questions)).toEqual(['onDeviceModel', 'ruleBased', 'ruleBased']);
});

it.each([
  ['writes malformed JSON', createFakeLanguageModel(async () => '{"items": [{"quote": "The')],
  ['writes JSON of another shape', createFakeLanguageModel(async () => '{"answer": 42}')],
  ['refuses', createFakeLanguageModel(() => Promise.reject(new Error('guardrailViolation')))],
  ['invents an answer', createFixedLanguageModel([{ ...BAROMETER, answer: 'altimeter' }])],
  ['invents a span', createFixedLanguageModel([buildItem('barometer', 'ocean depth')])],
])('uses only the rules when the model %s', async (_behavior, model) => {
  const questions = await generateQuestions(model);

  expect(listGenerators(questions)).toEqual(['ruleBased', 'ruleBased', 'ruleBased']);
});

it('returns the rule-based round where the model is unsupported', async () => {
  const questions = await generateQuestions(createUnsupportedLanguageModel());

  expect(questions).toEqual(await ruleBasedGenerator.generateQuestions(buildRequest()));
});

it('asks about a sentence once in a round, across both generators', async () => {
  const model = createFixedLanguageModel([BAROMETER, BAROMETER]);

  const questions = await generateQuestions(model, { count: 30, types: ['mcq', 'tf', 'short'] });

  const spanStarts = questions.map((question) => question.spanStart);
  expect(spanStarts).toEqual(uniq(spanStarts));
});

it('does not repeat a question that the source already has', async () => {
  const model = createFixedLanguageModel([BAROMETER]);
  const existingQuestions = await generateQuestions(model, { count: 1 });

  const questions = await generateQuestions(model, { existingQuestions });

  expect(listGenerators(questions)).not.toContain('onDeviceModel');
});

it('reports progress that never decreases and ends complete', async () => {
  const onProgress = jest.fn();

  await generateQuestions(createFixedLanguageModel([BAROMETER]), { onProgress });

  const reports = onProgress.mock.calls.map(([progress]) => progress);
  expect(reports).toEqual(sortBy(reports, ['fraction']));
  expect(reports.at(-1)).toEqual({ fraction: 1, readyCount: 3 });
});

it('rejects with CancelledError while a slow model is still working', async () => {
  jest.useFakeTimers();
  const controller = new AbortController();
  const result = generateQuestions(createSlowLanguageModel(), { signal: controller.signal });
  await jest.advanceTimersByTimeAsync(MODEL_TIMEOUT_MS / 2);

  controller.abort();

  await expect(result).rejects.toThrow(CancelledError);
});

it('uses the rules when a slow model times out', async () => {
  jest.useFakeTimers();
  const result = generateQuestions(createSlowLanguageModel());

  await jest.runAllTimersAsync();

  expect(listGenerators(await result)).toEqual(['ruleBased', 'ruleBased', 'ruleBased']);
});

it('stops asking the model after two passages in a row give no question', async () => {
  const model = createFixedLanguageModel([]);
  const pages = range(5).map((pageIndex) => ({ pageIndex, text: NOTES }));

  await generateQuestions(model, { pages, count: 10 });

  expect(model.requests).toHaveLength(2);
});
