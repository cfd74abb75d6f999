import type { ReactNode } from 'react';
import { type Control, useController, useFieldArray, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { MAX_ACCEPTED_ANSWER_COUNT, type QuestionForm } from '@/features/library/question-form';
import { TRUE_FALSE_OPTIONS } from '@/features/questions/question-format';
import { FormTextField } from '@/screens/library/components/FormTextField';
import type { QuestionType } from '@/types/question';

type FieldsProps = { control: Control<QuestionForm> };

export function AnswerFields({ type, control }: FieldsProps & { type: QuestionType }): ReactNode {
  const Fields = { mcq: OptionFields, tf: TrueFalseField, short: AcceptedAnswerFields }[type];
  return (
    <View className="gap-2">
      <Fields control={control} />
    </View>
  );
}

function OptionFields({ control }: FieldsProps): ReactNode {
  const { fields } = useFieldArray({ control, name: 'choices' });
  const { field: answerIndex } = useController({ control, name: 'answerIndex' });
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-element">
        <Text variant="label">Options</Text>
        {!answerIndex.disabled && (
          <Text variant="caption" color="muted-foreground">
            Tick the correct one
          </Text>
        )}
      </View>
      {fields.map(({ id }, index) => {
        const isAnswer = index === answerIndex.value;
        return (
          <FormTextField
            key={id}
            isLabelHidden
            multiline
            control={control}
            name={`choices.${index}.text`}
            label={`Option ${index + 1}`}
            autoCapitalize="none"
            leading={
              <Pressable
                role="radio"
                aria-label={`Option ${index + 1} is correct`}
                aria-checked={isAnswer}
                disabled={answerIndex.disabled}
                className="-mx-2 h-target w-target items-center justify-center"
                onPress={() => answerIndex.onChange(index)}
              >
                <Icon
                  name={isAnswer ? 'check-circle' : 'circle'}
                  size="lg"
                  color={isAnswer ? 'success' : 'muted-foreground'}
                />
              </Pressable>
            }
          />
        );
      })}
    </>
  );
}

function TrueFalseField({ control }: FieldsProps): ReactNode {
  const { field: answerIndex } = useController({ control, name: 'answerIndex' });
  return (
    <>
      <Text variant="label">Answer</Text>
      {answerIndex.disabled ? (
        <Text>{TRUE_FALSE_OPTIONS[answerIndex.value]}</Text>
      ) : (
        <SegmentedControl
          accessibilityLabel="Answer"
          segments={TRUE_FALSE_OPTIONS.map((label, value) => ({ label, value }))}
          value={answerIndex.value}
          onChange={answerIndex.onChange}
        />
      )}
    </>
  );
}

/** The first choice is the answer that the quiz shows; the others are accepted as well. */
function AcceptedAnswerFields({ control }: FieldsProps): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'choices' });
  const { disabled } = useFormState({ control });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} className="gap-2">
          {index === 1 && (
            <Text variant="label" className="mt-1">
              Also accept
            </Text>
          )}
          <FormTextField
            control={control}
            name={`choices.${index}.text`}
            label={index === 0 ? 'Answer' : `Accepted answer ${index}`}
            isLabelHidden={index > 0}
            autoCapitalize="none"
            autoCorrect={false}
            trailing={
              index > 0 &&
              !disabled && (
                <IconButton
                  icon="x"
                  variant="muted"
                  accessibilityLabel={`Remove accepted answer ${index}`}
                  className="-mr-element"
                  onPress={() => remove(index)}
                />
              )
            }
          />
        </View>
      ))}
      {!disabled && fields.length < MAX_ACCEPTED_ANSWER_COUNT && (
        <TextButton
          icon="plus"
          label="Accept another answer"
          color="primary-text"
          size="sm"
          className="self-start"
          onPress={() => append({ text: '' })}
        />
      )}
    </>
  );
}
