import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { readNotes } from './evaluation/read-notes';
import { fitLogisticModel, type Example } from './ranking/fit-logistic-model';
import { listExamples } from './ranking/list-examples';

const USAGE = 'usage: npm run ranking-model -- DIRECTORY';
const RATINGS_SUFFIX = '.ratings.json';
const MODEL_PATH = 'assets/ranking-model.json';

const ratingsSchema = z.array(
  z.object({
    topic: z.string().nullable(),
    prompt: z.string(),
    options: z.array(z.string()),
    answer: z.string(),
    isAcceptable: z.boolean(),
  }),
);

async function updateRankingModel(): Promise<void> {
  const [directory, ...otherArguments] = process.argv.slice(2);
  if (directory === undefined || otherArguments.length > 0) throw new Error(USAGE);

  const examples: Example[] = [];
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith(RATINGS_SUFFIX))) {
    const ratingsPath = join(directory, fileName);
    const ratings = ratingsSchema.parse(JSON.parse(readFileSync(ratingsPath, 'utf8')));
    const text = readNotes(ratingsPath.slice(0, -RATINGS_SUFFIX.length));
    examples.push(...(await listExamples(text, ratings)));
  }
  if (examples.length === 0)
    throw new Error(`no *${RATINGS_SUFFIX} file in ${directory} rates a current question`);

  writeFileSync(MODEL_PATH, `${JSON.stringify(fitLogisticModel(examples), null, 2)}\n`);
  console.log(`fitted ${MODEL_PATH} to ${examples.length} ratings`);
}

updateRankingModel().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
