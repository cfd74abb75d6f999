import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { PromptText } from '@/features/quiz/components/PromptText';
import type { AnsweredQuestion } from '@/features/quiz/session-results';
import { AnswerChips } from '@/screens/results/components/AnswerChips';

type AnswerRowProps = AnsweredQuestion & { onPress: () => void };

export function AnswerRow({ question, attempt, onPress }: AnswerRowProps): ReactNode {
  return (
    <Pressable
      accessibilityHint="Shows the source"
      className="flex-row items-center gap-element py-element"
      onPress={onPress}
    >
      <View className="flex-1 gap-1.5">
        <PromptText variant="bodyStrong" prompt={question.prompt} />
        <AnswerChips question={question} attempt={attempt} />
      </View>
      <Icon name="file-text" color="muted-foreground" />
    </Pressable>
  );
}
