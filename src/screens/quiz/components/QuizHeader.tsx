import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { QuizStep } from '@/features/quiz/advance-session';
import type { QuizState } from '@/screens/quiz/quiz-store';
import { useTheme } from '@/theme/use-theme';

export function QuizHeader({ state }: { state: QuizState }): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-element">
      <IconButton
        icon="x"
        accessibilityLabel="Close quiz"
        className="-mx-2.5"
        onPress={navigation.goBack}
      />
      {state.phase !== 'loading' && (
        <QuizProgress step={state.step} isAnswered={state.phase === 'feedback'} />
      )}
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
