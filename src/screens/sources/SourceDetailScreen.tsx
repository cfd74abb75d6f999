import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { QuestionRow } from '@/features/questions/QuestionRow';
import { FailedSourceView } from '@/features/sources/components/FailedSourceView';
import { useScreenQuery } from '@/lib/use-screen-query';
import type { StackScreenProps } from '@/navigation/types';
import { DeleteSourceButton } from '@/screens/sources/components/DeleteSourceButton';
import { SourceOverview } from '@/screens/sources/components/SourceOverview';
import { loadSourceDetail, type SourceDetail } from '@/screens/sources/load-source-detail';

export function SourceDetailScreen({
  navigation,
  route,
}: StackScreenProps<'SourceDetail'>): ReactNode {
  const { sourceId } = route.params;
  const query = useScreenQuery(['sourceDetail', sourceId], (services) =>
    loadSourceDetail(services, sourceId),
  );
  if (!query.data) return <QueryFallback query={query} />;

  const { source } = query.data;
  return (
    <>
      {source.errorCode === null ? (
        <ReadySourceView detail={query.data} />
      ) : (
        <FailedSourceView
          source={source}
          errorCode={source.errorCode}
          onManualEntry={() =>
            navigation.replace('ExtractionReview', { sourceIds: [sourceId], isManualEntry: true })
          }
        />
      )}
      <DeleteSourceButton source={source} />
    </>
  );
}

function ReadySourceView({ detail }: { detail: SourceDetail }): ReactNode {
  return (
    <Screen isScrollable={false}>
      <ScreenList
        data={detail.questions}
        keyExtractor={(question) => question.id}
        ListHeaderComponent={<SourceOverview detail={detail} />}
        ListEmptyComponent={
          <EmptyState
            pose="searching"
            title="No questions yet."
            message="The questions you generate from these pages appear here."
          />
        }
        renderItem={({ item: question }) => (
          <View className="pb-element">
            <QuestionRow question={question} isLocked={detail.source.isLocked} />
          </View>
        )}
      />
    </Screen>
  );
}
