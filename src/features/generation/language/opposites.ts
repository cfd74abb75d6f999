import { getStem } from '@/features/generation/language/text';

const OPPOSITE_STEM_PAIRS = `increases/decreases reduces/increases raises/lowers rises/falls
  higher/lower larger/smaller bigger/smaller greater/smaller faster/slower stronger/weaker
  longer/shorter fewer/more positive/negative away/back toward/away upper/lower inner/outer
  left/right male/female high/low north/south east/west hot/cold input/output internal/external
  public/private temporarily/permanently absorbs/releases gains/loses sends/receives`
  .split(/\s+/)
  .map((pair) => pair.split('/').map(getStem));

/** Tells whether `otherStems` replace one of `stems` with its opposite. */
export function hasOppositeStem(stems: readonly string[], otherStems: readonly string[]): boolean {
  const isReplaced = (stem: string): boolean => stems.includes(stem) && !otherStems.includes(stem);
  return OPPOSITE_STEM_PAIRS.some(
    (pair) => pair.some(isReplaced) && pair.some((stem) => otherStems.includes(stem)),
  );
}
