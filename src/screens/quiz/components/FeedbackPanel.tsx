import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { ExcerptSheet } from '@/features/questions/ExcerptSheet';
import type { GradeOverride, Verdict } from '@/features/quiz/answer-actions';
import { Explanation } from '@/features/quiz/components/Explanation';
import { OverrideButton } from '@/features/quiz/components/OverrideButton';
import { getVerdictStyle } from '@/features/quiz/verdict-style';
import { useDoubleTapGuard } from '@/lib/use-double-tap-guard';
import { durationsMs } from '@/theme/tokens';
import type { Question } from '@/types/question';

const MAX_EXPLANATION_HEIGHT_FRACTION = 0.23;

type FeedbackPanelProps = {
  question: Question;
  verdict: Verdict;
  onOverride: (override: GradeOverride) => void;
  onNext: () => void;
};

export function FeedbackPanel({
  question,
  verdict,
  onOverride,
  onNext,
}: FeedbackPanelProps): ReactNode {
  const { height } = useWindowDimensions();
  const [isExcerptOpen, setIsExcerptOpen] = useState(false);
  const explanationRef = useRef<ScrollView>(null);
  const isInert = useDoubleTapGuard();
  const { attempt } = verdict;
  const { correct } = attempt;
  const { title, tone, icon } = getVerdictStyle(attempt);

  useAnnouncement(correct ? title : `${title}. The answer is ${question.answer}`);

  useEffect(() => {
    void notificationAsync(
      correct ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
    );
  }, [correct]);

  return (
    <Animated.View entering={FadeInDown.duration(durationsMs.fast)}>
      <ScreenFooter tone={tone}>
        <View>
          <View className="min-h-target flex-row flex-wrap content-center items-center gap-x-2">
            <Icon name={icon} size="lg" color={tone} />
            <Text role="heading" variant="heading" color={tone} className="grow">
              {title}
            </Text>
            <OverrideButton question={question} attempt={attempt} onOverride={onOverride} />
          </View>
          <ScrollView
            ref={explanationRef}
            tabIndex={0}
            // The scroll indicator shows that a long explanation continues.
            persistentScrollbar
            onContentSizeChange={() => explanationRef.current?.flashScrollIndicators()}
            style={{ maxHeight: height * MAX_EXPLANATION_HEIGHT_FRACTION }}
          >
            <Explanation question={question} verdict={verdict} />
          </ScrollView>
        </View>
        <ButtonRow>
          <Button
            label="Show source"
            icon="file-text"
            variant="secondary"
            isInert={isInert}
            onPress={() => setIsExcerptOpen(true)}
          />
          <Button label="Next" isInert={isInert} onPress={onNext} />
        </ButtonRow>
      </ScreenFooter>
      {isExcerptOpen && (
        <ExcerptSheet questionId={question.id} onClose={() => setIsExcerptOpen(false)} />
      )}
    </Animated.View>
  );
}
