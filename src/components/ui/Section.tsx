import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

type SectionProps = PropsWithChildren<{ title: string; trailing?: ReactNode }>;

export function Section({ title, trailing, children }: SectionProps): ReactNode {
  return (
    <View className="mt-element gap-element">
      <View className="flex-row flex-wrap items-center justify-between gap-x-element">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}
