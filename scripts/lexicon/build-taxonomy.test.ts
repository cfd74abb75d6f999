import bundledTaxonomy from '@assets/taxonomy.json';

import { buildTaxonomy } from './build-taxonomy';
import { readSynsets } from './read-synsets';

describe('buildTaxonomy', () => {
  it('matches assets/taxonomy.json, which `npm run lexicon` updates', () => {
    expect(bundledTaxonomy).toEqual(buildTaxonomy(readSynsets()));
  });
});
