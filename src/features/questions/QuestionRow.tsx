import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { HighlightedText, type MatchFinder } from '@/components/ui/HighlightedText';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { formatSpokenPrompt, QUESTION_TYPE_LABELS } from '@/features/questions/question-format';
import { getDirectionStyle } from '@/lib/text-direction';
import type { Question } from '@/types/question';

type QuestionRowProps = {
  question: Pick<Question, 'id' | 'type' | 'prompt' | 'answer' | 'pageIndex' | 'flagged'>;
  sourceTitle?: string;
  isLocked?: boolean;
  isInReview?: boolean;
  findMatches?: MatchFinder;
};

/** A card that shows a question with its answer, and opens the question editor. */
export function QuestionRow({
  question,
  sourceTitle,
  isLocked = false,
  isInReview = false,
  findMatches,
}: QuestionRowProps): ReactNode {
  const navigation = useNavigation();
  const pageNumber = question.pageIndex + 1;
  return (
    <Pressable onPress={() => navigation.navigate('QuestionEditor', { questionId: question.id })}>
      <Card className="gap-1.5">
        <View className="flex-row items-center gap-2">
          <View className="max-w-[50%]">
            <Chip label={QUESTION_TYPE_LABELS[question.type]} />
          </View>
          <View className="flex-1 flex-row">
            <Text variant="micro" color="muted-foreground" numberOfLines={1} className="shrink">
              {sourceTitle}
            </Text>
            <Text variant="micro" color="muted-foreground" className="shrink-0">
              {sourceTitle === undefined ? `Page ${pageNumber}` : ` · p. ${pageNumber}`}
            </Text>
          </View>
          <View role="img" aria-label={isLocked ? 'Locked' : 'Edit'}>
            <Icon name={isLocked ? 'lock' : 'edit-2'} size="sm" color="muted-foreground" />
          </View>
        </View>
        <Text
          variant="bodyStrong"
          aria-label={formatSpokenPrompt(question.prompt)}
          style={getDirectionStyle(question.prompt)}
        >
          <HighlightedText text={question.prompt} findMatches={findMatches} />
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="max-w-full grow flex-row items-center gap-1">
            <Icon name="check" size="sm" color="success" />
            <Text variant="captionStrong" color="success" className="shrink">
              <HighlightedText text={question.answer} findMatches={findMatches} />
            </Text>
          </View>
          {isInReview && <Chip tone="info" icon="repeat" label="In review" />}
          {question.flagged && <Chip tone="danger" icon="flag" label="Reported" />}
        </View>
      </Card>
    </Pressable>
  );
}
