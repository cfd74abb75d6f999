import { applyPattern, listMatches } from '@test/generation';

import { matchSubjectStatement } from '@/features/generation/facts/patterns/subject-statement';

describe('matchSubjectStatement', () => {
  it.each([
    ['a verb that looks like a noun', 'the gizzard stores grit', 'What stores grit?', 'gizzard'],
    [
      'a plural subject, hiding its number',
      'Gills absorb oxygen from water.',
      'What absorbs oxygen from water?',
      'Gills',
    ],
    [
      'a person after an occupation',
      'The Norwegian explorer Roald Amundsen reached the South Pole.',
      'Who reached the South Pole?',
      'Roald Amundsen',
    ],
    [
      'a name that looks like a verb',
      'Alfred the Great built a navy.',
      'Who built a navy?',
      'Alfred the Great',
    ],
    [
      'a pronoun after a definition',
      'Kelp is a brown seaweed. It shelters young fish.',
      'What shelters young fish?',
      'Kelp',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchSubjectStatement, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['a demonstrative subject', 'These organs absorb oxygen from water.'],
    ['a reference to a figure', 'Gills absorb oxygen as shown in the diagram.'],
    ['a vague subject', 'Many people enjoy sailing.'],
    ['a fragment with a participle', 'the force needed to lift an anchor'],
    ['a sentence that only sets a scene', 'Lisbon was crowded and restless.'],
    ['an exercise', 'Suppose gills absorb oxygen from air.'],
    ['a denial that fits many subjects', 'Penguins cannot fly.'],
    ['a sentence that a formula completes', 'Hull speed depends on length, so the limit is'],
    ['a bullet that opens with its verb', '- Prevents hull damage in a heavy swell'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchSubjectStatement, text)).toEqual([]);
  });

  it('finds the subject after a month with no comma', async () => {
    const text = 'In March the Admiralty abolished flogging on warships.';

    expect(await applyPattern(matchSubjectStatement, text)).toEqual([
      [expect.any(String), 'Admiralty'],
    ]);
  });

  it.each([
    ['Sandbars', 'defining'],
    ['Tidal features', 'descriptive'],
  ])('rates "%s form when …" as %s', async (subject, specificity) => {
    const matches = await listMatches(
      matchSubjectStatement,
      `${subject} form when currents move sand.`,
    );

    expect(matches).toMatchObject([{ specificity }]);
  });

  it('ranks a passive without its auxiliary below the full sentence', async () => {
    const [shorthand] = await listMatches(
      matchSubjectStatement,
      'John Byng executed on his own deck.',
    );
    const [sentence] = await listMatches(
      matchSubjectStatement,
      'John Byng was executed on his own deck.',
    );

    expect(shorthand!.score).toBeLessThan(sentence!.score);
  });

  it('asks for the term, and not for any event, that "occurs when"', async () => {
    const text = 'Cavitation occurs when a propeller boils the water.';

    expect(await applyPattern(matchSubjectStatement, text)).toEqual([
      ['Which term names what occurs when a propeller boils the water?', 'Cavitation'],
    ]);
  });

  it.each([
    'Warm water rises and cold water sinks.',
    'A ketch carries a mizzen, and so does a yawl.',
  ])('ignores the two clauses of %j', async (text) => {
    expect(await applyPattern(matchSubjectStatement, text)).toEqual([]);
  });

  it('hides the number of a plural that looks like a singular', async () => {
    expect(await applyPattern(matchSubjectStatement, 'Salmon have pink flesh.')).toEqual([
      ['What has pink flesh?', 'Salmon'],
    ]);
  });

  it('leaves the reason out of a question with one answer', async () => {
    expect(
      await applyPattern(
        matchSubjectStatement,
        'Teak is the toughest timber because its oils resist rot.',
      ),
    ).toEqual([['What is the toughest timber?', 'Teak']]);
  });

  it('reads a plural in "ics"', async () => {
    expect(
      await applyPattern(matchSubjectStatement, 'Antiseptics kill germs on the skin.'),
    ).toEqual([['What kills germs on the skin?', 'Antiseptics']]);
  });

  it('drops any occupation before a full name', async () => {
    expect(
      await applyPattern(
        matchSubjectStatement,
        'The navigator and surveyor James Cook charted Newfoundland.',
      ),
    ).toEqual([['Who charted Newfoundland?', 'James Cook']]);
  });

  it.each([
    [
      'a clipped word that also means a person',
      'Cabin temps fall at night.',
      '_____ fall at night.',
    ],
    ['a name that takes an office', 'Haakon becomes king.', 'Who becomes king?'],
    [
      'a participle before a plural complement',
      'Tendrils are modified leaves.',
      '_____ are modified leaves.',
    ],
  ])('words the prompt for %s', async (_, text, expected) => {
    const [match] = await applyPattern(matchSubjectStatement, text);

    expect(match?.[0]).toBe(expected);
  });
});
