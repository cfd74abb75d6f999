import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { ListCardSegment } from '@/components/ui/Card';
import { ScreenList } from '@/components/ui/ScreenList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { LibraryQuestion } from '@/features/library/library-repository';
import { QuestionRow } from '@/features/questions/QuestionRow';
import { SourceRow } from '@/features/sources/components/SourceRow';
import type { SourceSummary } from '@/features/sources/source-repository';
import { formatNumber } from '@/lib/format';
import { FilterBar } from '@/screens/library/components/FilterBar';
import { FreeLibraryCard } from '@/screens/library/components/FreeLibraryCard';
import { NoMatches } from '@/screens/library/components/NoMatches';
import type { LibraryData } from '@/screens/library/load-library';
import type { LibraryView } from '@/screens/library/use-library-view';

type LibraryItem = SourceSummary | LibraryQuestion;

export function LibraryList({ data, view }: { data: LibraryData; view: LibraryView }): ReactNode {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<LibraryItem>>(null);
  const { section, query, result } = view;
  const { sources, questions, findMatches } = result;
  const lockedSourceCount = data.library.sources.filter((source) => source.isLocked).length;

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function renderItem({ item, index }: ListRenderItemInfo<LibraryItem>): ReactElement {
    if ('prompt' in item) {
      return (
        <View className={index > 0 ? 'pt-element' : 'pt-0'}>
          <QuestionRow
            question={item}
            sourceTitle={item.source.title}
            isLocked={item.source.isLocked}
            isInReview={item.isInReview}
            findMatches={findMatches}
          />
        </View>
      );
    }
    return (
      <ListCardSegment index={index} rowCount={sources.length}>
        <SourceRow
          source={item}
          now={data.now}
          findMatches={findMatches}
          onPress={() => navigation.navigate('SourceDetail', { sourceId: item.id })}
        />
      </ListCardSegment>
    );
  }

  return (
    <ScreenList<LibraryItem>
      ref={listRef}
      data={result[section]}
      keyExtractor={(item) => item.id}
      getItemType={() => section}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View className="gap-1.5 pb-1.5">
          <SegmentedControl
            accessibilityLabel="Show"
            segments={[
              { value: 'sources', label: `Sources · ${formatNumber(sources.length)}` },
              { value: 'questions', label: `Questions · ${formatNumber(questions.length)}` },
            ]}
            value={section}
            onChange={view.setSection}
          />
          <FilterBar data={data} view={view} />
        </View>
      }
      ListEmptyComponent={
        <View className="py-element">
          <NoMatches view={view} />
        </View>
      }
      ListFooterComponent={
        data.isPro || result[section].length === 0 ? null : (
          <FreeLibraryCard lockedSourceCount={lockedSourceCount} />
        )
      }
    />
  );
}
