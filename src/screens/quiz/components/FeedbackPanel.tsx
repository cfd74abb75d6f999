import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { ExcerptSheet } from '@/features/questions/ExcerptSheet';
import type { Verdict } from '@/features/quiz/answer-actions';
import { Explanation } from '@/features/quiz/Explanation';
import { durationsMs } from '@/theme/tokens';
import type { Question } from '@/types/question';

const MAX_EXPLANATION_HEIGHT_FRACTION = 0.23;

const CORRECT = {
  title: 'Correct',
  tone: 'success',
  icon: 'check-circle',
  overrideLabel: 'Count as missed',
  haptic: NotificationFeedbackType.Success,
} as const;

const INCORRECT = {
  title: 'Incorrect',
  tone: 'danger',
  icon: 'x-circle',
  overrideLabel: 'I was right',
  haptic: NotificationFeedbackType.Warning,
} as const;

type FeedbackPanelProps = {
  question: Question;
  verdict: Verdict;
  onOverride: () => void;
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
  const { title, tone, icon, overrideLabel, haptic } = verdict.attempt.correct
    ? CORRECT
    : INCORRECT;
  const canOverride = question.type === 'short' && verdict.attempt.response !== '';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    void notificationAsync(haptic);
  }, [haptic, title]);

  return (
    <Animated.View entering={FadeInDown.duration(durationsMs.fast)}>
      <ScreenFooter tone={tone}>
        <View>
          <View className="min-h-target flex-row flex-wrap items-center gap-x-2">
            <Icon name={icon} size="lg" color={tone} />
            <Text role="heading" variant="heading" color={tone} className="grow">
              {title}
            </Text>
            {canOverride && <TextButton size="sm" label={overrideLabel} onPress={onOverride} />}
          </View>
          <ScrollView tabIndex={0} style={{ maxHeight: height * MAX_EXPLANATION_HEIGHT_FRACTION }}>
            <Explanation question={question} verdict={verdict} />
          </ScrollView>
        </View>
        <ButtonRow>
          <Button
            label="Show source"
            icon="file-text"
            variant="secondary"
            onPress={() => setIsExcerptOpen(true)}
          />
          <Button label="Next" onPress={onNext} />
        </ButtonRow>
      </ScreenFooter>
      {isExcerptOpen && (
        <ExcerptSheet questionId={question.id} onClose={() => setIsExcerptOpen(false)} />
      )}
    </Animated.View>
  );
}
