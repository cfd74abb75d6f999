import type * as PdfJs from 'pdfjs-dist';
import type * as TesseractJs from 'tesseract.js';

declare global {
  interface Window {
    pdfjsLib: typeof PdfJs;
    Tesseract: typeof TesseractJs;
  }
}

/** `copy-vendor-files.js` fills this directory. */
export function getVendorUrl(fileName: string): string {
  return `${location.origin}/vendor/${fileName}`;
}

/** A script element keeps the library, and `import()`, which Hermes lacks, out of the bundle. */
export function loadVendorScript(fileName: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.type = 'module';
    script.src = getVendorUrl(fileName);
    script.addEventListener('load', () => resolve());
    script.addEventListener('error', () => reject(new Error(`Failed to load ${script.src}`)));
    document.head.append(script);
  });
}
