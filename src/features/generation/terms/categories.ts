import { once } from 'es-toolkit';

import { getPhraseKey } from '@/features/generation/language/text';
import { CATEGORIES, type Category } from '@/features/generation/terms/category-lists';
import type { Term, TermKind } from '@/features/generation/terms/term';

// A concept matches in any inflection, but a name only as it is: "rock" is not "the Rockies".
const getCategoriesByKey = once(() => {
  const entries = CATEGORIES.flatMap((category) =>
    category.members.map(
      (member) => [getMemberKey(member.replace(/^the /, ''), category.kind), category] as const,
    ),
  );
  return new Map(entries);
});

export function findCategory({ text, key }: Pick<Term, 'text' | 'key'>): Category | undefined {
  return getCategoriesByKey().get(getMemberKey(text, 'name')) ?? getCategoriesByKey().get(key);
}

/** Returns the members of the category that lists the term, or that the notes put it in. */
export function listCategoryMembers(term: Term): string[] {
  const isNamedCategory = ({ name, kind }: Category): boolean =>
    name === term.category && kind !== 'concept';
  return (findCategory(term) ?? CATEGORIES.find(isNamedCategory))?.members ?? [];
}

function getMemberKey(text: string, kind: TermKind): string {
  return kind === 'concept' ? getPhraseKey(text) : text.toUpperCase();
}
