import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Mascot } from '@/components/ui/Mascot';
import { FREE_LIMITS } from '@/features/billing/tier-rules';
import { useUpgradePrompt } from '@/features/billing/use-upgrade-prompt';
import { formatCount } from '@/lib/format';

/** Tells a Free learner what Pro adds to the Library. */
export function FreeLibraryCard({ lockedSourceCount }: { lockedSourceCount: number }): ReactNode {
  const promptUpgrade = useUpgradePrompt();
  const hasLockedSources = lockedSourceCount > 0;
  return (
    <Card variant="primary" className="mt-element">
      <View className="-my-element">
        <ListRow
          leading={<Mascot pose="graduate" size={64} />}
          title={
            hasLockedSources
              ? `Unlock ${formatCount(lockedSourceCount, 'source')} with Pro`
              : 'Keep it all with Pro'
          }
          subtitle={`Free holds ${FREE_LIMITS.sources} sources and ${FREE_LIMITS.reviewItems} questions in review. Pro has no limits.`}
          onPress={() => void promptUpgrade(hasLockedSources ? 'locked' : 'upgrade')}
        />
      </View>
    </Card>
  );
}
