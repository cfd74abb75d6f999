import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';

const ICONS = { Back: 'arrow-left', Close: 'x' } as const;

export function HeaderBackButton({ label }: { label: keyof typeof ICONS }): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ICONS[label]}
      accessibilityLabel={label}
      className="mx-1"
      onPress={navigation.goBack}
    />
  );
}
