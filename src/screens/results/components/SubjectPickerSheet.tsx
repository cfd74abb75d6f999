import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SubjectBadge } from '@/features/subjects/SubjectBadge';
import type { Subject } from '@/types/subject';

type SubjectPickerSheetProps = {
  subjects: readonly Subject[];
  /** Receives undefined for "New subject". */
  onSelect: (subject: Subject | undefined) => void;
  onClose: () => void;
};

export function SubjectPickerSheet({
  subjects,
  onSelect,
  onClose,
}: SubjectPickerSheetProps): ReactNode {
  return (
    <Sheet title="Save to which subject?" onClose={onClose}>
      {subjects.map((subject) => (
        <ListRow
          key={subject.id}
          leading={<SubjectBadge subject={subject} width={44} />}
          title={subject.name}
          onPress={() => onSelect(subject)}
        />
      ))}
      <ListRow
        leading={<IconTile icon="plus" tone="primary" />}
        title="New subject"
        onPress={() => onSelect(undefined)}
      />
    </Sheet>
  );
}
