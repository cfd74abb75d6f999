import bundledNotices from '@assets/licenses.json';

import { collectLicenseNotices } from './collect-license-notices';

function listPackageNames() {
  return collectLicenseNotices().flatMap(({ packages }) => packages.map(({ name }) => name));
}

describe('collectLicenseNotices', () => {
  it('matches assets/licenses.json, which `npm run licenses` updates', () => {
    expect(bundledNotices).toEqual(collectLicenseNotices());
  });

  it('includes indirect runtime dependencies', () => {
    expect(listPackageNames()).toContain('@tanstack/query-core');
  });

  it.each(['jest', '@expo/cli'])('excludes the tool %s', (name) => {
    expect(listPackageNames()).not.toContain(name);
  });
});
