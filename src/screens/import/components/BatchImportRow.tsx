import { type ReactNode, useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useUpgradePrompt } from '@/features/billing/use-upgrade-prompt';
import { MAX_BATCH_FILE_COUNT } from '@/features/extraction/import-limits';
import { SourceKindTile } from '@/features/sources/components/SourceKindTile';
import type { PickedFile } from '@/types/extraction';

const BATCH_CHOICES = [
  { kind: 'pdf', title: 'Several PDFs', subtitle: 'Each becomes its own source' },
  { kind: 'photo', title: 'Several photos', subtitle: 'One source, a page for each photo' },
  { kind: 'scan', title: 'Several scans', subtitle: 'One source, a page for each shot' },
] as const;

type BatchImportRowProps = { isPro: boolean; onPick: (kind: PickedFile['kind']) => void };

export function BatchImportRow({ isPro, onPick }: BatchImportRowProps): ReactNode {
  const promptUpgrade = useUpgradePrompt();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="layers" tone="primary" />}
          title={`Import up to ${MAX_BATCH_FILE_COUNT} at once`}
          trailing={<Chip tone="primary" icon={isPro ? 'check' : 'lock'} label="Pro" />}
          onPress={() => void promptUpgrade('batchImport').then(setIsSheetOpen)}
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet title="What are you importing?" onClose={() => setIsSheetOpen(false)}>
          {BATCH_CHOICES.map(({ kind, ...rowProps }) => (
            <ListRow
              key={kind}
              {...rowProps}
              leading={<SourceKindTile kind={kind} />}
              onPress={() => {
                setIsSheetOpen(false);
                onPick(kind);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
