import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useLimitedWrite } from '@/features/billing/use-limited-write';
import { startRound } from '@/features/quiz/start-session';
import { useDoubleTapGuard } from '@/lib/use-double-tap-guard';
import { SaveToLoopButton } from '@/screens/results/components/SaveToLoopButton';
import type { ResultsData } from '@/screens/results/load-results';

type ResultsFooterProps = {
  results: ResultsData;
  missedQuestionIds: string[];
  onRetryStarted: (sessionId: string) => void;
};

export function ResultsFooter({
  results,
  missedQuestionIds,
  onRetryStarted,
}: ResultsFooterProps): ReactNode {
  const navigation = useNavigation();
  const isInert = useDoubleTapGuard();
  const retry = useLimitedWrite(startRound, { onSuccess: onRetryStarted });
  const { sourceIds } = results.session;
  const canSave = results.unsavedSourceIds.length > 0 || results.unscheduledMissCount > 0;

  return (
    <ScreenFooter>
      {canSave && <SaveToLoopButton results={results} />}
      <ButtonRow>
        {missedQuestionIds.length > 0 && (
          <Button
            label="Retry missed"
            variant="secondary"
            isInert={isInert}
            isBusy={retry.isPending}
            onPress={() => retry.mutate({ questionIds: missedQuestionIds, sourceIds })}
          />
        )}
        <Button
          label="Done"
          variant={canSave ? 'secondary' : 'primary'}
          isInert={isInert}
          onPress={navigation.goBack}
        />
      </ButtonRow>
    </ScreenFooter>
  );
}
