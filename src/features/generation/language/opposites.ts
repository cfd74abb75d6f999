import { getStem } from '@/features/generation/language/text';

function createOppositeMap(pairs: string): Map<string, string> {
  const entries = pairs
    .trim()
    .split(/\s+/)
    .flatMap((pair) => {
      const [first = '', second = ''] = pair.split('/');
      return [[first, second] as const, [second, first] as const];
    });
  // The first pair that lists a word wins.
  return new Map(entries.reverse());
}

/** Words for the direction of a change. Swapping one for its opposite contradicts a statement. */
export const OPPOSITE_DIRECTIONS = createOppositeMap(`
  increases/decreases increase/decrease reduces/increases raises/lowers rises/falls higher/lower
  larger/smaller bigger/smaller greater/smaller faster/slower stronger/weaker longer/shorter
  more/less fewer/more
`);

const OPPOSITE_QUALITIES = createOppositeMap(`
  positive/negative away/back toward/away upper/lower inner/outer left/right male/female high/low
  north/south east/west hot/cold input/output internal/external public/private
  temporarily/permanently absorbs/releases gains/loses sends/receives
`);

const OPPOSITE_STEMS = new Map(
  [...OPPOSITE_QUALITIES, ...OPPOSITE_DIRECTIONS].map(([word, opposite]) => [
    getStem(word),
    getStem(opposite),
  ]),
);

/** Tells whether `otherStems` replace one of `stems` with its opposite. */
export function hasOppositeStem(stems: readonly string[], otherStems: readonly string[]): boolean {
  return stems.some(
    (stem) => otherStems.includes(OPPOSITE_STEMS.get(stem) ?? '') && !otherStems.includes(stem),
  );
}
