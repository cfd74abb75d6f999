import { indexText, listCandidates } from '@test/generation';

import { buildTermChoice } from '@/features/generation/questions/term-choice';
import { explainDistractor } from '@/features/generation/questions/wording';

const BOAT_PARTS = `The rudder steers the boat.
The anchor grips the seabed.
The mast supports the sails.
The keel prevents sideways drift.
`;

async function findQuestion(text: string, answer: string) {
  const questions = await listCandidates(text, 'mcq');
  return questions.find((question) => question.answer === answer)!;
}

async function askForRudder(text: string) {
  const { index, getFact } = await indexText(text);
  return buildTermChoice(getFact('rudder'), index)!.question;
}

describe('buildMultipleChoice', () => {
  it('takes distractors of the same kind from the notes', async () => {
    const { options } = await askForRudder(`${BOAT_PARTS}James Cook mapped New Zealand.`);

    expect(options.sort()).toEqual(['Anchor', 'Keel', 'Mast', 'Rudder']);
  });

  it.each([
    ['a term of which the notes say the same', 'The tiller steers a small boat.', 'Tiller'],
    [
      'a term that the notes list the answer under',
      'A foil creates lift. Two types of foil are the rudder and the fin.',
      'Foil',
    ],
    ['a name in brackets', 'The helm sits aft. Check the rudder (helm) daily.', 'Helm'],
    ['a narrower term', 'The spade rudder hangs from one shaft.', 'Spade rudder'],
    [
      'a term defined as a kind of the answer',
      'A skeg is a rudder with a fixed front edge.',
      'Skeg',
    ],
  ])('does not offer %s', async (_, sentence, rival) => {
    const { options } = await askForRudder(BOAT_PARTS + sentence);

    expect(options).not.toContain(rival);
  });

  it('offers a term of which the notes say the opposite', async () => {
    const text =
      'Cations carry positive charge.\nAnions carry negative charge.\nAcids donate protons.\nSalts form crystals.';

    expect((await findQuestion(text, 'Cations')).options).toContain('Anions');
  });

  it('offers the other brief entries of a list, however alike their words', async () => {
    const text =
      'Sirocco: warm and dry\nMonsoon: warm and wet\nMistral: cold and dry\nSquall: cold and wet';

    expect((await findQuestion(text, 'Sirocco')).options).toContain('Monsoon');
  });

  it('does not offer the name of a family that the answer may belong to', async () => {
    const text = `Tide: the rise and fall of the sea
Spring tide: the widest range of the month
Bore: a wave that runs up a river
Gyre: a ring of ocean currents
Swell: a train of long smooth crests`;

    const { index, getFact } = await indexText(text);

    expect(buildTermChoice(getFact('Bore'), index)!.question.options).not.toContain('Tide');
  });

  it('supplies nearby years when the notes hold no others', async () => {
    const { options } = await findQuestion('The Titanic sank in 1912.', '1912');

    expect(options.filter((option) => Math.abs(Number(option) - 1912) <= 20)).toHaveLength(4);
  });

  it('supplies members of a known category for a fact with one possible answer', async () => {
    const { options } = await findQuestion('The Pacific is the largest ocean.', 'Pacific');

    expect(options).toContain('Atlantic');
  });

  it('supplies no category that the card does not ask about', async () => {
    const text = 'Q: Which metal fills an old barometer?\nA: Mercury';

    expect(await listCandidates(text, 'mcq')).toEqual([]);
  });

  it('supplies nothing for a fact that an outside term might also fit', async () => {
    expect(await listCandidates('Saturn has rings of ice.', 'mcq')).toEqual([]);
  });

  it('explains a wrong option with what the notes say about it', async () => {
    expect((await askForRudder(BOAT_PARTS)).optionExplanations).toContainEqual({
      option: 'Mast',
      explanation: 'On the mast, your notes say: “The mast supports the sails.”',
    });
  });

  it('leaves the marks of a cloze card out of an explanation', async () => {
    const { getFact } = await indexText('C: The [keel] prevents sideways drift under sail.');
    const fact = getFact('keel');

    expect(explainDistractor({ ...fact, quote: fact.sentence.text })).toBe(
      'On the keel, your notes say: “The keel prevents sideways drift under sail.”',
    );
  });

  it('takes its topic from the nearest heading that does not name the answer', async () => {
    const { topic } = await askForRudder(`# Dinghies\n## Rudder and rig\n${BOAT_PARTS}`);

    expect(topic).toBe('Dinghies');
  });

  it('takes distractors from the headings beside the answer', async () => {
    const text = `## Ballast\n- Keeps the boat upright\n## Rudder\n- Steers the hull through water
## Mast\n- Holds the sails up high\n## Anchor\n- Grips the seabed firmly`;

    const { options } = await findQuestion(text, 'Ballast');

    expect(options.sort()).toEqual(['Anchor', 'Ballast', 'Mast', 'Rudder']);
  });

  it.each([
    ['Which planet has rings?', 0],
    ['Which planet is known as the Ringed Planet?', 1],
  ])('for the card %j makes %i questions with built-in options', async (front, expectedCount) => {
    expect(await listCandidates(`Q: ${front}\nA: Saturn`, 'mcq')).toHaveLength(expectedCount);
  });

  it('attributes a description to the notes where its options are sister terms from outside them', async () => {
    const [question] = await listCandidates(
      'A tariff protects local shipyards from cheap imports.',
      'mcq',
    );

    expect(question?.prompt).toMatch(/, according to your notes\?$/);
  });
});
