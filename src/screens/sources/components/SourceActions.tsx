import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Callout } from '@/components/ui/Callout';
import { UnlockButton } from '@/features/billing/UnlockButton';
import { useStartPractice } from '@/features/quiz/use-start-practice';
import type { SourceSummary } from '@/features/sources/source-repository';

export function SourceActions({ source }: { source: SourceSummary }): ReactNode {
  const navigation = useNavigation();
  const practice = useStartPractice();
  const sourceId = source.id;
  const hasQuestions = source.questionCount > 0;

  function openGenerationSettings(): void {
    navigation.navigate('GenerationSettings', { sourceIds: [sourceId] });
  }

  if (source.isLocked) {
    return (
      <>
        <Callout
          icon="lock"
          message="This source is locked on Free. You can still read it, and your progress is kept."
        />
        <UnlockButton reason="locked" />
      </>
    );
  }

  return (
    <>
      {hasQuestions ? (
        <Button
          label="Practice"
          icon="play"
          isBusy={practice.isPending}
          onPress={() => practice.mutate({ sourceId })}
        />
      ) : (
        <Button label="Generate questions" icon="zap" onPress={openGenerationSettings} />
      )}
      <ButtonRow>
        {hasQuestions && (
          <Button label="Generate more" variant="secondary" onPress={openGenerationSettings} />
        )}
        <Button
          label="Edit text"
          variant="secondary"
          onPress={() => navigation.navigate('SourceEditor', { sourceId })}
        />
      </ButtonRow>
    </>
  );
}
