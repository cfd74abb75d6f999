import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { DeleteSourceDialog } from '@/features/sources/DeleteSourceDialog';
import type { Source } from '@/types/source';

/** Puts its button in the navigator's header, and renders the confirmation in place. */
export function DeleteSourceButton({ source }: { source: Source }): ReactNode {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="trash-2"
          accessibilityLabel="Delete source"
          className="mx-1"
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
