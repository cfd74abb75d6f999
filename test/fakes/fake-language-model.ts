import type { LanguageModel, ModelRequest } from '@/features/generation/on-device/language-model';
import { CancelledError } from '@/lib/cancellation';

/** An available model that records its requests and answers through `respond`. */
export function createFakeLanguageModel(respond: LanguageModel['generateJson']) {
  const requests: ModelRequest[] = [];
  return {
    requests,
    isAvailable: async () => true,
    generateJson(request: ModelRequest, signal: AbortSignal) {
      requests.push(request);
      return respond(request, signal);
    },
  };
}

export function createFixedLanguageModel(items: unknown[]) {
  return createFakeLanguageModel(async () => JSON.stringify({ items }));
}

export function createUnsupportedLanguageModel() {
  return { ...createFixedLanguageModel([]), isAvailable: async () => false };
}

/** Never answers, and honours cancellation. */
export function createSlowLanguageModel() {
  return createFakeLanguageModel(
    (_request, signal) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new CancelledError()));
      }),
  );
}
