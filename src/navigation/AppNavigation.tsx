import { NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SheetProvider } from '@/components/ui/SheetProvider';
import { useEntitlementVerification } from '@/features/billing/entitlement/use-entitlement-verification';
import { useBillingRetry } from '@/features/billing/purchase/use-billing-retry';
import { useExamExpiry } from '@/features/exam/use-exam-expiry';
import { useReminderSchedule } from '@/features/reminders/use-reminder-schedule';
import { useDueTimeRefresh } from '@/features/review/use-due-time-refresh';
import { useAutoSync } from '@/features/sync/use-auto-sync';
import { AppStack } from '@/navigation/AppStack';
import { useReminderTaps } from '@/navigation/use-reminder-taps';
import { useSyncPause } from '@/navigation/use-sync-pause';
import { fontFamilies } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const FONTS: Theme['fonts'] = {
  regular: { fontFamily: fontFamilies.body, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.strong, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.heavy, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.heavy, fontWeight: 'normal' },
};

export function AppNavigation(): ReactNode {
  const { colorScheme, colors } = useTheme();
  const theme: Theme = {
    dark: colorScheme === 'dark',
    fonts: FONTS,
    colors: {
      primary: colors['primary-text'],
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: colors.danger,
    },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <SheetProvider>
        <AppStack />
      </SheetProvider>
      <AppEffects />
    </NavigationContainer>
  );
}

/** Hosts the hooks that run whichever screen is open, so that their updates rerender no screen. */
function AppEffects(): null {
  useDueTimeRefresh();
  useExamExpiry();
  useReminderSchedule();
  useReminderTaps();
  useEntitlementVerification();
  useBillingRetry();
  useAutoSync({ isPaused: useSyncPause() });
  return null;
}
