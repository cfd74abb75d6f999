import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { endSession } from '@/features/quiz/advance-session';
import { useLeaveGuard } from '@/lib/use-leave-guard';
import { useWrite } from '@/lib/use-write';
import type { StackScreenProps } from '@/navigation/types';
import { QuestionView } from '@/screens/quiz/components/QuestionView';
import { useQuiz } from '@/screens/quiz/use-quiz';

export function QuizScreen({ navigation, route }: StackScreenProps<'Quiz'>): ReactNode {
  const { sessionId, requestedCount = 0 } = route.params;
  const guard = useLeaveGuard(true);
  const quiz = useQuiz(sessionId, showResults);
  const ending = useWrite(endSession, {
    onSuccess: ({ mode, questionCount }) => {
      // A quick quiz needs Results even without answers, to save or discard its notes.
      if (questionCount > 0 || mode === 'quick') showResults();
      else guard.resumeNavigation();
    },
  });

  function showResults(): void {
    guard.navigateUnguarded(() => navigation.replace('Results', { sessionId }));
  }

  return (
    <>
      <QuestionView quiz={quiz} requestedCount={requestedCount} />
      <ConfirmDialog
        isVisible={guard.isConfirming}
        title="End this quiz?"
        message="Your answers so far are kept. The remaining questions won’t count."
        confirmLabel="End quiz"
        cancelLabel="Keep going"
        // If the write fails, the learner can still leave, and Home offers the quiz again.
        onConfirm={() => ending.mutate(sessionId, { onError: guard.resumeNavigation })}
        onClose={guard.closeConfirmation}
      />
    </>
  );
}
