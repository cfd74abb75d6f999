import { type ReactNode, startTransition, useEffect, useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { MAX_QUERY_LENGTH } from '@/features/library/library-search';

const DEBOUNCE_MS = 150;

/** Owns its text, so a keystroke renders only this field. `onSearch` runs when typing pauses. */
export function SearchField({ onSearch }: { onSearch: (query: string) => void }): ReactNode {
  const [text, setText] = useState('');

  useEffect(() => {
    const timeout = setTimeout(() => startTransition(() => onSearch(text)), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text, onSearch]);

  return (
    <TextField
      isLabelHidden
      label="Search your library"
      placeholder="Search your library"
      value={text}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" color="muted-foreground" />}
      trailing={
        text !== '' && (
          <IconButton
            icon="x"
            variant="muted"
            accessibilityLabel="Clear search"
            className="-mr-element"
            onPress={() => setText('')}
          />
        )
      }
      onChangeText={setText}
    />
  );
}
