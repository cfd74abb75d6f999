import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useServices } from '@/lib/use-services';

export function CameraDeniedView({ onClose }: { onClose: () => void }): ReactNode {
  const { filePicker } = useServices();

  async function openSettings(): Promise<void> {
    await filePicker.openSystemSettings();
    // The learner returns to the choices, where Camera scan checks the permission again.
    onClose();
  }

  return (
    <Screen
      footer={
        <ScreenFooter>
          <Button label="Open settings" icon="settings" onPress={openSettings} />
          <Button label="Import another way" variant="secondary" onPress={onClose} />
        </ScreenFooter>
      }
    >
      <EmptyState
        pose="confused"
        title="Camera access is off."
        message="Dogear uses the camera only to scan your pages. Photos, PDFs and pasted text work without it."
      />
    </Screen>
  );
}
