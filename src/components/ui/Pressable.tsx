import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  View,
} from 'react-native';

type PressableProps = Omit<NativePressableProps, 'children'> & { children: ReactNode };

/** A flat touch target that dims while pressed. */
export function Pressable({ className, ...pressableProps }: PressableProps): ReactNode {
  return (
    <NativePressable
      role="button"
      className={clsx('active:opacity-60', className)}
      {...pressableProps}
    />
  );
}

// An outlined face draws 2 of the 4 points of its lower edge with its own border.
const SURFACES = {
  primary: { face: 'bg-primary', edge: 'bg-primary-border', depth: 4 },
  danger: { face: 'bg-danger', edge: 'bg-danger-border', depth: 4 },
  disabled: { face: 'bg-muted', edge: 'bg-border', depth: 4 },
  plain: { face: 'border-2 border-border bg-card', edge: 'bg-border', depth: 2 },
  selected: { face: 'border-2 border-primary bg-primary-soft', edge: 'bg-primary', depth: 2 },
  correct: { face: 'border-2 border-success bg-success-soft', edge: 'bg-success', depth: 2 },
  incorrect: { face: 'border-2 border-danger bg-danger-soft', edge: 'bg-danger', depth: 2 },
};

export type RaisedSurface = keyof typeof SURFACES;

type RaisedPressableProps = PressableProps & {
  surface: RaisedSurface;
  faceClassName?: string;
  ref?: Ref<View>;
};

/** A touch target with a lower edge that flattens while pressed. */
export function RaisedPressable({
  surface,
  className,
  faceClassName,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactNode {
  const { face, edge, depth } = SURFACES[surface];
  return (
    <NativePressable
      role="button"
      className={clsx('min-h-control rounded-control', className)}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          <View className={clsx('absolute bottom-0 left-0 right-0 top-1 rounded-control', edge)} />
          <View
            className={clsx('grow rounded-control', face, faceClassName)}
            style={{ marginBottom: depth, transform: [{ translateY: pressed ? depth : 0 }] }}
          >
            {children}
          </View>
        </>
      )}
    </NativePressable>
  );
}
