import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';

export function readNotes(filePath: string): string {
  const bytes = readFileSync(filePath);
  if (!isUtf8(bytes)) throw new TypeError(`${filePath} is not UTF-8 text; save it as UTF-8`);
  return bytes.toString();
}
