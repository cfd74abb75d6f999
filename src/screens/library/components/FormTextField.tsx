import type { ComponentProps, ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import type { QuestionForm } from '@/features/library/question-form';

type FormTextFieldProps = ComponentProps<typeof TextField> & {
  control: Control<QuestionForm>;
  name: 'prompt' | `choices.${number}.text`;
};

/** A text field of the question form. The form focuses it if it holds the first error. */
export function FormTextField({ control, name, ...fieldProps }: FormTextFieldProps): ReactNode {
  const {
    field: { ref, value, disabled, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      readOnly={disabled}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onChangeText={onChange}
      {...fieldProps}
    />
  );
}
