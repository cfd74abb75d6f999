import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SourceKindTile } from '@/features/sources/SourceKindTile';
import type { SourceKind } from '@/types/source';

const MIN_TWO_COLUMN_WIDTH = 340;

type ImportChoiceCardProps = {
  kind: SourceKind;
  title: string;
  subtitle: string;
  onPress: () => void;
};

/** Half a row of a wrapping grid, or a whole row on a narrow screen or with large text. */
export function ImportChoiceCard({
  kind,
  title,
  subtitle,
  onPress,
}: ImportChoiceCardProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return (
    <Pressable
      aria-label={title}
      accessibilityHint={subtitle}
      className={hasTwoColumns ? 'grow basis-2/5' : 'w-full'}
      onPress={onPress}
    >
      <Card
        className={
          hasTwoColumns
            ? 'min-h-40 grow justify-between gap-2'
            : 'flex-row items-center gap-element'
        }
      >
        <SourceKindTile kind={kind} size={hasTwoColumns ? 'lg' : 'md'} />
        <View className="-mr-2 shrink">
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="muted-foreground">
            {subtitle}
          </Text>
        </View>
      </Card>
    </Pressable>
  );
}
