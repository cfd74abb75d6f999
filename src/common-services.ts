import { openDatabaseAsync } from 'expo-sqlite';

import { createDeviceLanguageModel } from '@/features/generation/on-device/device-language-model';
import { createOnDeviceGenerator } from '@/features/generation/on-device/on-device-generator';
import { createDatabase } from '@/lib/database/create-database';
import { deviceCrypto } from '@/lib/device-crypto';
import type { Services } from '@/types/services';

/** The services that both entry points use unchanged. */
export const commonServices = {
  database: createDatabase(() => openDatabaseAsync('dogear.db')),
  crypto: deviceCrypto,
  questionGenerator: createOnDeviceGenerator(createDeviceLanguageModel()),
} satisfies Partial<Services>;
