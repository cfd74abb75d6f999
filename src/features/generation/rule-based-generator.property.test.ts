import { generateRound } from '@test/generation';
import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { getQuestionIdentity } from '@/features/generation/question-identity';
import { listCandidateQuestions } from '@/features/generation/rule-based-generator';
import { buildExcerpt } from '@/features/notes/build-excerpt';
import { containsPhrase } from '@/features/notes/find-passage';
import { MAX_PASTE_LENGTH } from '@/features/notes/note-limits';

const PROPERTY_SETTINGS = { seed: 1, numRuns: 150 };

const fact = fc.constantFrom(
  'The keel prevents sideways drift.',
  'The rudder steers the boat',
  'A barometer measures air pressure.',
  'It supports the sails.',
  'The Titanic sank in 1912.',
  'A young eel is called an elver.',
  'Spit: a ridge of sand by the shore',
  '**Lagoon** - a shallow pool near the sea',
  '| Bow | the front end of a boat |',
  '1805 - Battle of Trafalgar',
  'Q: Which knot makes a loop?\nA: Bowline',
);
const markup = fc.constantFrom(
  ...'\n|\n\n|\r\n| |\t|\n- |\n  • |\n# |\n> |**|`|```|$|(|[|: |🌊'.split('|'),
  '|',
);
const notes = fc
  .array(fc.oneof(fact, markup, markup, fc.string({ unit: 'binary', maxLength: 6 })), {
    maxLength: 60,
    size: 'max',
  })
  .map((parts) => parts.join(''));

function listQuestions(text: string) {
  return listCandidateQuestions([{ pageIndex: 0, text }], new AbortController().signal);
}

describe('ruleBasedGenerator on any text', () => {
  it('highlights a passage that holds the answer', async () => {
    const property = fc.asyncProperty(notes, async (text) => {
      const ungroundedQuestions = (await listQuestions(text)).filter(
        (question) =>
          question.type !== 'tf' &&
          !containsPhrase(buildExcerpt(text, question).highlight, question.answer),
      );
      expect(ungroundedQuestions).toEqual([]);
    });
    await fc.assert(property, PROPERTY_SETTINGS);
  });

  it('gives every question its own identity', async () => {
    const property = fc.asyncProperty(notes, async (text) => {
      const identities = (await listQuestions(text)).map((question) =>
        getQuestionIdentity(question, text),
      );
      expect(identities).toEqual(uniq(identities));
    });
    await fc.assert(property, PROPERTY_SETTINGS);
  });

  it.each([
    'a',
    'a ',
    'A. ',
    '[',
    '(a, ',
    '| ',
    '$',
    '- tide: the tide turns\n',
    'the cat of ',
    '海',
  ])('finishes on a paste of the largest size that repeats %j', async (unit) => {
    expect(await generateRound(unit.repeat(MAX_PASTE_LENGTH / unit.length))).toEqual([]);
  });

  it('finishes on a long table that has too few values for any options', async () => {
    const rows = range(3000).map((index) => `| Hull H${index} | ${index % 2 ? 'sloop' : 'yawl'} |`);
    const text = ['| Boat | Rig |', '|---|---|', ...rows].join('\n');

    expect(await generateRound(text, { types: ['mcq'] })).toEqual([]);
  });

  it('asks about terms that are named like the properties of an object', async () => {
    const questions = await listQuestions(
      '- constructor: a routine that initialises a fresh array\n- valueOf: a method that returns a primitive',
    );

    expect(questions.map(({ answer }) => answer)).toEqual(
      expect.arrayContaining(['constructor', 'valueOf']),
    );
  });
});
