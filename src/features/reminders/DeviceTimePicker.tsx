import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { formatTimeOfDay } from '@/lib/format';
import { useTheme } from '@/theme/use-theme';
import type { TimePickerProps } from '@/types/reminders';

/** iOS has a compact control of its own. Android has only a dialog, which a button opens. */
export function DeviceTimePicker({
  accessibilityLabel,
  value,
  onChange,
}: TimePickerProps): ReactNode {
  const { colorScheme, colors } = useTheme();
  const pickerProps = {
    mode: 'time',
    value,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  } as const;

  if (Platform.OS === 'android') {
    const label = formatTimeOfDay(value.getTime());
    return (
      <PillButton
        label={label}
        accessibilityLabel={`${accessibilityLabel}: ${label}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }

  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={accessibilityLabel}
      display="compact"
      themeVariant={colorScheme}
      accentColor={colors['primary-text']}
    />
  );
}
