import { createFakeClock } from '@test/fakes/fake-clock';
import { createFakeFilePicker } from '@test/fakes/fake-file-picker';
import { createFakeImageStore } from '@test/fakes/fake-image-store';
import { fixedPdfReader } from '@test/fakes/fake-pdf-reader';
import { createFakeReminderScheduler } from '@test/fakes/fake-reminder-scheduler';
import { fixedTextRecognizer } from '@test/fakes/fake-text-recognizer';
import { nodeCrypto } from '@test/fakes/node-crypto';
import { openSqliteConnection } from '@test/fakes/sqlite-connection';

import { ruleBasedGenerator } from '@/features/generation/rule-based-generator';
import { DeviceTimePicker } from '@/features/reminders/DeviceTimePicker';
import { ZoomablePageViewer } from '@/features/sources/components/ZoomablePageViewer';
import { createProgressSync } from '@/features/sync/cloud/create-progress-sync';
import { createDatabase } from '@/lib/database/create-database';
import type { Services } from '@/types/services';

import { createFakeBilling } from '../dev/billing/fake-billing';
import { createFakeCloudFileStore, createMemoryJsonFile } from '../dev/sync/fake-cloud-file-store';

function createDefaultServices() {
  const clock = createFakeClock();
  return {
    database: createDatabase(openSqliteConnection),
    clock,
    crypto: nodeCrypto,
    imageStore: createFakeImageStore(),
    textRecognizer: fixedTextRecognizer,
    pdfReader: fixedPdfReader,
    filePicker: createFakeFilePicker(),
    billing: createFakeBilling(clock),
    progressSync: createProgressSync(createFakeCloudFileStore(createMemoryJsonFile())),
    reminderScheduler: createFakeReminderScheduler(),
    TimePicker: DeviceTimePicker,
    questionGenerator: ruleBasedGenerator,
    PageViewer: ZoomablePageViewer,
  };
}

export type TestServices = ReturnType<typeof createDefaultServices>;

/** Returns the services of a fresh installation: an empty database on the Free tier. */
export function createTestServices<Overrides extends Partial<Services>>(overrides?: Overrides) {
  return Object.assign(createDefaultServices(), overrides);
}
