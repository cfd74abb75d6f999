import { type ComponentProps, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { CLOZE_GAP, formatSpokenPrompt } from '@/features/questions/question-format';
import { getDirectionStyle } from '@/lib/text-direction';

const WORD_JOINER = '\u2060';

type PromptTextProps = Pick<ComponentProps<typeof Text>, 'variant' | 'role' | 'testID'> & {
  prompt: string;
};

export function PromptText({ prompt, ...textProps }: PromptTextProps): ReactNode {
  return (
    <Text aria-label={formatSpokenPrompt(prompt)} style={getDirectionStyle(prompt)} {...textProps}>
      {prompt.split(CLOZE_GAP).map((segment, index) => (
        <Fragment key={index}>
          {index > 0 && <ClozeGap />}
          {segment}
        </Fragment>
      ))}
    </Text>
  );
}

/** An inline view rests on the baseline, so the visible box overflows it to cover the descenders. */
function ClozeGap(): ReactNode {
  return (
    <>
      {/* iOS takes the line height from the first character, which must not be the view. */}
      {WORD_JOINER}
      <View className="h-3.5 w-24">
        <View className="absolute -bottom-1.5 h-6 w-full rounded-chip border-b-[3px] border-primary bg-primary-soft" />
      </View>
    </>
  );
}
