import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { formatSpokenPrompt } from '@/features/questions/question-format';
import { formatLapses } from '@/features/review/review-labels';
import type { DueReviewItem } from '@/features/review/review-queue-repository';
import { SubjectLabel } from '@/features/subjects/SubjectLabel';
import { formatTimeAgo } from '@/lib/format';
import { getDirectionStyle } from '@/lib/text-direction';

const MIN_HIGHLIGHTED_LAPSES = 3;

type DueItemRowProps = { item: DueReviewItem; now: number; onPress: () => void };

export function DueItemRow({ item, now, onPress }: DueItemRowProps): ReactNode {
  return (
    <Pressable className="gap-1 py-element" onPress={onPress}>
      <Text
        variant="bodyStrong"
        numberOfLines={3}
        aria-label={formatSpokenPrompt(item.prompt)}
        style={getDirectionStyle(item.prompt)}
      >
        {item.prompt}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <SubjectLabel
          color={item.subjectColor}
          label={`${item.subjectName} · ${formatTimeAgo(item.dueAt, now)}`}
        />
        <Chip
          tone={item.lapses >= MIN_HIGHLIGHTED_LAPSES ? 'danger' : 'neutral'}
          label={formatLapses(item.lapses)}
        />
      </View>
    </Pressable>
  );
}
