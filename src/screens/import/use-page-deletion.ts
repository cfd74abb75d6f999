import { useFocusEffect } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useCallback, useState } from 'react';

import { hideToast, showToast } from '@/components/ui/show-toast';
import { deletePage, restorePage } from '@/features/sources/edit-source';
import type { EditablePage } from '@/features/sources/page-draft-repository';
import { ignoreCleanupError } from '@/lib/ignore-cleanup-error';
import { useServices } from '@/lib/use-services';
import { useWrite } from '@/lib/use-write';

/**
 * Returns a function that deletes a page, with Undo if it has no questions. Undo needs the page's
 * image file, so the files are deleted when the screen loses focus.
 */
export function usePageDeletion(): (page: EditablePage) => void {
  const { imageStore } = useServices();
  const [deletedPages] = useState(() => new Set<EditablePage>());

  const restoration = useWrite((services, page: EditablePage) => {
    deletedPages.delete(page);
    return restorePage(services, page);
  });
  const deletion = useWrite(async (services, page: EditablePage) => {
    await deletePage(services, page);
    deletedPages.add(page);
    const undoAction = { label: 'Undo', onPress: () => restoration.mutate(page) };
    showToast(`Page ${page.pageIndex + 1} deleted.`, {
      action: page.questionCount === 0 ? undoAction : undefined,
    });
  });

  const deleteImages = useCallback(() => {
    if (deletedPages.size === 0) return;
    hideToast();
    const imagePaths = compact([...deletedPages].map((page) => page.imageUri));
    deletedPages.clear();
    imageStore.deleteImages(imagePaths).catch(ignoreCleanupError);
  }, [deletedPages, imageStore]);
  useFocusEffect(useCallback(() => deleteImages, [deleteImages]));

  return deletion.mutate;
}
