import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Crypto } from '@/types/services';

export const deviceCrypto: Crypto = {
  createId: randomUUID,
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
