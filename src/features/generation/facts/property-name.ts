import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { tagWords } from '@/features/generation/language/tag-words';
import { isAcronym } from '@/features/generation/language/text';
import { isPluralNoun } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { isDefinitionLabel } from '@/features/generation/outline/labels';
import { isOwnedNoun, isPairedNoun } from '@/features/generation/outline/property-nouns';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

type PropertyName = {
  /** What precedes the owner's name: "the boiling point of". */
  phrase: string;
  isPlural: boolean;
  /** True for "a good source of". */
  isOneOfSeveral: boolean;
};

const NAME_AND_ASIDE = /^([A-Za-z -]+?)( \([^()]{1,12}\))?$/;
const ABBREVIATED_LIMIT = /^(max|min)\.? /i;
const INDEFINITE_NAME = /^(?:common|good|possible) /i;
const ORDINARY_CAPITAL = /\b[A-Z][a-z]/g;
/** The forms that a word has. */
const INFLECTIONS = createWordSet(`
  comparative conditional feminine future gender gerund imperative imperfect infinitive masculine
  participle past plural present preterite singular stem subjunctive superlative tense
`);

/** Words a column's or a field's name for a sentence. Returns null where it makes sense only in the table, unless `isPlainRelation`. */
export function readPropertyName(
  attribute: string,
  isPlainRelation: boolean,
  { language }: Vocabulary,
): PropertyName | null {
  const [, label, aside = ''] =
    NAME_AND_ASIDE.exec(attribute.replace(ABBREVIATED_LIMIT, '$1imum ')) ?? [];
  if (!language.isEnglish || !label) return null;

  const [firstPart = label, complement] = label.split(/ (?:from|of) /);
  const head = getHeadNoun(firstPart).toLowerCase();
  const isInflection = INFLECTIONS.has(head) || /^past simple$/i.test(label);
  const isOwned =
    (isPlainRelation && !complement) || isInflection || isAcronym(label) || isOwnedNoun(head);
  if (!isOwned && !isPairedNoun(head)) return null;

  const lowercasePart = firstPart.replace(ORDINARY_CAPITAL, (start) => start.toLowerCase());
  if (!isInflection && !isNounPhrase(tagWords(`the ${lowercasePart}`))) return null;

  const isPlural = isPluralNoun(head);
  const isOneOfSeveral = !isPlural && INDEFINITE_NAME.test(label);
  const name = `${isOneOfSeveral ? 'a' : 'the'} ${lowercasePart}${label.slice(firstPart.length).replace(/ of .*/, (text) => text.toLowerCase())}${aside}`;
  const link = complement ? 'for' : 'of';
  return { phrase: `${name} ${isOwned ? link : 'linked to'}`, isPlural, isOneOfSeveral };
}

/** "Masts?" and "two" give "Masts: two". A definition needs no label. */
export function formatField(attribute: string, value: string): string {
  return isDefinitionLabel(attribute) ? value : `${attribute.replace(/[:?]$/, '')}: ${value}`;
}
