import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { useImageUri } from '@/features/sources/use-image-uri';
import { useServices } from '@/lib/use-services';
import type { SourcePage } from '@/types/source';

type ViewPageButtonProps = { page: SourcePage; variant: 'pill' | 'icon' };

/** Opens the original image of `page`. It renders nothing for a page without one. */
export function ViewPageButton({ page, variant }: ViewPageButtonProps): ReactNode {
  const { PageViewer } = useServices();
  const imageUri = useImageUri(page.imageUri);
  const [isOpen, setIsOpen] = useState(false);
  if (page.imageUri === null) return null;

  const buttonProps = { icon: 'maximize-2', onPress: () => setIsOpen(true) } as const;
  return (
    <>
      {variant === 'pill' ? (
        <PillButton label="View page" tone="info" {...buttonProps} />
      ) : (
        <IconButton accessibilityLabel="View page" variant="muted" {...buttonProps} />
      )}
      {isOpen && imageUri !== undefined && (
        <PageViewer
          imageUri={imageUri}
          title={`Page ${page.pageIndex + 1}`}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
