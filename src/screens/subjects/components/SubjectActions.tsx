import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Callout } from '@/components/ui/Callout';
import { UnlockButton } from '@/features/billing/UnlockButton';
import { useUpgradePrompt } from '@/features/billing/use-upgrade-prompt';
import { useStartPractice } from '@/features/quiz/use-start-practice';
import type { SubjectSummary } from '@/features/subjects/subject-summary';

type SubjectActionsProps = { subject: SubjectSummary; isPro: boolean };

export function SubjectActions({ subject, isPro }: SubjectActionsProps): ReactNode {
  const navigation = useNavigation();
  const promptUpgrade = useUpgradePrompt();
  const practice = useStartPractice();
  const subjectId = subject.id;
  const hasQuestions = subject.questionCount > 0;

  async function openExamSetup(): Promise<void> {
    if (await promptUpgrade('exam')) navigation.navigate('ExamSetup', { subjectId });
  }

  if (subject.isLocked) {
    return (
      <>
        <Callout
          icon="lock"
          message="This subject is locked on Free. You can still read your notes, and your progress is kept."
        />
        <UnlockButton reason="locked" />
      </>
    );
  }

  return (
    <>
      <Button
        label="Practice"
        icon="play"
        isDisabled={!hasQuestions}
        isBusy={practice.isPending}
        onPress={() => practice.mutate({ subjectId })}
      />
      <ButtonRow>
        <Button
          label="Import"
          icon="file-plus"
          variant={hasQuestions ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Import', { subjectId })}
        />
        <Button
          label="Exam mode"
          icon={isPro ? 'clock' : 'lock'}
          variant="secondary"
          onPress={openExamSetup}
        />
      </ButtonRow>
    </>
  );
}
