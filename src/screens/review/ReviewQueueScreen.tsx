import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenList } from '@/components/ui/ScreenList';
import { StatCard } from '@/components/ui/StatCard';
import { Text } from '@/components/ui/Text';
import { MAX_REVIEW_QUESTION_COUNT, startReview } from '@/features/quiz/start-session';
import { PausedReviewsCard } from '@/features/review/PausedReviewsCard';
import { formatNextReviewTime } from '@/features/review/review-labels';
import { formatNumber } from '@/lib/format';
import { useScreenQuery } from '@/lib/use-screen-query';
import { useWrite } from '@/lib/use-write';
import { DueItemRow } from '@/screens/review/components/DueItemRow';
import { DueItemSheet } from '@/screens/review/components/DueItemSheet';
import { loadReviewQueue, QUEUE_PAGE_SIZE } from '@/screens/review/load-review-queue';

export function ReviewQueueScreen(): ReactNode {
  const navigation = useNavigation();
  const [openQuestionId, setOpenQuestionId] = useState<string | null>(null);
  const [maxItemCount, setMaxItemCount] = useState(QUEUE_PAGE_SIZE);
  const query = useScreenQuery(
    ['reviewQueue', maxItemCount],
    (services) => loadReviewQueue(services, maxItemCount),
    { placeholderData: keepPreviousData },
  );
  const review = useWrite(startReview, {
    onSuccess: (sessionId) => navigation.navigate('Quiz', { sessionId }),
  });
  if (!query.data) return <QueryFallback query={query} />;

  const { dueCount, dueItems, nextDueAt, tomorrowCount, weekCount, now } = query.data;
  const pausedCard = <PausedReviewsCard suspendedCount={query.data.suspendedCount} />;
  if (dueItems.length === 0) {
    const nextReview =
      nextDueAt === null ? '' : `\nNext review at ${formatNextReviewTime(nextDueAt, now)}.`;
    return (
      <Screen>
        <EmptyState
          pose="sleeping"
          title={`Nothing due.${nextReview}`}
          message="Questions you miss come back here for another pass."
        />
        {pausedCard}
      </Screen>
    );
  }

  const stats = [
    { label: 'Due now', value: formatNumber(dueCount) },
    { label: 'Tomorrow', value: formatNumber(tomorrowCount) },
    { label: 'This week', value: formatNumber(weekCount) },
  ];
  return (
    <Screen
      isScrollable={false}
      footer={
        <ScreenFooter>
          {dueCount > MAX_REVIEW_QUESTION_COUNT && (
            <Text variant="caption" color="muted-foreground" className="text-center">
              {MAX_REVIEW_QUESTION_COUNT} questions a round, oldest first
            </Text>
          )}
          <Button label="Start review" isBusy={review.isPending} onPress={review.mutate} />
        </ScreenFooter>
      }
    >
      <ScreenList
        data={dueItems}
        keyExtractor={(item) => item.questionId}
        ListHeaderComponent={
          <View className="gap-element pb-element">
            <StatCard variant="info" stats={stats} />
            {pausedCard}
          </View>
        }
        onEndReached={() => {
          if (dueItems.length < dueCount) setMaxItemCount(dueItems.length + QUEUE_PAGE_SIZE);
        }}
        onEndReachedThreshold={2}
        renderItem={({ item, index }) => (
          <ListCardSegment index={index} rowCount={dueItems.length}>
            <DueItemRow item={item} now={now} onPress={() => setOpenQuestionId(item.questionId)} />
          </ListCardSegment>
        )}
      />
      {openQuestionId !== null && (
        <DueItemSheet questionId={openQuestionId} onClose={() => setOpenQuestionId(null)} />
      )}
    </Screen>
  );
}
