import type { ReactNode } from 'react';
import { Image, Modal, View } from 'react-native';

import { PageViewerHeader } from '@/features/sources/components/PageViewerHeader';
import { useTheme } from '@/theme/use-theme';
import type { PageViewerProps } from '@/types/page-viewer';

/** Stands in for `ZoomablePageViewer`, whose library does not bundle for the browser. */
export function ModalPageViewer({ imageUri, title, onClose }: PageViewerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Modal aria-label={title} animationType="fade" onRequestClose={onClose}>
      <View style={{ flex: 1, backgroundColor: colors.background }}>
        <PageViewerHeader title={title} onClose={onClose} />
        <Image
          aria-label={title}
          source={{ uri: imageUri }}
          resizeMode="contain"
          style={{ flex: 1 }}
        />
      </View>
    </Modal>
  );
}
