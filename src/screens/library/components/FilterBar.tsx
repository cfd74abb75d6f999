import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { QUESTION_TYPE_LABELS, QUESTION_TYPES } from '@/features/questions/question-format';
import { SOURCE_KIND_LABELS } from '@/features/sources/source-labels';
import { SubjectBadge } from '@/features/subjects/SubjectBadge';
import { FilterChip } from '@/screens/library/components/FilterChip';
import { FilterMenu } from '@/screens/library/components/FilterMenu';
import type { LibraryData } from '@/screens/library/load-library';
import type { LibraryView } from '@/screens/library/use-library-view';

const STATUS_FILTERS = [
  { status: 'inReview', label: 'In review' },
  { status: 'flagged', label: 'Reported' },
] as const;

export function FilterBar({ data, view }: { data: LibraryData; view: LibraryView }): ReactNode {
  const { section, filters, updateFilters } = view;
  const sourceKinds = uniq(data.library.sources.map((source) => source.kind));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-screen"
      contentContainerClassName="gap-1.5 px-screen"
    >
      <FilterMenu
        title="Subject"
        allLabel="All subjects"
        options={data.subjects.map((subject) => ({
          value: subject.id,
          label: subject.name,
          leading: <SubjectBadge subject={subject} width={28} />,
        }))}
        value={filters.subjectId}
        onChange={(subjectId) => updateFilters({ subjectId })}
      />
      {section === 'sources' ? (
        <FilterMenu
          title="Type"
          allLabel="All types"
          options={sourceKinds.map((kind) => ({ value: kind, label: SOURCE_KIND_LABELS[kind] }))}
          value={filters.kind}
          onChange={(kind) => updateFilters({ kind })}
        />
      ) : (
        <>
          <FilterMenu
            title="Type"
            allLabel="All types"
            options={QUESTION_TYPES.map((type) => ({
              value: type,
              label: QUESTION_TYPE_LABELS[type],
            }))}
            value={filters.type}
            onChange={(type) => updateFilters({ type })}
          />
          {STATUS_FILTERS.map(({ status, label }) => (
            <FilterChip
              key={status}
              role="checkbox"
              label={label}
              isActive={filters.status === status}
              onPress={() => updateFilters({ status: filters.status === status ? null : status })}
            />
          ))}
        </>
      )}
    </ScrollView>
  );
}
