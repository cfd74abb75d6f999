import { intersection, memoize } from 'es-toolkit';

import { listNameSynsets, listNounSynsets } from '@/features/generation/language/lexicon';
import { listFamilies, listHolonyms, listHypernyms } from '@/features/generation/language/taxonomy';
import { isAcronym } from '@/features/generation/language/text';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';

/** "Adult gulls" are of every kind of gull. */
const UNRESTRICTIVE_MODIFIER = /^(?:adult|baby|female|healthy|human|male|normal|pure|young) /i;

/** Returns the synsets of the term itself. A name that only resembles a known one has none. */
function listOwnSynsets(term: Pick<Term, 'text' | 'kind'>): number[] {
  if (isProperName(term)) return listNameSynsets(term.text);
  return term.kind === 'concept' && !isAcronym(term.text) ? listNounSynsets(term.text) : [];
}

/** A compound that the lexicon lacks, such as "storm jib", is a kind of its head noun. */
export function listTermSynsets(term: Pick<Term, 'text' | 'kind'>): number[] {
  const synsets = listOwnSynsets(term);
  if (synsets.length > 0 || term.kind !== 'concept') return synsets;
  return listOwnSynsets({ ...term, text: getHeadNoun(term.text) });
}

const listConceptFamilies = memoize((text: string): number[] =>
  listTermSynsets({ text, kind: 'concept' }).flatMap(listFamilies),
);

/** True for the concepts "barometer" and "sextant", which the lexicon lists among measuring instruments. */
export function areLexicalSiblings(first: Term, second: Term): boolean {
  const families = listConceptFamilies(first.text);
  return listConceptFamilies(second.text).some((family) => families.includes(family));
}

/** Tells whether the lexicon makes two terms synonyms, or one a kind or a part of the other. */
export function areLexicallyNested(first: Term, second: Term): boolean {
  return isKindOrPartOf(first, second) || isKindOrPartOf(second, first);
}

/** Returns how many countries, continents and the like hold both of two places. */
export function countSharedRegions(first: Term, second: Term): number {
  if (first.kind !== 'place') return 0;

  const [firstRegions = [], secondRegions = []] = [first, second].map((term) =>
    listOwnSynsets(term).flatMap(listHolonyms),
  );
  return intersection(firstRegions, secondRegions).length;
}

function isKindOrPartOf(term: Term, broaderTerm: Term): boolean {
  const broaderSynsets = listOwnSynsets({
    ...broaderTerm,
    text: broaderTerm.text.replace(UNRESTRICTIVE_MODIFIER, ''),
  });
  return (
    broaderSynsets.length > 0 &&
    listTermSynsets(term).some((synset) =>
      [...listHypernyms(synset), ...listHolonyms(synset)].some((other) =>
        broaderSynsets.includes(other),
      ),
    )
  );
}
