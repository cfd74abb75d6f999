import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Mascot, type MascotPose } from '@/components/ui/Mascot';
import { NotePaper } from '@/components/ui/NotePaper';
import { Text, TextSpan } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/use-window-layout';
import { SourceKindTile } from '@/features/sources/components/SourceKindTile';
import { SOURCE_KIND_LABELS } from '@/features/sources/source-labels';

const SOURCE_KINDS = ['scan', 'photo', 'pdf', 'paste'] as const;

const REVIEW_STEPS = [
  { label: 'Missed', icon: 'x', tone: 'danger', delay: 'back in 10 minutes' },
  { label: 'Got it', icon: 'check', tone: 'success', delay: 'tomorrow' },
  { label: 'Got it', icon: 'check', tone: 'success', delay: 'in 3 days' },
] as const;

export function ImportIllustration(): ReactNode {
  return (
    <Illustration pose="reading">
      <Card className="flex-row justify-between">
        {SOURCE_KINDS.map((kind) => (
          <View key={kind} className="items-center gap-1.5 pb-7 pt-2">
            <SourceKindTile kind={kind} size="lg" />
            <Text variant="captionStrong" color="muted-foreground">
              {kind === 'paste' ? 'Text' : SOURCE_KIND_LABELS[kind]}
            </Text>
          </View>
        ))}
      </Card>
      <View className="h-7" />
    </Illustration>
  );
}

export function SourceIllustration(): ReactNode {
  return (
    <Illustration pose="searching">
      <NotePaper>
        <Text variant="passage">
          Cells need energy to work.{' '}
          <TextSpan emphasis="highlight">Mitochondria make most of the cell’s ATP.</TextSpan> They
          have two membranes.
        </Text>
      </NotePaper>
    </Illustration>
  );
}

export function ReviewIllustration(): ReactNode {
  return (
    <Illustration pose="celebrating">
      <Card>
        {REVIEW_STEPS.map(({ delay, ...chipProps }) => (
          <View key={delay} className="flex-row items-center gap-element py-2.5">
            <Chip {...chipProps} />
            <Text variant="bodyStrong">{delay}</Text>
          </View>
        ))}
      </Card>
    </Illustration>
  );
}

/** On a short screen or with large text, only the mascot shows, to leave room for the message. */
function Illustration({ pose, children }: PropsWithChildren<{ pose: MascotPose }>): ReactNode {
  const { height } = useWindowDimensions();
  const { isShort } = useWindowLayout();
  if (isShort) return <Mascot pose={pose} size={height / 4} />;

  return (
    <View aria-hidden className="h-80 w-full max-w-80 justify-end">
      <View className="mx-2 -rotate-3">{children}</View>
      <View className="-mt-20 items-end">
        <Mascot pose={pose} size={160} />
      </View>
    </View>
  );
}
