import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { startRound } from '@/features/quiz/start-session';
import { DiscardSourcesDialog } from '@/features/sources/DiscardSourcesDialog';
import { useLeaveGuard } from '@/lib/use-leave-guard';
import { useScreenQuery } from '@/lib/use-screen-query';
import { useWrite } from '@/lib/use-write';
import type { StackScreenProps } from '@/navigation/types';
import { AnswerList } from '@/screens/results/components/AnswerList';
import { LoopStatus } from '@/screens/results/components/LoopStatus';
import { SaveToLoopButton } from '@/screens/results/components/SaveToLoopButton';
import { ScoreSummary } from '@/screens/results/components/ScoreSummary';
import { loadResults } from '@/screens/results/load-results';

export function ResultsScreen({ navigation, route }: StackScreenProps<'Results'>): ReactNode {
  const { sessionId } = route.params;
  const query = useScreenQuery(['results', sessionId], (services) =>
    loadResults(services, sessionId),
  );
  const unsavedSourceIds = query.data?.unsavedSourceIds ?? [];
  const guard = useLeaveGuard(unsavedSourceIds.length > 0);
  const retry = useWrite(startRound, {
    onSuccess: (retrySessionId) =>
      guard.navigateUnguarded(() => navigation.replace('Quiz', { sessionId: retrySessionId })),
  });
  if (!query.data) return <QueryFallback query={query} />;

  const results = query.data;
  const misses = results.answers.filter(({ attempt }) => !attempt.correct);
  const canSave = unsavedSourceIds.length > 0 || results.unscheduledMissCount > 0;

  function retryMisses(): void {
    retry.mutate({
      questionIds: misses.map(({ question }) => question.id),
      sourceIds: results.session.sourceIds,
    });
  }

  return (
    <Screen
      footer={
        <ScreenFooter>
          {canSave && <SaveToLoopButton results={results} />}
          <ButtonRow>
            {misses.length > 0 && (
              <Button
                label="Retry missed"
                variant="secondary"
                isBusy={retry.isPending}
                onPress={retryMisses}
              />
            )}
            <Button
              label="Done"
              variant={canSave ? 'secondary' : 'primary'}
              onPress={navigation.goBack}
            />
          </ButtonRow>
        </ScreenFooter>
      }
    >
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
      <AnswerList title="Missed questions" answers={misses} />
      <DiscardSourcesDialog guard={guard} sourceIds={unsavedSourceIds} />
    </Screen>
  );
}
