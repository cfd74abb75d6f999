import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/lib/format';
import { durationsMs } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZES = {
  sm: { diameter: 80, strokeWidth: 7, textVariant: 'heading' },
  md: { diameter: 100, strokeWidth: 8, textVariant: 'title' },
  lg: { diameter: 126, strokeWidth: 12, textVariant: 'display' },
} as const;

type ProgressRingProps = {
  /** From 0 to 1. */
  fraction: number;
  /** What the percentage measures, such as "mastery". */
  caption: string;
  color: string;
  size?: keyof typeof SIZES;
};

export function ProgressRing({
  fraction,
  caption,
  color,
  size = 'md',
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth, fill: 'none' };

  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: durationsMs.base }));
  }, [animatedFraction, fraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatPercent(fraction)} ${caption}`}
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      <View className="absolute inset-0 -rotate-90">
        <Svg width={diameter} height={diameter}>
          <Circle {...circleProps} stroke={colors.border} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Text variant={textVariant} allowFontScaling={false}>
        {formatPercent(fraction)}
      </Text>
      <Text variant="micro" color="muted-foreground" allowFontScaling={false} className="-mt-1">
        {caption}
      </Text>
    </View>
  );
}

export function getRingDiameter(size: keyof typeof SIZES): number {
  return SIZES[size].diameter;
}
