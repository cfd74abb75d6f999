import { intersection, memoize } from 'es-toolkit';

import { findNounLemma, hasTrait, listNounClasses } from '@/features/generation/language/lexicon';
import { isTitleCase } from '@/features/generation/language/text';
import { createWordSet } from '@/features/generation/language/word-lists';
import { isPersonNoun } from '@/features/generation/terms/name-lists';
import { convertToPerson, type Term, type TermClass } from '@/features/generation/terms/term';

const CONCRETE_CLASSES: TermClass[] = ['bodyPart', 'object', 'organism', 'process', 'substance'];
const PROCESS_ENDING = /...(?:tion|sion|sis|ing)$/;
/** These open definitions of every sort of thing. */
const EMPTY_GENUS_NOUNS = createWordSet(
  'collection concept example group name one part result series set term thing way word',
);

/** The lexicon lists a word's everyday senses, so the genus that the notes give it comes first. */
export function listTermClasses(text: string, genus = ''): TermClass[] {
  const ownClasses = listOwnClasses(text);
  const genusClasses = EMPTY_GENUS_NOUNS.has(genus) ? [] : listNounClasses(genus);
  if (genusClasses.length === 0 || ownClasses.includes('adjective')) return ownClasses;

  const sharedClasses = intersection(ownClasses, genusClasses);
  return sharedClasses.length > 0 ? sharedClasses : genusClasses;
}

/** True when both terms are classified and have no class in common. */
export function haveDifferentClasses(first: Term, second: Term): boolean {
  return first.classes.length > 0 && second.classes.length > 0 && !haveSharedClass(first, second);
}

export function haveSharedClass(first: Term, second: Term): boolean {
  return first.classes.some((termClass) => second.classes.includes(termClass));
}

/** The lexicon's families are reliable for things, but not for ideas and amounts. */
export function isConcreteTerm({ classes }: Term): boolean {
  return intersection(classes, CONCRETE_CLASSES).length > 0;
}

export function isOnlyPerson(classes: readonly TermClass[]): boolean {
  return classes.length === 1 && classes[0] === 'person';
}

/** "Rate of erosion" gives "rate", and "tidal range" gives "range". */
export const getHeadNoun = memoize((text: string): string => {
  const [headPhrase = text] = text.split(' of ', 1);
  return headPhrase.slice(headPhrase.lastIndexOf(' ') + 1);
});

export function namesProcess(text: string): boolean {
  return PROCESS_ENDING.test(getHeadNoun(text));
}

const listOwnClasses = memoize((text: string): TermClass[] => {
  const head = getHeadNoun(text).replace(/^.*-/, '');
  const nounClasses = listNounClasses(findNounLemma(text) ? text : head);
  if (nounClasses.length > 0) return nounClasses;
  if (namesProcess(text)) return ['process'];
  return hasTrait(head, 'adjective') ? ['adjective'] : [];
});

/** Returns `term` as a member of `genus`, which its definition gives. */
export function applyGenus(term: Term, genus: string | undefined): Term {
  if (!genus || EMPTY_GENUS_NOUNS.has(genus)) return term;
  if (isPersonNoun(genus) && isUnlistedName(term))
    return { ...convertToPerson(term), category: genus, classes: [] };
  return { ...term, category: term.category ?? genus, classes: listTermClasses(term.text, genus) };
}

/** True for "Tupaia Raiatea", but not for "Harbour Master", whose head is an ordinary noun. */
function isUnlistedName({ text, article }: Term): boolean {
  return !article && text.includes(' ') && isTitleCase(text) && !findNounLemma(getHeadNoun(text));
}
