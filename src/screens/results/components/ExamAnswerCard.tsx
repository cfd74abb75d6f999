import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import type { ExamReportEntry } from '@/features/exam/exam-report';
import { buildExcerpt } from '@/features/notes/build-excerpt';
import { ExcerptCard } from '@/features/questions/ExcerptCard';
import type { GradeOverride } from '@/features/quiz/answer-actions';
import { Explanation } from '@/features/quiz/components/Explanation';
import { OverrideButton } from '@/features/quiz/components/OverrideButton';
import { PromptText } from '@/features/quiz/components/PromptText';
import { getVerdictStyle } from '@/features/quiz/verdict-style';
import { AnswerChips } from '@/screens/results/components/AnswerChips';

type ExamAnswerCardProps = {
  entry: ExamReportEntry;
  onOverride: (override: GradeOverride) => void;
  onShowSource: (questionId: string) => void;
};

export function ExamAnswerCard({
  entry,
  onOverride,
  onShowSource,
}: ExamAnswerCardProps): ReactNode {
  const { questionNumber, question, attempt, source, page } = entry;
  // Built on render, so that Results parses only the pages of the cards in view.
  const excerpt = useMemo(() => buildExcerpt(page.text, question), [page.text, question]);
  const { title, tone, icon } = getVerdictStyle(attempt);

  return (
    <Card className="mb-element gap-element">
      <View className="gap-1.5">
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} size="sm" color={tone} />
          <Text role="heading" variant="captionStrong" color={tone} className="flex-1">
            Question {questionNumber} · {title}
          </Text>
        </View>
        <PromptText variant="option" prompt={question.prompt} />
        <AnswerChips question={question} attempt={attempt} />
      </View>
      <Explanation question={question} verdict={{ attempt, hasTypo: false }} />
      <ExcerptCard passage={{ question, source, page, excerpt }} backdrop="card" />
      <View className="-mb-1">
        <Text variant="caption" color="muted-foreground">
          {source.title} · Page {page.pageIndex + 1}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-element">
          <PillButton
            tone="info"
            icon="file-text"
            label="Show source"
            accessibilityLabel={`Show source of question ${questionNumber}`}
            onPress={() => onShowSource(question.id)}
          />
          <OverrideButton question={question} attempt={attempt} onOverride={onOverride} />
        </View>
      </View>
    </Card>
  );
}
