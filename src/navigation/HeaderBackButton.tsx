import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HeaderButton } from '@/components/ui/HeaderButton';

const ICONS = { Back: 'arrow-left', Close: 'x' } as const;

export function HeaderBackButton({ label }: { label: keyof typeof ICONS }): ReactNode {
  const navigation = useNavigation();
  return (
    <HeaderButton
      side="left"
      icon={ICONS[label]}
      accessibilityLabel={label}
      onPress={navigation.goBack}
    />
  );
}
