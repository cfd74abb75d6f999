import { type ReactNode, useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { renameSource } from '@/features/sources/edit-source';
import { useAutosave } from '@/lib/use-autosave';
import type { Source } from '@/types/source';

const MAX_TITLE_LENGTH = 120;

/** Stores the title as it is typed. An emptied field keeps the title that it started with. */
export function SourceTitleField({ source }: { source: Source }): ReactNode {
  const [initialTitle] = useState(source.title);
  const [title, setTitle] = useState(source.title);
  const saveTitle = useAutosave(renameSource);

  function changeTitle(nextTitle: string): void {
    setTitle(nextTitle);
    saveTitle({ sourceId: source.id, title: nextTitle.trim() || initialTitle });
  }

  return (
    <TextField
      isLabelHidden
      label="Title"
      placeholder={initialTitle}
      value={title}
      maxLength={MAX_TITLE_LENGTH}
      readOnly={source.isLocked}
      returnKeyType="done"
      trailing={<Icon name={source.isLocked ? 'lock' : 'edit-2'} color="muted-foreground" />}
      onChangeText={changeTitle}
    />
  );
}
