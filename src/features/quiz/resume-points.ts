import { uniqBy } from 'es-toolkit';

import { getSessionProgress, type SessionProgress } from '@/features/quiz/session-progress';
import {
  findLatestQuickSession,
  listSessionsWithUnseenResults,
  listUnfinishedSessions,
} from '@/features/quiz/session-repository';
import { listSources, listUnsavedSources } from '@/features/sources/source-repository';
import type { SqlReader } from '@/types/database';
import type { QuizSession } from '@/types/quiz';

/** Work that a restart interrupted. `id` is the id of the session or source to reopen. */
export type ResumePoint = { id: string; sourceTitle: string } & (
  | { kind: 'unfinishedQuiz'; session: QuizSession; progress: SessionProgress }
  | { kind: 'unseenResults'; session: QuizSession }
  | { kind: 'unsavedResults' }
  | { kind: 'unsavedSource' }
);

export async function listResumePoints(reader: SqlReader): Promise<ResumePoint[]> {
  const resumePoints: ResumePoint[] = [];

  for (const session of await listUnfinishedSessions(reader)) {
    const [source] = await listSources(reader, session.sourceIds);
    if (source === undefined) continue;
    const progress = await getSessionProgress(reader, session);
    resumePoints.push({
      kind: 'unfinishedQuiz',
      id: session.id,
      sourceTitle: source.title,
      session,
      progress,
    });
  }

  for (const session of await listSessionsWithUnseenResults(reader)) {
    const [source] = await listSources(reader, session.sourceIds);
    if (source === undefined) continue;
    resumePoints.push({
      kind: 'unseenResults',
      id: session.id,
      sourceTitle: source.title,
      session,
    });
  }

  for (const source of await listUnsavedSources(reader)) {
    const session = await findLatestQuickSession(reader, source.id);
    resumePoints.push(
      session === null
        ? { kind: 'unsavedSource', id: source.id, sourceTitle: source.title }
        : { kind: 'unsavedResults', id: session.id, sourceTitle: source.title },
    );
  }

  // A session is listed once, as unfinished if it is, however many unsaved sources it has.
  return uniqBy(resumePoints, (resumePoint) => resumePoint.id);
}
