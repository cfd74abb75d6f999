import { parseFirstClause } from '@test/generation';

import { reverseClaim } from '@/features/generation/facts/reverse-claim';

function reverseSentence(sentence: string) {
  const { words, verbIndex } = parseFirstClause(sentence);
  return reverseClaim(words, verbIndex)?.text;
}

describe('reverseClaim', () => {
  it('fits the article to the new word', () => {
    expect(reverseSentence('Salt causes an increase in density.')).toBe(
      'Salt causes a decrease in density.',
    );
  });

  it('leaves a part that comes with its opposite', () => {
    expect(reverseSentence('A battery has a positive terminal.')).toBeUndefined();
  });

  it('leaves a word that only bounds a count', () => {
    expect(reverseSentence('Varnish hardens after two days.')).toBeUndefined();
  });

  it.each([
    ['an exclusive adjective', 'Drifting is a passive process.', 'Drifting is an active process.'],
    ['a prefix', 'The curing of resin is exothermic.', 'The curing of resin is endothermic.'],
    [
      'a movement',
      'Heat flows from the engine to the hull.',
      'Heat flows from the hull to the engine.',
    ],
    ['a conversion', 'A sail converts wind into thrust.', 'A sail converts thrust into wind.'],
  ])('reverses %s', (_, sentence, expectedStatement) => {
    expect(reverseSentence(sentence)).toBe(expectedStatement);
  });

  it.each([
    ['an exclusive adjective of a part', 'A rig has flexible joints.'],
    ['one of two coordinated adjectives', 'The Nile is the longest and oldest river.'],
    ['an idiom', 'The wreck raises many questions.'],
    ['an extent', 'The stay runs from the mast to the bow.'],
    [
      'a goal that the sentence goes on about',
      'Water flows from the bilge to the pump and leaves the hull.',
    ],
    ['a change between things of one kind', 'A gear converts slow turns to fast ones'],
    ['a dimension', 'The storm raised waves 12 m high'],
    ['a "before" of place', 'The pilot gives evidence before the court'],
  ])('leaves %s', (_, sentence) => {
    expect(reverseSentence(sentence)).toBeUndefined();
  });
});
