import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ThemeView } from '@/theme/ThemeView';
import { sizes } from '@/theme/tokens';
import type { PageViewerProps } from '@/types/page-viewer';

export function PageViewerHeader({ title, onClose }: Omit<PageViewerProps, 'imageUri'>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ height: insets.top + sizes.control }}>
      <ThemeView>
        <View
          className="flex-1 flex-row items-center gap-1 bg-background px-2"
          style={{ paddingTop: insets.top }}
        >
          <IconButton icon="x" accessibilityLabel="Close page" onPress={onClose} />
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </View>
      </ThemeView>
    </View>
  );
}
