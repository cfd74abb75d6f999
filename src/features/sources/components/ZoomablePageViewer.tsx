import { type ReactNode, useCallback } from 'react';
import ImageViewing from 'react-native-image-viewing';
import { useReducedMotion } from 'react-native-reanimated';

import { PageViewerHeader } from '@/features/sources/components/PageViewerHeader';
import { useTheme } from '@/theme/use-theme';
import type { PageViewerProps } from '@/types/page-viewer';

/** Shows a page image full screen, with pinch and double-tap zoom. */
export function ZoomablePageViewer({ imageUri, title, onClose }: PageViewerProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const renderHeader = useCallback(
    () => <PageViewerHeader title={title} onClose={onClose} />,
    [title, onClose],
  );
  return (
    <ImageViewing
      visible
      images={[{ uri: imageUri }]}
      imageIndex={0}
      animationType={isMotionReduced ? 'none' : 'fade'}
      backgroundColor={colors.background}
      HeaderComponent={renderHeader}
      onRequestClose={onClose}
    />
  );
}
