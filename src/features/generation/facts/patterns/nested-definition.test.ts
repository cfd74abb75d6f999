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

  it.each([
    [
      'a definition after an alias',
      '## Drogue\n- Also known as a sea brake\n- A cone of cloth that slows a boat in a storm',
      'Which term means “a cone of cloth that slows a boat in a storm”?',
      'Drogue',
    ],
    [
      'a definition that opens a paragraph',
      '## Drogue\nA cone of cloth that slows a boat. It trails astern.',
      'Which term means “a cone of cloth that slows a boat”?',
      'Drogue',
    ],
    [
      'the definition of a plural',
      '- battens\n  - strips of wood that stiffen the edge of a sail\n  - e.g. ash',
      'Which term means “strips of wood that stiffen the edge of a sail”?',
      'battens',
    ],
    [
      'a list of functions',
      'Functions of the keel:\n- Prevents sideways drift',
      'What prevents sideways drift?',
      'keel',
    ],
    [
      'what a law did',
      'Provisions of the Harbour Act:\n- Created a board of pilots',
      'Which act created a board of pilots?',
      'Harbour Act',
    ],
    [
      'a definition that opens with a pronoun',
      '## Fender\n- Something that cushions a hull at the quay\n- Hang it low',
      'Which term means “something that cushions a hull at the quay”?',
      'Fender',
    ],
  ])('reads %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchNestedDefinition, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['a brief predicate', 'Rudder', 'Controls direction', 'What controls direction?'],
    ['a plural predicate', 'Halyards', 'raise sails', 'What raises sails?'],
    ['an ability', 'Drogue', 'can slow a boat', 'What can slow a boat?'],
    ['a site', 'Galley', 'site of cooking', 'Which term matches “Site of cooking”?'],
  ])('reads %s below one of several entries', async (_, label, line, prompt) => {
    const text = `- Keel\n  - stops drift\n- Anchor\n  - holds the boat\n- ${label}\n  - ${line}\n  - old`;

    expect(await applyPattern(matchNestedDefinition, text)).toContainEqual([prompt, label]);
  });

  it('reads a definition without an article below one of several entries', async () => {
    const text =
      '- Advection\n  - movement of air from high to low pressure\n  - varies\n- Swell\n  - long waves\n- Tide\n  - daily';

    expect(await applyPattern(matchNestedDefinition, text)).toContainEqual([
      'Which term means “movement of air from high to low pressure”?',
      'Advection',
    ]);
  });

  it('reads a verbless line below each of several headings as a definition', async () => {
    const text = `### Tacking\nTurning the bow through the wind.\n### Reefing\nReducing the area of a sail.
### Kedging\nMoving a ship by its anchor.`;

    expect(await applyPattern(matchNestedDefinition, text)).toContainEqual([
      'Which term means “reducing the area of a sail”?',
      'Reefing',
    ]);
  });

  it('asks who does what a bullet below a name says', async () => {
    expect(
      await applyPattern(
        matchNestedDefinition,
        '- John Silver\n  - owns a tavern in Bristol\n  - has a parrot',
      ),
    ).toContainEqual(['Who owns a tavern in Bristol?', 'John Silver']);
  });

  it.each([
    [
      'the attitude of a named person',
      '- Buoyancy\n  - Archimedes felt that a crown does not float in water',
    ],
    ['a dated event', '- Mutiny\n  - On 3 May, the crew seized the ship near the coast'],
    ['a comment on the section', '## Pilotage\n\nThis is a frequent topic for oral exams.'],
  ])('asks nothing about %s', async (_, text) => {
    expect(await applyPattern(matchNestedDefinition, text)).toEqual([]);
  });
});
