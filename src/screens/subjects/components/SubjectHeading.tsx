import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NameHeading } from '@/components/ui/NameHeading';
import { getRingDiameter, ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/use-window-layout';
import type { SubjectSummary } from '@/features/subjects/subject-summary';
import { formatCount, formatDetails } from '@/lib/format';

const MAX_LARGE_NAME_LENGTH = 24;

export function SubjectHeading({ subject }: { subject: SubjectSummary }): ReactNode {
  const { isNarrow } = useWindowLayout();
  const hasQuestions = subject.questionCount > 0;
  const ringSize = isNarrow ? 'sm' : 'md';
  return (
    <View className="mb-2 flex-row items-center gap-element">
      <View className="flex-1">
        <NameHeading
          name={subject.name}
          siblingWidth={hasQuestions ? getRingDiameter(ringSize) : 0}
          maxVariant={isNarrow || subject.name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'display'}
        />
        <Text color="muted-foreground">
          {hasQuestions
            ? formatDetails([
                formatCount(subject.questionCount, 'question'),
                `${subject.dueTodayCount} due today`,
              ])
            : 'No questions yet'}
        </Text>
      </View>
      {hasQuestions && (
        <ProgressRing
          size={ringSize}
          fraction={subject.mastery}
          caption="mastery"
          color={subject.color}
        />
      )}
    </View>
  );
}
