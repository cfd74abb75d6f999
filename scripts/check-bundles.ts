/** Fails if a production bundle in `dist/` contains a module that is only for development. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_MODULE =
  /^\/(dev|test|e2e|scripts|node_modules\/(tesseract\.js|pdfjs-dist|sql\.js))\//;

const sourceMapPaths = readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith('.map'))
  .map((filePath) => path.join(OUTPUT_DIRECTORY, filePath));
if (sourceMapPaths.length === 0) throw new Error(`${OUTPUT_DIRECTORY} contains no source map`);

for (const sourceMapPath of sourceMapPaths) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  if (!sources.includes('/App.tsx')) {
    throw new Error(`${sourceMapPath} does not list /App.tsx; its paths are not root-relative`);
  }

  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules: ${developmentModules.join(', ')}`);
  }
  console.log(`${sourceMapPath}: ${sources.length} modules, none for development`);
}
