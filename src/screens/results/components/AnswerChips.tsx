import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { AnsweredQuestion } from '@/features/quiz/session-results';

/** The correct answer, after the learner's response if that differs from it. */
export function AnswerChips({ question, attempt }: AnsweredQuestion): ReactNode {
  const response = attempt.response === '' ? 'No answer' : attempt.response;
  const isExactAnswer = attempt.correct && response.toLowerCase() === question.answer.toLowerCase();
  return (
    <View className="flex-row flex-wrap gap-2">
      {!isExactAnswer && (
        <Chip
          tone={attempt.correct ? 'neutral' : 'danger'}
          icon={attempt.correct ? 'edit-3' : 'x'}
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
  );
}
