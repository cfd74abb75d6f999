import { writeFileSync } from 'node:fs';

import { buildLexicon } from './lexicon/build-lexicon';
import { buildTaxonomy } from './lexicon/build-taxonomy';
import { readSenses } from './lexicon/read-senses';
import { readSynsets } from './lexicon/read-synsets';

function writeAsset(fileName: string, content: unknown): void {
  writeFileSync(`assets/${fileName}`, `${JSON.stringify(content, null, 2)}\n`);
}

const synsets = readSynsets();
writeAsset('lexicon.json', buildLexicon(readSenses(), synsets));
writeAsset('taxonomy.json', buildTaxonomy(synsets));
