import { chunk, isEqual, uniqBy } from 'es-toolkit';

import { listCandidateQuestions } from '@/features/generation/rule-based-generator';
import { createQuestion } from '@/features/questions/create-question';
import { insertQuestion } from '@/features/questions/question-repository';
import { listPages } from '@/features/sources/page-repository';
import { runMergeTransaction, type SyncContext } from '@/features/sync/merge/merge-transaction';
import { reconcileReviewItems } from '@/features/sync/merge/reconcile-review-items';
import {
  attachAttempts,
  findSourceIdToScan,
  listAttachableHashes,
  listMissingHashes,
  upsertSourceScan,
} from '@/features/sync/merge/unmatched-repository';
import { assertNotCancelled } from '@/lib/cancellation';
import type { Question } from '@/types/question';
import type { Crypto } from '@/types/services';
import type { SourcePage } from '@/types/source';

/** Screens wait for the database during a transaction, so a large merge takes several. */
const HASHES_PER_TRANSACTION = 50;

/**
 * Attaches pulled attempts to the questions with their hashes, and creates those of the questions
 * that the saved sources can yield. `signal` stops the scanning of sources, which is the slow part.
 */
export async function matchProgress(context: SyncContext, signal: AbortSignal): Promise<void> {
  while (true) {
    await attachProgress(context);
    const sourceId = await findSourceIdToScan(context.database);
    if (sourceId === null) return;
    await createMissingQuestions(context, sourceId, signal);
  }
}

async function attachProgress(context: SyncContext): Promise<void> {
  const attachableHashes = await listAttachableHashes(context.database);
  for (const hashes of chunk(attachableHashes, HASHES_PER_TRANSACTION)) {
    await runMergeTransaction(context, async (transaction) => {
      await attachAttempts(transaction, hashes);
      await reconcileReviewItems(transaction, context.crypto, hashes);
    });
  }
}

async function createMissingQuestions(
  context: SyncContext,
  sourceId: string,
  signal: AbortSignal,
): Promise<void> {
  assertNotCancelled(signal);
  const pages = await listPages(context.database, sourceId);
  const candidates = await createCandidates(context.crypto, pages, signal);
  const hashes = candidates.map(({ hash }) => hash);

  await runMergeTransaction(context, async (transaction) => {
    assertNotCancelled(signal);
    const hasSourceChanged = !isEqual(pages, await listPages(transaction, sourceId));
    if (hasSourceChanged) return;

    await upsertSourceScan(transaction, sourceId, hashes);
    const missingHashes = new Set(await listMissingHashes(transaction, hashes));
    for (const question of candidates) {
      if (missingHashes.has(question.hash)) await insertQuestion(transaction, question);
    }
  });
}

async function createCandidates(
  crypto: Crypto,
  pages: readonly SourcePage[],
  signal: AbortSignal,
): Promise<Question[]> {
  const questions: Question[] = [];
  for (const draft of await listCandidateQuestions(pages, signal)) {
    assertNotCancelled(signal);
    questions.push(await createQuestion(crypto, draft, pages));
  }
  return uniqBy(questions, ({ hash }) => hash);
}
