import type { ReactNode } from 'react';

import { TextButton } from '@/components/ui/TextButton';
import type { GradeOverride } from '@/features/quiz/answer-actions';
import type { AnsweredQuestion } from '@/features/quiz/session-results';

type OverrideButtonProps = AnsweredQuestion & { onOverride: (override: GradeOverride) => void };

/** Reverses the grade of a typed response, the only kind that grading can misjudge. */
export function OverrideButton({ question, attempt, onOverride }: OverrideButtonProps): ReactNode {
  if (question.type !== 'short' || attempt.response === '') return null;
  return (
    <TextButton
      size="sm"
      label={attempt.correct ? 'Count as missed' : 'I was right'}
      onPress={() => onOverride({ attemptId: attempt.id, correct: !attempt.correct })}
    />
  );
}
