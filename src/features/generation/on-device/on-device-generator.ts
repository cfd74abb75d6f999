import { generateModelQuestions } from '@/features/generation/on-device/generate-model-questions';
import type { LanguageModel } from '@/features/generation/on-device/language-model';
import { ruleBasedGenerator } from '@/features/generation/rule-based-generator';
import { assertNotCancelled } from '@/lib/cancellation';
import { createRandomSource, shuffleItems } from '@/lib/random';
import type { GenerationRequest, QuestionGenerator } from '@/types/generation';
import type { QuestionDraft } from '@/types/question';

/** The share of the progress bar that the model takes. The rules are much faster. */
const MODEL_SHARE = 0.9;

/** Uses `model` where it is available, and the rules for every question that it does not supply. */
export function createOnDeviceGenerator(model: LanguageModel): QuestionGenerator {
  async function generateQuestions(request: GenerationRequest): Promise<QuestionDraft[]> {
    const isAvailable = await model.isAvailable().catch(() => false);
    if (!isAvailable) return ruleBasedGenerator.generateQuestions(request);

    const { seed, signal, onProgress } = request;
    const modelQuestions = await generateModelQuestions(model, {
      ...request,
      onProgress: ({ fraction, readyCount }) =>
        onProgress({ fraction: fraction * MODEL_SHARE, readyCount }),
    });
    const questions = [...modelQuestions, ...(await generateRemainder(request, modelQuestions))];
    assertNotCancelled(signal);
    onProgress({ fraction: 1, readyCount: questions.length });
    return shuffleItems(questions, createRandomSource(seed));
  }

  return { generateQuestions };
}

async function generateRemainder(
  request: GenerationRequest,
  modelQuestions: readonly QuestionDraft[],
): Promise<QuestionDraft[]> {
  const count = request.count - modelQuestions.length;
  if (count === 0) return [];

  // Listed under every type, so that the rules leave out the sentences that the model asked about.
  const reservedQuestions = modelQuestions.flatMap((question) =>
    request.types.map((type) => ({ ...question, type })),
  );
  return ruleBasedGenerator.generateQuestions({
    ...request,
    count,
    existingQuestions: [...request.existingQuestions, ...reservedQuestions],
    onProgress: ({ fraction, readyCount }) =>
      request.onProgress({
        fraction: MODEL_SHARE + fraction * (1 - MODEL_SHARE),
        readyCount: modelQuestions.length + readyCount,
      }),
  });
}
