import bundledLexicon from '@assets/lexicon.json';

import { buildLexicon } from './build-lexicon';
import { readSenses } from './read-senses';
import { readSynsets } from './read-synsets';

describe('buildLexicon', () => {
  it('matches assets/lexicon.json, which `npm run lexicon` updates', () => {
    expect(bundledLexicon).toEqual(buildLexicon(readSenses(), readSynsets()));
  });
});
