import { listCandidates } from '@test/generation';

const ABBREVIATION = 'Report the estimated time of arrival (ETA). Update the ETA often. ';

describe('buildExpansionChoice', () => {
  it('varies two words with words of the notes that have the same initials', async () => {
    const [question] = await listCandidates(
      `${ABBREVIATION}Mind the tiller and the anchorage.`,
      'mcq',
    );

    expect(question?.options.sort()).toEqual([
      'Estimated tiller of anchorage',
      'Estimated tiller of arrival',
      'Estimated time of anchorage',
      'Estimated time of arrival',
    ]);
  });

  it('makes no question where the notes lack such words', async () => {
    expect(await listCandidates(ABBREVIATION, 'mcq')).toEqual([]);
  });
});
