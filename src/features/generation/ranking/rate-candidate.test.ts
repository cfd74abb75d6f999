import { buildLastCandidate } from '@test/generation';

import type { Candidate } from '@/features/generation/questions/candidate';
import { createCandidateRater } from '@/features/generation/ranking/rate-candidate';
import type { QuestionType } from '@/types/question';

const GLOSSARY = `- Spit: a ridge of sand that grows out from the shore
- Tombolo: a bar of shingle that joins an island to the mainland
- Lagoon: a shallow pool cut off from the open sea
`;
const DUNE = '- Dune: a mound of windblown sand that forms behind a beach';

async function rateLastEntry(text: string, type: QuestionType, overrides: Partial<Candidate> = {}) {
  const { notes, candidate } = await buildLastCandidate(text, type);
  return createCandidateRater(notes)({ ...candidate, ...overrides });
}

describe('createCandidateRater', () => {
  it('scores a vague clue below a plain definition', async () => {
    const plain = await rateLastEntry(GLOSSARY + DUNE, 'short');
    const vague = await rateLastEntry(
      `${GLOSSARY}- Dune: a mound behind various beaches that traps more sand`,
      'short',
    );

    expect(vague.score).toBeLessThan(plain.score);
  });

  it('promotes a reserve that is likely to be accepted', async () => {
    expect(await rateLastEntry(GLOSSARY + DUNE, 'short', { isReserve: true })).toHaveProperty(
      'isReserve',
      false,
    );
  });

  it('keeps a poor question in reserve', async () => {
    expect(
      await rateLastEntry(GLOSSARY + DUNE, 'short', { isReserve: true, score: -20 }),
    ).toHaveProperty('isReserve', true);
  });

  it('keeps a predictable statement in reserve', async () => {
    expect(await rateLastEntry(GLOSSARY + DUNE, 'tf', { isReserve: true })).toHaveProperty(
      'isReserve',
      true,
    );
  });

  it('leaves the score of a question in another language', async () => {
    const text = `Lagune: ein flaches Gewässer, das vom offenen Meer getrennt ist und nicht tief wird
Nehrung: ein schmaler Streifen aus Sand, der sich vor einer Bucht oder an der Küste bildet`;

    expect(await rateLastEntry(text, 'tf', { score: 7 })).toHaveProperty('score', 7);
  });
});
