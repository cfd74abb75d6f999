import model from '@assets/ranking-model.json';
import { buildLastCandidate } from '@test/generation';
import { difference } from 'es-toolkit';

import { createSignalReader } from '@/features/generation/ranking/measure-signals';
import { QUESTION_TYPES } from '@/features/questions/question-format';
import type { QuestionType } from '@/types/question';

const GLOSSARY = `- Spit: a ridge of sand that grows out from the shore
- Tombolo: a bar of shingle that joins an island to the mainland
- Lagoon: a shallow pool cut off from the open sea
`;
const DUNE = '- Dune: a mound that forms behind a beach';

async function measureLastEntry(entry: string, type: QuestionType) {
  const { notes, candidate } = await buildLastCandidate(GLOSSARY + entry, type);
  return createSignalReader(notes)(candidate);
}

describe('createSignalReader', () => {
  it.each([
    ['hasPronoun', '- Dune: a mound of sand that moves as the wind strikes it'],
    ['hasFillerWord', '- Dune: a mound that forms behind various sandy beaches'],
    ['hasOpenComparison', '- Dune: a mound behind a beach that traps more sand'],
    ['isFirstAnswerWordEchoed', '- Sand dune: a mound of quicksand that forms behind a beach'],
    ['opensWithEmphasis', '- **Dune**: a mound that forms behind a beach'],
    ['isPunctuated', '- Dune: a mound that forms behind a beach.'],
  ])('detects %s', async (name, entry) => {
    expect(await measureLastEntry(DUNE, 'short')).toHaveProperty(name, false);
    expect(await measureLastEntry(entry, 'short')).toHaveProperty(name, true);
  });

  it('counts the options that come from outside the notes', async () => {
    expect(
      await measureLastEntry('- The Eddystone Lighthouse opened in 1698.', 'mcq'),
    ).toHaveProperty('supplementaryShare', 1);
  });

  it.each(QUESTION_TYPES)('gives only signals that the model has weights for: %s', async (type) => {
    const names = Object.keys(await measureLastEntry(DUNE, type));

    expect(difference(names, Object.keys(model.weights))).toEqual([]);
  });
});
