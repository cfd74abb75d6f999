import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { groupBy, mapValues, sumBy } from 'es-toolkit';

import { measureNotes, type Measure } from './evaluation/measure-notes';
import { readNotes } from './evaluation/read-notes';

const USAGE = 'usage: npm run evaluate -- DIRECTORY';
const NOTES_EXTENSION = /(?<!\.terms)\.(?:md|txt)$/;

async function printMeasures(): Promise<void> {
  const [directory, ...otherArguments] = process.argv.slice(2);
  if (directory === undefined || otherArguments.length > 0) throw new Error(USAGE);

  const fileNames = readdirSync(directory).filter((name) => NOTES_EXTENSION.test(name));
  if (fileNames.length === 0) throw new Error(`${directory} holds no .md or .txt file`);

  const measuresByFile: Record<string, Measure[]> = {};
  for (const fileName of fileNames) {
    const filePath = join(directory, fileName);
    try {
      measuresByFile[fileName] = await measureNotes(readNotes(filePath), readKeyTerms(filePath));
    } catch (error) {
      console.error(`skipped ${fileName}: ${error}`);
      process.exitCode = 1;
    }
  }
  console.table(
    mapValues({ ...measuresByFile, total: Object.values(measuresByFile).flat() }, formatRow),
  );
}

function readKeyTerms(notesPath: string): string[] {
  const termsPath = notesPath.replace(NOTES_EXTENSION, '.terms.txt');
  return existsSync(termsPath)
    ? readNotes(termsPath)
        .split('\n')
        .filter((line) => line.trim() !== '')
    : [];
}

function formatRow(measures: Measure[]): Record<string, string> {
  return mapValues(
    groupBy(measures, ({ name }) => name),
    (group) => {
      const count = sumBy(group, (measure) => measure.count);
      const total = sumBy(group, (measure) => measure.total);
      return total === 0
        ? ''
        : `${Math.round(count)}/${total} ${Math.round((100 * count) / total)}%`;
    },
  );
}

printMeasures().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
