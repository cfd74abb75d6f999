import { uniq } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';
import { getImportance, type Importance } from '@/features/generation/facts/importance';
import type { NotesProfile } from '@/features/generation/facts/notes-profile';

/** Everything that the notes say about one term. `fact` is the best of it. */
export type TermEntry = { fact: Fact; facts: Fact[]; importance: Importance };

/** Terms that can stand in for each other. `entries[i]` is the entry of `facts[i]`. */
type Pool = { entriesByKey: Map<string, TermEntry>; facts: Fact[]; entries: TermEntry[] };

export type FactIndex = NotesProfile & { poolsByName: Map<string, Pool> };

/** Ranking a whole pool for each fact is slow, so longer notes search only a small one in full. */
const MAX_SHORT_NOTES_SENTENCE_COUNT = 400;
const MAX_FULLY_SEARCHED_TERM_COUNTS = { shortNotes: 120, longNotes: 40 };
/** In a larger pool, only this many facts before and after a fact supply its distractors. */
const NEIGHBOR_COUNT = 16;

/** Adds `fact` to its pool. Facts must be added in reading order. */
export function addFact(index: FactIndex, fact: Fact): void {
  const pool = getPool(index, fact);
  const entry = pool.entriesByKey.get(fact.term.key) ?? {
    fact,
    facts: [],
    importance: getImportance(fact.term, index),
  };
  if (fact.score > entry.fact.score) entry.fact = fact;
  entry.facts.push(fact);
  pool.facts.push(fact);
  pool.entries.push(entry);
  pool.entriesByKey.set(fact.term.key, entry);
  index.poolsByName.set(getPoolName(fact), pool);
}

/** Looks up the term with this key in the pool of `fact`. */
export function findEntry(index: FactIndex, fact: Fact, key: string): TermEntry | undefined {
  return getPool(index, fact).entriesByKey.get(key);
}

/** Returns the other terms of the fact's pool that the notes treat around it. */
export function listNearbyEntries(index: FactIndex, fact: Fact): TermEntry[] {
  const { facts, entries, entriesByKey } = getPool(index, fact);
  const isOtherEntry = (entry: TermEntry): boolean => entry.fact.term.key !== fact.term.key;
  const isLong = index.sentenceCount > MAX_SHORT_NOTES_SENTENCE_COUNT;
  if (entriesByKey.size <= MAX_FULLY_SEARCHED_TERM_COUNTS[isLong ? 'longNotes' : 'shortNotes']) {
    return [...entriesByKey.values()].filter(isOtherEntry);
  }
  const position = facts.indexOf(fact);
  const neighbors = entries.slice(
    Math.max(0, position - NEIGHBOR_COUNT),
    position + NEIGHBOR_COUNT,
  );
  return uniq(neighbors).filter(isOtherEntry);
}

function getPool({ poolsByName }: FactIndex, fact: Fact): Pool {
  return poolsByName.get(getPoolName(fact)) ?? { entriesByKey: new Map(), facts: [], entries: [] };
}

function getPoolName({ pool, term }: Fact): string {
  if (pool) return pool;
  switch (term.kind) {
    case 'year':
      return `year ${term.category?.toUpperCase()}`;
    case 'date':
      return `date ${term.text.replace(/\d+(?:st|nd|rd|th)?/g, '0').replace(/[a-z]{3,}/gi, 'month')}`;
    case 'quantity':
      return `quantity ${getQuantityForm(term.text)} ${term.category}`;
    case 'modifier':
    case 'phrase':
      return term.kind;
    default:
      return 'noun';
  }
}

function getQuantityForm(text: string): string {
  if (text.includes(' to ')) return 'as a range';
  return /\d/.test(text) ? 'in digits' : 'in words';
}
