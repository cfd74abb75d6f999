import { isIndefiniteArticle } from '@/features/generation/language/articles';
import {
  findNounLemma,
  hasTrait,
  isKnownWord,
  listNounClasses,
} from '@/features/generation/language/lexicon';
import {
  isAcronym,
  isCapitalized,
  isTitleCase,
  splitWords,
} from '@/features/generation/language/text';
import { isPluralNoun } from '@/features/generation/language/word';
import { NUMBER_WORDS } from '@/features/generation/language/word-lists';
import { findCategory, findLexicalCategory } from '@/features/generation/terms/categories';
import { isDate, isYear } from '@/features/generation/terms/dates';
import { isListedPerson, isListedPlace } from '@/features/generation/terms/listed-names';
import {
  CATEGORIES_BY_NAME_WORD,
  COUNTRY_NAMES,
  FIRST_NAMES,
  isPersonNoun,
  isRegnalName,
  opensWithTitle,
  PLACE_NOUNS,
  WELL_KNOWN_SURNAMES,
} from '@/features/generation/terms/name-lists';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { getHeadNoun, isOnlyPerson, namesProcess } from '@/features/generation/terms/term-classes';
import {
  isAlwaysCapitalized,
  occursInLowercase,
  type Vocabulary,
} from '@/features/generation/terms/vocabulary';

type Classification = Pick<Term, 'kind' | 'category'>;

export type TermUsage = {
  article?: string;
  /** What the sentence says the term is: "hormone" in "Insulin is a hormone", or "person". */
  genus?: string;
  /** A label's capitals are a style, not a sign of a name. */
  isLabel?: boolean;
};

const QUANTITY = /^([$£€]?)~?\d[\d,]{0,12}(?:\.\d{1,4})?(?:(?:[-–]| to )\d+)? ?([^\d\s.]{0,12})$/;
/** A number joined to other letters names something, as "802.11n" and "3D" do. */
const IDENTIFIER = /\d(?![kcmµnMGT]?(?:[mglsLBVWJNKx]|Hz|Pa|bps|n)$)[A-Za-z]+$|^\d{3}\.\d+[a-z]$/;
export const COURT_CASE = / v\.? [A-Z]/;
const INSTITUTION_NAME = /^(?:Congress|Parliament)$|^\d+\w\w [A-Z]/;
const LOWERCASE_NAME = /^(?:(?:battle|treaty) of|mount|lake|world war) | (?:empire|revolution)$/;
const MEASURE_NOUN = /\b(?:capacity|density|energy|extent|mass|pressure|rate|size|speed)$/i;
/** "voyage of Nansen" holds a name and is none. */
const COMMON_NOUN_BEFORE_NAME = /^[a-z]{4,} .*[A-Z]|s of an? /;
/** "Theory of Darwin" and "Defeated Nelson" only hold a person's name. */
const PHRASE_WITH_NAME = /^\w+ of |^\w+ed [A-Z]/;
const INITIALS_AND_SURNAME = /^(?!U\. ?[KNS]\.)(?:[A-Z]\. ?){2,3} ?[A-Z][a-z]/;
const POSSESSIVE = /['’]s$/;
const SERIES_LETTER = /^[a-hk]\d*$/;

export function classifyTerm(
  text: string,
  usage: TermUsage,
  vocabulary: Vocabulary,
): Classification {
  const words = text.toLowerCase().split(' ');
  return (
    classifyNumber(text) ??
    classifyListedTerm(text, usage) ??
    classifyPerson(text, usage, vocabulary) ??
    classifyLetteredTerm(words) ??
    (isName(text, usage, vocabulary) ? classifyName(text, usage) : classifyConcept(text, usage))
  );
}

function classifyNumber(text: string): Classification | null {
  if (NUMBER_WORDS.includes(text.toLowerCase())) return { kind: 'quantity', category: '' };
  if (!/\d/.test(text)) return null;
  if (isYear(text)) return { kind: 'year', category: text.replace(/[\d ]/g, '') };
  if (isDate(text)) return { kind: 'date', category: null };

  const quantity = IDENTIFIER.test(text) ? null : QUANTITY.exec(text);
  return quantity && { kind: 'quantity', category: `${quantity[1]}${quantity[2]}` };
}

function classifyPerson(
  text: string,
  { article, genus = '' }: TermUsage,
  vocabulary: Vocabulary,
): Classification | null {
  const words = text.toLowerCase().split(' ');
  const [firstWord = ''] = words;
  const lastWord = words.at(-1) ?? '';
  const isFullName = (words.length > 1 && FIRST_NAMES.has(firstWord)) || opensWithTitle(words);
  const isPerson =
    isFullName ||
    INITIALS_AND_SURNAME.test(text) ||
    isRegnalName(text) ||
    WELL_KNOWN_SURNAMES.has(lastWord) ||
    (isListedPerson(text) && (words.length > 1 || genus === '')) ||
    (vocabulary.surnames.has(lastWord) && !occursInLowercase(vocabulary, lastWord)) ||
    (isPersonNoun(genus) && !(words.length === 1 && isPluralNoun(firstWord)));
  const namesSomethingElse =
    isOffice(words) ||
    COURT_CASE.test(text) ||
    COMMON_NOUN_BEFORE_NAME.test(text) ||
    (PHRASE_WITH_NAME.test(text) && !isFullName && isOrdinaryWord(firstWord)) ||
    words.some((word) => POSSESSIVE.test(word)) ||
    words.slice(isFullName ? 1 : 0).some((word) => CATEGORIES_BY_NAME_WORD.has(word));
  return isPerson && !article && !namesSomethingElse
    ? { kind: 'person', category: isPersonNoun(genus) ? genus : null }
    : null;
}

function isOrdinaryWord(word: string): boolean {
  return isKnownWord(word) && !hasTrait(word, 'personName') && !hasTrait(word, 'person');
}

/** "Vitamin C" and "hepatitis B" are each one of a lettered series. */
function classifyLetteredTerm([
  series = '',
  letter,
  ...otherWords
]: string[]): Classification | null {
  const isLettered = otherWords.length === 0 && SERIES_LETTER.test(letter ?? '');
  return isLettered ? { kind: 'concept', category: series } : null;
}

function classifyListedTerm(text: string, { genus, article }: TermUsage): Classification | null {
  if (COUNTRY_NAMES.has(text.toLowerCase())) return { kind: 'place', category: 'country' };
  const category = findCategory(text);
  // Units are named after people: "Newton discovered gravity".
  if (!category || (genus === 'person' && category.name === 'unit')) return null;
  // "A turkey" is no country, and "the English" are no language.
  const isOtherSense =
    category.name === 'language'
      ? !!article
      : isProperName(category) && isIndefiniteArticle(article);
  return isOtherSense ? null : { kind: category.kind, category: category.name };
}

function isName(text: string, usage: TermUsage, vocabulary: Vocabulary): boolean {
  const { article, genus = '', isLabel } = usage;
  const words = text.split(' ');
  if (isAcronym(text) || isOffice(words) || isIndefiniteArticle(article)) return false;
  // "Fjords are bays" defines a kind of place and names none.
  const isBarePlural = !article && isPluralNoun(text) && !isAlwaysCapitalized(vocabulary, text);
  const namesPlace = PLACE_NOUNS.has(genus) && (genus === 'capital' || !isBarePlural);
  if (namesPlace || isListedPlace(text) || hasNameForm(text, vocabulary)) return true;
  if (isLabel || !isCapitalized(text)) return false;
  if (words.length === 1) return isAlwaysCapitalized(vocabulary, text);
  return (
    isTitleCase(text) && !splitWords(text).every((word) => occursInLowercase(vocabulary, word))
  );
}

/** True for "Treaty of Rome" and, in notes typed without capitals, for "lake victoria". */
function hasNameForm(text: string, { capitalizedWords }: Vocabulary): boolean {
  if (INSTITUTION_NAME.test(text) || COURT_CASE.test(text)) return true;
  if (isTitleCase(text)) return text.toLowerCase().split(' ').some(findNameCategory);
  return capitalizedWords.size === 0 && LOWERCASE_NAME.test(text);
}

function classifyName(text: string, { article, genus, isLabel }: TermUsage): Classification {
  if (COURT_CASE.test(text)) return { kind: 'name', category: 'case' };
  if (!article && isOnlyPerson(listNounClasses(genus ?? '')))
    return { kind: 'person', category: null };

  const classifications = [...text.toLowerCase().split(' ').reverse(), genus ?? ''].map(
    findNameCategory,
  );
  // Products are named after gods and cities, and a label or a genus more often names a product.
  const category =
    isLabel || genus || findNounLemma(text)
      ? undefined
      : findLexicalCategory({ text, kind: 'name' });
  return (
    classifications.find((entry) => entry !== null) ?? {
      kind: category?.kind ?? (isListedPlace(text) ? 'place' : 'name'),
      category: category?.name ?? genus ?? null,
    }
  );
}

function findNameCategory(word: string): Classification | null {
  if (word === 'capital') return { kind: 'place', category: 'city' };
  if (PLACE_NOUNS.has(word)) {
    return { kind: 'place', category: word === 'mount' ? 'mountain' : word };
  }
  const category = CATEGORIES_BY_NAME_WORD.get(word);
  return category ? { kind: 'name', category } : null;
}

function classifyConcept(text: string, { genus }: TermUsage): Classification {
  if (MEASURE_NOUN.test(getHeadNoun(text)))
    return { kind: 'concept', category: 'physical quantity' };
  return { kind: 'concept', category: namesProcess(text) ? 'process' : (genus ?? null) };
}

/** "Prime Minister of Canada" is a post, not the person who holds it. */
function isOffice(words: string[]): boolean {
  const headIndex = words.includes('of') ? words.indexOf('of') - 1 : words.length - 1;
  return (
    isPersonNoun(words[headIndex]?.toLowerCase() ?? '') &&
    !FIRST_NAMES.has(words[0]?.toLowerCase() ?? '')
  );
}
