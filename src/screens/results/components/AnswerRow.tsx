import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { AnsweredQuestion } from '@/features/quiz/session-results';

type AnswerRowProps = AnsweredQuestion & { onPress: () => void };

export function AnswerRow({ question, attempt, onPress }: AnswerRowProps): ReactNode {
  const response = attempt.response === '' ? 'No answer' : attempt.response;
  return (
    <Pressable
      accessibilityHint="Shows the source"
      className="flex-row items-center gap-element py-element"
      onPress={onPress}
    >
      <View className="flex-1 gap-1.5">
        <Text variant="bodyStrong">{question.prompt}</Text>
        <View className="flex-row flex-wrap gap-2">
          {!attempt.correct && (
            <Chip
              tone="danger"
              icon="x"
              label={response}
              accessibilityLabel={`Your answer: ${response}`}
            />
          )}
          <Chip
            tone="success"
            icon="check"
            label={question.answer}
            accessibilityLabel={`Correct answer: ${question.answer}`}
          />
        </View>
      </View>
      <Icon name="file-text" color="muted-foreground" />
    </Pressable>
  );
}
