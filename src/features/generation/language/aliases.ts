const ALIAS_MARKER =
  /\b(?:aka|also (?:called|known|termed)|another (?:name|term|word)|short for|stands for)\b/i;

/** Returns where `text` announces another name for something, or -1. */
export function findAliasMarker(text: string): number {
  return text.search(ALIAS_MARKER);
}
