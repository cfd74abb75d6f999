import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { ResumePoint } from '@/features/quiz/resume-points';
import { UnfinishedQuizRow } from '@/screens/home/components/UnfinishedQuizRow';

export function ResumeRow({ resumePoint }: { resumePoint: ResumePoint }): ReactNode {
  const navigation = useNavigation();
  const { id, sourceTitle } = resumePoint;

  if (resumePoint.kind === 'unfinishedQuiz') {
    return <UnfinishedQuizRow session={resumePoint.session} progress={resumePoint.progress} />;
  }

  if (resumePoint.kind === 'unseenResults') {
    const { score, questionCount } = resumePoint.session;
    return (
      <ListRow
        leading={<IconTile icon="clock" tone="primary" />}
        title="See your exam results"
        subtitle={`Time ran out · ${score} of ${questionCount} correct`}
        // Quiz marks the results as seen and goes on to Results.
        onPress={() => navigation.navigate('Quiz', { sessionId: id })}
      />
    );
  }

  return (
    <ListRow
      leading={<IconTile icon="bookmark" tone="primary" />}
      title={`Continue with ${sourceTitle}`}
      subtitle="Not saved yet"
      onPress={() =>
        resumePoint.kind === 'unsavedResults'
          ? navigation.navigate('Results', { sessionId: id })
          : navigation.navigate('ExtractionReview', { sourceIds: [id] })
      }
    />
  );
}
