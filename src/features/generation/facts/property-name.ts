import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { tagWords } from '@/features/generation/language/tag-words';
import { isAcronym } from '@/features/generation/language/text';
import { isPluralNoun } from '@/features/generation/language/word';
import { createWordSet, hasSingularIn } from '@/features/generation/language/word-lists';
import { isAttributeLabel, isDefinitionLabel } from '@/features/generation/outline/labels';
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
const INDEFINITE_NAME = /^(?:common|good|possible) /i;
const ORDINARY_CAPITAL = /\b[A-Z][a-z]/g;
/** What a thing has, besides the attributes of `isAttributeLabel`. */
const OWNED_NOUNS = createWordSet(`
  abbreviation age area author bandwidth capacity capital category charge color colour complexity
  connector cost currency date density diet distance duration education expectancy formula frequency goal growth height housing
  incidence innervation input insertion language leader length level lifespan mass metric mode mortality
  name number onset output point population port preference pressure price product range rate route scope shape site size source
  speed state substrate symbol temperature time unit value voltage volume weight width year
`);
/** The forms that a word has. */
const INFLECTIONS = createWordSet(`
  comparative conditional feminine future gender gerund imperative imperfect infinitive masculine
  participle past plural present preterite singular stem subjunctive superlative tense
`);
/** What a table pairs a thing with. */
const PAIRED_NOUNS = createWordSet(`
  command condition deficiency disease disorder drug event hormone layer medication organ organism person protocol reagent service
  test tool
`);

/** Words a column's or a field's name for a sentence. Returns null where it makes sense only in the table, unless `isPlainRelation`. */
export function readPropertyName(
  attribute: string,
  isPlainRelation: boolean,
  { language }: Vocabulary,
): PropertyName | null {
  const [, label, aside = ''] = NAME_AND_ASIDE.exec(attribute) ?? [];
  if (!language.isEnglish || !label) return null;

  const [firstPart = label, complement] = label.split(/ (?:from|of) /);
  const head = getHeadNoun(firstPart).toLowerCase();
  const isInflection = INFLECTIONS.has(head) || /^past simple$/i.test(label);
  const isOwned =
    (isPlainRelation && !complement) ||
    isInflection ||
    isAcronym(label) ||
    isAttributeLabel(head) ||
    hasSingularIn(OWNED_NOUNS, head);
  if (!isOwned && !hasSingularIn(PAIRED_NOUNS, head)) return null;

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
