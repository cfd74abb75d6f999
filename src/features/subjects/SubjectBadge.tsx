import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/use-theme';
import type { Subject } from '@/types/subject';

type SubjectBadgeProps = { subject: Pick<Subject, 'name' | 'color'>; width?: number };

/** A page with a folded corner, in the subject's colour and with its initial. */
export function SubjectBadge({ subject, width = 48 }: SubjectBadgeProps): ReactNode {
  const { colors } = useTheme();
  const height = (width * 56) / 48;
  const [initial] = subject.name.trim().toUpperCase();

  return (
    <View aria-hidden className="items-center justify-center" style={{ width, height }}>
      <View className="absolute inset-0">
        <Svg width={width} height={height} viewBox="0 0 48 56">
          <Path
            d="M12 0H33L48 15V44A12 12 0 0 1 36 56H12A12 12 0 0 1 0 44V12A12 12 0 0 1 12 0Z"
            fill={subject.color}
          />
          <Path d="M33 0L48 15H38A5 5 0 0 1 33 10Z" fill={colors.white} opacity={0.45} />
        </Svg>
      </View>
      <Text
        variant="title"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: width * 0.46, lineHeight: width * 0.7, marginTop: width * 0.12 }}
      >
        {initial}
      </Text>
    </View>
  );
}
