import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/use-window-layout';
import { SourceKindTile } from '@/features/sources/components/SourceKindTile';
import type { SourceKind } from '@/types/source';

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
  const hasTwoColumns = !useWindowLayout().isNarrow;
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
