import type { SyncSummary } from '@/features/sync/use-sync-summary';
import { formatCount, formatTimeAgo } from '@/lib/format';
import type { SyncErrorCode } from '@/types/sync';

export type CloudName = 'iCloud' | 'Google Drive';

type SyncAdvice = { message: string; action: 'retry' | 'signIn' | null };

const ERROR_SUMMARIES: Record<SyncErrorCode, string> = {
  UNREACHABLE: 'Will retry when online.',
  SIGNED_OUT: 'Not signed in',
  UNREADABLE_FILE: 'Partly synced',
  NEWER_VERSION: 'Partly synced',
};

export function formatSyncStatus(summary: SyncSummary, cloudName: CloudName): string {
  const { isPro, enabled, status, errorCode, lastSyncAt, now } = summary;
  if (!isPro) return enabled ? 'Paused without Pro' : 'Included in Pro';
  if (!enabled) return `Through your own ${cloudName}`;
  if (status === 'syncing') return 'Syncing…';
  if (errorCode !== null) return ERROR_SUMMARIES[errorCode];
  return lastSyncAt === null ? 'Not synced yet' : `Last synced ${formatTimeAgo(lastSyncAt, now)}`;
}

export function getSyncAdvice(errorCode: SyncErrorCode, cloudName: CloudName): SyncAdvice {
  switch (errorCode) {
    case 'UNREACHABLE':
      return {
        message: `${cloudName} can’t be reached or is full. Your progress is safe on this device.`,
        action: 'retry',
      };
    case 'SIGNED_OUT':
      return cloudName === 'iCloud'
        ? {
            message: 'Sign in to iCloud and turn on iCloud Drive in your device’s settings.',
            action: 'retry',
          }
        : { message: 'Sign in to Google to keep your progress in your Drive.', action: 'signIn' };
    case 'UNREADABLE_FILE':
      return {
        message: 'Some progress from another device couldn’t be read. The rest is up to date.',
        action: 'retry',
      };
    case 'NEWER_VERSION':
      return {
        message: 'Another device has a newer Dogear. Update the app here to get its progress.',
        action: null,
      };
  }
}

export function formatUnmatchedProgress(questionCount: number): string {
  return `Progress on ${formatCount(questionCount, 'question')} from your other devices is waiting. Notes never sync, so import the same ones here to carry on.`;
}
