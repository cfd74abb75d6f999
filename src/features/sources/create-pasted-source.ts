import { deriveTitle } from '@/features/notes/derive-title';
import { splitPastedText } from '@/features/notes/split-pasted-text';
import { insertPages } from '@/features/sources/page-repository';
import { deletePasteDraft } from '@/features/sources/paste-draft';
import { resolveImportSubjectId } from '@/features/sources/resolve-import-subject';
import { insertSource } from '@/features/sources/source-repository';
import type { StorageServices } from '@/types/services';

/** Stores pasted notes as a ready source and returns its id. */
export function createPastedSource(
  { database, clock, crypto }: StorageServices,
  { text, subjectId }: { text: string; subjectId: string | null },
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const sourceId = crypto.createId();
    const pages = splitPastedText(text).map((pageText, pageIndex) => ({
      id: crypto.createId(),
      sourceId,
      pageIndex,
      text: pageText,
      imageUri: null,
      ocrConfidence: 1,
    }));

    await insertSource(transaction, {
      id: sourceId,
      subjectId: await resolveImportSubjectId(transaction, subjectId),
      title: deriveTitle(text),
      kind: 'paste',
      pageCount: pages.length,
      status: 'ready',
      errorCode: null,
      createdAt: clock.getNow(),
    });
    await insertPages(transaction, pages);
    await deletePasteDraft(transaction);
    return sourceId;
  });
}
