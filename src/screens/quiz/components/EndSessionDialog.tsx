import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { QuizStep } from '@/features/quiz/advance-session';
import { formatCount } from '@/lib/format';
import type { LeaveGuard } from '@/lib/use-leave-guard';
import type { QuizState } from '@/screens/quiz/quiz-store';

const QUIZ_MESSAGE = 'Your answers so far are kept. The remaining questions won’t count.';

type EndSessionDialogProps = { state: QuizState; guard: LeaveGuard; onConfirm: () => void };

export function EndSessionDialog({ state, guard, onConfirm }: EndSessionDialogProps): ReactNode {
  const isExam = state.phase !== 'loading' && state.step.session.mode === 'exam';
  return (
    <ConfirmDialog
      isVisible={guard.isConfirming}
      title={isExam ? 'End this exam?' : 'End this quiz?'}
      message={isExam ? formatExamMessage(state.step) : QUIZ_MESSAGE}
      confirmLabel={isExam ? 'End exam' : 'End quiz'}
      cancelLabel="Keep going"
      onConfirm={onConfirm}
      onClose={guard.closeConfirmation}
    />
  );
}

function formatExamMessage({ answeredCount, totalCount }: QuizStep): string {
  if (answeredCount === 0) return 'You haven’t answered anything yet, so it won’t be scored.';
  const answeredQuestions = formatCount(answeredCount, 'question');
  return `You’ll be scored on the ${answeredQuestions} you’ve answered, and can’t come back to the other ${totalCount - answeredCount}.`;
}
