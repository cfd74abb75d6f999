import { range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FoldedCornerCard, type FoldedCornerCardProps } from '@/components/ui/FoldedCornerCard';
import { radii, typeScale } from '@/theme/tokens';

const { lineHeight } = typeScale.passage;

type NotePaperProps = FoldedCornerCardProps & {
  /** Pass false if the content scrolls by itself, since the lines would not move with it. */
  isRuled?: boolean;
};

/** Notebook paper for the learner's own text, ruled for the `passage` text variant. */
export function NotePaper({ isRuled = true, children, ...cardProps }: NotePaperProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  // Scaled line heights differ between platforms, so the lines would cut through the text.
  const lineCount = isRuled && fontScale === 1 ? Math.floor((height - radii.card) / lineHeight) : 0;

  return (
    <FoldedCornerCard {...cardProps}>
      <View
        className="pointer-events-none absolute inset-0"
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        {range(lineCount).map((index) => (
          <View key={index} className="border-b border-note-line" style={{ height: lineHeight }} />
        ))}
        <View className="absolute bottom-0 left-7 top-0 w-px bg-note-margin" />
      </View>
      <View className="shrink grow pl-10 pr-card" style={{ paddingVertical: lineHeight }}>
        {children}
      </View>
    </FoldedCornerCard>
  );
}
