import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Mascot } from '@/components/ui/Mascot';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { FREE_LIMITS, type Quota } from '@/features/billing/tier-rules';
import { useUpgradePrompt } from '@/features/billing/use-upgrade-prompt';
import { useTheme } from '@/theme/use-theme';

const METERS: { quota: Quota; label: string }[] = [
  { quota: 'subjects', label: 'Subjects' },
  { quota: 'sources', label: 'Saved sources' },
  { quota: 'reviewItems', label: 'Review items' },
];

export function FreeStatusCard({ quotaUsage }: { quotaUsage: Record<Quota, number> }): ReactNode {
  const promptUpgrade = useUpgradePrompt();
  return (
    <Card className="gap-element">
      <View className="flex-row items-center gap-element">
        <Mascot pose="logo" size={44} />
        <View className="flex-1">
          <Text variant="heading">Dogear Free</Text>
          <Text variant="caption" color="muted-foreground">
            Quick quizzes are unlimited
          </Text>
        </View>
      </View>
      {METERS.map(({ quota, label }) => (
        <QuotaMeter
          key={quota}
          label={label}
          usedCount={quotaUsage[quota]}
          limit={FREE_LIMITS[quota]}
        />
      ))}
      <Button
        label="Get Dogear Pro"
        className="mt-1"
        onPress={() => void promptUpgrade('upgrade')}
      />
    </Card>
  );
}

type QuotaMeterProps = { label: string; usedCount: number; limit: number };

function QuotaMeter({ label, usedCount, limit }: QuotaMeterProps): ReactNode {
  const { colors } = useTheme();
  const isFull = usedCount >= limit;
  return (
    <View accessible className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-element">
        <Text variant="captionStrong">{label}</Text>
        <Text variant="caption" color={isFull ? 'primary-text' : 'muted-foreground'}>
          {usedCount} of {limit}
        </Text>
      </View>
      <ProgressBar
        fraction={usedCount / limit}
        color={isFull ? colors.primary : colors['chart-bar']}
      />
    </View>
  );
}
