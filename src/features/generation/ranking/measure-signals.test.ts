import model from '@assets/ranking-model.json';
import { buildLastCandidate } from '@test/generation';

import { createSignalReader } from '@/features/generation/ranking/measure-signals';
import type { QuestionType } from '@/types/question';

const GLOSSARY = `- Spit: a ridge of sand that grows out from the shore
- Tombolo: a bar of shingle that joins an island to the mainland
- Lagoon: a shallow pool cut off from the open sea
`;
const DUNE = '- Dune: a mound that forms behind a beach';
const DATED_ENTRY = '- The Eddystone Lighthouse opened in 1698.';

async function measureLastEntry(entry: string, type: QuestionType) {
  const { notes, candidate } = await buildLastCandidate(GLOSSARY + entry, type);
  return createSignalReader(notes)(candidate);
}

describe('createSignalReader', () => {
  it.each([
    ['hasPronoun', '- Dune: a mound of sand that moves as the wind strikes it'],
    ['hasFillerWord', '- Dune: a mound that forms behind various sandy beaches'],
    ['hasOpenComparison', '- Dune: a mound behind a beach that traps more sand'],
    ['isFirstAnswerWordInClue', '- Sand dune: a mound of quicksand that forms behind a beach'],
    ['opensWithEmphasis', '- **Dune**: a mound that forms behind a beach'],
    ['isPunctuated', '- Dune: a mound that forms behind a beach.'],
  ])('detects %s', async (name, entry) => {
    expect(await measureLastEntry(DUNE, 'short')).toHaveProperty(name, false);
    expect(await measureLastEntry(entry, 'short')).toHaveProperty(name, true);
  });

  it('counts the options that come from outside the notes', async () => {
    expect(await measureLastEntry(DATED_ENTRY, 'mcq')).toHaveProperty('supplementaryShare', 1);
  });

  it('gives exactly the signals that the model has weights for', async () => {
    const signals = {
      ...(await measureLastEntry(DATED_ENTRY, 'mcq')),
      ...(await measureLastEntry(DATED_ENTRY, 'tf')),
    };

    expect(Object.keys(signals).sort()).toEqual(Object.keys(model.weights));
  });
});
