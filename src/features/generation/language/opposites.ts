import { memoize } from 'es-toolkit';

import { getStem } from '@/features/generation/language/text';
import { createWordSet } from '@/features/generation/language/word-lists';

/** Either word of a pair can take the other's position in a sentence, and reverses its claim. */
const REVERSING_PAIRS = parsePairs(`
  increases/decreases increase/decrease increased/decreased reduces/increases raises/lowers
  higher/lower larger/smaller bigger/smaller faster/slower stronger/weaker
  longer/shorter thicker/thinner heavier/lighter warmer/colder more/less positive/negative
  positively/negatively high/low strong/weak internal/external inside/outside before/after
  inner/outer temporarily/permanently temporary/permanent absorbs/releases gains/loses
  maximum/minimum highest/lowest largest/smallest strengthens/weakens stimulates/inhibits
  attract/repel vertical/horizontal quickly/slowly greater/smaller reduce/increase
  easier/harder wider/narrower dilates/constricts
`);
/** These set two clues apart, but swapping them need not make a claim false. */
const OTHER_PAIRS = parsePairs(`
  rises/falls fewer/more away/back toward/away upper/lower left/right male/female north/south
  east/west hot/cold input/output public/private sends/receives
`);
const OPPOSITE_STEM_PAIRS = [...REVERSING_PAIRS, ...OTHER_PAIRS].map((pair) => pair.map(getStem));

export const findOpposite = memoize((word: string): string | undefined =>
  REVERSING_PAIRS.find((pair) => pair.includes(word))?.find((other) => other !== word),
);

/** Tells whether `otherStems` replace one of `stems` with its opposite. */
export function hasOppositeStem(stems: readonly string[], otherStems: readonly string[]): boolean {
  const isReplaced = (stem: string): boolean => stems.includes(stem) && !otherStems.includes(stem);
  return OPPOSITE_STEM_PAIRS.some(
    (pair) => pair.some(isReplaced) && pair.some((stem) => otherStems.includes(stem)),
  );
}

function parsePairs(pairs: string): string[][] {
  return [...createWordSet(pairs)].map((pair) => pair.split('/'));
}
