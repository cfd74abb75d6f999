import { writeFileSync } from 'node:fs';

import { buildLexicon } from './lexicon/build-lexicon';
import { readSenses } from './lexicon/read-senses';

writeFileSync('assets/lexicon.json', `${JSON.stringify(buildLexicon(readSenses()), null, 2)}\n`);
