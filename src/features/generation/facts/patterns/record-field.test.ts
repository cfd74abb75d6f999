import { applyPattern, listMatches } from '@test/generation';

import { matchRecordField } from '@/features/generation/facts/patterns/record-field';

describe('matchRecordField', () => {
  it.each([
    ['a short value', 'Location: stern', 'What is the location of “Rudder”?', 'stern'],
    ['a predicate', 'Function: turns the boat', 'What turns the boat?', 'Rudder'],
    [
      'a longer value',
      'Weakness: little grip at low speed',
      '“Little grip at low speed” describes the weakness of which of these?',
      'Rudder',
    ],
  ])('asks about %s', async (_, field, prompt, answer) => {
    expect(await applyPattern(matchRecordField, `## Rudder\n- ${field}`)).toEqual([
      [prompt, answer],
    ]);
  });

  it('ignores a label that is a term of its own', async () => {
    expect(await applyPattern(matchRecordField, '## Rudder\n- Tiller: its handle')).toEqual([]);
  });

  it('makes no statement of a degree, which another degree need not contradict', async () => {
    const [match] = await listMatches(matchRecordField, '## Rudder\n- Importance: great');

    expect(match?.types).toEqual(['mcq']);
  });
});
