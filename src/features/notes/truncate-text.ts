/** Shortens `text` to `maxLength`, ellipsis included, at a word end where there is one. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;

  const lastSpaceIndex = text.lastIndexOf(' ', maxLength - 1);
  const end = lastSpaceIndex > maxLength / 2 ? lastSpaceIndex : maxLength - 1;
  return `${text.slice(0, end).replace(/[,;:\uD800-\uDBFF]$/, '')}…`;
}
