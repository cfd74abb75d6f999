import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { EMPTY_FILTERS } from '@/features/library/library-filters';
import { formatCount } from '@/lib/format';
import type { LibraryView } from '@/screens/library/use-library-view';

const OTHER_SECTIONS = {
  sources: { otherSection: 'questions', otherNoun: 'question' },
  questions: { otherSection: 'sources', otherNoun: 'source' },
} as const;

/** Explains why the current section is empty, and offers the ways to a longer list. */
export function NoMatches({ view }: { view: LibraryView }): ReactNode {
  const { section, query, filters, result } = view;
  const { otherSection, otherNoun } = OTHER_SECTIONS[section];
  const otherCount = result[otherSection].length;
  const hasQuery = query.trim() !== '';
  const hasFilters = Object.values(filters).some((value) => value !== null);

  function getMessage(): string {
    if (hasFilters) return 'Try different filters, or clear them.';
    if (!hasQuery) return 'Open a source to generate some.';
    if (otherCount > 0) return `Your search found ${formatCount(otherCount, otherNoun)} instead.`;
    return 'Try another word, or fewer words.';
  }

  return (
    <EmptyState
      pose="searching"
      title={hasQuery || hasFilters ? `No ${section} match.` : 'No questions yet.'}
      message={getMessage()}
    >
      {otherCount > 0 && (hasQuery || !hasFilters) && (
        <Button
          label={`Show ${formatCount(otherCount, otherNoun)}`}
          onPress={() => view.setSection(otherSection)}
        />
      )}
      {hasFilters && (
        <Button
          label="Clear filters"
          variant="secondary"
          onPress={() => view.updateFilters(EMPTY_FILTERS)}
        />
      )}
    </EmptyState>
  );
}
