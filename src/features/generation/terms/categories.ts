import { groupBy, memoize, once } from 'es-toolkit';

import { removeLeadingArticle } from '@/features/generation/language/articles';
import { findNounLemma, isMostly, listNounSynsets } from '@/features/generation/language/lexicon';
import { listHypernyms } from '@/features/generation/language/taxonomy';
import { CATEGORIES, type Category } from '@/features/generation/terms/category-lists';
import { isProperName, type Term, type TermKind } from '@/features/generation/terms/term';
import { listTermSynsets } from '@/features/generation/terms/term-relations';

/** The lexicon's first "country" is a government, and its second the land. */
const HYPERNYM_SENSE_COUNT = 2;

// A concept matches in any inflection, but a name only as it is: "rock" is not "the Rockies".
const getCategoriesByKey = once(() => {
  const entries = CATEGORIES.flatMap((category) =>
    category.members.map(
      (member) => [getMemberKey(removeLeadingArticle(member), category.kind), category] as const,
    ),
  );
  return new Map(entries);
});

const getCategoriesBySynset = once(() => {
  const entries = CATEGORIES.flatMap((category) =>
    category.hypernyms
      .flatMap((noun) => listNounSynsets(noun).slice(0, HYPERNYM_SENSE_COUNT))
      .map((synset) => ({ synset, category })),
  );
  return groupBy(entries, ({ synset }) => synset);
});

export const findCategory = memoize((text: string): Category | undefined => {
  const categories = getCategoriesByKey();
  return (
    categories.get(getMemberKey(text, 'name')) ?? categories.get(getMemberKey(text, 'concept'))
  );
});

/** Returns the nearest category that the lexicon puts the commonest sense of `term` in. */
export function findLexicalCategory(term: Pick<Term, 'text' | 'kind'>): Category | undefined {
  // In notes typed without capitals, "ares" is a god and not the plural of the unit "are".
  if (term.kind === 'concept' && isMostly(term.text, 'personName')) return undefined;

  const [synset] = listTermSynsets(term);
  return (synset === undefined ? [] : listHypernyms(synset).slice(1))
    .flatMap((hypernym) => getCategoriesBySynset()[hypernym] ?? [])
    .map(({ category }) => category)
    .find((category) => isProperName(category) === isProperName(term));
}

/** Returns the members of the category that lists the term, or that the notes or the lexicon put it in. */
export function listCategoryMembers(term: Term): string[] {
  const isNamedCategory = ({ name, kind }: Category): boolean =>
    name === term.category && kind !== 'concept';
  // What the notes call a province is none of the lexicon's cities, whatever its name.
  const hasOtherCategory =
    term.category !== null && (term.kind === 'place' || term.kind === 'name');
  const category =
    findCategory(term.text) ??
    CATEGORIES.find(isNamedCategory) ??
    (hasOtherCategory ? undefined : findLexicalCategory(term));
  return category?.members ?? [];
}

function getMemberKey(text: string, kind: TermKind): string {
  return kind === 'concept'
    ? (findNounLemma(text) ?? text.toLowerCase().replace(/s$/, ''))
    : text.toUpperCase();
}
