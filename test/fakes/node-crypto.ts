import { createHash } from 'node:crypto';

import type { Crypto } from '@/types/services';

let idCount = 0;

/** Ids count upwards, so that ties and seeds derived from them are the same in every run. */
export const nodeCrypto: Crypto = {
  createId: () => {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  },
  hashText: async (text) => createHash('sha256').update(text).digest('hex'),
};
