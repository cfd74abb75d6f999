import { applyPattern } from '@test/generation';

import { matchAppositiveDefinition } from '@/features/generation/facts/patterns/appositive-definition';

describe('matchAppositiveDefinition', () => {
  it.each([
    [
      'a singular apposition',
      'Rain feeds the aquifer, a layer of rock that holds water.',
      'Which term means “a layer of rock that holds water”?',
      'aquifer',
    ],
    [
      'a plural apposition',
      'Reefs are built by polyps, small animals that secrete limestone.',
      'Which term means “small animals that secrete limestone”?',
      'polyps',
    ],
    [
      'the object of a gerund',
      'The yard has a furnace for casting gunmetal, an alloy of copper and zinc.',
      'Which term means “an alloy of copper and zinc”?',
      'gunmetal',
    ],
    [
      'the term after "the concept of"',
      'Pilots rely on the concept of leeway, the angle between heading and track.',
      'Which term means “the angle between heading and track”?',
      'leeway',
    ],
    [
      'a meaning after "the term for"',
      'The beach is strewn with jetsam, the term for any cargo that a crew throws overboard.',
      'Which term means “any cargo that a crew throws overboard”?',
      'jetsam',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchAppositiveDefinition, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['an item of a list', 'The kit holds a compass, a chart of the coast, and spare flares.'],
    [
      'an item of an open list',
      'The kit holds a compass, a chart of the coast, a torch or a radio.',
    ],
    [
      'a class that many names belong to',
      'The ferry calls at Lerwick, a town in the Northern Isles.',
    ],
    [
      'a term that the sentence rules out',
      'The rule makes the skipper, not the harbour pilot, the holder of final authority.',
    ],
    [
      'a part of what is described',
      'Ships sheltered in western Gotland, the largest island of the Baltic.',
    ],
    ['an idiom', 'The sea is, by nature, a harsh place that tests a crew.'],
    [
      'an apposition with its own name',
      'Sand is lifted into coastal circulation, a process called tidal scouring.',
    ],
    [
      'a list of stops',
      'Fuel runs to the primary filter, the lift pump of the engine, and finally to the injectors.',
    ],
    [
      'the subject after an opening clause',
      'When the pump drives water into the manifold, the first pipe that fills is the drain itself.',
    ],
    [
      'a comment on the whole clause',
      'The law let officers search any ship suspected of barratry, a level of control seldom seen at sea.',
    ],
    [
      'an alternative with its examples',
      'No crew should enter by other hatchways, or unmarked routes such as vents and cargo doors.',
    ],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchAppositiveDefinition, text)).toEqual([]);
  });

  it('does not take the role of a term for its meaning', async () => {
    const text = 'Gales show another role of ballast—the damping of a sudden roll.';

    expect(await applyPattern(matchAppositiveDefinition, text)).toEqual([]);
  });

  it.each([
    [
      'a fact that sums up the clause',
      'A sloop is faster than a gaff ketch, a fact that surprises many sailors.',
    ],
    [
      'the noun of an aside',
      'The dinghy is, by careful design, a light boat that one person can lift.',
    ],
    [
      'the next item of a list',
      'Pupils learn knots, the history of celestial navigation, the care and repair of sails, the law of salvage.',
    ],
    [
      'a term that has lost its modifiers',
      'The Hansen build platform, a frame that holds a new hull, was designed in Oslo. A platform is costly.',
    ],
    ['an "of which" clause', 'The storm sank cargo ships, the wrecks of which lie off the coast.'],
    [
      'a second role of the subject',
      'The drogue acts as a sea brake, a cone that steadies a drifting boat.',
    ],
    [
      'the second item of a long list',
      'The bosun is the petty officer, the practical head of the deck, the senior member of the crew, and a teacher.',
    ],
    [
      'an apposition with a name of its own',
      'Salt attacks metal fittings, a slow reaction known as galvanic corrosion.',
    ],
    [
      'a supposition',
      'Suppose that to buy a racing dinghy, the yard required that you also buy a trailer.',
    ],
  ])('asks nothing about %s', async (_, text) => {
    expect(await applyPattern(matchAppositiveDefinition, text)).toEqual([]);
  });

  it('keeps the words after a list inside the definition', async () => {
    const text =
      'Crews rely on dead reckoning, which is the process of turning data like speed, heading, and time into a position.';

    expect(await applyPattern(matchAppositiveDefinition, text)).toContainEqual([
      'Which term means “the process of turning data like speed, heading, and time into a position”?',
      'dead reckoning',
    ]);
  });
});
