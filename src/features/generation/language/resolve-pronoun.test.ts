import { analyzeText } from '@test/generation';

import { joinWords } from '@/features/generation/language/word';

async function resolveLastSentence(text: string) {
  const { sentences } = await analyzeText(text);
  const { reference, words } = sentences.at(-1)!;
  return reference && joinWords(words);
}

describe('resolvePronoun', () => {
  it.each([
    ['The keel is a heavy fin. It prevents drift.', 'the keel prevents drift'],
    ['Shrouds are strong wires. They hold the mast.', 'Shrouds hold the mast'],
    ['James Cook was a navigator. He mapped the coast.', 'James Cook mapped the coast'],
    ['Norway is a kingdom. Its capital is Oslo.', "Norway's capital is Oslo"],
    [
      'Gannets are seabirds. Most of their nests are on cliffs.',
      "Most of gannets' nests are on cliffs",
    ],
    [
      'Nansen was an explorer. He married Eva Sars. He crossed Greenland.',
      'Nansen crossed Greenland',
    ],
    [
      'Nansen was an explorer. His wife was a singer. He crossed Greenland.',
      'Nansen crossed Greenland',
    ],
    ['Nansen was an explorer. The drift lasted three years. He came home.', 'Nansen came home'],
    ['The designer was Colin Archer. He lived in Larvik.', 'Colin Archer lived in Larvik'],
    ['Nansen built the Fram. It survived the ice.', 'the Fram survived the ice'],
    ['The front is called the bow. It cuts the waves.', 'the bow cuts the waves'],
    [
      'Nansen was an explorer. With Johansen he left the ship.',
      'With Johansen, Nansen left the ship',
    ],
    [
      'Grace Darling was a heroine. As a child she wanted to row. She died in 1842.',
      'Grace Darling died in 1842',
    ],
    [
      '**Ballast** lowers the centre of gravity. It steadies the hull.',
      'Ballast steadies the hull',
    ],
  ])('resolves the last sentence of %j', async (text, expectedText) => {
    expect(await resolveLastSentence(text)).toBe(expectedText);
  });

  it.each([
    ['"it" after a person’s act', 'Harrison invented the chronometer. It keeps time at sea.'],
    ['a pronoun of another number', 'The mast has four shrouds. They are made of wire.'],
    ['"he" after two names', 'Nelson defeated Villeneuve. He lost the fleet.'],
    [
      '"he" after a male relative',
      'Nansen was an explorer. His father was a lawyer. He lived in Oslo.',
    ],
    ['"it" after a possession', 'The Fram is a ship. Its hull is round. It weighs 400 tons.'],
    ['"she" after "he"', 'Nansen was an explorer. He married young. She was a singer.'],
    ['a pronoun after a given name', 'The hull has a fin called the keel. It is made of lead.'],
    [
      'an "it" that stands for what follows',
      'The lookout is a sailor. It is the duty of the mate to keep the log.',
    ],
    [
      '"it" after an opening phrase',
      'Under the salvage rule, a wreck is property. It dates from 1894.',
    ],
    ['"it" after a singular object', 'The pine yields tar. It is stored in barrels.'],
    ['"they" after a plural object', 'Gannets catch sprats. They are oily fish.'],
    ['"its" after an unresolved "its"', 'Its capital is Oslo. Its population is five million.'],
    ['"they" after "them"', 'Paints do not stop them. They have a hard shell.'],
    [
      '"he" after an agent',
      'Nelson was an admiral. He was shot by Robert Guillemard. He was a French soldier.',
    ],
    ['"she" after a relative', 'Odd Nansen was the son of Eva Sars. She died in 1907.'],
    ['"it" after a second place', 'Oslo is the capital of Norway. It has five million people.'],
    ['"it" after a related thing', 'Cassiterite is the ore of tin. It melts at 232 degrees.'],
    ['"she" after a country', 'Norway became independent. She died in 1907.'],
    ['"they" after a comparison', 'Sloops are smaller than ketches. They have two masts.'],
    ['a pronoun after a thing and its container', 'Diesel is in the tank. It has a steel lid.'],
  ])('leaves %s', async (_, text) => {
    expect(await resolveLastSentence(text)).toBeNull();
  });
});
