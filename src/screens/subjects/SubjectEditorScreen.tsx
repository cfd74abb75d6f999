import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useWindowLayout } from '@/components/ui/use-window-layout';
import { MAX_SUBJECT_NAME_LENGTH } from '@/features/subjects/subject-form';
import { listSubjects } from '@/features/subjects/subject-repository';
import { SubjectBadge } from '@/features/subjects/SubjectBadge';
import { useLeaveGuard } from '@/lib/use-leave-guard';
import { useScreenQuery } from '@/lib/use-screen-query';
import type { StackScreenProps } from '@/navigation/types';
import { ColorPicker } from '@/screens/subjects/components/ColorPicker';
import { DeleteSubjectButton } from '@/screens/subjects/components/DeleteSubjectButton';
import { useSubjectForm } from '@/screens/subjects/use-subject-form';
import { subjectColors } from '@/theme/tokens';
import type { Subject } from '@/types/subject';

export function SubjectEditorScreen(screenProps: StackScreenProps<'SubjectEditor'>): ReactNode {
  const query = useScreenQuery(['subjectEditor'], ({ database }) => listSubjects(database));
  if (!query.data) return <QueryFallback query={query} />;
  return <SubjectEditor subjects={query.data} {...screenProps} />;
}

type SubjectEditorProps = StackScreenProps<'SubjectEditor'> & { subjects: Subject[] };

function SubjectEditor({ subjects, navigation, route }: SubjectEditorProps): ReactNode {
  const subject = subjects.find(({ id }) => id === route.params.subjectId);
  const { form, submitForm, isSaving } = useSubjectForm({
    ...route.params,
    defaultValues: {
      name: subject?.name ?? '',
      color: subject?.color ?? pickUnusedColor(subjects),
    },
    onSaved: closeEditor,
  });
  const name = useController({ control: form.control, name: 'name' });
  const color = useController({ control: form.control, name: 'color' });
  const { isShort } = useWindowLayout();
  const guard = useLeaveGuard(form.formState.isDirty);

  function closeEditor(subjectId: string): void {
    const isEmptySubject = !subject && !route.params.sourceIds;
    guard.navigateUnguarded(() =>
      isEmptySubject ? navigation.replace('SubjectDetail', { subjectId }) : navigation.goBack(),
    );
  }

  return (
    <Screen
      footer={
        <ScreenFooter>
          <Button label="Save" isBusy={isSaving} onPress={submitForm} />
          {subject && (
            <DeleteSubjectButton
              subject={subject}
              onDeleted={() => guard.navigateUnguarded(navigation.popToTop)}
            />
          )}
        </ScreenFooter>
      }
    >
      {!isShort && (
        <View className="items-center py-element">
          <SubjectBadge subject={{ name: name.field.value, color: color.field.value }} width={96} />
        </View>
      )}
      <TextField
        label="Name"
        placeholder="A course or an exam"
        hint={`${name.field.value.length} / ${MAX_SUBJECT_NAME_LENGTH}`}
        error={name.fieldState.error?.message}
        value={name.field.value}
        autoFocus={!subject}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={name.field.onChange}
      />
      <Text variant="label" className="mt-element">
        Colour
      </Text>
      <ColorPicker value={color.field.value} onChange={color.field.onChange} />
      <DiscardChangesDialog guard={guard} />
    </Screen>
  );
}

function pickUnusedColor(subjects: readonly Subject[]): string {
  const usedColors = new Set(subjects.map((subject) => subject.color));
  return (
    Object.values(subjectColors).find((color) => !usedColors.has(color)) ?? subjectColors.Green
  );
}
