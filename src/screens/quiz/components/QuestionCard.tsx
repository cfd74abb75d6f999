import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FoldedCornerCard } from '@/components/ui/FoldedCornerCard';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useWindowLayout } from '@/components/ui/use-window-layout';
import { formatSpokenPrompt, QUESTION_TYPE_LABELS } from '@/features/questions/question-format';
import { PromptText } from '@/features/quiz/components/PromptText';
import type { Question } from '@/types/question';

const MAX_LARGE_PROMPT_LENGTH = 150;

export function QuestionCard({ question }: { question: Question }): ReactNode {
  const { type, topic, prompt } = question;
  const { isShort } = useWindowLayout();

  useAnnouncement(`${QUESTION_TYPE_LABELS[type]}. ${formatSpokenPrompt(prompt)}`);

  return (
    <FoldedCornerCard className={isShort ? 'gap-2 p-card' : 'mb-2 gap-2 p-screen'}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pr-card">
        <Chip tone="primary" label={QUESTION_TYPE_LABELS[type]} />
        <Text variant="caption" color="muted-foreground" className="shrink">
          {topic}
        </Text>
      </View>
      <PromptText
        role="heading"
        variant={isShort || prompt.length > MAX_LARGE_PROMPT_LENGTH ? 'option' : 'question'}
        prompt={prompt}
      />
    </FoldedCornerCard>
  );
}
