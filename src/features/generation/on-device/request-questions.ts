import type { LanguageModel } from '@/features/generation/on-device/language-model';
import {
  buildModelRequest,
  parseModelQuestions,
  type ModelQuestion,
} from '@/features/generation/on-device/model-prompt';
import { assertNotCancelled } from '@/lib/cancellation';

export const MODEL_TIMEOUT_MS = 30_000;

/** Returns no questions if the model refuses, fails, times out or writes malformed JSON. */
export async function requestQuestions(
  model: LanguageModel,
  { notes, questionCount, signal }: { notes: string; questionCount: number; signal: AbortSignal },
): Promise<ModelQuestion[]> {
  assertNotCancelled(signal);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timeoutId = setTimeout(abortRequest, MODEL_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  try {
    const request = buildModelRequest(notes, questionCount);
    return parseModelQuestions(await model.generateJson(request, controller.signal));
  } catch {
    // Apple's error types differ between iOS versions, and the rules fill in for all of them.
    assertNotCancelled(signal);
    return [];
  } finally {
    clearTimeout(timeoutId);
    signal.removeEventListener('abort', abortRequest);
  }
}
