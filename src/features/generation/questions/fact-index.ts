import { maxBy } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';
import {
  getImportance,
  type Importance,
  type NotesProfile,
} from '@/features/generation/facts/notes-profile';

/** Everything that the notes say about one term. `fact` is the best of it. */
export type TermEntry = { fact: Fact; facts: Fact[]; importance: Importance };

export type FactIndex = NotesProfile & { entriesByPool: Map<string, Map<string, TermEntry>> };

/** Groups facts by term, and terms by the pool within which they can stand in for each other. */
export function createFactIndex(facts: readonly Fact[], profile: NotesProfile): FactIndex {
  const entriesByPool = new Map<string, Map<string, TermEntry>>();
  for (const fact of facts) {
    const entries = entriesByPool.get(getPoolName(fact)) ?? new Map<string, TermEntry>();
    const entry = entries.get(fact.term.key) ?? {
      fact,
      facts: [],
      importance: getImportance(fact.term, profile),
    };
    entry.facts.push(fact);
    entry.fact = maxBy([entry.fact, fact], ({ score }) => score);
    entriesByPool.set(getPoolName(fact), entries.set(fact.term.key, entry));
  }
  return { ...profile, entriesByPool };
}

export function getPool({ entriesByPool }: FactIndex, fact: Fact): Map<string, TermEntry> {
  return entriesByPool.get(getPoolName(fact)) ?? new Map();
}

function getPoolName({ pool, term }: Fact): string {
  if (pool) return pool;
  switch (term.kind) {
    case 'year':
      return `year ${term.category?.toUpperCase()}`;
    case 'date':
      return `date ${term.text.replace(/\d+/g, '0').replace(/[a-z]{3,}/gi, 'month')}`;
    case 'quantity':
      return `quantity ${/\d/.test(term.text) ? 'in digits' : 'in words'} ${term.category}`;
    case 'direction':
      return `direction ${term.key}`;
    case 'modifier':
    case 'phrase':
      return term.kind;
    default:
      return 'noun';
  }
}
