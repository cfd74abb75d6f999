import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { ScanDraft } from '@/features/extraction/scan/scan-draft-store';
import { formatCount, formatDetails } from '@/lib/format';
import type { Subject } from '@/types/subject';

type ScanDraftRowProps = { draft: ScanDraft; subjects: readonly Subject[] };

export function ScanDraftRow({ draft, subjects }: ScanDraftRowProps): ReactNode {
  const navigation = useNavigation();
  // A draft whose subject has been deleted continues as a quick quiz.
  const subject = subjects.find(({ id }) => id === draft.subjectId);
  return (
    <ListRow
      leading={<IconTile icon="camera" tone="primary" />}
      title="Continue your scan"
      subtitle={formatDetails([
        formatCount(draft.shotPaths.length, 'page'),
        subject?.name ?? 'Not read yet',
      ])}
      onPress={() =>
        navigation.navigate('Import', { subjectId: subject?.id ?? null, resumesScan: true })
      }
    />
  );
}
