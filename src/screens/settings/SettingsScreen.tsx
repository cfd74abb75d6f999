import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ReminderRow } from '@/features/reminders/ReminderRow';
import { SyncSettingsRow } from '@/features/sync/SyncSettingsRow';
import { useScreenQuery } from '@/lib/use-screen-query';
import { AppearanceRow } from '@/screens/settings/components/AppearanceRow';
import { DeleteAllDataRow } from '@/screens/settings/components/DeleteAllDataRow';
import { FreeStatusCard } from '@/screens/settings/components/FreeStatusCard';
import { ProStatusCard } from '@/screens/settings/components/ProStatusCard';
import { RestorePurchasesRow } from '@/screens/settings/components/RestorePurchasesRow';
import { loadSettings } from '@/screens/settings/load-settings';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useScreenQuery(['settings'], loadSettings);
  if (!query.data) return <QueryFallback query={query} />;

  const { entitlement, quotaUsage, studyDataCounts, now } = query.data;
  return (
    <Screen>
      {entitlement.tier === 'pro' ? (
        <ProStatusCard entitlement={entitlement} now={now} />
      ) : (
        <FreeStatusCard quotaUsage={quotaUsage} />
      )}
      <ListCard>
        <SyncSettingsRow />
        <ReminderRow />
        <AppearanceRow />
      </ListCard>
      <ListCard>
        <RestorePurchasesRow />
        <ListRow
          leading={<IconTile icon="info" tone="primary" />}
          title="About Dogear"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <ListCard>
        <DeleteAllDataRow counts={studyDataCounts} />
      </ListCard>
    </Screen>
  );
}
