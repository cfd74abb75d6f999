import { createDeviceLanguageModel } from '@/features/generation/on-device/device-language-model';
import { buildModelRequest } from '@/features/generation/on-device/model-prompt';
import { CancelledError } from '@/lib/cancellation';

const REQUEST = buildModelRequest('Fog is low cloud.', 1);

function createNativeModule(response: Promise<unknown>) {
  return {
    isAvailable: async () => true,
    generateJson: jest.fn((_requestId: number) => response),
    cancelRequest: jest.fn(async () => {}),
  };
}

it('is unavailable where the native module is absent', async () => {
  expect(await createDeviceLanguageModel().isAvailable()).toBe(false);
});

it('returns the native module’s JSON text', async () => {
  const model = createDeviceLanguageModel(createNativeModule(Promise.resolve('{"items":[]}')));

  expect(await model.generateJson(REQUEST, new AbortController().signal)).toBe('{"items":[]}');
});

it('cancels the native request and rejects without waiting for it', async () => {
  const nativeModule = createNativeModule(new Promise(() => {}));
  const controller = new AbortController();
  const result = createDeviceLanguageModel(nativeModule).generateJson(REQUEST, controller.signal);

  controller.abort();

  await expect(result).rejects.toThrow(CancelledError);
  const [requestId] = nativeModule.generateJson.mock.lastCall;
  expect(nativeModule.cancelRequest).toHaveBeenCalledWith(requestId);
});
