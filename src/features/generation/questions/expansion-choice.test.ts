import { listCandidates } from '@test/generation';

const ABBREVIATION = 'Report the estimated time of arrival (ETA). Update the ETA often. ';

describe('buildExpansionChoice', () => {
  it('varies two words with others of the same initial and kind', async () => {
    const text = 'The fee is set by the National Harbour Commission (NHC). Ask the NHC first.';

    const [question] = await listCandidates(text, 'mcq');

    expect(question?.options.sort()).toEqual([
      'National Harbour Coalition',
      'National Harbour Commission',
      'Normal Harbour Coalition',
      'Normal Harbour Commission',
    ]);
  });

  it('takes no noun of another class from the notes', async () => {
    expect(
      await listCandidates(`${ABBREVIATION}Mind the tiller and the anchorage.`, 'mcq'),
    ).toEqual([]);
  });

  it('takes no synonym of a word from the notes', async () => {
    const text =
      'Charts come on a Digital Versatile Disc (DVD). The DVD is a disk. Keep the disk in a drawer.';
    const [question] = await listCandidates(text, 'mcq');

    expect(question?.options.filter((option) => option.endsWith('Disk'))).toEqual([]);
  });
});
