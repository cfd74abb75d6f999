import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { hideToast, showToast } from '@/components/ui/show-toast';
import { isEmptyPageText } from '@/features/extraction/page-quality';
import { MIN_PAGE_TEXT_LENGTH } from '@/features/notes/note-limits';
import { splitPastedText } from '@/features/notes/split-pasted-text';
import { createPastedSource } from '@/features/sources/create-pasted-source';
import { savePasteDraft } from '@/features/sources/paste-draft';
import { useAutosave } from '@/lib/use-autosave';
import { useWrite } from '@/lib/use-write';
import { replaceImportRoutes } from '@/screens/import/replace-import-routes';
import { findLengthError } from '@/screens/import/text-limit';

type PasteTextController = {
  text: string;
  error: string | null;
  isSubmitting: boolean;
  changeText: (text: string) => void;
  clearText: () => void;
  pasteClipboard: () => Promise<void>;
  submitText: () => void;
};

export function usePasteText(subjectId: string | null, draftText: string): PasteTextController {
  const navigation = useNavigation();
  const [text, setText] = useState(draftText);
  const [error, setError] = useState<string | null>(null);
  const saveDraft = useAutosave(savePasteDraft);
  const creation = useWrite(createPastedSource, {
    onSuccess: (sourceId) =>
      navigation.dispatch(replaceImportRoutes('ExtractionReview', { sourceIds: [sourceId] })),
  });

  function changeText(nextText: string): void {
    const lengthError = findLengthError(nextText);
    setError(lengthError);
    if (lengthError !== null) return;
    // The Undo of an earlier Clear would overwrite the new text.
    if (text === '') hideToast();
    setText(nextText);
    saveDraft(nextText);
  }

  function clearText(): void {
    changeText('');
    showToast('Text cleared.', { action: { label: 'Undo', onPress: () => changeText(text) } });
  }

  async function pasteClipboard(): Promise<void> {
    // A denied paste permission and an empty clipboard have the same remedy.
    const clipboardText = await getStringAsync().catch(() => '');
    if (clipboardText.trim() === '') {
      setError(
        'There’s nothing to paste. Copy your notes first, and allow pasting if you’re asked.',
      );
    } else {
      changeText(clipboardText);
    }
  }

  function submitText(): void {
    if (splitPastedText(text).every(isEmptyPageText)) {
      setError(`That’s too short for a quiz. Add at least ${MIN_PAGE_TEXT_LENGTH} characters.`);
    } else {
      creation.mutate({ text, subjectId });
    }
  }

  const isSubmitting = creation.isPending;
  return { text, error, isSubmitting, changeText, clearText, pasteClipboard, submitText };
}
