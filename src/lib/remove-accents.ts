const COMBINING_ACCENT = /[\u0300-\u036f]/g;

/** Returns `text` in NFKD without accents: "é" becomes "e", "ﬁ" becomes "fi" and "₂" becomes "2". */
export function removeAccents(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENT, '');
}
