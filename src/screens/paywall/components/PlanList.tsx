import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckIndicator } from '@/components/ui/CheckIndicator';
import { Chip } from '@/components/ui/Chip';
import { RaisedPressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { Plan } from '@/features/billing/purchase/build-plans';
import type { ProductKind } from '@/types/billing';

type PlanListProps = {
  plans: readonly Plan[];
  selectedKind: ProductKind;
  isDisabled: boolean;
  onSelect: (kind: ProductKind) => void;
};

export function PlanList({ plans, selectedKind, isDisabled, onSelect }: PlanListProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Plans" className="gap-2">
      {plans.map(({ kind, name, displayPrice, billingSummary, savingPercent }) => (
        <RaisedPressable
          key={kind}
          role="radio"
          aria-checked={kind === selectedKind}
          disabled={isDisabled}
          surface={kind === selectedKind ? 'selected' : 'plain'}
          faceClassName="flex-row items-center gap-element px-3.5 py-2"
          onPress={() => onSelect(kind)}
        >
          <CheckIndicator variant="radio" isChecked={kind === selectedKind} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="button">{name}</Text>
              {savingPercent !== null && <Chip tone="success" label={`Save ${savingPercent}%`} />}
            </View>
            <Text variant="micro" color="muted-foreground">
              {billingSummary}
            </Text>
          </View>
          <Text variant="button">{displayPrice}</Text>
        </RaisedPressable>
      ))}
    </View>
  );
}

export function PlanListSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading prices" className="gap-2">
      <View className="h-16 rounded-control bg-muted" />
      <View className="h-16 rounded-control bg-muted" />
      <View className="h-16 rounded-control bg-muted" />
    </View>
  );
}
