import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressView } from '@/components/ui/ProgressView';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { QUESTION_TYPES } from '@/features/questions/question-format';
import { SourceKindTile } from '@/features/sources/components/SourceKindTile';
import type { SourceSummary } from '@/features/sources/source-repository';
import { useScreenQuery } from '@/lib/use-screen-query';
import type { StackScreenProps } from '@/navigation/types';
import { QuestionTypeList } from '@/screens/import/components/QuestionTypeList';
import { formatBatchSize, loadSourceBatch } from '@/screens/import/load-source-batch';
import { useGeneration } from '@/screens/import/use-generation';
import type { QuestionType } from '@/types/question';

const MIN_QUESTION_COUNT = 5;
const DEFAULT_QUESTION_COUNT = 10;
const MAX_QUESTION_COUNT = 30;

const COUNT_SEGMENTS = [MIN_QUESTION_COUNT, DEFAULT_QUESTION_COUNT, 20, MAX_QUESTION_COUNT].map(
  (value) => ({ value, label: String(value) }),
);

export function GenerationSettingsScreen({
  route,
}: StackScreenProps<'GenerationSettings'>): ReactNode {
  const { sourceIds } = route.params;
  const [count, setCount] = useState(DEFAULT_QUESTION_COUNT);
  const [types, setTypes] = useState<readonly QuestionType[]>(QUESTION_TYPES);
  const generation = useGeneration({ sourceIds, count, types });
  const query = useScreenQuery(['generationSettings', sourceIds], ({ database }) =>
    loadSourceBatch(database, sourceIds),
  );
  const firstSource = query.data?.sources[0];
  if (!query.data || !firstSource) return <QueryFallback query={query} />;

  if (generation.progress) {
    return (
      <ProgressView
        title="Reading your notes"
        message={`${generation.progress.readyCount} of ${count * sourceIds.length} questions ready`}
        fraction={generation.progress.fraction}
        onCancel={generation.cancelGeneration}
      />
    );
  }

  const { sources } = query.data;
  const isBatch = sources.length > 1;
  const hasTypes = types.length > 0;
  return (
    <Screen
      footer={
        <ScreenFooter>
          {!hasTypes && <Callout isAnnounced message="Choose at least one question type." />}
          {hasTypes && generation.isResultEmpty && (
            <Callout
              isAnnounced
              tone="primary"
              icon="alert-triangle"
              message={getEmptyResultAdvice(sources, types)}
            />
          )}
          <Button label="Start quiz" isDisabled={!hasTypes} onPress={generation.startGeneration} />
        </ScreenFooter>
      }
    >
      <ListCard>
        <ListRow
          leading={<SourceKindTile kind={firstSource.kind} />}
          title={
            isBatch ? `${firstSource.title} and ${sources.length - 1} more` : firstSource.title
          }
          subtitle={formatBatchSize(query.data)}
        />
      </ListCard>
      <Section title="How many questions?">
        <Card className="gap-element">
          <Stepper
            value={count}
            unit="questions"
            min={MIN_QUESTION_COUNT}
            max={MAX_QUESTION_COUNT}
            onChange={setCount}
          />
          <SegmentedControl
            accessibilityLabel="Number of questions"
            segments={COUNT_SEGMENTS}
            value={count}
            onChange={setCount}
          />
        </Card>
        {isBatch && (
          <Callout
            message={`Each source gets up to ${count} questions. This quiz mixes ${count} of them.`}
          />
        )}
      </Section>
      <Section title="Question types">
        <QuestionTypeList types={types} onChange={setTypes} />
      </Section>
    </Screen>
  );
}

function getEmptyResultAdvice(
  sources: readonly SourceSummary[],
  types: readonly QuestionType[],
): string {
  const hasQuestions = sources.some((source) => source.questionCount > 0);
  const outcome = hasQuestions ? 'No new questions found.' : 'No questions found.';
  return types.length < QUESTION_TYPES.length
    ? `${outcome} Try more question types, or add to the text.`
    : `${outcome} Go back and add facts as full sentences or “term: meaning” lines.`;
}
