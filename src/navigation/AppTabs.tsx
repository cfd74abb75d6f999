import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useWindowLayout } from '@/components/ui/use-window-layout';
import { QuotaChip } from '@/features/billing/QuotaChip';
import type { TabParamList } from '@/navigation/types';
import { AnalyticsScreen } from '@/screens/analytics/AnalyticsScreen';
import { AddSubjectButton } from '@/screens/home/components/AddSubjectButton';
import { HomeTitle } from '@/screens/home/components/HomeTitle';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { ReviewQueueScreen } from '@/screens/review/ReviewQueueScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { fontFamilies, spacing, typeScale } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const Tab = createBottomTabNavigator<TabParamList>();

const HEADER_HEIGHT = 60;
const TAB_BAR_HEIGHT = 64;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Review: 'repeat',
  Library: 'book-open',
  Analytics: 'bar-chart-2',
  Settings: 'settings',
};

export function AppTabs(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { columnMargin } = useWindowLayout();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShadowVisible: false,
        headerStyle: { height: insets.top + HEADER_HEIGHT },
        headerTitleAlign: 'left',
        headerTitleAllowFontScaling: false,
        headerTitleStyle: { fontFamily: fontFamilies.heavy, ...typeScale.display },
        headerTitleContainerStyle: { marginStart: columnMargin + spacing.screen, marginEnd: 0 },
        headerRightContainerStyle: { paddingEnd: columnMargin + spacing.screen },
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors['primary-text'],
        tabBarInactiveTintColor: colors['muted-foreground'],
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fontFamilies.strong, ...typeScale.micro },
        tabBarStyle: {
          height: insets.bottom + TAB_BAR_HEIGHT,
          paddingTop: 4,
          paddingHorizontal: columnMargin,
          backgroundColor: colors.card,
        },
        tabBarIcon: ({ focused }) => <TabIcon name={TAB_ICONS[route.name]} isFocused={focused} />,
      })}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{ headerTitle: () => <HomeTitle />, headerRight: () => <AddSubjectButton /> }}
      />
      <Tab.Screen
        name="Review"
        component={ReviewQueueScreen}
        options={{ headerRight: () => <QuotaChip quota="reviewItems" /> }}
      />
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={{ headerRight: () => <QuotaChip quota="sources" /> }}
      />
      <Tab.Screen name="Analytics" component={AnalyticsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function TabIcon({ name, isFocused }: { name: IconName; isFocused: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'h-7 w-14 items-center justify-center rounded-full',
        isFocused && 'bg-primary-soft',
      )}
    >
      <Icon name={name} color={isFocused ? 'primary-text' : 'muted-foreground'} />
    </View>
  );
}
