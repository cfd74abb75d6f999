import { requireOptionalNativeModule } from 'expo';
import { z } from 'zod';

import type { LanguageModel, ModelRequest } from '@/features/generation/on-device/language-model';
import { rejectOnCancel } from '@/lib/cancellation';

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
    if (!nativeModule) throw new Error('The LanguageModel native module is not installed');

    requestCount += 1;
    const requestId = requestCount;
    try {
      const json = await rejectOnCancel(
        () => nativeModule.generateJson(requestId, request),
        signal,
      );
      return z.string().parse(json);
    } finally {
      if (signal.aborted) void nativeModule.cancelRequest(requestId);
    }
  }

  return { isAvailable, generateJson };
}
