import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

const VARIANT_CLASSES = { checkbox: 'rounded-chip', radio: 'rounded-full' };

type CheckIndicatorProps = { variant: keyof typeof VARIANT_CLASSES; isChecked: boolean };

/** Shows the state of a checkbox or a radio button. The control around it handles the press. */
export function CheckIndicator({ variant, isChecked }: CheckIndicatorProps): ReactNode {
  return (
    <View
      className={clsx(
        'h-7 w-7 items-center justify-center border-2',
        VARIANT_CLASSES[variant],
        isChecked ? 'border-primary bg-primary' : 'border-muted-foreground',
      )}
    >
      {isChecked && <Icon name="check" size="sm" color="primary-foreground" />}
    </View>
  );
}
