import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import { formatCount } from '@/lib/format';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { DiscardSourcesDialog } from '@/features/sources/components/DiscardSourcesDialog';
import { useLeaveGuard } from '@/lib/use-leave-guard';
import { useScreenQuery } from '@/lib/use-screen-query';
import type { StackScreenProps } from '@/navigation/types';
import { AnswerList } from '@/screens/results/components/AnswerList';
import { ExamResults } from '@/screens/results/components/ExamResults';
import { LoopStatus } from '@/screens/results/components/LoopStatus';
import { ResultsFooter } from '@/screens/results/components/ResultsFooter';
import { ScoreSummary } from '@/screens/results/components/ScoreSummary';
import { loadResults } from '@/screens/results/load-results';

export function ResultsScreen({ navigation, route }: StackScreenProps<'Results'>): ReactNode {
  const { sessionId } = route.params;
  const query = useScreenQuery(['results', sessionId], (services) =>
    loadResults(services, sessionId),
  );
  const unsavedSourceIds = query.data?.unsavedSourceIds ?? [];
  const guard = useLeaveGuard(unsavedSourceIds.length > 0);
  if (!query.data) return <QueryFallback query={query} />;

  const results = query.data;
  const misses = results.answers.filter(({ attempt }) => !attempt.correct);
  const summary = (
    <>
      {results.session.questionCount === 0 ? (
        <EmptyState
          pose="sleeping"
          title="No answers this time."
          message="Questions in your study loop are there to practise whenever you like."
        />
      ) : (
        <ScoreSummary results={results} />
      )}
      <LoopStatus results={results} />
      {results.flaggedAnswerCount > 0 && (
        <Callout
          icon="flag"
          message={`${formatCount(results.flaggedAnswerCount, 'reported question')} won’t be listed here or asked again.`}
        />
      )}
    </>
  );

  function showRetry(retrySessionId: string): void {
    guard.navigateUnguarded(() => navigation.replace('Quiz', { sessionId: retrySessionId }));
  }

  return (
    <Screen
      isScrollable={results.examReport === null}
      footer={
        <ResultsFooter
          results={results}
          missedQuestionIds={misses.map(({ question }) => question.id)}
          onRetryStarted={showRetry}
        />
      }
    >
      {results.examReport ? (
        <ExamResults report={results.examReport} summary={summary} />
      ) : (
        <>
          {summary}
          <AnswerList title="Missed questions" answers={misses} />
          {misses.length === 0 && <AnswerList title="Your answers" answers={results.answers} />}
        </>
      )}
      <DiscardSourcesDialog guard={guard} sourceIds={unsavedSourceIds} />
    </Screen>
  );
}
