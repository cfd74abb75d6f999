import { createPages, generateRound, listCandidates } from '@test/generation';
import { countBy, uniq } from 'es-toolkit';

import { getQuestionIdentity } from '@/features/generation/question-identity';
import { listCandidateQuestions } from '@/features/generation/rule-based-generator';
import { CancelledError } from '@/lib/cancellation';
import type { QuestionDraft } from '@/types/question';

const FACTS = [
  'The rudder steers the boat',
  'The keel prevents sideways drift',
  'The anchor grips the seabed',
  'The mast supports the sails',
  'A compass points to magnetic north',
  'A barometer measures air pressure',
  'Fenders protect the hull in harbour',
  'Flares signal distress at night',
  'The Pacific is the largest ocean',
  'The Titanic sank in 1912',
  'A fathom equals six feet',
  'Herman Melville wrote Moby Dick',
];

const NOTES = `# Coasts

Waves wear a cliff away at its base until the rock above falls. The flat shelf of rock that the retreating cliff leaves behind is called a platform. An estuary is the tidal mouth of a large river.

## Landforms

- **Spit**: a ridge of sand that grows out from the shore where the coastline changes direction
- **Tombolo**: a bar of shingle that joins an island to the mainland
- **Lagoon**: a shallow pool cut off from the open sea
- **Stack**: a pillar left standing after the roof of an arch has collapsed into the water
- **Dune**: a mound piled up by the wind behind a beach`;

function wrapText(text: string, width: number) {
  return text.replace(new RegExp(`(?=.{${width + 1}})(.{1,${width}}) `, 'g'), '$1\n');
}

function listVisibleParts({ topic, prompt, options, answer, explanation }: QuestionDraft) {
  return { topic, prompt, options, answer, explanation };
}

describe('ruleBasedGenerator', () => {
  it.each([
    ['one to a line', FACTS.join('.\n')],
    ['in one paragraph', FACTS.join('. ')],
    ['without full stops', FACTS.join('\n')],
    ['without capitals', FACTS.join('. ').toLowerCase()],
    ['without capitals or full stops', FACTS.join('\n').toLowerCase()],
    ['run together', FACTS.join(' ')],
    ['separated by commas', FACTS.join(', ').toLowerCase()],
  ])('makes ten multiple-choice questions from twelve sentences typed %s', async (_, text) => {
    expect(await generateRound(text, { types: ['mcq'] })).toHaveLength(10);
  });

  it.each([
    ['CRLF line ends', NOTES.replaceAll('\n', '\r\n')],
    ['a byte-order mark', `\uFEFF${NOTES}`],
    ['non-breaking spaces', NOTES.replaceAll(' ', '\u00A0')],
    ['hard wraps', wrapText(NOTES, 60)],
    ['round bullets', NOTES.replaceAll('\n- ', '\n• ')],
    ['dashes as bullets', NOTES.replaceAll('\n- ', '\n– ')],
  ])('asks the same questions of notes with %s', async (_, text) => {
    const expectedRound = await generateRound(NOTES);

    expect((await generateRound(text)).map(listVisibleParts)).toEqual(
      expectedRound.map(listVisibleParts),
    );
  });

  it('makes ten multiple-choice questions from twelve sentences about one person', async () => {
    const text = `Fridtjof Nansen was an explorer. He was born in Oslo in 1861. His main subject was zoology.
He crossed Greenland in 1888. The crossing took 49 days. His ship was built in Larvik in 1892.
He drifted in the ice for three years. In 1906 he moved to London. He had five children.
He organised famine relief in Russia. He won the Nobel Peace Prize in 1922. He died in 1930.`;

    expect(await generateRound(text, { types: ['mcq'] })).toHaveLength(10);
  });

  it.each([1, 2, 3, 4])('asks a sentence before a prompt quotes it, with seed %i', async (seed) => {
    const text =
      'A ketch has two masts and a cabin.\nIt can carry up to 12 guests.\nA yawl has three sails.\nA cutter has four winches.';

    const round = await generateRound(text, { types: ['mcq'], seed });

    expect(round.at(-1)?.prompt).toBe(
      'A ketch has two masts and a cabin. It can carry up to _____ guests.',
    );
  });

  it('mixes all three types', async () => {
    const round = await generateRound(FACTS.join('\n'));

    expect(uniq(round.map(({ type }) => type)).sort()).toEqual(['mcq', 'short', 'tf']);
  });

  it('takes no easily guessed question once a mixed round has five', async () => {
    const text = `${NOTES}\n\nThe estuary can shelter young fish, wading birds and migrating geese.`;

    const round = await generateRound(text);

    expect(round.filter(({ prompt }) => prompt.startsWith('The estuary can'))).toEqual([]);
  });

  it('makes only the requested types', async () => {
    const round = await generateRound(NOTES, { types: ['short'] });

    expect(uniq(round.map(({ type }) => type))).toEqual(['short']);
  });

  it('asks each fact once rather than pad the round', async () => {
    expect(await generateRound(NOTES, { count: 30 })).toHaveLength(7);
  });

  it('makes nothing of text without facts', async () => {
    expect(await generateRound('See you on Monday! Bring this with you, please.')).toEqual([]);
  });

  it('takes no topic from a typed sentence whose verb it misses', async () => {
    const lines = [FACTS[0], 'spinnaker gybes wrong-foot novice crews', ...FACTS.slice(1)];

    expect(uniq((await generateRound(lines.join('\n'))).map(({ topic }) => topic))).toEqual([null]);
  });

  it('asks nothing about the footers of slides', async () => {
    const slides = [2, 3, 4, 5].map((page) => `Tides\n\nSailing 101 | ${page}`);

    expect(await generateRound(slides.join('\n\n'))).toEqual([]);
  });

  it('asks the learner to type an answer only once in a round', async () => {
    const text =
      'An estuary is the tidal mouth of a river. An estuary is the zone where fresh and salt water mix.';

    expect(await generateRound(text, { types: ['short'] })).toHaveLength(1);
  });

  it('leaves out a question that another one answers', async () => {
    const text = 'The Titanic sank in 1912.\nEdward Smith died when the Titanic sank in 1912.';

    expect(await generateRound(text)).toHaveLength(1);
  });

  it('balances true and false statements', async () => {
    const timeline = Array.from(
      { length: 40 },
      (_, index) => `${1800 + index}: Voyage ${index} ends`,
    );

    const round = await generateRound(timeline.join('\n'), { types: ['tf'] });

    const counts = countBy(round, ({ answer }) => answer);
    expect(Math.abs(counts.True - counts.False)).toBeLessThanOrEqual(2);
  });

  it('adds only new identities when generating again', async () => {
    const existingQuestions = await generateRound(NOTES);

    const newQuestions = await generateRound(NOTES, { existingQuestions });

    const identities = [...existingQuestions, ...newQuestions].map((question) =>
      getQuestionIdentity(question, NOTES),
    );
    expect(uniq(identities)).toHaveLength(14);
  });

  it('keeps the page numbers that it is given', async () => {
    const round = await generateRound('', { pages: [{ pageIndex: 7, text: NOTES }] });

    expect(uniq(round.map(({ pageIndex }) => pageIndex))).toEqual([7]);
  });

  it('reports progress that rises to completion', async () => {
    const fractions: number[] = [];

    await generateRound(NOTES, { onProgress: ({ fraction }) => fractions.push(fraction) });

    expect(fractions).toEqual([...fractions.slice(0, -1).sort(), 1]);
  });

  it('rejects when it is cancelled midway', async () => {
    const controller = new AbortController();

    const round = generateRound(NOTES, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(round).rejects.toThrow(CancelledError);
  });
});

describe('listCandidateQuestions', () => {
  it('holds every question of a round, whatever its seed and size', async () => {
    const candidates = await listCandidateQuestions(
      createPages(NOTES),
      new AbortController().signal,
    );

    expect(candidates).toEqual(
      expect.arrayContaining(await generateRound(NOTES, { seed: 9, count: 5 })),
    );
  });

  it('asks nothing about lists that are paired by "respectively"', async () => {
    const text =
      'Port and starboard are terms meaning the left side of a ship and the right side of a ship, respectively.';

    expect(await generateRound(text)).toEqual([]);
  });

  it.each([
    ['a condition in brackets', 'A ketch sets 2 sails (only in a gale).', /gale/],
    ['an opening condition', 'In a gale, a ketch sets 2 sails and a sloop sets 3 reefs.', /gale/],
    ['a whole title', 'The Tide Also Turns has 12 chapters.', /Also/],
    ['a time', 'Originally, the lifeboat had 12 oars.', /Originally/],
  ])('keeps %s in every question', async (_, text, expectedWording) => {
    const questions = await listCandidates(text, 'tf');

    expect(questions.map(({ prompt }) => prompt)).toEqual([expect.stringMatching(expectedWording)]);
  });
});
