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
};

const PLAIN_WORDS = /^[A-Za-z -]+$/;
const ORDINARY_CAPITAL = /\b[A-Z][a-z]/g;
/** What a thing has, besides the attributes of `isAttributeLabel`. */
const OWNED_NOUNS = createWordSet(`
  abbreviation age area author bandwidth capacity capital category charge color colour complexity
  connector cost currency date density diet distance duration education expectancy formula frequency goal growth height housing
  incidence innervation input insertion language leader length level lifespan mass metric mortality
  name number onset output point population port preference pressure price range rate route scope shape size source
  speed state symbol temperature time unit value voltage volume weight width year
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
  if (!language.isEnglish || !PLAIN_WORDS.test(attribute) || attribute.includes(' of '))
    return null;
  const head = getHeadNoun(attribute).toLowerCase();
  const isOwned =
    isPlainRelation ||
    isAcronym(attribute) ||
    isAttributeLabel(head) ||
    hasSingularIn(OWNED_NOUNS, head);
  if (!isOwned && !hasSingularIn(PAIRED_NOUNS, head)) return null;

  const name = `the ${attribute.replace(ORDINARY_CAPITAL, (start) => start.toLowerCase())}`;
  if (!isNounPhrase(tagWords(name))) return null;
  return { phrase: `${name} ${isOwned ? 'of' : 'linked to'}`, isPlural: isPluralNoun(head) };
}

/** "Masts?" and "two" give "Masts: two". A definition needs no label. */
export function formatField(attribute: string, value: string): string {
  return isDefinitionLabel(attribute) ? value : `${attribute.replace(/[:?]$/, '')}: ${value}`;
}
