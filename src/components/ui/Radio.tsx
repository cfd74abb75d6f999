import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

/** The indicator of a control with the role `radio`, which handles the press. */
export function Radio({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'h-7 w-7 items-center justify-center rounded-full border-2',
        isChecked ? 'border-primary bg-primary' : 'border-muted-foreground',
      )}
    >
      {isChecked && <Icon name="check" size="sm" color="primary-foreground" />}
    </View>
  );
}
