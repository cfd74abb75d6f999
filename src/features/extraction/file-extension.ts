/** Returns the extension with its dot, or an empty string if `fileUri` has none. */
export function getFileExtension(fileUri: string): string {
  return /\.\w+$/.exec(fileUri)?.[0] ?? '';
}
