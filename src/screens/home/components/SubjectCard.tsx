import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { SubjectSummary } from '@/features/subjects/subject-summary';
import { SubjectBadge } from '@/features/subjects/SubjectBadge';
import { formatCount, formatDetails, formatPercent } from '@/lib/format';

export function SubjectCard({ subject }: { subject: SubjectSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <Pressable onPress={() => navigation.navigate('SubjectDetail', { subjectId: subject.id })}>
      <Card className="flex-row items-center gap-element">
        <SubjectBadge subject={subject} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="button" numberOfLines={2} className="shrink">
              {subject.name}
            </Text>
            {subject.isLocked && <Chip icon="lock" label="Locked" />}
            {subject.dueTodayCount > 0 && (
              <Chip tone="info" label={`${subject.dueTodayCount} due today`} />
            )}
          </View>
          <Text variant="caption" color="muted-foreground">
            {formatDetails([
              formatCount(subject.sourceCount, 'source'),
              `${formatPercent(subject.mastery)} mastered`,
            ])}
          </Text>
          <ProgressBar fraction={subject.mastery} color={subject.color} className="mt-1.5" />
        </View>
      </Card>
    </Pressable>
  );
}
