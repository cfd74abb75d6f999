import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { NotePaper } from '@/components/ui/NotePaper';
import { useInputColors } from '@/components/ui/use-input-colors';
import { getDirectionStyle } from '@/lib/text-direction';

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
  const inputColors = useInputColors();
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
        {...inputColors}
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
