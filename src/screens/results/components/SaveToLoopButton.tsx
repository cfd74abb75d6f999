import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useLimitedWrite } from '@/features/billing/use-limited-write';
import { saveQuickQuiz, saveRemainingMisses } from '@/features/review/save-to-study-loop';
import { SubjectPickerSheet } from '@/screens/results/components/SubjectPickerSheet';
import type { ResultsData } from '@/screens/results/load-results';
import type { Subject } from '@/types/subject';

export function SaveToLoopButton({ results }: { results: ResultsData }): ReactNode {
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { session, unsavedSourceIds: sourceIds, unlockedSubjects, canAddSubject } = results;

  const quizSave = useLimitedWrite(saveQuickQuiz);
  const missesSave = useLimitedWrite(saveRemainingMisses);

  function saveToSubject(subject: Subject | undefined): void {
    setIsPickerOpen(false);
    if (subject) quizSave.mutate({ sourceIds, subjectId: subject.id });
    else navigation.navigate('SubjectEditor', { sourceIds });
  }

  function handlePress(): void {
    const choiceCount = unlockedSubjects.length + (canAddSubject ? 1 : 0);
    if (sourceIds.length === 0) missesSave.mutate(session.id);
    else if (choiceCount > 1) setIsPickerOpen(true);
    else saveToSubject(unlockedSubjects[0]);
  }

  return (
    <>
      <Button
        label="Save to study loop"
        icon="bookmark"
        isBusy={quizSave.isPending || missesSave.isPending}
        onPress={handlePress}
      />
      {isPickerOpen && (
        <SubjectPickerSheet
          subjects={unlockedSubjects}
          onSelect={saveToSubject}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
