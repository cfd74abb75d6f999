import { sumBy } from 'es-toolkit';

import { countCharacters } from '@/features/sources/page-repository';
import { listSources, type SourceSummary } from '@/features/sources/source-repository';
import { formatCount } from '@/lib/format';
import type { SqlReader } from '@/types/database';

/** The sources of one import. */
export type SourceBatch = { sources: SourceSummary[]; characterCount: number };

export async function loadSourceBatch(
  reader: SqlReader,
  sourceIds: readonly string[],
): Promise<SourceBatch> {
  return {
    sources: await listSources(reader, sourceIds),
    characterCount: await countCharacters(reader, sourceIds),
  };
}

/** Returns "6 pages · 4,218 characters". */
export function formatBatchSize({ sources, characterCount }: SourceBatch): string {
  const pageCount = sumBy(sources, (source) => source.pageCount);
  return `${formatCount(pageCount, 'page')} · ${formatCount(characterCount, 'character')}`;
}
