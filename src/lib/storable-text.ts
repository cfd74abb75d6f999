const SURROGATE_PAIR_OR_LONE_SURROGATE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

/**
 * Replaces what SQLite cannot store: NUL, which would cut the text short, and lone surrogates,
 * which have no UTF-8 form. The length is unchanged, so offsets into `text` stay valid.
 */
export function replaceUnstorableCharacters(text: string): string {
  return text
    .replaceAll('\0', ' ')
    .replace(
      SURROGATE_PAIR_OR_LONE_SURROGATE,
      (_match, pair?: string) => pair ?? REPLACEMENT_CHARACTER,
    );
}
