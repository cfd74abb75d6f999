import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { discardPageDrafts } from '@/features/sources/apply-page-drafts';
import { useWrite } from '@/lib/use-write';

type DraftNoticeProps = { sourceId: string; onResume: () => void };

/** Offers the edits that were stored but not applied, because the editor closed without Done. */
export function DraftNotice({ sourceId, onResume }: DraftNoticeProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useWrite(discardPageDrafts);
  return (
    <Card variant="info">
      <Text variant="label">You have unfinished edits</Text>
      <Text variant="caption" color="info">
        Your questions still use the earlier text.
      </Text>
      <View className="-mb-2 flex-row flex-wrap gap-x-section">
        <TextButton
          label="Finish editing"
          icon="edit-2"
          size="sm"
          color="info"
          onPress={onResume}
        />
        <TextButton
          label="Discard edits"
          icon="x"
          size="sm"
          color="info"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Discard your edits?"
        message="The pages go back to the text that your questions were made from."
        confirmLabel="Discard"
        cancelLabel="Keep edits"
        onConfirm={() => discard.mutate(sourceId)}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
