import type { TextFragment } from '@/types/extraction';

// Word processors draw their bullets from symbol fonts, in Unicode's private use area.
const BULLET = '[•◦▪▫■□❏❐❑❒●○◆◇‣⁃∙·►▶▸➢➤❖✓✔\\uE000-\\uF8FF]';
const ENUMERATOR = '\\(?(?:\\d{1,2}|[a-z]|[ivx]{2,4})\\)|(?:\\d{1,2}|[a-h])\\.';
const MARKER = `(?:${BULLET}|[-–*]|${ENUMERATOR})`;

const LONE_MARKER = new RegExp(`^${MARKER}$`);
const LEADING_MARKER = new RegExp(`^(?:${BULLET}|${MARKER} )`);
const LEADING_BULLET = new RegExp(`^(?:${BULLET} ?|[-–*] )`);

/** What recognition makes of a bullet, and what a symbol font without a Unicode table yields. */
const MISREAD_BULLET = /^[b-z§Øü¢«»°®©] (?=[\p{Lu}\d])/u;
const MIN_MISREAD_BULLET_COUNT = 2;

export function isListMarker(text: string): boolean {
  return LONE_MARKER.test(text);
}

export function startsListItem(text: string): boolean {
  return LEADING_MARKER.test(text);
}

export function normalizeBullet(text: string): string {
  return text.replace(LEADING_BULLET, '• ');
}

/** One such line on a page is more likely a variable or a short word, and stays as it is. */
export function repairMisreadBullets(segments: readonly TextFragment[]): TextFragment[] {
  const misreadCount = segments.filter(({ text }) => MISREAD_BULLET.test(text)).length;
  return segments.map((segment) =>
    misreadCount >= MIN_MISREAD_BULLET_COUNT
      ? { ...segment, text: segment.text.replace(MISREAD_BULLET, '• ') }
      : segment,
  );
}
