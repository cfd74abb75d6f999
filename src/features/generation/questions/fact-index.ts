import { maxBy } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';
import type { ScoringContext } from '@/features/generation/facts/score-fact';

/** Everything that the notes say about one term. `fact` is the best of it. */
export type TermEntry = { fact: Fact; facts: Fact[] };

export type FactIndex = ScoringContext & { entriesByPool: Map<string, Map<string, TermEntry>> };

/** Groups facts by term, and terms by the pool within which they can stand in for each other. */
export function createFactIndex(facts: readonly Fact[], context: ScoringContext): FactIndex {
  const entriesByPool = new Map<string, Map<string, TermEntry>>();
  for (const fact of facts) {
    const entries = entriesByPool.get(getPoolName(fact)) ?? new Map<string, TermEntry>();
    const entry = entries.get(fact.term.key) ?? { fact, facts: [] };
    entry.facts.push(fact);
    entry.fact = maxBy([entry.fact, fact], ({ score }) => score);
    entriesByPool.set(getPoolName(fact), entries.set(fact.term.key, entry));
  }
  return { ...context, entriesByPool };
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
    case 'modifier':
    case 'phrase':
      return term.kind;
    default:
      return 'noun';
  }
}
