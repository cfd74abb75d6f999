import { findQuestionFault } from '@/features/generation/validate-question';
import type { QuestionDraft } from '@/types/question';

const PAGE_TEXT = 'The **rudder** steers the boat. The mast supports the sails.';

const QUESTION: QuestionDraft = {
  type: 'mcq',
  topic: 'Boats',
  prompt: 'The _____ steers the boat.',
  options: ['Mast', 'Rudder', 'Keel', 'Anchor'],
  answer: 'Rudder',
  acceptedAnswers: ['Rudder'],
  explanation: 'Your notes say: “The rudder steers the boat.”',
  optionExplanations: [],
  generator: 'ruleBased',
  pageIndex: 0,
  spanStart: 0,
  spanEnd: 31,
};

describe('findQuestionFault', () => {
  it('accepts an answer that the span holds in another case and with markup', () => {
    expect(findQuestionFault(QUESTION, PAGE_TEXT)).toBeNull();
  });

  it.each<[string, Partial<QuestionDraft>, string]>([
    ['a span past the page', { spanEnd: 999 }, 'invalidSpan'],
    ['an empty span', { spanEnd: 0 }, 'invalidSpan'],
    ['a span without the answer', { spanStart: 32, spanEnd: 60 }, 'answerNotInSpan'],
    ['three options', { options: ['Rudder', 'Mast', 'Keel'] }, 'invalidOptions'],
    [
      'options that grade alike',
      { options: ['Rudder', 'the rudder', 'Mast', 'Keel'] },
      'invalidOptions',
    ],
    ['the answer in the prompt', { prompt: 'What is a rudder?' }, 'answerLeak'],
    [
      'an accepted acronym spelt out in the prompt',
      { acceptedAnswers: ['Rudder', 'STB'] },
      'answerLeak',
    ],
    ['the answer in the topic', { topic: 'The rudder' }, 'answerLeak'],
    ['markup in the prompt', { prompt: 'What **steers** the boat?' }, 'markup'],
  ])('rejects %s', (_, overrides, expectedFault) => {
    expect(findQuestionFault({ ...QUESTION, ...overrides }, PAGE_TEXT)).toBe(expectedFault);
  });
});
