import { Fragment, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FoldedCornerCard } from '@/components/ui/FoldedCornerCard';
import { Text } from '@/components/ui/Text';
import { CLOZE_GAP, QUESTION_TYPE_LABELS } from '@/features/questions/question-format';
import type { Question } from '@/types/question';

const MAX_LARGE_PROMPT_LENGTH = 150;

export function QuestionCard({ question }: { question: Question }): ReactNode {
  const { type, topic, prompt } = question;
  const spokenPrompt = prompt.replaceAll(CLOZE_GAP, 'blank');

  useEffect(() => AccessibilityInfo.announceForAccessibility(spokenPrompt), [spokenPrompt]);

  return (
    <FoldedCornerCard className="mb-2 gap-2 p-screen">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pr-card">
        <Chip tone="primary" label={QUESTION_TYPE_LABELS[type]} />
        <Text variant="caption" color="muted-foreground" className="shrink">
          {topic}
        </Text>
      </View>
      <Text
        role="heading"
        testID="question-prompt"
        aria-label={spokenPrompt}
        variant={prompt.length > MAX_LARGE_PROMPT_LENGTH ? 'option' : 'question'}
      >
        {prompt.split(CLOZE_GAP).map((segment, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <View className="h-5 w-24 translate-y-1 rounded-md border-b-[3px] border-primary bg-primary-soft" />
            )}
            {segment}
          </Fragment>
        ))}
      </Text>
    </FoldedCornerCard>
  );
}
