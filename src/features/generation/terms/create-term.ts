import { hasInitials } from '@/features/generation/language/acronyms';
import {
  hasTrait,
  isCommonWord,
  isKnownWord,
  isMostly,
} from '@/features/generation/language/lexicon';
import {
  applyTitleCase,
  getPhraseKey,
  isAcronym,
  isContentWord,
  isTitleCase,
} from '@/features/generation/language/text';
import { isOneOf, isPluralNoun, joinWords, type Word } from '@/features/generation/language/word';
import {
  ARTICLES,
  createWordSet,
  FUNCTION_WORDS,
  MONTHS,
} from '@/features/generation/language/word-lists';
import { classifyTerm, type TermUsage } from '@/features/generation/terms/classify-term';
import { isListedPerson, isListedPlace } from '@/features/generation/terms/listed-names';
import { PERSONAL_TITLES } from '@/features/generation/terms/name-lists';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { getHeadNoun, listTermClasses } from '@/features/generation/terms/term-classes';
import {
  isAlwaysCapitalized,
  occursInLowercase,
  type Vocabulary,
} from '@/features/generation/terms/vocabulary';

/** The brackets of "O(n)" and "f(x)" hold an argument, not an aside. */
const BRACKETED_ASIDE = / ?(?<!\b[A-Za-z])[(（]((?:[^()）]|\([^()]*\))*)[)）]/g;
const PLAUSIBLE_ALIAS = /^[^,.\d]{2,40}$/;
const CONTRAST_OPENERS = createWordSet('cf compare opposite see unlike versus vs');
const OPENING_NAME = /^([A-Z][a-z]+) [A-Z][a-z]/;
const JOINED_NAMES = /^([A-Z][a-z]+)-([A-Z][a-z]+)/;
const GLOSS = / (?:the|an?|you|it) /;
const ORDINARY_CAPITALIZED_WORD = /(?<![^ -])[A-ZÀ-ÞА-Я][a-zß-ÿа-я]+(?![^ -])/g;
const ARTICLE_AND_NAME = /^(?:(the) (?=..))?["“‘]?(.+?)(?:["”]|(?<!s)’)?$/i;
/** The brackets of "2(l + w)", "Ca(OH)2" and "cos(x)" hold no aside. */
const BRACKETED_OPERAND =
  /\d\(\w[^a-z]|\)[\w(]|\w\((?:\d?[^s]|\w ?[-+*/^] ?\w)\)|^\([^()]*[-+][^()]*\) ?[*/×÷]/;
/** In "Lifting / retractable keel", the two names share their last word. */
const ALTERNATIVE_MODIFIERS = /^(\w+(?:ed|ing|al)) ?\/ ?(\w+ (\w+))$/;
const ALIAS_SEPARATOR = / \/ |,? (?:also called|also known as|aka) |(?<=[a-z]{4})\/(?=[A-Za-z]{4})/;
/** A slash before a number or one of these quantities divides, and gives no second name. */
const DIVISION =
  /\/ ?(?:\d|\w$|(?:area|charge|current|distance|hour|length|mass|minute|second|time|total|volume|year)\b)/i;

export function createTerm(text: string, vocabulary: Vocabulary, usage: TermUsage = {}): Term {
  const key = getPhraseKey(text);
  const { kind, category } = classifyTerm(text, usage, vocabulary);
  const article = usage.article ?? '';
  const canBePlural = kind === 'concept' || (kind !== 'person' && article === 'the');
  const alias = vocabulary.aliasesByKey.get(key);
  return {
    text,
    midSentenceText:
      isProperName({ kind }) || kind === 'date'
        ? restoreCapitals(text)
        : lowercaseCommonWords(text, vocabulary),
    key,
    kind,
    category,
    classes:
      kind === 'concept'
        ? listTermClasses(isAcronym(text) ? (alias ?? '') : text, usage.genus)
        : [],
    article,
    isPlural: canBePlural && isPluralNoun(getHeadNoun(text)),
    aliases: alias ? [alias] : [],
  };
}

/** Creates the term of a noun phrase, which may start with an article. */
export function createTermFromWords(
  words: readonly Word[],
  vocabulary: Vocabulary,
  genus?: string,
): Term {
  const hasArticle = words.length > 1 && isOneOf(words[0], ARTICLES);
  const article = hasArticle ? words[0]?.lowercase : '';
  const term = createTerm(joinWords(words.slice(hasArticle ? 1 : 0)), vocabulary, {
    article,
    genus,
  });
  const alias = words.at(-1)?.alias;
  return alias ? { ...term, aliases: [...term.aliases, alias] } : term;
}

/** Creates the term of a label. In "Voice box / larynx" and "Voice box (larynx)" both are right. */
export function createTermFromLabel(label: string, vocabulary: Vocabulary, genus?: string): Term {
  if (BRACKETED_OPERAND.test(label)) return createTerm(label, vocabulary, { genus, isLabel: true });

  const asides = [...label.matchAll(BRACKETED_ASIDE)].map(([, aside = '']) => aside);
  const [name = '', ...otherNames] = splitAlternatives(label.replace(BRACKETED_ASIDE, ''));
  const [, article = '', text = name] = ARTICLE_AND_NAME.exec(name) ?? [];
  const term = createTerm(text, vocabulary, {
    article: article.toLowerCase(),
    genus,
    isLabel: true,
  });

  // An aside in the middle stays in the answer, so that the answer occurs in the notes as it is.
  if (!label.includes(text)) return { ...term, text: label, aliases: [text] };
  const aliases = [...otherNames, ...asides].filter(isAlias);
  return { ...term, aliases: [...term.aliases, ...aliases] };
}

/** Creates the term of a number that its sentence shows to be a year. */
export function createYearTerm(text: string, vocabulary: Vocabulary): Term {
  return { ...createTerm(text, vocabulary), kind: 'year' };
}

/** Creates a term for free text, whose words keep their case. */
export function createPhraseTerm(text: string, vocabulary: Vocabulary): Term {
  return {
    text,
    midSentenceText: applyMidSentenceCase(text, vocabulary),
    key: getPhraseKey(text),
    kind: 'phrase',
    category: null,
    classes: [],
    article: '',
    isPlural: false,
    aliases: [],
  };
}

/** Lowercases the first word of `text`, unless the notes use it as a name. */
export function applyMidSentenceCase(text: string, vocabulary: Vocabulary): string {
  const [, firstWord] = OPENING_NAME.exec(text) ?? [];
  if (
    firstWord &&
    isContentWord(firstWord) &&
    (!isKnownWord(firstWord) || PERSONAL_TITLES.has(firstWord.toLowerCase()))
  )
    return text;
  return text.replace(/^\S+/, (word) =>
    ARTICLES.has(word.toLowerCase()) ? word.toLowerCase() : lowercaseCommonWords(word, vocabulary),
  );
}

/** False for a qualifier: "(general)", "(of a boat)", "(vs gybing)", "(May)". */
function isAlias(text: string): boolean {
  const [firstWord = ''] = text.toLowerCase().split(' ', 1);
  const isQualifier =
    CONTRAST_OPENERS.has(firstWord) ||
    (FUNCTION_WORDS.has(firstWord) && text.includes(' ')) ||
    (isMostly(text, 'adjective') && isCommonWord(text));
  return (
    PLAUSIBLE_ALIAS.test(text) &&
    !MONTHS.has(firstWord) &&
    !isQualifier &&
    (isTitleCase(text) || !GLOSS.test(text))
  );
}

function splitAlternatives(label: string): string[] {
  if (DIVISION.test(label)) return [label];

  const [first = '', second = ''] = label.split(/ [-–] /);
  const acronym = getHeadNoun(first);
  if (isAcronym(acronym) && hasInitials(second, acronym)) return [first, second];
  const [, modifier, fullName, head] = ALTERNATIVE_MODIFIERS.exec(label) ?? [];
  if (fullName) return [fullName, `${modifier} ${head}`];

  return label.trim().split(ALIAS_SEPARATOR);
}

function lowercaseCommonWords(text: string, vocabulary: Vocabulary): string {
  const isOrdinaryWord = (word: string): boolean =>
    vocabulary.language.isEnglish
      ? !isAlwaysCapitalized(vocabulary, word) &&
        !isSymbol(word) &&
        !isListedPlace(word) &&
        !isListedPerson(word) &&
        !hasTrait(word, 'capitalized')
      : occursInLowercase(vocabulary, word);
  // Both halves of "Young-Laplace" are names.
  const [, firstName, secondName = ''] = JOINED_NAMES.exec(text) ?? [];
  return text.replace(ORDINARY_CAPITALIZED_WORD, (word) =>
    isOrdinaryWord(word) && !(word === firstName && isListedPerson(secondName))
      ? word.toLowerCase()
      : word,
  );
}

/** True for "Rh" and "Mg", whose case is part of their meaning. */
function isSymbol(word: string): boolean {
  return word.length === 2 && isContentWord(word) && !/[aeiouy]/i.test(word);
}

/** Notes typed without capitals still get "Queen Elizabeth II" as an option. */
function restoreCapitals(name: string): string {
  if (name !== name.toLowerCase()) return name;
  return applyTitleCase(name).replace(/\b(?:[ivx]+|u[sk]a?|ussr)\b/gi, (word) =>
    word.toUpperCase(),
  );
}
