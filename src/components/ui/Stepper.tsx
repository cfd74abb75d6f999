import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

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
  function changeValue(delta: number): void {
    const nextValue = clamp(value + delta, min, max);
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${nextValue} ${unit}`);
  }

  return (
    <View className="flex-row items-center gap-element">
      <IconButton
        icon="minus"
        variant="tile"
        accessibilityLabel={`Fewer ${unit}`}
        isDisabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text variant="display" className="flex-1 text-center">
        {value}
        <Text color="muted-foreground"> {unit}</Text>
      </Text>
      <IconButton
        icon="plus"
        variant="tile"
        accessibilityLabel={`More ${unit}`}
        isDisabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}
