import type { Line } from '@/features/notes/read-lines';

/** Items whose markers match the same entry are of one style. Any other bullet is of a further one. */
const MARKER_STYLES = [
  /\d/,
  /^\(?[ivx]+[.)]/,
  /^\(?[a-z][.)]/,
  /^\(?[A-Z][.)]/,
  /^(?:o\t|[◦○])/,
  /^[▪■§\uF0A7]/,
  /^–/,
];
/** The second and third bullets of Word and Google Docs. */
const SUB_BULLET = /^(?:o\t|[◦○▪■§\uF0A7])/;
const LIST_TITLE = /^(?:\S+ ){0,3}\S+$|[:?*]$/;
const FIRST_ORDINAL = /^\(?[1aAi][.)]/;

/** Indents the items of a pasted list whose nesting shows only in their markers. */
export function nestByMarker(lines: readonly Line[]): Line[] {
  const lists: Line[][] = [[]];
  for (const line of lines) {
    if (line.kind === 'listItem') lists.at(-1)?.push(line);
    else if (line.kind !== 'blank' && lists.at(-1)?.length) lists.push([]);
  }
  const depthsByItem = new Map(lists.filter(isUnindented).flatMap(listDepths));
  return lines.map((line) => {
    const depth = depthsByItem.get(line);
    return depth ? { ...line, level: line.level + depth } : line;
  });
}

function isUnindented(items: readonly Line[]): boolean {
  return items.every(({ level }) => level === items[0]?.level);
}

/** A style keeps the depth at which it first occurs. */
function listDepths(items: readonly Line[]): [Line, number][] {
  const styles = items.map((item, index) => getStyle(item, items[index - 1]));
  const depthsByStyle = new Map<number | undefined, number>();
  return items.map((item, index) => {
    if (!depthsByStyle.has(styles[index])) {
      const outerStyle = styles[index - 1];
      const nextOuterItem = items.find((_, other) => other > index && styles[other] === outerStyle);
      const isInsideList = nextOuterItem !== undefined && !FIRST_ORDINAL.test(nextOuterItem.marker);
      const title = items[index - 1]?.content;
      const isNested =
        !!title && ((isInsideList && LIST_TITLE.test(title)) || SUB_BULLET.test(item.marker));
      depthsByStyle.set(styles[index], (depthsByStyle.get(outerStyle) ?? 0) + (isNested ? 1 : 0));
    }
    return [item, depthsByStyle.get(styles[index]) ?? 0];
  });
}

/** After "h.", the marker "i." is a letter and no numeral. */
function getStyle({ marker }: Line, previousItem: Line | undefined): number {
  const styledMarker =
    marker.includes('i') && previousItem?.marker.includes('h') ? previousItem.marker : marker;
  return MARKER_STYLES.findIndex((style) => style.test(styledMarker));
}
