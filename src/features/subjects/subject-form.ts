import { z } from 'zod';

import { singleLineSchema } from '@/lib/single-line-schema';

export const MAX_SUBJECT_NAME_LENGTH = 60;

export const subjectFormSchema = z.object({
  name: singleLineSchema
    .min(1, 'Give your subject a name.')
    .max(MAX_SUBJECT_NAME_LENGTH, `Use ${MAX_SUBJECT_NAME_LENGTH} characters or fewer.`),
  color: z.string(),
});

export type SubjectForm = z.infer<typeof subjectFormSchema>;

/** Two names are the same subject if their keys are equal. SQLite folds only ASCII case. */
export function getSubjectNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

export class DuplicateSubjectNameError extends Error {
  override name = 'DuplicateSubjectNameError';

  constructor(subjectId: string) {
    super(`name is already used by subject ${subjectId}`);
  }
}
