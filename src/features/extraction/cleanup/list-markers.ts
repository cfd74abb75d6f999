// Word processors draw their bullets from symbol fonts, in Unicode's private use area.
const BULLET = '[•◦▪▫■□❏❐❑❒●○◆◇‣⁃∙·►▶▸➢➤❖✓✔\\uE000-\\uF8FF]';
const ENUMERATOR = '\\(?(?:\\d{1,2}|[a-z]|[ivx]{2,4})\\)|(?:\\d{1,2}|[a-h])\\.';
const MARKER = `(?:${BULLET}|[-–*]|${ENUMERATOR})`;

const LONE_MARKER = new RegExp(`^${MARKER}$`);
const LEADING_MARKER = new RegExp(`^(?:${BULLET}|${MARKER} )`);
const LEADING_BULLET = new RegExp(`^(?:${BULLET} ?|[-–*] )`);

/** What text recognition makes of a round bullet. */
const MISREAD_BULLET = /^[eo¢«»°®©+=] (?=[\p{Lu}\d])/u;

export function isListMarker(text: string): boolean {
  return LONE_MARKER.test(text);
}

export function startsListItem(text: string): boolean {
  return LEADING_MARKER.test(text);
}

export function normalizeBullet(text: string): string {
  return text.replace(LEADING_BULLET, '• ');
}

export function repairMisreadBullet(text: string): string {
  return text.replace(MISREAD_BULLET, '• ');
}
