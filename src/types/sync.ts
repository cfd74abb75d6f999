import type { Attempt } from '@/types/quiz';
import type { Subject } from '@/types/subject';

export type SubjectChange = Omit<Subject, 'isLocked'> & {
  type: 'subject';
  /** Starts at 0 and increases with each edit. */
  revision: number;
};

export type AttemptChange = Omit<Attempt, 'sessionId' | 'questionId' | 'response'> & {
  type: 'attempt';
  questionHash: string;
  subjectId: string;
};

export type Tombstone = {
  type: 'tombstone';
  /** A `miss` was removed from review: its attempt remains, but creates no review item. */
  target: 'subject' | 'attempt' | 'miss';
  id: string;
};

export type SyncChange = SubjectChange | AttemptChange | Tombstone;

/** Consecutive changes of one installation. A batch only ever grows at its end. */
export type ChangeBatch = { id: string; changes: SyncChange[] };

/** The number of changes that this device has seen of each batch, by batch id. */
export type SyncCursor = Record<string, number>;

export type SyncFileErrorCode = 'UNREADABLE_FILE' | 'NEWER_VERSION';

export type SyncErrorCode = SyncFileErrorCode | 'UNREACHABLE' | 'SIGNED_OUT';

export type PullResult = {
  changes: SyncChange[];
  cursor: SyncCursor;
  /** True if another pull from `cursor` is needed to get the remaining changes. */
  hasMore: boolean;
  /** True if the cloud lacks changes that the given cursor has seen, as in another account. */
  hasLostChanges: boolean;
  /** Set if a file was skipped. The cursor does not pass that file. */
  errorCode: SyncFileErrorCode | null;
};

export type ProgressSync = {
  /** Lets the learner sign in, on a platform where the app has to ask. */
  requestAccess: () => Promise<void>;
  /** Stores a batch in place of its earlier versions. Repeating a push is harmless. */
  push: (changes: ChangeBatch) => Promise<void>;
  pull: (since: SyncCursor) => Promise<PullResult>;
};

/** A private directory in the learner's cloud. Without an account, calls throw `SignedOutError`. */
export type CloudFileStore = Pick<ProgressSync, 'requestAccess'> & {
  listFiles: () => Promise<string[]>;
  readFile: (fileName: string) => Promise<string>;
  writeFile: (fileName: string, content: string) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
};

export type SyncState = {
  enabled: boolean;
  lastSyncAt: number | null;
  /** `syncing` is never stored, so that it cannot outlive an interrupted run. */
  status: 'idle' | 'syncing' | 'error' | 'unavailable';
  errorCode: SyncErrorCode | null;
};
