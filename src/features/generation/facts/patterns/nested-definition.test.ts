import { applyPattern } from '@test/generation';

import { matchNestedDefinition } from '@/features/generation/facts/patterns/nested-definition';

describe('matchNestedDefinition', () => {
  it.each([
    [
      'an only child bullet',
      '- Leeway\n  - The sideways drift of a boat',
      'Which term means “the sideways drift of a boat”?',
      'Leeway',
    ],
    [
      'a definition list',
      'draught\n:   the depth of water that a hull needs',
      'Which term means “the depth of water that a hull needs”?',
      'draught',
    ],
    [
      'a deed under a name',
      '## James Cook\n- Mapped New Zealand\n- Led three voyages',
      'Who mapped New Zealand?',
      'James Cook',
    ],
    [
      'a property under a heading',
      '## Ballast\n- Keeps the boat upright\n- Adds weight low down',
      'What keeps the boat upright?',
      'Ballast',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchNestedDefinition, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    [
      'the items of a list',
      '## Equipment\n- A spare coil of rope\n- A waterproof chart of the bay',
    ],
    ['bullets after a finished sentence', 'Painted steel.\n\n- Keeps the boat upright'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchNestedDefinition, text)).toEqual([]);
  });

  it('reads an unindented definition after a bold bullet and a hard line break', async () => {
    const text = '* **Halyard**\\\nRope used to raise a sail.';

    expect(await applyPattern(matchNestedDefinition, text)).toEqual([
      ['Which term means “rope used to raise a sail”?', 'Halyard'],
    ]);
  });
});
