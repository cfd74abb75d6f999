import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useScreenQuery } from '@/lib/use-screen-query';
import { LibraryList } from '@/screens/library/components/LibraryList';
import { SearchField } from '@/screens/library/components/SearchField';
import { type LibraryData, loadLibrary } from '@/screens/library/load-library';
import { useLibraryView } from '@/screens/library/use-library-view';

export function LibraryScreen(): ReactNode {
  const navigation = useNavigation();
  // Comparing every row with the previous result costs more than rendering the few visible ones.
  const query = useScreenQuery(['library'], loadLibrary, { structuralSharing: false });
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.library.sources.length > 0) return <LibraryBrowser data={query.data} />;

  return (
    <Screen>
      <EmptyState
        pose="searching"
        title="Your library is empty."
        message="Notes you save and their questions are kept here, ready to search and edit."
      >
        <Button
          label="Import notes"
          icon="plus"
          onPress={() => navigation.navigate('Import', { subjectId: null })}
        />
      </EmptyState>
    </Screen>
  );
}

function LibraryBrowser({ data }: { data: LibraryData }): ReactNode {
  const view = useLibraryView(data);
  return (
    <Screen isScrollable={false}>
      <SearchField onSearch={view.setQuery} />
      <LibraryList data={data} view={view} />
    </Screen>
  );
}
