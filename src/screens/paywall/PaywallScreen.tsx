import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Mascot } from '@/components/ui/Mascot';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/use-window-layout';
import type { StackScreenProps } from '@/navigation/types';
import { BenefitList } from '@/screens/paywall/components/BenefitList';
import { PaywallFooter } from '@/screens/paywall/components/PaywallFooter';
import { PlanList, PlanListSkeleton } from '@/screens/paywall/components/PlanList';
import { PlansUnavailableCard } from '@/screens/paywall/components/PlansUnavailableCard';
import { REASON_MESSAGES } from '@/screens/paywall/reason-messages';
import { usePaywall } from '@/screens/paywall/use-paywall';
import type { ProductKind } from '@/types/billing';

/** Below this height the benefits follow the plans, so that the prices show without scrolling. */
const MIN_FULL_LAYOUT_HEIGHT = 720;

export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>): ReactNode {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const { columnMargin } = useWindowLayout();
  const { plansQuery, request } = usePaywall();
  const [selectedKind, setSelectedKind] = useState<ProductKind>();

  const isCompact = (height - insets.top - insets.bottom) / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const plans = plansQuery.data ?? [];
  const plan = plans.find(({ kind }) => kind === selectedKind) ?? plans[0];

  return (
    <View className="flex-1">
      <View
        className="absolute z-10 m-2 rounded-full bg-background"
        style={{ top: insets.top, left: columnMargin }}
      >
        <IconButton icon="x" accessibilityLabel="Close" onPress={navigation.goBack} />
      </View>
      <Screen footer={<PaywallFooter plan={plan} plansQuery={plansQuery} request={request} />}>
        <View className="grow justify-center gap-card">
          <View className="items-center">
            <Mascot pose="graduate" size={isCompact ? 64 : 132} />
            <Text role="heading" variant={isCompact ? 'title' : 'display'}>
              Dogear Pro
            </Text>
            <Text color="muted-foreground" className="text-center">
              {REASON_MESSAGES[route.params.reason]}
            </Text>
          </View>
          {!isCompact && <BenefitList />}
          {plansQuery.isPending && <PlanListSkeleton />}
          {plansQuery.isError && <PlansUnavailableCard />}
          {plan && (
            <PlanList
              plans={plans}
              selectedKind={plan.kind}
              isDisabled={request.isPending}
              onSelect={setSelectedKind}
            />
          )}
          {isCompact && <BenefitList />}
        </View>
      </Screen>
    </View>
  );
}
