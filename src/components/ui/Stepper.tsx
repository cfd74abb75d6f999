import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

type StepperProps = {
  value: number;
  /** Plural noun shown after the value, such as "questions". */
  unit: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
};

export function Stepper({ value, unit, min, max, step = 1, onChange }: StepperProps): ReactNode {
  return (
    <View className="flex-row items-center gap-element">
      <IconButton
        icon="minus"
        variant="tile"
        accessibilityLabel={`Fewer ${unit}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text aria-live="polite" variant="display" className="flex-1 text-center">
        {value}
        <Text color="muted-foreground"> {unit}</Text>
      </Text>
      <IconButton
        icon="plus"
        variant="tile"
        accessibilityLabel={`More ${unit}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
