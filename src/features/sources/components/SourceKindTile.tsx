import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/components/ui/tones';
import type { SourceKind } from '@/types/source';

const TILES: Record<SourceKind, { icon: IconName; tone: Tone }> = {
  photo: { icon: 'image', tone: 'info' },
  screenshot: { icon: 'image', tone: 'info' },
  scan: { icon: 'camera', tone: 'primary' },
  pdf: { icon: 'file-text', tone: 'danger' },
  paste: { icon: 'clipboard', tone: 'success' },
};

export function SourceKindTile({
  kind,
  size,
}: {
  kind: SourceKind;
  size?: 'md' | 'lg';
}): ReactNode {
  return <IconTile {...TILES[kind]} size={size} />;
}
