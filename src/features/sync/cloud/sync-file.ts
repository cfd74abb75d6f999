import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { subjectFormSchema } from '@/features/subjects/subject-form';
import type { ChangeBatch, SyncChange, SyncFileErrorCode } from '@/types/sync';

const FORMAT_VERSION = 1;
const FILE_NAME_PATTERN = /^progress\.([\w-]+)\.(\d+)\.json$/;

const idSchema = z.string().min(1);
const timeSchema = z.int().nonnegative().max(Date.UTC(9999, 0));
const revisionSchema = z.int().nonnegative();

const changeSchema: z.ZodType<SyncChange> = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('subject'),
    id: idSchema,
    ...subjectFormSchema.shape,
    createdAt: timeSchema,
    updatedAt: timeSchema,
    revision: revisionSchema,
  }),
  z.object({
    type: z.literal('attempt'),
    id: idSchema,
    questionHash: z.hash('sha256'),
    subjectId: idSchema,
    correct: z.boolean(),
    answeredAt: timeSchema,
    durationMs: z.number(),
    revision: revisionSchema,
  }),
  z.object({
    type: z.literal('tombstone'),
    target: z.enum(['subject', 'attempt', 'miss']),
    id: idSchema,
  }),
]);

const fileSchema = z.object({ version: z.literal(FORMAT_VERSION), changes: z.array(changeSchema) });
const newerFileSchema = z.object({ version: z.int().gt(FORMAT_VERSION) });

export type SyncFile = { name: string; batchId: string; changeCount: number };

type ParsedContent = { changes: SyncChange[] } | { errorCode: SyncFileErrorCode };

/** The name holds the change count, so that a directory listing alone shows what is new. */
export function formatFileName({ id, changes }: ChangeBatch): string {
  return `progress.${id}.${changes.length}.json`;
}

/** Returns null for a name that is not a sync file's. */
export function parseFileName(name: string): SyncFile | null {
  const [, batchId, changeCount] = FILE_NAME_PATTERN.exec(name) ?? [];
  return batchId === undefined ? null : { name, batchId, changeCount: Number(changeCount) };
}

/** Returns ASCII, because the Drive client sends the character count as `Content-Length`. */
export function formatFileContent(changes: readonly SyncChange[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, changes }).replace(
    /[\u0080-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function parseFileContent(content: string): ParsedContent {
  const [, json] = attempt((): unknown => JSON.parse(content));
  const file = fileSchema.safeParse(json);
  if (file.success) return { changes: file.data.changes };
  return {
    errorCode: newerFileSchema.safeParse(json).success ? 'NEWER_VERSION' : 'UNREADABLE_FILE',
  };
}
