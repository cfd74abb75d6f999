import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ExamReport } from '@/features/exam/exam-report';
import { ExcerptSheet } from '@/features/questions/ExcerptSheet';
import { overrideGrade } from '@/features/quiz/answer-actions';
import { formatCount } from '@/lib/format';
import { useWrite } from '@/lib/use-write';
import { ExamAnswerCard } from '@/screens/results/components/ExamAnswerCard';
import { SourceScores } from '@/screens/results/components/SourceScores';

type ExamResultsProps = { report: ExamReport; summary: ReactNode };

/** Every question of an exam with its explanation and excerpt, below `summary`. */
export function ExamResults({ report, summary }: ExamResultsProps): ReactNode {
  const [filter, setFilter] = useState<'all' | 'missed'>('all');
  const [openQuestionId, setOpenQuestionId] = useState<string | null>(null);
  const override = useWrite(overrideGrade);
  const { entries, sourceScores, expiredCount } = report;
  const misses = entries.filter(({ attempt }) => !attempt.correct);
  const canFilter = misses.length > 0 && misses.length < entries.length;

  const header = (
    <View className="gap-element pb-element">
      {summary}
      {expiredCount > 0 && (
        <Callout
          icon="clock"
          message={`Time ran out, so ${formatCount(expiredCount, 'unanswered question')} counted as missed.`}
        />
      )}
      <SourceScores scores={sourceScores} />
      <Section title="Your answers">
        {canFilter && (
          <SegmentedControl
            accessibilityLabel="Questions to show"
            segments={[
              { value: 'all', label: `All · ${entries.length}` },
              { value: 'missed', label: `Missed · ${misses.length}` },
            ]}
            value={filter}
            onChange={setFilter}
          />
        )}
      </Section>
    </View>
  );

  return (
    <>
      <FlashList
        data={canFilter && filter === 'missed' ? misses : entries}
        keyExtractor={({ attempt }) => attempt.id}
        renderItem={({ item }) => (
          <ExamAnswerCard
            entry={item}
            onOverride={override.mutate}
            onShowSource={setOpenQuestionId}
          />
        )}
        ListHeaderComponent={header}
        // Otherwise a change of filter scrolls to wherever the first visible card has moved.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
      {openQuestionId !== null && (
        <ExcerptSheet questionId={openQuestionId} onClose={() => setOpenQuestionId(null)} />
      )}
    </>
  );
}
