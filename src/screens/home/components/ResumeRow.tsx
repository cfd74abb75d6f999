import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { ResumePoint } from '@/features/quiz/resume-points';
import type { QuizMode } from '@/types/quiz';

const QUIZ_TITLES: Record<QuizMode, string> = {
  quick: 'Continue your quiz',
  practice: 'Continue your quiz',
  review: 'Continue your review',
  exam: 'Continue your exam',
};

export function ResumeRow({ resumePoint }: { resumePoint: ResumePoint }): ReactNode {
  const navigation = useNavigation();
  const { id, sourceTitle } = resumePoint;

  if (resumePoint.kind === 'unfinishedQuiz') {
    const { answeredCount, totalCount } = resumePoint.progress;
    return (
      <ListRow
        leading={<IconTile icon="play" tone="primary" />}
        title={QUIZ_TITLES[resumePoint.session.mode]}
        subtitle={`${answeredCount} of ${totalCount} answered`}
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
