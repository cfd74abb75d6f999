import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { showToast, type ToastOptions } from '@/components/ui/show-toast';
import { Text } from '@/components/ui/Text';
import { UnlockButton } from '@/features/billing/UnlockButton';
import { useLimitedWrite } from '@/features/billing/use-limited-write';
import { editQuestion } from '@/features/library/question-actions';
import {
  createQuestionForm,
  createQuestionFormSchema,
  type QuestionForm,
} from '@/features/library/question-form';
import { ExcerptCard } from '@/features/questions/ExcerptCard';
import { QUESTION_TYPE_LABELS } from '@/features/questions/question-format';
import { setQuestionFlag } from '@/features/questions/set-question-flag';
import { useLeaveGuard } from '@/lib/use-leave-guard';
import { useScreenQuery } from '@/lib/use-screen-query';
import { useWrite } from '@/lib/use-write';
import type { StackScreenProps } from '@/navigation/types';
import { AnswerFields } from '@/screens/library/components/AnswerFields';
import { DeleteQuestionButton } from '@/screens/library/components/DeleteQuestionButton';
import { FormTextField } from '@/screens/library/components/FormTextField';
import { ReportedCard } from '@/screens/library/components/ReportedCard';
import { ReviewItemCard } from '@/screens/library/components/ReviewItemCard';
import {
  loadQuestionEditor,
  type QuestionEditorData,
} from '@/screens/library/load-question-editor';

export function QuestionEditorScreen({ route }: StackScreenProps<'QuestionEditor'>): ReactNode {
  const { questionId } = route.params;
  const query = useScreenQuery(['questionEditor', questionId], (services) =>
    loadQuestionEditor(services, questionId),
  );
  if (!query.data) return <QueryFallback query={query} />;
  return <QuestionEditor {...query.data} />;
}

function QuestionEditor({ passage, reviewItem, now }: QuestionEditorData): ReactNode {
  const { question, source } = passage;
  const questionId = question.id;
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: createQuestionForm(question),
    resolver: zodResolver(createQuestionFormSchema(question.type)),
    disabled: source.isLocked,
  });
  const guard = useLeaveGuard(formState.isDirty);

  const restore = useWrite(
    (services) => setQuestionFlag(services, { questionId, flagged: false }),
    { onSuccess: () => showToast('Question restored.') },
  );
  const save = useLimitedWrite(editQuestion, {
    onSuccess: () =>
      question.flagged
        ? closeEditor('Saved. It’s still reported.', {
            action: { label: 'Restore', onPress: restore.mutate },
          })
        : closeEditor('Question saved.'),
  });

  function closeEditor(message: string, toastOptions?: ToastOptions): void {
    guard.navigateUnguarded(navigation.goBack);
    showToast(message, toastOptions);
  }

  function saveForm(form: QuestionForm): void {
    if (formState.isDirty) save.mutate({ questionId, form });
    else navigation.goBack();
  }

  return (
    <Screen
      footer={
        <ScreenFooter>
          {source.isLocked ? (
            <UnlockButton reason="locked" />
          ) : (
            <Button label="Save" isBusy={save.isPending} onPress={handleSubmit(saveForm)} />
          )}
        </ScreenFooter>
      }
    >
      {source.isLocked && (
        <Callout
          tone="primary"
          icon="lock"
          message="This question is locked on Free. You can still read it or delete it."
        />
      )}
      {question.flagged && <ReportedCard onRestore={restore.mutate} />}
      <View className="gap-2">
        <Text variant="caption" color="muted-foreground" numberOfLines={2}>
          {source.title} · Page {question.pageIndex + 1}
        </Text>
        {/* Without the sentences around it, the passage stays in view beside the fields. */}
        <ExcerptCard
          passage={{ ...passage, excerpt: { ...passage.excerpt, before: '', after: '' } }}
        />
      </View>
      <FormTextField
        multiline
        control={control}
        name="prompt"
        label="Question"
        hint={QUESTION_TYPE_LABELS[question.type]}
      />
      <AnswerFields type={question.type} control={control} />
      <View className="mt-element gap-element">
        {reviewItem && !question.flagged && <ReviewItemCard item={reviewItem} now={now} />}
        <DeleteQuestionButton
          questionId={questionId}
          onDeleted={() => closeEditor('Question deleted.')}
        />
      </View>
      <DiscardChangesDialog guard={guard} />
    </Screen>
  );
}
