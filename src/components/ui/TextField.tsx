import { clsx } from 'clsx';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { useInputColors } from '@/components/ui/use-input-colors';
import { typeScale } from '@/theme/tokens';

type TextFieldProps = Omit<TextInputProps, 'className' | 'style' | 'onFocus'> & {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** Shown opposite the label, such as a character count. */
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  leading,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputColors = useInputColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-primary' : 'border-border';

  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-element">
          <Text variant="label">{label}</Text>
          <Text variant="caption" color="muted-foreground">
            {hint}
          </Text>
        </View>
      )}
      <View
        className={clsx(
          'min-h-control flex-row items-center gap-2 rounded-control border-2 bg-card px-3.5',
          error === undefined ? validBorderClassName : 'border-danger',
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          className="min-w-0 flex-1 self-stretch py-element font-strong text-foreground outline-none [field-sizing:content]"
          // A class name would also set lineHeight, which misaligns a single-line input on iOS.
          style={{ fontSize: typeScale.control.fontSize }}
          maxFontSizeMultiplier={2}
          {...inputColors}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
