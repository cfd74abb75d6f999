import { indexText } from '@test/generation';

import { getPhraseKey } from '@/features/generation/language/text';
import { couldBeCorrect } from '@/features/generation/questions/could-be-correct';
import { findEntry } from '@/features/generation/questions/fact-index';

const ABRASION = 'Abrasion occurs when pebbles scrape a cliff.';
const EROSION = 'Coastal erosion removes land every winter.';

async function checkOption(text: string, answer: string, option: string) {
  const { index, getFact } = await indexText(text);
  const fact = getFact(answer);
  return couldBeCorrect(fact, findEntry(index, fact, getPhraseKey(option))!, index);
}

describe('couldBeCorrect', () => {
  it.each([
    [
      'a specific term with the modifier of a general one',
      'Tidal features form when currents move sand.\n\nTidal bars are ridges that lie across a river mouth.',
      'Tidal features',
      'Tidal bars',
    ],
    [
      'a listed kind of the answer',
      'Fouling is the growth of marine life on a hull.\n\nFouling takes two forms: sliming and encrusting.\n\nSliming is the spread of a thin film of algae.',
      'Fouling',
      'Sliming',
    ],
    [
      'a term that the next sentence puts in the category',
      'Cardinal marks are buoys that show the safe side of a hazard. Conical beacons are in this category.',
      'Cardinal marks',
      'Conical beacons',
    ],
    [
      'an alias in the bullet below',
      '- Sea anchor: a canvas cone that slows a boat\n  - a.k.a. drift or parachute anchor\n- Drift anchor: a device towed from the bow',
      'Sea anchor',
      'Drift anchor',
    ],
    [
      'a term whose acronym is in the clue',
      '- Traffic Separation Scheme (TSS): a pair of one-way routes at sea\n- Shipping Lane: a corridor reserved for large vessels (coastal TSS)',
      'Shipping Lane',
      'Traffic Separation Scheme',
    ],
    [
      'a term defined in nearly the same words',
      '- Fathomer: light and cheap gear for depth sounding\n- Plumbix: a cheap waterproof depth sounder',
      'Fathomer',
      'Plumbix',
    ],
    [
      'a term whose genus modifies the answer',
      'A ferry vessel is a ship that carries passengers on a fixed route.\n\nA vaporetto is a ferry that serves canals.',
      'ferry vessel',
      'vaporetto',
    ],
    ['the subject of the paragraph', `${EROSION} ${ABRASION}`, 'Abrasion', 'Coastal erosion'],
    [
      'a term in the paragraph about the answer',
      `${EROSION} ${ABRASION}`,
      'Coastal erosion',
      'Abrasion',
    ],
    [
      'a part of the heading',
      `# Erosion and beaches\n\nErosion removes land every winter.\n\n${ABRASION}`,
      'Abrasion',
      'Erosion',
    ],
    [
      'a subtype by name',
      'Navigation methods fix the position of a ship.\n\nCelestial navigation needs a clear sky.',
      'Navigation methods',
      'Celestial navigation',
    ],
    [
      'a term of another list that a remark suggests',
      '# Needs\n- Tankers: deep water at every tide\n- Ferries: a ramp for cars\n# Quays\n- Deep berth: kept clear by dredging',
      'Tankers',
      'Deep berth',
    ],
    [
      'a term in the table column of the answer',
      'Seabirds are animals that feed on the open ocean.\n\nPuffins are divers that nest in burrows.\n\n| Seabirds | Waders |\n| - | - |\n| Puffins | Curlews |',
      'Seabirds',
      'Puffins',
    ],
    [
      'the name of a numbered series',
      'The strait area lies between England and France.\n\nA sea area covers a part of the coast.\n\nWight is sea area nine.',
      'strait area',
      'sea area',
    ],
    [
      'an entry that says all of the clue and more',
      'Galley: holds food\nForepeak: stores sails and rope\nLazarette: stores rope',
      'Lazarette',
      'Forepeak',
    ],
  ])('is true for %s', async (_, text, answer, option) => {
    expect(await checkOption(text, answer, option)).toBe(true);
  });

  it('is false for the subject of another paragraph', async () => {
    expect(await checkOption(`${EROSION}\n\n${ABRASION}`, 'Abrasion', 'Coastal erosion')).toBe(
      false,
    );
  });

  it('is false for an entry whose first bullet gives another role', async () => {
    const text =
      '- Halyard\n  - Raises sails\n- Sheet\n  - Adjusts sails\n- Downhaul\n  - Lowers sails';

    expect(await checkOption(text, 'Halyard', 'Downhaul')).toBe(false);
  });
});
