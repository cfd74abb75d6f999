import { applyPattern, listMatches } from '@test/generation';

import { matchLabelledDefinition } from '@/features/generation/facts/patterns/labelled-definition';

describe('matchLabelledDefinition', () => {
  it.each([
    [
      'a colon',
      'Keel: the beam along the bottom of a hull',
      'Which term means “the beam along the bottom of a hull”?',
      'Keel',
    ],
    [
      'a dash after bold text',
      '- **Tiller** – the bar that turns the rudder',
      'Which term means “the bar that turns the rudder”?',
      'Tiller',
    ],
    [
      'a description that repeats the term',
      'Cleat: A cleat is a fitting that holds a rope.',
      'Which term means “a fitting that holds a rope”?',
      'Cleat',
    ],
    [
      'an active predicate',
      'Reefing = reduces the area of a sail',
      'What reduces the area of a sail?',
      'Reefing',
    ],
    [
      'a passive predicate',
      'Winch: used to tighten a rope',
      'What is used to tighten a rope?',
      'Winch',
    ],
    [
      'a gerund',
      'Tacking: turning the bow through the wind',
      'Which term means “turning the bow through the wind”?',
      'Tacking',
    ],
    [
      'a whole sentence',
      'Heeling: the boat leans to one side',
      'Which term matches “The boat leans to one side”?',
      'Heeling',
    ],
    [
      'an arrow',
      'bilge -> part of a hull that collects water',
      'Which term means “part of a hull that collects water”?',
      'bilge',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchLabelledDefinition, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['a label that only organises the notes', 'Example 2: a boat with two masts'],
    ['an instruction to the reader', 'Recall: a boat with two masts'],
    ['a clause before a colon', 'There are two rules: keep watch and give way'],
    ['a description that continues another', 'Pilots: though they left later'],
    ['a formula', 'Drag = friction + wave resistance'],
    ['a description that points at the page', 'Knots: the three shown in the figure'],
    ['the title of a sidebar', 'Field Trip: Tides of the Northern Isles'],
    ['the first step of a causal chain', 'Lull: wind drops at dusk -> sails sag -> boat stops'],
    [
      'a description cut off before its verb',
      'Drogue: a canvas cone that when towed behind a boat',
    ],
    ['a range of values', 'Greater than 7: the water is alkaline'],
    ['a month', '- Mar: the crew of the ship is paid off'],
    ['a title', '- Reason for delay: the loss of both anchors'],
    ['an age', '- Age 14: the first voyage to the Baltic'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchLabelledDefinition, text)).toEqual([]);
  });

  it('does not accept a contrasted term as an answer', async () => {
    const [match] = await listMatches(
      matchLabelledDefinition,
      '- Tacking (vs gybing): turning the bow through the wind',
    );

    expect(match?.term.aliases).toEqual([]);
  });

  it.each([
    ['an undated entry', '- undated: a voyage that reached the coast of Iceland'],
    ['a Roman numeral', '- III: the right to inspect any foreign ship'],
    [
      'the description of a second label',
      '- Small rigs: sloop: a boat with one mast and two sails',
    ],
    [
      'a label that opens two lines in a row',
      '- bosun = person who owns the log\n- bosun = team that keeps the log',
    ],
    ['the first half of a range', '- Channel depth 5 - 100 m measured at the lowest tide'],
    ['a label that ends in "re"', 'Worries re: reaching the harbour before dark'],
  ])('asks nothing about %s', async (_, text) => {
    expect(await applyPattern(matchLabelledDefinition, text)).toEqual([]);
  });

  it('drops "definition" after the term', async () => {
    const text = '- Leeway definition: the sideways drift of a boat';

    expect(await applyPattern(matchLabelledDefinition, text)).toContainEqual([
      'Which term means “the sideways drift of a boat”?',
      'Leeway',
    ]);
  });

  it('drops "definition of" before the term', async () => {
    const text = '- Definition of leeway: the sideways drift of a boat';

    expect(await applyPattern(matchLabelledDefinition, text)).toContainEqual([
      'Which term means “the sideways drift of a boat”?',
      'leeway',
    ]);
  });

  it('keeps "definition" after an adjective', async () => {
    const text = '- Ostensive definition: an explanation that points at a thing';

    expect(await applyPattern(matchLabelledDefinition, text)).toContainEqual([
      'Which term means “an explanation that points at a thing”?',
      'Ostensive definition',
    ]);
  });

  it('drops a bullet that has no space after it', async () => {
    const text = '-spring tide: a tide that follows a full moon';

    expect(await applyPattern(matchLabelledDefinition, text)).toContainEqual([
      'Which term means “a tide that follows a full moon”?',
      'spring tide',
    ]);
  });

  it('does not give a use as a meaning', async () => {
    const text = '## Uses of fibres\n- Hemp - making ropes and heavy sails for ships';

    expect(await applyPattern(matchLabelledDefinition, text)).toContainEqual([
      'Which term matches “Making ropes and heavy sails for ships”?',
      'Hemp',
    ]);
  });

  it('takes an entry of a list of examples for a remark', async () => {
    const [match] = await listMatches(
      matchLabelledDefinition,
      'Examples of navigation:\n- Coastal pilotage: taking a bearing on a lighthouse',
    );

    expect(match?.isRemark).toBe(true);
  });

  it('keeps a definition whose term opens the next line too', async () => {
    const matches = await applyPattern(
      matchLabelledDefinition,
      'Leeway: the sideways drift of a boat under sail\nLeeway: grows in a gale',
    );

    expect(matches).toContainEqual([
      'Which term means “the sideways drift of a boat under sail”?',
      'Leeway',
    ]);
  });

  it('takes the term out of "Definition of …", although it is an adjective too', async () => {
    const [match] = await listMatches(
      matchLabelledDefinition,
      'Definition of current: a steady flow of water in one direction',
    );

    expect(match?.term.text).toBe('current');
  });
});
