import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_EQUAL_COLUMNS_WIDTH = 375;

/**
 * Sets buttons side by side at equal widths. On a narrow screen or with large text, each takes the
 * width of its label instead, and those that do not fit wrap to the next line.
 */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasEqualColumns = width / fontScale >= MIN_EQUAL_COLUMNS_WIDTH;
  return (
    <View className="flex-row flex-wrap gap-element">
      {Children.map(
        children,
        (button) =>
          button && (
            <View className={hasEqualColumns ? 'flex-1' : 'max-w-full grow'}>{button}</View>
          ),
      )}
    </View>
  );
}
