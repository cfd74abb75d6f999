import { applyPattern } from '@test/generation';

import { matchContrastedAdjective } from '@/features/generation/facts/patterns/contrasted-adjective';

const SENTENCE = 'Rain is shed by the hydrophobic coating of a sail.';
const CONTRAST = 'Cotton is hydrophilic.';

describe('matchContrastedAdjective', () => {
  it('asks for an adjective whose opposite the notes use', async () => {
    expect(await applyPattern(matchContrastedAdjective, `${SENTENCE} ${CONTRAST}`)).toEqual([
      ['Rain is shed by the _____ coating of a sail.', 'hydrophobic'],
    ]);
  });

  it.each([
    ['whose opposite the notes lack', SENTENCE],
    ['of the subject', `Hydrophobic fabrics need a wash after every long passage. ${CONTRAST}`],
  ])('ignores an adjective %s', async (_, text) => {
    expect(await applyPattern(matchContrastedAdjective, text)).toEqual([]);
  });
});
