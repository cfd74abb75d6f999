import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useLimitedWrite } from '@/features/billing/use-limited-write';
import { saveQuickQuizToNewSubject } from '@/features/review/save-to-study-loop';
import { saveSubject } from '@/features/subjects/subject-actions';
import {
  DuplicateSubjectNameError,
  type SubjectForm,
  subjectFormSchema,
} from '@/features/subjects/subject-form';
import { showWriteError } from '@/lib/use-write';
import type { StackParamList } from '@/navigation/types';

type SubjectFormOptions = StackParamList['SubjectEditor'] & {
  defaultValues: SubjectForm;
  onSaved: (subjectId: string) => void;
};

type SubjectFormController = {
  form: UseFormReturn<SubjectForm>;
  submitForm: () => void;
  isSaving: boolean;
};

export function useSubjectForm({
  subjectId,
  sourceIds,
  defaultValues,
  onSaved,
}: SubjectFormOptions): SubjectFormController {
  const form = useForm({ defaultValues, resolver: zodResolver(subjectFormSchema) });

  const save = useLimitedWrite(
    (services, values: SubjectForm) =>
      sourceIds
        ? saveQuickQuizToNewSubject(services, { sourceIds, ...values })
        : saveSubject(services, { id: subjectId, ...values }),
    {
      onSuccess: onSaved,
      onError: (error) => {
        if (error instanceof DuplicateSubjectNameError) {
          form.setError('name', { message: 'You already have a subject with this name.' });
        } else {
          showWriteError(error);
        }
      },
    },
  );

  return {
    form,
    submitForm: form.handleSubmit((values) => save.mutate(values)),
    isSaving: save.isPending,
  };
}
