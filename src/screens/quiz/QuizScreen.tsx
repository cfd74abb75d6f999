import type { ReactNode } from 'react';

import { endSession } from '@/features/quiz/advance-session';
import { useLeaveGuard } from '@/lib/use-leave-guard';
import { useWrite } from '@/lib/use-write';
import type { StackScreenProps } from '@/navigation/types';
import { EndSessionDialog } from '@/screens/quiz/components/EndSessionDialog';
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
    // The last answer and the timer can both report the end. Only the first finds this screen.
    if (!navigation.isFocused()) return;
    guard.navigateUnguarded(() => navigation.replace('Results', { sessionId }));
  }

  return (
    <>
      <QuestionView quiz={quiz} requestedCount={requestedCount} />
      <EndSessionDialog
        state={quiz.state}
        guard={guard}
        // If the write fails, the learner can still leave, and Home offers the quiz again.
        onConfirm={() => ending.mutate(sessionId, { onError: guard.resumeNavigation })}
      />
    </>
  );
}
