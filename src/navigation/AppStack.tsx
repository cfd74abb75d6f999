import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettingsStore } from '@/features/settings/settings-store';
import { AppTabs } from '@/navigation/AppTabs';
import { HeaderBackButton } from '@/navigation/HeaderBackButton';
import type { StackParamList } from '@/navigation/types';
import { ExamSetupScreen } from '@/screens/exam/ExamSetupScreen';
import { ExtractionReviewScreen } from '@/screens/import/ExtractionReviewScreen';
import { GenerationSettingsScreen } from '@/screens/import/GenerationSettingsScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { PasteTextScreen } from '@/screens/import/PasteTextScreen';
import { SourceEditorScreen } from '@/screens/import/SourceEditorScreen';
import { QuestionEditorScreen } from '@/screens/library/QuestionEditorScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { QuizScreen } from '@/screens/quiz/QuizScreen';
import { ResultsScreen } from '@/screens/results/ResultsScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { LegalDocumentScreen } from '@/screens/settings/LegalDocumentScreen';
import { LicensesScreen } from '@/screens/settings/LicensesScreen';
import { SourceDetailScreen } from '@/screens/sources/SourceDetailScreen';
import { SubjectDetailScreen } from '@/screens/subjects/SubjectDetailScreen';
import { SubjectEditorScreen } from '@/screens/subjects/SubjectEditorScreen';
import { fontFamilies, typeScale } from '@/theme/tokens';

const Stack = createNativeStackNavigator<StackParamList>();

const DEFAULT_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerLeftBackgroundVisible: false,
  headerRightBackgroundVisible: false,
  headerTitleStyle: { fontFamily: fontFamilies.heavy, fontSize: typeScale.heading.fontSize },
  headerLeft: () => <HeaderBackButton label="Back" />,
};

// Not `presentation: 'modal'`: on iOS a native modal would cover the app's sheets and toasts.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  headerLeft: () => <HeaderBackButton label="Close" />,
};

export function AppStack(): ReactNode {
  const hasCompletedOnboarding = useSettingsStore((settings) => settings.hasCompletedOnboarding);
  const motionOptions: NativeStackNavigationOptions = useReducedMotion()
    ? { animation: 'none' }
    : {};

  return (
    <Stack.Navigator
      initialRouteName={hasCompletedOnboarding ? 'Tabs' : 'Onboarding'}
      screenOptions={{ ...DEFAULT_OPTIONS, ...motionOptions }}
    >
      <Stack.Group screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={AppTabs} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
      </Stack.Group>
      <Stack.Screen name="SubjectDetail" component={SubjectDetailScreen} options={{ title: '' }} />
      <Stack.Screen name="SourceDetail" component={SourceDetailScreen} options={{ title: '' }} />
      <Stack.Screen
        name="SourceEditor"
        component={SourceEditorScreen}
        options={{ title: 'Pages' }}
      />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen
        name="PasteText"
        component={PasteTextScreen}
        options={{ title: 'Paste text' }}
      />
      <Stack.Screen name="ExtractionReview" component={ExtractionReviewScreen} />
      <Stack.Screen
        name="GenerationSettings"
        component={GenerationSettingsScreen}
        options={{ title: 'Build your quiz' }}
      />
      <Stack.Screen name="ExamSetup" component={ExamSetupScreen} options={{ title: 'Exam mode' }} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} options={{ title: 'Licences' }} />
      <Stack.Group screenOptions={{ ...MODAL_OPTIONS, ...motionOptions }}>
        <Stack.Screen
          name="QuestionEditor"
          component={QuestionEditorScreen}
          options={{ title: 'Edit question' }}
        />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ headerShown: false, headerLeft: undefined }}
        />
        <Stack.Screen
          name="SubjectEditor"
          component={SubjectEditorScreen}
          options={({ route }) => ({
            title: route.params.subjectId ? 'Edit subject' : 'New subject',
          })}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
