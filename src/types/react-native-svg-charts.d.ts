/** The part of react-native-svg-charts that the app uses. The package ships no types. */
declare module 'react-native-svg-charts' {
  import type { PropsWithChildren, ReactNode } from 'react';
  import type { ViewStyle } from 'react-native';
  import type { PathProps } from 'react-native-svg';

  /** A chart adds these props to each of its children. The scales map values to coordinates. */
  export type DecoratorProps = {
    x?: (value: number) => number;
    y?: (value: number) => number;
    width?: number;
    /** The width of one bar. */
    bandwidth?: number;
    /** Set by the caller to draw the child before the data. */
    belowChart?: boolean;
  };

  type ChartProps<Item> = PropsWithChildren<{
    style: ViewStyle;
    contentInset: { top?: number; right?: number; bottom?: number; left?: number };
    yAccessor: (entry: { item: Item }) => number;
    yMin: number;
    yMax: number;
    svg?: PathProps;
  }>;

  export function LineChart<Item>(
    props: ChartProps<Item> & {
      data: readonly { data: readonly Item[]; svg: PathProps }[];
      xAccessor: (entry: { item: Item }) => number;
      xMin: number;
      xMax: number;
    },
  ): ReactNode;

  export function BarChart<Item>(
    props: ChartProps<Item> & { data: readonly Item[]; spacingInner: number; spacingOuter: number },
  ): ReactNode;
}
