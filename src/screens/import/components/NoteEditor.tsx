import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { NotePaper } from '@/components/ui/NotePaper';
import { getDirectionStyle } from '@/lib/text-direction';
import { useTheme } from '@/theme/use-theme';

type NoteEditorProps = {
  label: string;
  placeholder: string;
  value: string;
  /** If true, the editor fills its parent and scrolls. Otherwise it grows with its text. */
  isScrollable?: boolean;
  isReadOnly?: boolean;
  onChangeText: (text: string) => void;
};

export function NoteEditor({
  label,
  isScrollable = false,
  isReadOnly = false,
  ...inputProps
}: NoteEditorProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NotePaper isRuled={!isScrollable} className={isScrollable ? 'flex-1' : 'min-h-48 grow'}>
      <TextInput
        multiline
        aria-label={label}
        editable={!isReadOnly}
        scrollEnabled={isScrollable}
        // Autocorrect would rewrite the technical terms that questions are made from.
        autoCorrect={false}
        textAlignVertical="top"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors['muted-foreground']}
        cursorColor={colors['primary-border']}
        className={clsx(
          'p-0 font-notes text-passage text-foreground outline-none',
          isScrollable ? 'flex-1' : 'grow [field-sizing:content]',
        )}
        style={getDirectionStyle(inputProps.value)}
        {...inputProps}
      />
    </NotePaper>
  );
}
