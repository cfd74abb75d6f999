import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { NameHeading } from '@/components/ui/NameHeading';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PageStrip } from '@/features/sources/components/PageStrip';
import { SourceKindTile } from '@/features/sources/components/SourceKindTile';
import { SOURCE_KIND_LABELS } from '@/features/sources/source-labels';
import { SubjectLabel } from '@/features/subjects/SubjectLabel';
import { formatCount, formatDate, formatDetails, formatNumber } from '@/lib/format';
import { DraftNotice } from '@/screens/sources/components/DraftNotice';
import { SourceActions } from '@/screens/sources/components/SourceActions';
import type { SourceDetail } from '@/screens/sources/load-source-detail';

const KIND_TILE_WIDTH = 56;

/** Everything above the list of a source's questions. */
export function SourceOverview({ detail }: { detail: SourceDetail }): ReactNode {
  const navigation = useNavigation();
  const { source, subject, pages, questions, now } = detail;
  const draftPage = pages.find((page) => page.draftText !== null);
  const details = [
    SOURCE_KIND_LABELS[source.kind],
    formatDate(source.createdAt, now),
    formatCount(source.pageCount, 'page'),
  ];

  function openPage(pageIndex: number): void {
    navigation.navigate('SourceEditor', { sourceId: source.id, pageIndex });
  }

  return (
    <View className="gap-element pb-element">
      <View className="mb-2 flex-row gap-element">
        <SourceKindTile kind={source.kind} size="lg" />
        <View className="flex-1">
          <NameHeading name={source.title} siblingWidth={KIND_TILE_WIDTH} maxVariant="title" />
          <Text color="muted-foreground">{formatDetails(details)}</Text>
          {subject && <SubjectLabel color={subject.color} label={subject.name} />}
        </View>
      </View>
      {draftPage && (
        <DraftNotice sourceId={source.id} onResume={() => openPage(draftPage.pageIndex)} />
      )}
      <SourceActions source={source} />
      <Section title="Pages">
        <PageStrip pages={pages} onSelect={openPage} />
      </Section>
      <Section
        title="Questions"
        trailing={questions.length > 0 && <Chip label={formatNumber(questions.length)} />}
      />
    </View>
  );
}
