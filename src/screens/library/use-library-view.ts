import { useMemo, useState } from 'react';

import {
  EMPTY_FILTERS,
  filterLibrary,
  type LibraryFilters,
} from '@/features/library/library-filters';
import { createLibrarySearch, type SearchResult } from '@/features/library/library-search';
import type { LibraryData } from '@/screens/library/load-library';

type LibrarySection = 'sources' | 'questions';

export type LibraryView = {
  section: LibrarySection;
  query: string;
  filters: LibraryFilters;
  /** What matches both `query` and `filters`. */
  result: SearchResult;
  setSection: (section: LibrarySection) => void;
  setQuery: (query: string) => void;
  updateFilters: (changes: Partial<LibraryFilters>) => void;
};

export function useLibraryView({ library, subjects }: LibraryData): LibraryView {
  const [section, setSection] = useState<LibrarySection>('sources');
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);

  const searchLibrary = useMemo(() => createLibrarySearch(library), [library]);
  const matches = useMemo(() => searchLibrary(query), [searchLibrary, query]);
  const result = useMemo(
    () => ({ ...matches, ...filterLibrary(matches, filters) }),
    [matches, filters],
  );

  function updateFilters(changes: Partial<LibraryFilters>): void {
    setFilters({ ...filters, ...changes });
  }

  const isSubjectDeleted =
    filters.subjectId !== null && subjects.every(({ id }) => id !== filters.subjectId);
  if (isSubjectDeleted) updateFilters({ subjectId: null });

  return { section, query, filters, result, setSection, setQuery, updateFilters };
}
