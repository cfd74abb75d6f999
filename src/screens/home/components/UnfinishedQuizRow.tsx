import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { getDeadline } from '@/features/quiz/session-deadline';
import type { SessionProgress } from '@/features/quiz/session-progress';
import { useRemainingTime } from '@/features/quiz/use-remaining-time';
import { formatDetails, formatDuration } from '@/lib/format';
import type { QuizMode, QuizSession } from '@/types/quiz';

const QUIZ_TITLES: Record<QuizMode, string> = {
  quick: 'Continue your quiz',
  practice: 'Continue your quiz',
  review: 'Continue your review',
  exam: 'Continue your exam',
};

type UnfinishedQuizRowProps = { session: QuizSession; progress: SessionProgress };

export function UnfinishedQuizRow({ session, progress }: UnfinishedQuizRowProps): ReactNode {
  const navigation = useNavigation();
  const deadline = getDeadline(session);
  const rowProps = {
    title: QUIZ_TITLES[session.mode],
    subtitle: `${progress.answeredCount} of ${progress.totalCount} answered`,
    onPress: () => navigation.navigate('Quiz', { sessionId: session.id }),
  };

  if (deadline !== null) return <TimedRow deadline={deadline} {...rowProps} />;
  return <ListRow leading={<IconTile icon="play" tone="primary" />} {...rowProps} />;
}

type TimedRowProps = { deadline: number; title: string; subtitle: string; onPress: () => void };

function TimedRow({ deadline, title, subtitle, onPress }: TimedRowProps): ReactNode {
  const remainingMs = useRemainingTime(deadline);
  return (
    <ListRow
      leading={<IconTile icon="clock" tone="primary" />}
      title={title}
      subtitle={formatDetails([subtitle, `${formatDuration(remainingMs)} left`])}
      onPress={onPress}
    />
  );
}
