import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { updateSettings } from '@/features/settings/settings-store';
import type { StackScreenProps } from '@/navigation/types';
import {
  ImportIllustration,
  ReviewIllustration,
  SourceIllustration,
} from '@/screens/onboarding/components/OnboardingIllustrations';
import { durationsMs } from '@/theme/tokens';

const CARDS = [
  {
    Illustration: ImportIllustration,
    title: 'Turn your notes\ninto quizzes',
    message: 'Use a scan, a photo, a PDF or pasted text. It all stays on your device.',
  },
  {
    Illustration: SourceIllustration,
    title: 'Every answer\nshows its source',
    message: 'Questions come from your own notes. One tap shows the exact line.',
  },
  {
    Illustration: ReviewIllustration,
    title: 'Misses come back\nuntil they stick',
    message: 'A missed question returns, a little later each time you get it right.',
  },
] as const;

export function OnboardingScreen({ navigation }: StackScreenProps<'Onboarding'>): ReactNode {
  const [cardIndex, setCardIndex] = useState(0);
  const { Illustration, title, message } = CARDS[cardIndex] ?? CARDS[0];
  const isLastCard = cardIndex === CARDS.length - 1;

  useAnnouncement(`${title}. ${message}`);

  function showCard(index: number): void {
    if (index >= 0 && index < CARDS.length) setCardIndex(index);
  }

  function skipOnboarding(): void {
    updateSettings({ hasCompletedOnboarding: true });
    navigation.replace('Tabs');
  }

  function openSubjectEditor(): void {
    updateSettings({ hasCompletedOnboarding: true });
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'SubjectEditor', params: {} }],
    });
  }

  const swipeGesture = Gesture.Race(
    Gesture.Fling()
      .direction(Directions.LEFT)
      .runOnJS(true)
      .onStart(() => showCard(cardIndex + 1)),
    Gesture.Fling()
      .direction(Directions.RIGHT)
      .runOnJS(true)
      .onStart(() => showCard(cardIndex - 1)),
  );

  return (
    <Screen
      header={<TextButton label="Skip" className="self-end" onPress={skipOnboarding} />}
      footer={
        <ScreenFooter>
          <PageIndicator activeIndex={cardIndex} />
          {isLastCard ? (
            <Button label="Create first subject" onPress={openSubjectEditor} />
          ) : (
            <Button label="Next" onPress={() => showCard(cardIndex + 1)} />
          )}
        </ScreenFooter>
      }
    >
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} className="grow justify-center">
          <Animated.View key={cardIndex} entering={FadeIn.duration(durationsMs.base)}>
            <View className="items-center gap-element">
              <Illustration />
              <Text role="heading" variant="display" className="text-center">
                {title}
              </Text>
              <Text color="muted-foreground" className="max-w-80 text-center">
                {message}
              </Text>
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

function PageIndicator({ activeIndex }: { activeIndex: number }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`Card ${activeIndex + 1} of ${CARDS.length}`}
      className="mb-element flex-row justify-center gap-2"
    >
      {CARDS.map((card, index) => (
        <View
          key={card.title}
          className={clsx(
            'h-2 rounded-full',
            index === activeIndex ? 'w-6 bg-primary' : 'w-2 bg-border',
          )}
        />
      ))}
    </View>
  );
}
