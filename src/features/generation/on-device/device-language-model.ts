import { requireOptionalNativeModule } from 'expo';
import { z } from 'zod';

import type { LanguageModel, ModelRequest } from '@/features/generation/on-device/language-model';
import { assertNotCancelled, CancelledError } from '@/lib/cancellation';

type LanguageModelModule = {
  isAvailable: () => Promise<unknown>;
  generateJson: (requestId: number, request: ModelRequest) => Promise<unknown>;
  cancelRequest: (requestId: number) => Promise<void>;
};

/** `nativeModule` is null on Android and in Expo Go. */
export function createDeviceLanguageModel(
  nativeModule = requireOptionalNativeModule<LanguageModelModule>('LanguageModel'),
): LanguageModel {
  let requestCount = 0;

  async function isAvailable(): Promise<boolean> {
    return nativeModule !== null && z.boolean().parse(await nativeModule.isAvailable());
  }

  async function generateJson(request: ModelRequest, signal: AbortSignal): Promise<string> {
    assertNotCancelled(signal);
    if (!nativeModule) throw new Error('The LanguageModel native module is not installed');

    requestCount += 1;
    const requestId = requestCount;
    const json = await new Promise((resolve, reject) => {
      const cancelRequest = (): void => {
        reject(new CancelledError());
        void nativeModule.cancelRequest(requestId);
      };
      signal.addEventListener('abort', cancelRequest);
      nativeModule
        .generateJson(requestId, request)
        .finally(() => signal.removeEventListener('abort', cancelRequest))
        .then(resolve, reject);
    });
    return z.string().parse(json);
  }

  return { isAvailable, generateJson };
}
