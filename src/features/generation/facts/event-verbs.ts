import { findVerbLemma } from '@/features/generation/language/lexicon';
import { createWordSet } from '@/features/generation/language/word-lists';

/** What happens at one time, and is remembered with its date or its author. */
const EVENT_VERBS = createWordSet(`
  abdicate abolish adopt annex appoint assassinate attack attempt ban began begin bomb born built
  capture coin collapse create crown declare defeat describe develop die discover draft drop elect enact end
  establish execute fell form found founded free gain implement introduce invade invent issue join
  land launch name occupy open organize paint pass propose publish ratify repeal resign sank sign sink
  surrender win won write written wrote
`);

export function isEventVerb(word: string): boolean {
  return EVENT_VERBS.has(word) || EVENT_VERBS.has(findVerbLemma(word) ?? '');
}
