import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { subjectColors } from '@/theme/tokens';

type ColorPickerProps = { value: string; onChange: (color: string) => void };

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  return (
    <Card role="radiogroup" aria-label="Colour" className="flex-row flex-wrap gap-y-1">
      {Object.entries(subjectColors).map(([name, color]) => {
        const isSelected = color === value;
        return (
          <Pressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            className="w-1/4 items-center"
            onPress={() => onChange(color)}
          >
            <View
              className="rounded-full border-[3px] p-[3px]"
              style={{ borderColor: isSelected ? color : 'transparent' }}
            >
              <View
                className="h-12 w-12 items-center justify-center rounded-full"
                style={{ backgroundColor: color }}
              >
                {isSelected && <Icon name="check" size="lg" color="white" />}
              </View>
            </View>
          </Pressable>
        );
      })}
    </Card>
  );
}
