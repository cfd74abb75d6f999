import { Platform, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/use-theme';

/** Returns the colour props of a `TextInput`. */
export function useInputColors(): TextInputProps {
  const { colors } = useTheme();
  const cursorColor = colors['primary-border'];
  return {
    placeholderTextColor: colors['muted-foreground'],
    cursorColor,
    selectionHandleColor: cursorColor,
    // iOS derives the cursor and the highlight from this colour. Android paints it behind the text.
    selectionColor: Platform.OS === 'ios' ? cursorColor : colors.highlight,
  };
}
