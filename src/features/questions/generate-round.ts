import { compact, differenceBy, zip } from 'es-toolkit';

import { assertUnlocked } from '@/features/billing/tier-checks';
import { createQuestion } from '@/features/questions/create-question';
import { insertQuestion, listSourceQuestions } from '@/features/questions/question-repository';
import { createSession } from '@/features/quiz/start-session';
import { listPages } from '@/features/sources/page-repository';
import { getSource } from '@/features/sources/source-repository';
import { assertNotCancelled } from '@/lib/cancellation';
import { deriveSeed } from '@/lib/random';
import type { GenerationProgress, GenerationRequest } from '@/types/generation';
import type { Question } from '@/types/question';
import type { Services, StorageServices } from '@/types/services';

type GenerationServices = StorageServices & Pick<Services, 'questionGenerator'>;

export type RoundRequest = Pick<GenerationRequest, 'count' | 'types' | 'signal' | 'onProgress'> & {
  sourceIds: string[];
};

/**
 * Generates up to `count` new questions for each source, stores them all or none, and starts a
 * round of `count` of them. Returns the session's id, or null if no new question resulted.
 */
export async function generateRound(
  services: GenerationServices,
  { sourceIds, onProgress, ...request }: RoundRequest,
): Promise<string | null> {
  const questionsBySource: Question[][] = [];

  function reportProgress({ fraction, readyCount }: GenerationProgress): void {
    onProgress({
      fraction: (questionsBySource.length + fraction) / sourceIds.length,
      readyCount: questionsBySource.flat().length + readyCount,
    });
  }

  for (const sourceId of sourceIds) {
    questionsBySource.push(
      await generateSourceQuestions(services, sourceId, { ...request, onProgress: reportProgress }),
    );
  }

  const interleavedQuestions = compact(zip(...questionsBySource).flat());
  if (interleavedQuestions.length === 0) return null;

  return services.database.runTransaction(async (transaction) => {
    for (const question of interleavedQuestions) await insertQuestion(transaction, question);
    const questionIds = interleavedQuestions.slice(0, request.count).map((question) => question.id);
    const sessionId = await createSession(transaction, services, { questionIds, sourceIds });
    assertNotCancelled(request.signal);
    return sessionId;
  });
}

async function generateSourceQuestions(
  { database, crypto, questionGenerator }: GenerationServices,
  sourceId: string,
  request: Omit<RoundRequest, 'sourceIds'>,
): Promise<Question[]> {
  assertUnlocked(await getSource(database, sourceId));
  const pages = await listPages(database, sourceId);
  const existingQuestions = await listSourceQuestions(database, sourceId);
  const drafts = await questionGenerator.generateQuestions({
    ...request,
    pages,
    existingQuestions,
    seed: deriveSeed(sourceId),
  });
  const questions = await Promise.all(drafts.map((draft) => createQuestion(crypto, draft, pages)));
  // A question keeps its hash when an edit moves its span, so a new draft can repeat that hash.
  return differenceBy(questions, existingQuestions, (question) => question.hash);
}
