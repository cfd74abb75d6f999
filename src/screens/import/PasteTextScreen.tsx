import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { PillButton } from '@/components/ui/PillButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { MAX_PASTE_LENGTH } from '@/features/notes/note-limits';
import { getPasteDraft } from '@/features/sources/paste-draft';
import { formatNumber } from '@/lib/format';
import { useScreenQuery } from '@/lib/use-screen-query';
import type { StackScreenProps } from '@/navigation/types';
import { NoteEditor } from '@/screens/import/components/NoteEditor';
import { SAMPLE_NOTES } from '@/screens/import/sample-notes';
import { usePasteText } from '@/screens/import/use-paste-text';

export function PasteTextScreen({ route }: StackScreenProps<'PasteText'>): ReactNode {
  const query = useScreenQuery(['pasteDraft'], ({ database }) => getPasteDraft(database));
  if (query.data === undefined) return <QueryFallback query={query} />;
  return <PasteTextForm subjectId={route.params.subjectId} draftText={query.data} />;
}

type PasteTextFormProps = { subjectId: string | null; draftText: string };

function PasteTextForm({ subjectId, draftText }: PasteTextFormProps): ReactNode {
  const { text, error, isSubmitting, changeText, clearText, pasteClipboard, submitText } =
    usePasteText(subjectId, draftText);

  return (
    <Screen
      isScrollable={false}
      footer={
        <ScreenFooter>
          <Button
            label="Continue"
            isDisabled={text === ''}
            isBusy={isSubmitting}
            onPress={submitText}
          />
        </ScreenFooter>
      }
    >
      <NoteEditor
        isScrollable
        label="Your notes"
        placeholder="Paste or type your notes. Full sentences and “term: meaning” lists make the best questions."
        value={text}
        onChangeText={changeText}
      />
      {error !== null && <FieldError message={error} />}
      {text === '' ? (
        <View className="-my-1 flex-row flex-wrap justify-center gap-x-2">
          <PillButton
            icon="clipboard"
            label="Paste"
            accessibilityLabel="Paste from clipboard"
            onPress={pasteClipboard}
          />
          <PillButton
            icon="book-open"
            label="Use sample notes"
            tone="info"
            onPress={() => changeText(SAMPLE_NOTES)}
          />
        </View>
      ) : (
        <View className="-my-1 flex-row items-center gap-element">
          <Text variant="caption" color="muted-foreground" className="flex-1">
            {formatNumber(text.length)} / {formatNumber(MAX_PASTE_LENGTH)} characters
          </Text>
          <TextButton icon="x" label="Clear" size="sm" onPress={clearText} />
        </View>
      )}
    </Screen>
  );
}
