import { type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { ListCardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { Section } from '@/components/ui/Section';
import { QuotaChip } from '@/features/billing/QuotaChip';
import { UnlockCard } from '@/features/billing/UnlockCard';
import { SourceRow } from '@/features/sources/components/SourceRow';
import { formatCount } from '@/lib/format';
import { useScreenQuery } from '@/lib/use-screen-query';
import type { StackScreenProps } from '@/navigation/types';
import { SubjectActions } from '@/screens/subjects/components/SubjectActions';
import { SubjectHeading } from '@/screens/subjects/components/SubjectHeading';
import { loadSubjectDetail } from '@/screens/subjects/load-subject-detail';
import { spacing } from '@/theme/tokens';

export function SubjectDetailScreen({
  navigation,
  route,
}: StackScreenProps<'SubjectDetail'>): ReactNode {
  const { subjectId } = route.params;
  const query = useScreenQuery(['subjectDetail', subjectId], (services) =>
    loadSubjectDetail(services, subjectId),
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderButton
          side="right"
          icon="edit-2"
          accessibilityLabel="Edit subject"
          onPress={() => navigation.navigate('SubjectEditor', { subjectId })}
        />
      ),
    });
  }, [navigation, subjectId]);

  if (!query.data) return <QueryFallback query={query} />;

  const { subject, sources, isPro, now } = query.data;
  const lockedSourceCount = sources.filter((source) => source.isLocked).length;
  const overview = (
    <>
      <SubjectHeading subject={subject} />
      <SubjectActions subject={subject} isPro={isPro} />
    </>
  );

  if (sources.length === 0) {
    return (
      <Screen>
        {overview}
        <EmptyState
          pose="greeting"
          title="Add your first notes."
          message="Import a photo, a PDF or some text, and Dogear will write the questions."
        />
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false}>
      <ScreenList
        data={sources}
        keyExtractor={(source) => source.id}
        ListHeaderComponent={
          <View className="gap-element pb-element">
            {overview}
            <Section
              title="Sources"
              trailing={!subject.isLocked && <QuotaChip quota="sources" />}
            />
          </View>
        }
        renderItem={({ item: source, index }) => (
          <ListCardSegment index={index} rowCount={sources.length}>
            <SourceRow
              source={source}
              now={now}
              onPress={() => navigation.navigate('SourceDetail', { sourceId: source.id })}
            />
          </ListCardSegment>
        )}
        ListFooterComponent={
          !subject.isLocked && lockedSourceCount > 0 ? (
            <UnlockCard title={`${formatCount(lockedSourceCount, 'source')} locked on Free`} />
          ) : null
        }
        ListFooterComponentStyle={{ paddingTop: spacing.element }}
      />
    </Screen>
  );
}
