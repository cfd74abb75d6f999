import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Section } from '@/components/ui/Section';
import { useScanDraft } from '@/features/extraction/scan/scan-draft-store';
import { PausedReviewsCard } from '@/features/review/PausedReviewsCard';
import { useScreenQuery } from '@/lib/use-screen-query';
import { ResumeRow } from '@/screens/home/components/ResumeRow';
import { ReviewBanner } from '@/screens/home/components/ReviewBanner';
import { ScanDraftRow } from '@/screens/home/components/ScanDraftRow';
import { SubjectCard } from '@/screens/home/components/SubjectCard';
import { loadHome } from '@/screens/home/load-home';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useScreenQuery(['home'], loadHome);
  const scanDraft = useScanDraft();
  if (!query.data) return <QueryFallback query={query} />;

  const { subjects, resumePoints, dueCount, suspendedCount, nextDueAt, now } = query.data;
  const resumeCard = (scanDraft !== null || resumePoints.length > 0) && (
    <ListCard>
      {scanDraft && <ScanDraftRow draft={scanDraft} subjects={subjects} />}
      {resumePoints.map((resumePoint) => (
        <ResumeRow key={resumePoint.id} resumePoint={resumePoint} />
      ))}
    </ListCard>
  );

  function openQuickQuiz(): void {
    navigation.navigate('Import', { subjectId: null });
  }

  if (subjects.length === 0) {
    return (
      <Screen
        footer={
          <ScreenFooter>
            <Button
              label="Add a subject"
              icon="plus"
              onPress={() => navigation.navigate('SubjectEditor', {})}
            />
            <Button label="Quick quiz" icon="zap" variant="secondary" onPress={openQuickQuiz} />
          </ScreenFooter>
        }
      >
        {resumeCard}
        <EmptyState
          pose="greeting"
          title="Add a subject to start."
          message="Keep notes for a course or exam together, or try a quick quiz first."
        />
      </Screen>
    );
  }

  return (
    <Screen>
      {resumeCard}
      <ReviewBanner dueCount={dueCount} nextDueAt={nextDueAt} now={now} />
      <Button label="Quick quiz" icon="zap" onPress={openQuickQuiz} />
      <Section title="Your subjects">
        {subjects.map((subject) => (
          <SubjectCard key={subject.id} subject={subject} />
        ))}
      </Section>
      <PausedReviewsCard suspendedCount={suspendedCount} />
    </Screen>
  );
}
