import { createPages } from '@test/generation';

import { indexNotes } from '@/features/generation/index-notes';
import { buildCandidate } from '@/features/generation/questions/build-candidate';
import { selectRound } from '@/features/generation/selection/select-round';
import { createTimeSlicer } from '@/lib/time-slicer';

const NOTES = `The rudder steers the boat through narrow channels.
The anchor grips sand, mud and weed.
The mast supports the sails.
The keel prevents sideways drift.
The compass shows magnetic north.`;

async function selectTrueStatements(minCount: number) {
  const slicer = createTimeSlicer(new AbortController().signal);
  const notes = await indexNotes(createPages(NOTES), slicer);
  const candidates = notes.passages
    .flatMap((passage) => buildCandidate(passage, 'tf', notes) ?? [])
    .map((candidate) => ({
      ...candidate,
      isReserve: false,
      question: { ...candidate.question, answer: 'True' },
    }));
  const layout = { sentenceCount: 5, regionCount: 5 };
  return selectRound(candidates, { count: 5, minCount, layout, slicer });
}

describe('selectRound', () => {
  it('takes at most three more true statements than false ones', async () => {
    expect(await selectTrueStatements(0)).toHaveLength(3);
  });

  it('exceeds that surplus to reach the minimum count', async () => {
    expect(await selectTrueStatements(4)).toHaveLength(4);
  });
});
