import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { showToast } from '@/components/ui/show-toast';
import { Text } from '@/components/ui/Text';
import { getPageQuality, type PageQuality } from '@/features/extraction/page-quality';
import { PageStrip } from '@/features/sources/components/PageStrip';
import { ViewPageButton } from '@/features/sources/components/ViewPageButton';
import { savePageText } from '@/features/sources/edit-source';
import type { EditablePage } from '@/features/sources/page-draft-repository';
import { formatCount } from '@/lib/format';
import { useAutosave } from '@/lib/use-autosave';
import { DeletePageButton } from '@/screens/import/components/DeletePageButton';
import { NoteEditor } from '@/screens/import/components/NoteEditor';
import { SourceTitleField } from '@/screens/import/components/SourceTitleField';
import { findLengthError } from '@/screens/import/text-limit';
import type { Source } from '@/types/source';

const WARNING_MESSAGES: Record<PageQuality, string | null> = {
  readable: null,
  empty: 'This page has too little text for questions. Type what it says, or delete it.',
  lowConfidence: 'This page was hard to read. Check the text against the original.',
};

type SourceTextEditorProps = {
  source: Source;
  pages: readonly EditablePage[];
  initialPageIndex?: number;
  onSourceDeleted: () => void;
};

/** The title, thumbnails and page text of one source. Every change is stored as it is typed. */
export function SourceTextEditor({
  source,
  pages: storedPages,
  initialPageIndex = 0,
  onSourceDeleted,
}: SourceTextEditorProps): ReactNode {
  const [selectedPageIndex, setSelectedPageIndex] = useState(initialPageIndex);
  const [typedTexts, setTypedTexts] = useState<Record<string, string>>({});
  const saveText = useAutosave(savePageText);

  const pages = storedPages.map((page) => ({
    ...page,
    text: typedTexts[page.id] ?? page.draftText ?? page.text,
  }));
  const lastPage = pages.at(-1);
  if (lastPage === undefined) return null;

  // After a deletion, the selection moves to the next page.
  const page = pages.find(({ pageIndex }) => pageIndex >= selectedPageIndex) ?? lastPage;
  const warning = WARNING_MESSAGES[getPageQuality(page)];
  const hasNumberingGaps = lastPage.pageIndex >= pages.length;
  const hasThumbnails = lastPage.pageIndex > 0 || page.imageUri !== null;

  function changeText(text: string): void {
    const lengthError = findLengthError(text);
    if (lengthError !== null) {
      showToast(lengthError, { isError: true });
      return;
    }
    setTypedTexts({ ...typedTexts, [page.id]: text });
    saveText({ pageId: page.id, text }, page.id);
  }

  return (
    <>
      <SourceTitleField source={source} />
      {hasThumbnails && (
        <PageStrip
          pages={pages}
          selectedPageIndex={page.pageIndex}
          onSelect={setSelectedPageIndex}
        />
      )}
      <View className="-my-2 -mr-element flex-row items-center">
        <Text variant="label" className="flex-1">
          Page {page.pageIndex + 1}
          {!hasNumberingGaps && ` of ${pages.length}`}
          <Text variant="caption" color="muted-foreground">
            {` · ${formatCount(page.text.length, 'character')}`}
          </Text>
        </Text>
        <ViewPageButton page={page} variant="icon" />
        {!source.isLocked && (
          <DeletePageButton source={source} page={page} onSourceDeleted={onSourceDeleted} />
        )}
      </View>
      {warning !== null && <Callout tone="primary" icon="alert-triangle" message={warning} />}
      <NoteEditor
        key={page.id}
        label="Page text"
        placeholder="Type what this page says."
        value={page.text}
        isReadOnly={source.isLocked}
        onChangeText={changeText}
      />
    </>
  );
}
