import { sumBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useLimitedWrite } from '@/features/billing/use-limited-write';
import { EXAM_QUESTION_COUNT } from '@/features/exam/exam-limits';
import { startExam } from '@/features/exam/start-exam';
import { formatCount } from '@/lib/format';
import { useScreenQuery } from '@/lib/use-screen-query';
import type { StackScreenProps } from '@/navigation/types';
import { SubjectsSection } from '@/screens/exam/components/SubjectsSection';
import { TimerSection, type TimerSetting } from '@/screens/exam/components/TimerSection';
import { loadExamSetup } from '@/screens/exam/load-exam-setup';

const DEFAULT_QUESTION_COUNT = 20;
const QUESTION_COUNT_STEP = 5;
const DEFAULT_TIMER: TimerSetting = { isEnabled: false, minutes: 15 };

export function ExamSetupScreen({ navigation, route }: StackScreenProps<'ExamSetup'>): ReactNode {
  const { subjectId } = route.params;
  const [subjectIds, setSubjectIds] = useState([subjectId]);
  const [questionCount, setQuestionCount] = useState(DEFAULT_QUESTION_COUNT);
  const [timer, setTimer] = useState(DEFAULT_TIMER);
  const query = useScreenQuery(['examSetup'], loadExamSetup);
  const start = useLimitedWrite(startExam, {
    onSuccess: (sessionId) => {
      if (sessionId !== null) navigation.replace('Quiz', { sessionId });
    },
  });
  if (!query.data) return <QueryFallback query={query} />;

  const subjects = query.data;
  if (subjects.every((subject) => subject.questionCount === 0)) {
    return (
      <Screen>
        <EmptyState
          pose="reading"
          title="No questions yet."
          message="Exams use the questions made from your notes, so import some first."
        >
          <Button
            label="Import notes"
            icon="file-plus"
            onPress={() => navigation.replace('Import', { subjectId })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const selectedSubjects = subjects.filter((subject) => subjectIds.includes(subject.id));
  const availableCount = sumBy(selectedSubjects, (subject) => subject.questionCount);
  const timeLimitMinutes = timer.isEnabled ? timer.minutes : null;

  return (
    <Screen
      footer={
        <ScreenFooter>
          <Button
            label="Start exam"
            isDisabled={availableCount === 0}
            isBusy={start.isPending}
            onPress={() => start.mutate({ subjectIds, questionCount, timeLimitMinutes })}
          />
        </ScreenFooter>
      }
    >
      <Text color="muted-foreground" className="-mb-element">
        Leans on what you find hardest. Answers and sources appear at the end.
      </Text>
      <SubjectsSection subjects={subjects} selectedIds={subjectIds} onChange={setSubjectIds} />
      {availableCount === 0 && (
        <Callout tone="primary" message="Choose at least one subject that has questions." />
      )}
      <Section title="Length">
        <Card>
          <Stepper
            {...EXAM_QUESTION_COUNT}
            step={QUESTION_COUNT_STEP}
            unit="questions"
            value={questionCount}
            onChange={setQuestionCount}
          />
        </Card>
        {availableCount > 0 && availableCount < questionCount && (
          <Callout
            message={`Only ${formatCount(availableCount, 'question')} to draw from, so this exam will have ${availableCount}.`}
          />
        )}
      </Section>
      <TimerSection timer={timer} onChange={setTimer} />
    </Screen>
  );
}
