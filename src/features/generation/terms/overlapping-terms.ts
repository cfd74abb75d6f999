import { intersection } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { containsExpansion, hasInitials } from '@/features/generation/language/acronyms';
import {
  areStemsRelated,
  getPhraseKey,
  isAcronym,
  listContentStems,
  splitWords,
} from '@/features/generation/language/text';
import { findSurname, OVERLAPPING_NAME_GROUPS } from '@/features/generation/terms/name-lists';
import { getSpellingKey } from '@/features/generation/terms/spelling-key';
import { isNumericTerm, type Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';

const MIN_PHRASE_OVERLAP_SHARE = 0.25;
const YEAR_RANGE = /^(\d{4})[-–](\d{2}|\d{4})$/;
const SYMBOL_PAIR = /^([A-Z])[a-z]-?([A-Z])[A-Za-z]? /;
const PRACTITIONER_ENDING = /(?:er|ist|ician)s?$/;
const FIELD_ENDING = /(?:y|ics|ism)$/;
const NEGATING_PREFIX = /^(?:an?|ab|anti|de|dis|i[lmnr]|non ?|un)$/;

/** True for aliases, and for a broader and a narrower term: "cell" and "nerve cell". */
export function areOverlappingTerms(first: Term, second: Term): boolean {
  if (isNumericTerm(first))
    return (
      first.key === second.key || containsStartOf(first, second) || containsStartOf(second, first)
    );
  if (hasInitials(first.text, second.text) || hasInitials(second.text, first.text)) return true;

  if (isShortenedName(first.text, second.text) || isShortenedName(second.text, first.text))
    return true;

  if (hasSymbolModifier(first.text, second.text) || hasSymbolModifier(second.text, first.text))
    return true;
  const names = [first.text.toLowerCase(), second.text.toLowerCase()];
  if (OVERLAPPING_NAME_GROUPS.some((group) => names.every((name) => group.includes(name))))
    return true;
  if (haveSameSpelling(first, second)) return true;
  if (isPractitionerOf(first, second) || isPractitionerOf(second, first)) return true;
  if (first.kind === 'person' && haveSameSurname(first, second)) return true;
  if (first.kind === 'modifier') {
    const [firstHead = '', secondHead = ''] = [first, second].map(({ key }) => getHeadNoun(key));
    if (isNarrowerKey(firstHead, secondHead) || isNarrowerKey(secondHead, firstHead)) return true;
  }
  if (first.kind === 'phrase') {
    const [firstStems, secondStems] = [listContentStems(first.text), listContentStems(second.text)];
    const shorterCount = Math.min(firstStems.length, secondStems.length);
    if (shorterCount === 0) return first.key === second.key;
    return intersection(firstStems, secondStems).length >= shorterCount * MIN_PHRASE_OVERLAP_SHARE;
  }

  const secondKeys = listTermKeys(second);
  return listTermKeys(first).some((key) =>
    secondKeys.some((other) => isNarrowerKey(key, other) || isNarrowerKey(other, key)),
  );
}

export function listTermKeys({ key, aliases }: Term): string[] {
  return [key, ...aliases.map(getPhraseKey)];
}

/** "nerve cell" narrows "cell", "honeybee" narrows "bee" and "magnetic field" narrows "magnet". */
function isNarrowerKey(key: string, broaderKey: string): boolean {
  const [stems, broaderStems] = [key.split(' '), broaderKey.split(' ')];
  if (broaderStems.every((stem) => stems.includes(stem)))
    return stems[0] !== 'non' || broaderStems[0] === 'non';
  if (broaderKey.length > 2 && key.endsWith(broaderKey)) {
    return !NEGATING_PREFIX.test(key.slice(0, -broaderKey.length));
  }

  const isCompoundOfOneWord = stems.length > 1 && broaderStems.length === 1;
  return isCompoundOfOneWord && stems.some((stem) => areStemsRelated(stem, broaderKey));
}

/** An event of 1649 falls in both "1642-1649" and "1649-1653", and one of "1650-1652" in the latter too. */
function containsStartOf(period: Term, otherPeriod: Term): boolean {
  const [, firstYear, lastDigits] = YEAR_RANGE.exec(period.text) ?? [];
  if (!firstYear || !lastDigits) return false;

  const lastYear = firstYear.slice(0, -lastDigits.length) + lastDigits;
  const otherYear = otherPeriod.text.slice(0, 4);
  return firstYear <= otherYear && otherYear <= lastYear;
}

/** "RYA Rules" shortens "Royal Yachting Association Rules". */
function isShortenedName(name: string, fullName: string): boolean {
  const [acronym = '', ...otherWords] = name.split(' ');
  return (
    otherWords.length > 0 &&
    isAcronym(acronym) &&
    fullName.endsWith(otherWords.join(' ')) &&
    containsExpansion(fullName, acronym)
  );
}

/** "CuNi pipe" shortens "copper-nickel pipe". */
function hasSymbolModifier(name: string, fullName: string): boolean {
  const [, firstInitial, secondInitial] = SYMBOL_PAIR.exec(name) ?? [];
  if (!firstInitial) return false;

  const [firstWord, secondWord] = splitWords(fullName.toUpperCase());
  return firstWord?.[0] === firstInitial && secondWord?.[0] === secondInitial;
}

/** Allows for a slip in spelling. */
function haveSameSurname(first: Term, second: Term): boolean {
  const [firstSurname, secondSurname] = [findSurname(first.text), findSurname(second.text)];
  return !!firstSurname && !!secondSurname && distance(firstSurname, secondSurname) <= 1;
}

/** Allows for "Magellan" and "Magelan", "haemal" and "hemal", and "ionise" and "ionize". */
function haveSameSpelling(first: Term, second: Term): boolean {
  return getSpellingKey(first.text) === getSpellingKey(second.text);
}

/** What is said of an "oceanographer" can be said of "oceanography". */
function isPractitionerOf({ text }: Term, field: Term): boolean {
  return (
    PRACTITIONER_ENDING.test(text) &&
    text.replace(PRACTITIONER_ENDING, '').toLowerCase() ===
      field.text.replace(FIELD_ENDING, '').toLowerCase()
  );
}
