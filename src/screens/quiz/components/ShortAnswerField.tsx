import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RaisedPressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { getDirectionStyle } from '@/lib/text-direction';
import type { Attempt } from '@/types/quiz';

type ShortAnswerFieldProps = {
  response: string;
  /** Set once the response is graded. */
  attempt: Attempt | undefined;
  gradedResponseRef: Ref<View>;
  onChange: (response: string) => void;
  onSubmit: () => void;
};

export function ShortAnswerField({
  response,
  attempt,
  gradedResponseRef,
  onChange,
  onSubmit,
}: ShortAnswerFieldProps): ReactNode {
  if (attempt) {
    const label = response === '' ? 'No answer' : response;
    return (
      <RaisedPressable
        ref={gradedResponseRef}
        disabled
        role="group"
        aria-label={`You answered: ${label}`}
        surface={attempt.correct ? 'correct' : 'incorrect'}
        faceClassName="flex-row items-center gap-element px-3.5 py-element"
      >
        <Text variant="option" className="flex-1" style={getDirectionStyle(label)}>
          {label}
        </Text>
        <Icon
          name={attempt.correct ? 'check' : 'x'}
          color={attempt.correct ? 'success' : 'danger'}
        />
      </RaisedPressable>
    );
  }

  return (
    <TextField
      label="Your answer"
      isLabelHidden
      placeholder="Type your answer"
      value={response}
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="done"
      onChangeText={onChange}
      onSubmitEditing={response.trim() === '' ? undefined : onSubmit}
    />
  );
}
