import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';

export function AddSubjectButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="plus"
      variant="round"
      accessibilityLabel="New subject"
      onPress={() => navigation.navigate('SubjectEditor', {})}
    />
  );
}
