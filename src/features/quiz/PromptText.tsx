import { type ComponentProps, Fragment, type ReactNode } from 'react';

import { Text, TextSpan } from '@/components/ui/Text';
import { CLOZE_GAP, formatSpokenPrompt } from '@/features/questions/question-format';
import { getDirectionStyle } from '@/lib/text-direction';

// Text, not an inline view, so that it keeps the baseline and the font scale on both platforms.
const DISPLAYED_GAP = '_'.repeat(9);

type PromptTextProps = Pick<ComponentProps<typeof Text>, 'variant' | 'role' | 'testID'> & {
  prompt: string;
};

export function PromptText({ prompt, ...textProps }: PromptTextProps): ReactNode {
  return (
    <Text aria-label={formatSpokenPrompt(prompt)} style={getDirectionStyle(prompt)} {...textProps}>
      {prompt.split(CLOZE_GAP).map((segment, index) => (
        <Fragment key={index}>
          {index > 0 && <TextSpan emphasis="gap">{DISPLAYED_GAP}</TextSpan>}
          {segment}
        </Fragment>
      ))}
    </Text>
  );
}
