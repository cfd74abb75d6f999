import { writeFileSync } from 'node:fs';

import { collectLicenseNotices } from './licenses/collect-license-notices';

writeFileSync('assets/licenses.json', `${JSON.stringify(collectLicenseNotices(), null, 2)}\n`);
