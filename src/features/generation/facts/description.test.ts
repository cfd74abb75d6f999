import { analyzeText } from '@test/generation';

import { describeTerm } from '@/features/generation/facts/description';
import { readLabelTerm } from '@/features/generation/facts/label-term';

async function describeLabel(label: string, text: string) {
  const { vocabulary } = await analyzeText(`${label}: ${text}`);
  return describeTerm({ term: readLabelTerm(label, vocabulary)!, text, score: 8 }, vocabulary);
}

describe('describeTerm', () => {
  it('leaves a course code out of the answer', async () => {
    const { term } = await describeLabel('NAUT 101 Coastal Pilotage', 'the art of guiding a ship');

    expect(term.text).toBe('Coastal Pilotage');
  });

  it('asks for a person where an unknown name has an occupation', async () => {
    const { question } = await describeLabel('Ilse Vandermolen', 'the first pilot of the port');

    expect(question).toBe('Which person matches “The first pilot of the port”?');
  });

  it('makes no true/false question of a statement beside a name', async () => {
    const { frame } = await describeLabel('John Vandermolen', 'A ship is safest in harbour');

    expect(frame).toBeNull();
  });

  it('does not say that a name describes a term', async () => {
    const { frame } = await describeLabel('Clipper', 'Cutty Sark');

    expect(frame).toBeNull();
  });

  it('does not end a description at a title', async () => {
    const { clue } = await describeLabel(
      'Mary Vandermolen',
      'a lighthouse keeper like Mrs. Darling',
    );

    expect(clue).toBe('a lighthouse keeper like Mrs. Darling');
  });
});
