import type { ComponentType } from 'react';

import type { Billing } from '@/types/billing';
import type { Database } from '@/types/database';
import type { ExtractionServices } from '@/types/extraction';
import type { QuestionGenerator } from '@/types/generation';
import type { PageViewerProps } from '@/types/page-viewer';
import type { ReminderServices } from '@/types/reminders';
import type { ProgressSync } from '@/types/sync';

export type Clock = {
  /** Returns the Unix time in milliseconds. */
  getNow: () => number;
  /** Calls `listener` when the time may have jumped past a timer. Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
};

export type Crypto = {
  createId: () => string;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  hashText: (text: string) => Promise<string>;
};

/** Everything that the app needs from its platform. Each entry point builds its own. */
export type Services = ExtractionServices &
  ReminderServices & {
    database: Database;
    clock: Clock;
    crypto: Crypto;
    billing: Billing;
    progressSync: ProgressSync;
    questionGenerator: QuestionGenerator;
    PageViewer: ComponentType<PageViewerProps>;
  };

/** The services that a plain database write needs. */
export type StorageServices = Pick<Services, 'database' | 'clock' | 'crypto'>;
