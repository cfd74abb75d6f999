import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

import { fontFamilies, radii, sizes, spacing, typeScale } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';
import type { TimePickerProps } from '@/types/reminders';

const INPUT_FORMAT = 'HH:mm';

export function BrowserTimePicker({
  accessibilityLabel,
  value,
  onChange,
}: TimePickerProps): ReactNode {
  const { colorScheme, colors } = useTheme();
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={format(value, INPUT_FORMAT)}
      onChange={({ target }) => {
        if (target.value !== '') onChange(parse(target.value, INPUT_FORMAT, value));
      }}
      style={{
        colorScheme,
        height: sizes.target,
        paddingInline: spacing.element,
        border: 0,
        borderRadius: radii.tile,
        backgroundColor: colors['primary-soft'],
        color: colors['primary-text'],
        fontFamily: fontFamilies.heavy,
        fontSize: typeScale.caption.fontSize,
      }}
    />
  );
}
