import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckIndicator } from '@/components/ui/CheckIndicator';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text, type TextColor } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';

type RowContentProps = {
  title: ReactNode;
  titleColor?: TextColor;
  subtitle?: string;
  subtitleColor?: TextColor;
  leading?: ReactNode;
  trailing?: ReactNode;
};

type ListRowProps = RowContentProps & { onPress?: () => void };

/** A row with `onPress` is a button, and ends in a chevron unless `trailing` is given. */
export function ListRow({ onPress, ...contentProps }: ListRowProps): ReactNode {
  if (!onPress) return <RowContent {...contentProps} />;
  return (
    <Pressable onPress={() => onPress()}>
      <RowContent
        trailing={<Icon name="chevron-right" color="muted-foreground" />}
        {...contentProps}
      />
    </Pressable>
  );
}

type ToggleRowProps = Omit<RowContentProps, 'trailing'> & {
  role: 'checkbox' | 'radio' | 'switch';
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

/** A row that as a whole is a checkbox, a radio button or a switch. */
export function ToggleRow({
  role,
  isChecked,
  onChange,
  ...contentProps
}: ToggleRowProps): ReactNode {
  const indicator =
    role === 'switch' ? (
      <Toggle isChecked={isChecked} />
    ) : (
      <CheckIndicator variant={role} isChecked={isChecked} />
    );
  return (
    <Pressable role={role} aria-checked={isChecked} onPress={() => onChange(!isChecked)}>
      <RowContent trailing={indicator} {...contentProps} />
    </Pressable>
  );
}

function RowContent({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'muted-foreground',
  leading,
  trailing,
}: RowContentProps): ReactNode {
  return (
    <View className="min-h-target flex-row items-center gap-element py-element">
      {leading}
      <View className="flex-1">
        <Text variant="label" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
