import { memoize } from 'es-toolkit';

import { isMostly } from '@/features/generation/language/lexicon';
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
  easier/harder wider/narrower dilates/constricts reduced/increased strengthened/weakened
  strengthen/weaken stimulate/inhibit attracts/repels encourages/discourages
  encourage/discourage improves/worsens rises/falls hotter/cooler strongest/weakest
  longest/shortest fastest/slowest tightly/loosely
  upward/downward inward/outward innermost/outermost majority/minority
  vertically/horizontally
`);
/** Nothing is both, but one thing may have or use both: "The sail is rigid", not "… has rigid parts". */
const EXCLUSIVE_PAIRS = parsePairs(`
  active/passive acute/chronic anterior/posterior proximal/distal medial/lateral dorsal/ventral
  dominant/recessive afferent/efferent anabolic/catabolic concave/convex benign/malignant
  explicit/implicit intrinsic/extrinsic quantitative/qualitative short-term/long-term
  rigid/flexible static/dynamic mandatory/optional fast/slow cheap/expensive stateful/stateless
  transparent/opaque water-soluble/fat-soluble centralized/decentralized aerobic/anaerobic
  symmetric/asymmetric synchronous/asynchronous voluntary/involuntary direct/indirect
  soluble/insoluble stable/unstable reversible/irreversible polar/nonpolar formal/informal
  conscious/unconscious elastic/inelastic saturated/unsaturated organic/inorganic
  reliable/unreliable volatile/non-volatile permeable/impermeable mutable/immutable
  renewable/nonrenewable tangible/intangible visible/invisible hydrophilic/hydrophobic
  prokaryotic/eukaryotic unicellular/multicellular objective/subjective
`);
/** These set two clues apart, but swapping them need not make a claim false. */
const OTHER_PAIRS = parsePairs(`
  fewer/more large/small long/short thick/thin away/back toward/away upper/lower left/right male/female north/south
  east/west hot/cold input/output public/private sends/receives
`);
const OPPOSITE_PREFIXES = parsePairs('hyper/hypo intra/extra intra/inter endo/exo homo/hetero');
const OPPOSITE_STEM_PAIRS = [...REVERSING_PAIRS, ...EXCLUSIVE_PAIRS, ...OTHER_PAIRS].map((pair) =>
  pair.map(getStem),
);

export const findOpposite = memoize((word: string): string | undefined =>
  findCounterpart(REVERSING_PAIRS, word),
);

/** The opposite of "lower" is "higher", except where it is a verb. */
export function findOppositeVerb(verb: string): string | undefined {
  return findCounterpart([['raise', 'lower']], verb) ?? findOpposite(verb);
}

/** Returns the adjective that rules out `word`: "insoluble" for "soluble", "exothermic" for "endothermic". */
export const findExclusiveAdjective = memoize(
  (word: string): string | undefined =>
    findCounterpart(EXCLUSIVE_PAIRS, word) ??
    listPrefixSwaps(word).find((other) => isMostly(other, 'adjective')),
);

/** Tells whether `otherStems` replace one of `stems` with its opposite. */
export function hasOppositeStem(stems: readonly string[], otherStems: readonly string[]): boolean {
  return stems.some(
    (stem) =>
      listOppositeStems(stem).some((other) => otherStems.includes(other)) &&
      !otherStems.includes(stem),
  );
}

const listOppositeStems = memoize((stem: string): string[] =>
  OPPOSITE_STEM_PAIRS.filter((pair) => pair.includes(stem))
    .flat()
    .filter((other) => other !== stem),
);

function listPrefixSwaps(word: string): string[] {
  return OPPOSITE_PREFIXES.flatMap(([first = '', second = '']) => {
    if (word.startsWith(first)) return word.replace(first, second);
    return word.startsWith(second) ? word.replace(second, first) : [];
  });
}

function findCounterpart(pairs: readonly string[][], word: string): string | undefined {
  return pairs.find((pair) => pair.includes(word))?.find((other) => other !== word);
}

function parsePairs(pairs: string): string[][] {
  return [...createWordSet(pairs)].map((pair) => pair.split('/'));
}
