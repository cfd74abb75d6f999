import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { HighlightedText, type MatchFinder } from '@/components/ui/HighlightedText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SourceKindTile } from '@/features/sources/components/SourceKindTile';
import { SOURCE_ERROR_TITLES, SOURCE_KIND_LABELS } from '@/features/sources/source-labels';
import type { SourceSummary } from '@/features/sources/source-repository';
import { formatCount, formatDate, formatDetails } from '@/lib/format';

type SourceRowProps = {
  source: SourceSummary;
  now: number;
  findMatches?: MatchFinder;
  onPress: () => void;
};

export function SourceRow({ source, now, findMatches, onPress }: SourceRowProps): ReactNode {
  const details = [
    SOURCE_KIND_LABELS[source.kind],
    formatDate(source.createdAt, now),
    formatCount(source.questionCount, 'question'),
  ];
  return (
    <ListRow
      leading={<SourceKindTile kind={source.kind} />}
      title={<HighlightedText text={source.title} findMatches={findMatches} />}
      subtitle={source.errorCode ? SOURCE_ERROR_TITLES[source.errorCode] : formatDetails(details)}
      subtitleColor={source.errorCode ? 'danger' : 'muted-foreground'}
      trailing={
        source.isLocked ? (
          <Chip icon="lock" label="Locked" />
        ) : (
          <Icon name="chevron-right" color="muted-foreground" />
        )
      }
      onPress={onPress}
    />
  );
}
