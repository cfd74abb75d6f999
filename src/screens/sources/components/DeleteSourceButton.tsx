import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import { HeaderButton } from '@/components/ui/HeaderButton';
import { DeleteSourceDialog } from '@/features/sources/components/DeleteSourceDialog';
import type { Source } from '@/types/source';

/** Puts its button in the navigator's header, and renders the confirmation in place. */
export function DeleteSourceButton({ source }: { source: Source }): ReactNode {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderButton
          side="right"
          icon="trash-2"
          accessibilityLabel="Delete source"
          onPress={() => setIsConfirming(true)}
        />
      ),
    });
  }, [navigation]);

  return (
    <DeleteSourceDialog
      source={source}
      isVisible={isConfirming}
      onDeleted={navigation.goBack}
      onClose={() => setIsConfirming(false)}
    />
  );
}
