import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TextButton } from '@/components/ui/TextButton';
import { formatCount } from '@/lib/format';

type DiscardScanButtonProps = { shotCount: number; onDiscard: () => void };

export function DiscardScanButton({ shotCount, onDiscard }: DiscardScanButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton label="Discard scan" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Discard this scan?"
        message={`This removes ${formatCount(shotCount, 'scanned page')}. It can’t be undone.`}
        confirmLabel="Discard"
        cancelLabel="Keep scan"
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
