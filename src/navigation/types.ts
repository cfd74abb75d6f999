import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PaywallReason } from '@/features/billing/tier-rules';
import type { PickedFile } from '@/types/extraction';

export type TabParamList = {
  Home: undefined;
  Review: undefined;
  Library: undefined;
  Analytics: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `subjectId` it creates a subject, and saves the quick quiz `sourceIds` into it. */
  SubjectEditor: { subjectId?: string; sourceIds?: string[] };
  SubjectDetail: { subjectId: string };
  SourceDetail: { sourceId: string };
  /** A null `subjectId` imports for a quick quiz. `resumesScan` opens the scan draft. */
  Import: { subjectId: string | null; initialPicker?: PickedFile['kind']; resumesScan?: boolean };
  PasteText: { subjectId: string | null };
  /** `isManualEntry` opens a failed source in the text editor instead of on its error. */
  ExtractionReview: { sourceIds: string[]; isManualEntry?: boolean };
  SourceEditor: { sourceId: string; pageIndex?: number };
  GenerationSettings: { sourceIds: string[] };
  /** `requestedCount` is set when the round's questions have just been generated. */
  Quiz: { sessionId: string; requestedCount?: number };
  Results: { sessionId: string };
  ExamSetup: { subjectId: string };
  QuestionEditor: { questionId: string };
  Paywall: { reason: PaywallReason };
  About: undefined;
  LegalDocument: { name: 'privacy' | 'terms' };
  Licenses: undefined;
};

export type StackScreenProps<Route extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Route
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
