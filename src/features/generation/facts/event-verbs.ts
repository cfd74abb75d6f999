import { findVerbLemma } from '@/features/generation/language/lexicon';
import { createWordSet } from '@/features/generation/language/word-lists';

/** What happens at one time, and is remembered with its date or its author. */
const EVENT_VERBS = createWordSet(`
  abdicate abolish adopt annex appoint arrive assassinate attack attempt ban began begin bomb born built
  capture coin collapse conquer create crown declare defeat describe develop die discover draft drop elect enact end
  establish execute fell form flee found founded free gain implement introduce invade invent issue join
  land launch name occupy open organize overthrow paint pass propose publish ratify repeal resign sank seize sign sink
  surrender win won write written wrote
`);

export function isEventVerb(word: string): boolean {
  return EVENT_VERBS.has(word) || EVENT_VERBS.has(findVerbLemma(word) ?? '');
}
