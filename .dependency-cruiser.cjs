const TEST_FILE = '[.]test[.]tsx?$';

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'app-excludes-dev-and-test',
      severity: 'error',
      from: { path: '^(src/|modules/|App[.]tsx|index[.]ts)', pathNot: TEST_FILE },
      to: { path: '^(dev|test|e2e|scripts)/' },
    },
    {
      name: 'screen-areas-are-independent',
      severity: 'error',
      from: { path: '^src/screens/([^/]+)/' },
      to: { path: '^src/screens/', pathNot: '^src/screens/$1/' },
    },
    {
      name: 'screens-import-only-route-types',
      severity: 'error',
      from: { path: '^src/screens/' },
      to: { path: '^src/navigation/', pathNot: '^src/navigation/types[.]ts$' },
    },
    {
      name: 'features-exclude-screens',
      severity: 'error',
      from: { path: '^src/features/' },
      to: { path: '^src/(screens|navigation)/' },
    },
    {
      name: 'shared-code-excludes-features',
      severity: 'error',
      from: { path: '^src/(components|lib|theme|types)/', pathNot: TEST_FILE },
      to: { path: '^src/(features|screens|navigation)/' },
    },
  ],
  options: {
    exclude: { path: 'node_modules|^dev/(dist|public)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
