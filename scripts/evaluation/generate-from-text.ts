import { ruleBasedGenerator } from '@/features/generation/rule-based-generator';
import { MAX_PASTE_LENGTH } from '@/features/notes/note-limits';
import { splitPastedText } from '@/features/notes/split-pasted-text';
import type { GenerationRequest } from '@/types/generation';
import type { QuestionDraft } from '@/types/question';

type GenerationResult = { pages: string[]; questions: QuestionDraft[] };

const SEED = 1;

/** Sends `text` through the app's paste import and rule-based generator, with a fixed seed. */
export async function generateFromText(
  text: string,
  { count, types }: Pick<GenerationRequest, 'count' | 'types'>,
): Promise<GenerationResult> {
  if (text.length > MAX_PASTE_LENGTH) {
    const [length, limit] = [text.length, MAX_PASTE_LENGTH].map((value) =>
      value.toLocaleString('en'),
    );
    throw new RangeError(`text length ${length} exceeds the limit of ${limit} characters`);
  }

  const pages = splitPastedText(text);
  const questions = await ruleBasedGenerator.generateQuestions({
    pages: pages.map((pageText, pageIndex) => ({ pageIndex, text: pageText })),
    count,
    types,
    existingQuestions: [],
    seed: SEED,
    signal: new AbortController().signal,
    onProgress: () => {},
  });
  return { pages, questions };
}
