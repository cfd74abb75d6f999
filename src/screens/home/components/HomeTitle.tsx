import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';

export function HomeTitle(): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Mascot pose="logo" size={42} />
      <Text role="heading" variant="title" allowFontScaling={false}>
        Dogear
      </Text>
    </View>
  );
}
