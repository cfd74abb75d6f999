import { parsePage } from '@/features/generation/analyze-notes';
import { groundQuestion } from '@/features/generation/on-device/ground-question';
import { splitIntoPassages } from '@/features/generation/on-device/model-passages';
import type { ModelQuestion } from '@/features/generation/on-device/model-prompt';
import type { QuestionType } from '@/types/question';

const NOTES = `# 2.1 Instruments

The **barometer** measures [air pressure](https://example.com/pressure).
The anemometer measures wind speed. The hygrometer measures relative humidity.
The ceilometer measures cloud height. Sleet and hail are frozen precipitation.

# Cold fronts

A cold front pushes under warmer air.

# Summary

The radiosonde samples the upper air.`;

function groundProposal(overrides: Partial<ModelQuestion>, type: QuestionType = 'mcq') {
  const [passage] = splitIntoPassages(parsePage({ pageIndex: 4, text: NOTES }));
  const question = {
    quote: 'The barometer measures air pressure.',
    answer: 'barometer',
    prompt: 'Which term fits?',
    distractors: ['thermometer', 'rain gauge', 'windsock'],
    ...overrides,
  };
  return groundQuestion(question, type, passage);
}

it.each([
  ['an exact quote', 'The barometer measures air pressure.'],
  ['a quote with other casing and punctuation', 'the Barometer measures air-pressure'],
  ['part of the sentence', 'barometer measures air'],
])('locates the whole sentence in the page from %s', (_description, quote) => {
  const { spanStart, spanEnd } = groundProposal({ quote });

  expect(NOTES.slice(spanStart, spanEnd)).toBe(
    'The **barometer** measures [air pressure](https://example.com/pressure).',
  );
});

it('explains the answer in the notes’ words, not in the model’s', () => {
  const question = groundProposal({ quote: 'BAROMETER MEASURES AIR' });

  expect(question?.explanation).toBe('Your notes say: “The barometer measures air pressure.”');
});

it.each<[string, Partial<ModelQuestion>]>([
  ['the quote is not in the passage', { quote: 'The barometer measures ocean depth.' }],
  ['the quote is only the answer', { quote: 'barometer' }],
  ['the answer is in another sentence', { answer: 'anemometer' }],
  ['the prompt contains the answer', { prompt: 'What is a barometer called?' }],
  ['the prompt contains markup', { prompt: 'What measures **air pressure**?' }],
  ['two options are the same', { distractors: ['windsock', 'Windsock', 'thermometer'] }],
  ['a distractor is missing', { distractors: ['windsock', 'thermometer'] }],
  [
    'a distractor is listed with the answer',
    {
      quote: 'Sleet and hail are frozen precipitation.',
      answer: 'hail',
      distractors: ['sleet', 'fog', 'dew'],
    },
  ],
])('discards a multiple-choice question when %s', (_fault, overrides) => {
  expect(groundProposal(overrides)).toBeNull();
});

it.each([
  ['Barometer', ['thermometer', 'rain gauge', 'windsock']],
  ['barometer', ['Thermometer', 'Rain gauge', 'Windsock']],
])('does not single out the answer %s by its casing', (answer, distractors) => {
  const question = groundProposal({ answer, distractors });

  expect(question?.options.sort()).toEqual(['Barometer', 'Rain gauge', 'Thermometer', 'Windsock']);
});

it('takes the topic from the nearest heading', () => {
  expect(groundProposal({})?.topic).toBe('Instruments');
});

it('omits a heading that names no subject', () => {
  const question = groundProposal({ quote: 'The radiosonde samples', answer: 'radiosonde' });

  expect(question).toMatchObject({ topic: null });
});

it('omits a heading that hints at the answer', () => {
  const question = groundProposal({ quote: 'A cold front pushes under', answer: 'cold front' });

  expect(question).toMatchObject({ topic: null });
});

it.each([
  ['barometer', 'The barometer measures air pressure.'],
  ['anemometer', 'The anemometer measures wind speed.'],
  ['hygrometer', 'The hygrometer measures relative humidity.'],
  ['ceilometer', 'The ceilometer measures cloud height.'],
])('keys a statement on the %s as True only if it is the notes’ sentence', (answer, quote) => {
  const question = groundProposal({ answer, quote }, 'tf');

  expect(question.answer).toBe(question.prompt === quote ? 'True' : 'False');
});
