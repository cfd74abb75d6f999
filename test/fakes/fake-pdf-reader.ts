import { decodeFakeUri, encodeFakeUri, layOutText } from '@test/fakes/fake-files';

import { ExtractionError } from '@/features/extraction/extraction-error';
import type { PdfReader } from '@/types/extraction';

export const PDF_PAGE_TEXTS = [
  'Ribosomes assemble proteins from amino acids.',
  'Lysosomes break down worn-out organelles.',
];

/** Returns the pages given to `buildPdfFile`, or else `PDF_PAGE_TEXTS`. */
export const fixedPdfReader: PdfReader = {
  openDocument: async (fileUri) => {
    const { pages = PDF_PAGE_TEXTS, errorCode } = decodeFakeUri(fileUri);
    if (errorCode) throw new ExtractionError(errorCode);

    return {
      pageCount: pages.length,
      readTextLayer: async (pageIndex) => {
        const page = pages[pageIndex];
        return layOutText(typeof page === 'string' ? page : '');
      },
      renderPage: async (pageIndex) => {
        const page = pages[pageIndex];
        return encodeFakeUri(typeof page === 'object' ? page : { text: page });
      },
      close: async () => {},
    };
  },
};
