import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Mascot } from '@/components/ui/Mascot';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/use-window-layout';
import { MAX_REVIEW_QUESTION_COUNT } from '@/features/quiz/start-session';
import { formatNextReviewTime, formatReviewEstimate } from '@/features/review/review-labels';

const MIN_LARGE_MASCOT_WIDTH = 385;
const MAX_LARGE_TITLE_COUNT = 99;

type ReviewBannerProps = { dueCount: number; nextDueAt: number | null; now: number };

export function ReviewBanner({ dueCount, nextDueAt, now }: ReviewBannerProps): ReactNode {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { isNarrow } = useWindowLayout();
  const hasDueItems = dueCount > 0;
  const mascotSize = hasDueItems && width / fontScale >= MIN_LARGE_MASCOT_WIDTH ? 124 : 76;
  const hasLargeTitle = hasDueItems && !isNarrow && dueCount <= MAX_LARGE_TITLE_COUNT;
  const dueMessage =
    dueCount > MAX_REVIEW_QUESTION_COUNT
      ? `${formatReviewEstimate(MAX_REVIEW_QUESTION_COUNT)} a round`
      : formatReviewEstimate(dueCount);
  const idleMessage =
    nextDueAt === null
      ? 'Questions you miss come back here'
      : `Next review at ${formatNextReviewTime(nextDueAt, now)}`;

  return (
    <Pressable onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}>
      <Card variant="info" className="flex-row items-center">
        <View className="flex-1 items-start pl-1">
          <Text variant={hasLargeTitle ? 'title' : 'heading'}>Review due ({dueCount})</Text>
          <Text variant="caption" color="info">
            {hasDueItems ? dueMessage : idleMessage}
          </Text>
          {hasDueItems && (
            <View className="mt-element flex-row items-center gap-2 rounded-full bg-card px-card py-2.5">
              <Text variant="captionStrong" color="info" className="shrink">
                Review now
              </Text>
              <Icon name="arrow-right" size="sm" color="info" />
            </View>
          )}
        </View>
        <View className="-my-1 -mr-1">
          <Mascot pose={hasDueItems ? 'reading' : 'sleeping'} size={mascotSize} />
        </View>
      </Card>
    </Pressable>
  );
}
