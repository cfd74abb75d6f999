import { isEventVerb } from '@/features/generation/facts/event-verbs';
import type { FactMatch } from '@/features/generation/facts/fact';
import { findVerbLemma, isMostly } from '@/features/generation/language/lexicon';
import { listContentStems } from '@/features/generation/language/text';
import { FINITE_AUXILIARIES } from '@/features/generation/language/word-lists';
import { createTerm } from '@/features/generation/terms/create-term';
import type { Term } from '@/features/generation/terms/term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

/** A past form may be a passive without its auxiliary, unless an object follows: "Nelson killed at sea". */
const NAME_AND_PREDICATE =
  /^((?:[A-Z][^\s,]* ){1,3})(([a-z]+s|[a-z]+ed(?= (?:an?|the) )) [^,;:(]+)(?=$|[;(]|, (?:\w+ing|which|an?|the) )/;
/** Others did the same, or the question would go on with another event. */
const SHARED_ACTION = /^(?:attend|die|join|meet|visit)(?:s|ed)\b|\b(?:also|too)\b| [-–—] /;
const MIN_PREDICATE_STEM_COUNT = 3;

/** "Nansen crosses Greenland on skis" in 1888 gives "1888: Who crosses Greenland on skis?". */
export function askForAgent(
  date: Term,
  event: string,
  vocabulary: Vocabulary,
): Omit<FactMatch, 'score'> | null {
  const [, name, predicate, verb] = NAME_AND_PREDICATE.exec(event) ?? [];
  if (!name || !predicate || !verb || !vocabulary.language.isEnglish) return null;

  const isAction = isEventVerb(verb) || isMostly(findVerbLemma(verb) ?? '', 'verb');
  const isSpecific =
    listContentStems(predicate).length >= MIN_PREDICATE_STEM_COUNT &&
    !SHARED_ACTION.test(predicate);
  if (!isAction || !isSpecific || FINITE_AUXILIARIES.has(verb)) return null;

  const term = createTerm(name.trim(), vocabulary);
  if (term.kind !== 'person') return null;
  return {
    term,
    clue: `${predicate.trim()} ${date.text}`,
    question: `${date.text}: Who ${predicate.trim()}?`,
    frame: null,
    specificity: 'unique',
    types: ['mcq'],
  };
}
