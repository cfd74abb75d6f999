import { type ReactNode, useRef } from 'react';
import type { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Skeleton } from '@/components/ui/Skeleton';
import { FeedbackPanel } from '@/screens/quiz/components/FeedbackPanel';
import { OptionList } from '@/screens/quiz/components/OptionList';
import { QuestionCard } from '@/screens/quiz/components/QuestionCard';
import { QuizHeader } from '@/screens/quiz/components/QuizHeader';
import { ShortAnswerField } from '@/screens/quiz/components/ShortAnswerField';
import { SkipButton } from '@/screens/quiz/components/SkipButton';
import type { Quiz } from '@/screens/quiz/use-quiz';

type QuestionViewProps = { quiz: Quiz; requestedCount: number };

export function QuestionView({ quiz, requestedCount }: QuestionViewProps): ReactNode {
  const { state } = quiz;
  const gradedAnswerRef = useRef<View>(null);
  const header = <QuizHeader state={state} onExpire={quiz.showNextQuestion} />;
  if (state.phase === 'loading') {
    return (
      <Screen header={header}>
        {quiz.hasLoadError ? <LoadErrorState onRetry={quiz.showNextQuestion} /> : <Skeleton />}
      </Screen>
    );
  }

  const { response } = state;
  const { question, answeredCount, totalCount } = state.step;
  const verdict = state.phase === 'feedback' ? state.verdict : undefined;
  const footer = verdict ? (
    <FeedbackPanel
      question={question}
      verdict={verdict}
      onOverride={quiz.overrideGrade}
      onNext={quiz.showNextQuestion}
    />
  ) : (
    <ScreenFooter>
      <Button label="Submit" isDisabled={response.trim() === ''} onPress={quiz.submitResponse} />
    </ScreenFooter>
  );

  return (
    <Screen header={header} footer={footer} contentKey={question.id} anchorRef={gradedAnswerRef}>
      {answeredCount === 0 && totalCount < requestedCount && (
        <Callout
          message={`Generated ${totalCount} of ${requestedCount}. Dogear only asks what your notes clearly answer.`}
        />
      )}
      <QuestionCard question={question} />
      {question.type === 'short' ? (
        <ShortAnswerField
          response={response}
          attempt={verdict?.attempt}
          gradedResponseRef={gradedAnswerRef}
          onChange={quiz.setResponse}
          onSubmit={quiz.submitResponse}
        />
      ) : (
        <OptionList
          question={question}
          response={response}
          isGraded={verdict !== undefined}
          correctOptionRef={gradedAnswerRef}
          onSelect={quiz.setResponse}
        />
      )}
      {!verdict && <SkipButton onPress={quiz.skipQuestion} />}
    </Screen>
  );
}
