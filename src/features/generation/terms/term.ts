import type { NounClass } from '@/features/generation/language/lexicon-format';

export type TermKind =
  | 'concept'
  | 'person'
  | 'place'
  /** Any other proper name: a treaty, a book, an organisation. */
  | 'name'
  | 'year'
  | 'date'
  | 'quantity'
  /** An adjective cut from its noun: "an _____ reaction". */
  | 'modifier'
  /** Free text, such as a table cell or the answer to the learner's own question. */
  | 'phrase';

export type TermClass = NounClass | 'adjective';

/** Something that can be an answer or a distractor. */
export type Term = {
  /** As the notes write it, without its article. */
  text: string;
  /** As it would be written inside a sentence. */
  midSentenceText: string;
  /** Equal for the inflections and casings of one term. */
  key: string;
  kind: TermKind;
  /** What it is one of, such as "planet" or "treaty"; for a quantity, its unit. */
  category: string | null;
  /** What sorts of thing a concept may be. Empty when neither the notes nor the lexicon tell. */
  classes: TermClass[];
  /** The lowercase article that precedes it in the notes, or an empty string. */
  article: string;
  isPlural: boolean;
  aliases: string[];
};

export function isNumericTerm({ kind }: Term): boolean {
  return kind === 'year' || kind === 'date' || kind === 'quantity';
}

export function isProperName({ kind }: Pick<Term, 'kind'>): boolean {
  return kind === 'person' || kind === 'place' || kind === 'name';
}

export function convertToPerson(term: Term): Term {
  return { ...term, kind: 'person', midSentenceText: term.text, isPlural: false };
}

export function haveSameCategory(first: Term, second: Term): boolean {
  return first.category !== null && first.category === second.category;
}
