import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { QuizStep } from '@/features/quiz/advance-session';
import { getDeadline } from '@/features/quiz/session-deadline';
import { TimerChip } from '@/screens/quiz/components/TimerChip';
import type { QuizState } from '@/screens/quiz/quiz-store';
import { useTheme } from '@/theme/use-theme';

type QuizHeaderProps = { state: QuizState; onExpire: () => void };

export function QuizHeader({ state, onExpire }: QuizHeaderProps): ReactNode {
  const navigation = useNavigation();
  const session = state.phase === 'loading' ? null : state.step.session;
  const deadline = session && getDeadline(session);
  return (
    <View className="flex-row items-center gap-element">
      <IconButton
        icon="x"
        accessibilityLabel={session?.mode === 'exam' ? 'Close exam' : 'Close quiz'}
        className="-mx-2.5"
        onPress={navigation.goBack}
      />
      {state.phase !== 'loading' && (
        <QuizProgress step={state.step} isAnswered={state.phase === 'feedback'} />
      )}
      {deadline !== null && <TimerChip deadline={deadline} onExpire={onExpire} />}
    </View>
  );
}

function QuizProgress({ step, isAnswered }: { step: QuizStep; isAnswered: boolean }): ReactNode {
  const { colors } = useTheme();
  const { answeredCount, totalCount } = step;
  const questionNumber = answeredCount + 1;
  return (
    <>
      <ProgressBar
        size="md"
        className="flex-1"
        color={colors.primary}
        fraction={(isAnswered ? questionNumber : answeredCount) / totalCount}
      />
      <Text
        aria-label={`Question ${questionNumber} of ${totalCount}`}
        variant="captionStrong"
        color="muted-foreground"
        maxFontSizeMultiplier={1.4}
      >
        {questionNumber} / {totalCount}
      </Text>
    </>
  );
}
