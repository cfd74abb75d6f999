import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { IconTile } from '@/components/ui/IconTile';
import { ToggleRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/show-toast';
import { TextButton } from '@/components/ui/TextButton';
import { useLimitedWrite } from '@/features/billing/use-limited-write';
import { disableSync, enableSync } from '@/features/sync/sync-actions';
import {
  type CloudName,
  formatSyncStatus,
  formatUnmatchedProgress,
  getSyncAdvice,
} from '@/features/sync/sync-labels';
import { requestSync } from '@/features/sync/use-auto-sync';
import { useSyncSummary } from '@/features/sync/use-sync-summary';
import { useWrite } from '@/lib/use-write';

const CLOUD_NAME: CloudName = Platform.OS === 'android' ? 'Google Drive' : 'iCloud';

export function SyncSettingsRow(): ReactNode {
  const summary = useSyncSummary();
  const signIn = useWrite(({ progressSync }) => progressSync.requestAccess(), {
    onSuccess: requestSync,
    onError: () =>
      showToast('Couldn’t sign in. Check your connection and try again.', { isError: true }),
  });
  const enabling = useLimitedWrite(enableSync, { onSuccess: signIn.mutate });
  const disabling = useWrite(disableSync);

  const isActive = summary !== undefined && summary.isPro && summary.enabled;
  const errorCode = isActive ? summary.errorCode : null;
  const advice = errorCode && getSyncAdvice(errorCode, CLOUD_NAME);

  return (
    <View>
      <ToggleRow
        role="switch"
        leading={
          <IconTile
            icon={errorCode ? 'cloud-off' : 'cloud'}
            tone={errorCode ? 'primary' : 'info'}
          />
        }
        title="Sync progress"
        subtitle={summary && formatSyncStatus(summary, CLOUD_NAME)}
        isChecked={isActive}
        onChange={(isChecked) => (isChecked ? enabling.mutate() : disabling.mutate())}
      />
      {advice && (
        <View className={advice.action ? 'pb-1' : 'pb-element'}>
          <Callout tone="primary" icon="alert-circle" message={advice.message} />
          {advice.action === 'retry' && (
            <TextButton label="Try again" size="sm" color="primary-text" onPress={requestSync} />
          )}
          {advice.action === 'signIn' && (
            <TextButton label="Sign in" size="sm" color="primary-text" onPress={signIn.mutate} />
          )}
        </View>
      )}
      {isActive && summary.unmatchedCount > 0 && (
        <View className="pb-element">
          <Callout message={formatUnmatchedProgress(summary.unmatchedCount)} />
        </View>
      )}
    </View>
  );
}
