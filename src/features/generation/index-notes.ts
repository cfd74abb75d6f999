import { analyzeNotes, type ParsedPage } from '@/features/generation/analyze-notes';
import { findAmbiguousFacts } from '@/features/generation/facts/ambiguous-facts';
import { extractFacts } from '@/features/generation/facts/extract-facts';
import type { Fact } from '@/features/generation/facts/fact';
import { createNotesProfile } from '@/features/generation/facts/notes-profile';
import { MIN_FACT_SCORE, scoreFact } from '@/features/generation/facts/score-fact';
import { getPassageKey } from '@/features/generation/question-identity';
import { addFact, type FactIndex } from '@/features/generation/questions/fact-index';
import type { TimeSlicer } from '@/lib/time-slicer';
import type { PageText } from '@/types/source';

/** The facts that share a span, best first. A passage gives at most one question of each type. */
export type Passage = { key: string; facts: [Fact, ...Fact[]] };

export type IndexedNotes = {
  pages: Map<number, ParsedPage>;
  passages: Passage[];
  index: FactIndex;
};

/** Runs every stage up to scored facts. `onProgress` gets a fraction from 0 to 1. */
export async function indexNotes(
  pageTexts: readonly PageText[],
  slicer: TimeSlicer,
  onProgress?: (fraction: number) => void,
): Promise<IndexedNotes> {
  const notes = await analyzeNotes(pageTexts, slicer, (fraction) => onProgress?.(fraction / 2));
  const factLists = await slicer.mapItems(notes.sentences, (sentence) => {
    onProgress?.((1 + sentence.position / notes.sentences.length) / 2);
    return extractFacts(sentence, notes.vocabulary, notes.sentences.length);
  });

  const extractedFacts = factLists.flat();
  const profile = createNotesProfile(notes, extractedFacts);
  const ambiguousFacts = findAmbiguousFacts(extractedFacts);
  const facts = await slicer.mapItems(extractedFacts, (fact) => ({
    ...fact,
    score: ambiguousFacts.has(fact) ? 0 : scoreFact(fact, profile),
  }));

  const index: FactIndex = { ...profile, poolsByName: new Map() };
  await slicer.mapItems(facts, (fact) => addFact(index, fact));

  const pages = new Map(notes.pages.map((page) => [page.pageIndex, page]));
  const passagesByKey = new Map<string, Passage>();
  const askableFacts = facts
    .filter((fact) => fact.score >= MIN_FACT_SCORE)
    .sort((first, second) => second.score - first.score);
  await slicer.mapItems(askableFacts, (fact) => {
    const page = pages.get(fact.span.pageIndex);
    if (!page) return;
    const key = getPassageKey(fact.span, page);
    const passage = passagesByKey.get(key);
    if (passage) passage.facts.push(fact);
    else passagesByKey.set(key, { key, facts: [fact] });
  });
  return { pages, passages: [...passagesByKey.values()], index };
}
