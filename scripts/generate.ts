import { createHash } from 'node:crypto';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { getQuestionIdentity } from '@/features/generation/question-identity';
import { QUESTION_TYPES } from '@/features/questions/question-format';
import type { Question, QuestionDraft } from '@/types/question';

import { generateFromText } from './evaluation/generate-from-text';
import { readNotes } from './evaluation/read-notes';

const USAGE = 'usage: npm run --silent generate -- FILE [--count 10] [--types mcq,tf,short]';

const settingsSchema = z.object({
  count: z.coerce.number().int().min(1).max(1000),
  types: z.array(z.enum(QUESTION_TYPES)),
});

async function printQuestions(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      count: { type: 'string', default: '10' },
      types: { type: 'string', default: QUESTION_TYPES.join() },
    },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) throw new Error(USAGE);

  const settings = settingsSchema.safeParse({ ...values, types: values.types.split(',') });
  if (!settings.success) throw new Error(`${z.prettifyError(settings.error)}\n${USAGE}`);

  const { pages, questions } = await generateFromText(readNotes(filePath), settings.data);
  const sourceId = hashText(pages.join('\n'));
  const storedQuestions = questions.map((draft) =>
    identifyDraft(draft, pages[draft.pageIndex] ?? '', sourceId),
  );
  console.log(JSON.stringify({ pages, questions: storedQuestions }, null, 2));
}

/** The hash doubles as the id, so that the output is the same on every run. */
function identifyDraft(draft: QuestionDraft, pageText: string, sourceId: string): Question {
  const hash = hashText(getQuestionIdentity(draft, pageText));
  return { id: hash, sourceId, ...draft, hash, flagged: false, editedByUser: false };
}

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

printQuestions().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
