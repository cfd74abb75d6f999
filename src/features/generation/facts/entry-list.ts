import type { Fact } from '@/features/generation/facts/fact';
import { findNounLemma } from '@/features/generation/language/lexicon';
import { getStem, isContentWord, splitWords } from '@/features/generation/language/text';
import { isPluralNoun } from '@/features/generation/language/word';
import { isBodyNode } from '@/features/generation/outline/build-outline';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { COURT_CASE } from '@/features/generation/terms/classify-term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';

/** The peers that are looked at on each side of an entry. */
const NEIGHBOR_COUNT = 3;
const NEARBY_BLOCK_COUNT = 12;
const MIN_PARALLEL_ENTRY_COUNT = 3;
const COMPARING_TITLE = /\b(?:vs|versus|between)\b/i;
const FAMILY_ENDING_LENGTH = 4;
const BRAND = /^[A-Z]\w+ (?=[A-Z])/;
const PURPOSE_OPENING = /^used (?:for|in|to) /i;

/** Returns `entry` with its nearest peers, in reading order. */
export function listEntryWithNeighbors(entry: OutlineNode): OutlineNode[] {
  return [...listNeighbors(entry, 'previous'), entry, ...listNeighbors(entry, 'next')];
}

/** Tells "Knots: bowline, hitch" from "The storm: warnings, damage", whose labels only sort thoughts. */
export function isInHomogeneousList(entry: OutlineNode): boolean {
  const title = entry.parent?.sentences.at(-1)?.text ?? '';
  const namesFamily = splitWords(title).some(
    (word) => isPluralNoun(word) && findNounLemma(word) && isContentWord(word),
  );
  if (namesFamily || COMPARING_TITLE.test(title)) return true;

  const label = entry.label ?? '';
  if (entry.kind !== 'heading')
    return listEntryWithNeighbors(entry).some(
      (peer) => peer !== entry && areNamedAlike(peer.label ?? '', label),
    );

  // Many topics end alike, so headings must share a whole word.
  const relatives = listHeadingWithNeighbors(entry).filter(
    (peer) =>
      haveSameBrand(peer.label ?? '', label) ||
      getHeadNoun(peer.label ?? '') === getHeadNoun(label),
  );
  return relatives.length >= MIN_PARALLEL_ENTRY_COUNT;
}

/** Tells whether `entry` is one of three or more lines that each name a term and have bullets of their own. */
export function isInParallelList(entry: OutlineNode | null): boolean {
  if (!entry || !isBodyNode(entry)) return false;
  const entries = listEntryWithNeighbors(entry).filter(
    ({ label, children }) => label && children.length > 0,
  );
  return entries.length >= MIN_PARALLEL_ENTRY_COUNT;
}

/** Like `isInParallelList`, but the entries may be headings. */
export function isInParallelSections(entry: OutlineNode | null): boolean {
  return entry?.kind === 'heading'
    ? listHeadingWithNeighbors(entry).length >= MIN_PARALLEL_ENTRY_COUNT
    : isInParallelList(entry);
}

/** Returns `heading` and the headings of its rank around it, as long as their sections are short. */
function listHeadingWithNeighbors(heading: OutlineNode): OutlineNode[] {
  const findNeighbors = (direction: 'previous' | 'next'): OutlineNode[] => {
    const nodes: OutlineNode[] = [];
    for (
      let node = heading[direction];
      node && nodes.length < NEARBY_BLOCK_COUNT;
      node = node[direction]
    )
      nodes.push(node);
    return nodes.filter(({ kind, parent }) => kind === 'heading' && parent === heading.parent);
  };
  return [heading, ...findNeighbors('previous'), ...findNeighbors('next')];
}

function listNeighbors(entry: OutlineNode, direction: 'previous' | 'next'): OutlineNode[] {
  const outermostSibling = entry.parent?.children.at(direction === 'next' ? -1 : 0);
  const neighbors: OutlineNode[] = [];
  let node: OutlineNode | null = entry;
  while (node && node !== outermostSibling && node.kind !== 'heading') {
    node = node[direction];
    if (node?.parent === entry.parent) neighbors.push(node);
    if (neighbors.length === NEIGHBOR_COUNT) break;
  }
  return neighbors;
}

function areNamedAlike(first: string, second: string): boolean {
  return (
    haveSameEnding(first, second) ||
    haveSameBrand(first, second) ||
    [first, second].every((name) => COURT_CASE.test(name))
  );
}

/** True for "barometer" and "anemometer". */
export function haveSameEnding(first: string, second: string): boolean {
  return first.slice(-FAMILY_ENDING_LENGTH) === second.slice(-FAMILY_ENDING_LENGTH);
}

/** True for "Garmin Quatix" and "Garmin Striker". */
export function haveSameBrand(first: string, second: string): boolean {
  const [brand] = BRAND.exec(first) ?? [];
  return brand !== undefined && isContentWord(brand.trim()) && second.startsWith(brand);
}

/** Under "Knots", "used to tie a knot in a rope" is true of every entry. */
export function describesWholeList({ entry, isRemark, clue, clueStems }: Fact): boolean {
  const family = getHeadNoun(entry?.parent?.label ?? '');
  return (
    !!isRemark &&
    PURPOSE_OPENING.test(clue) &&
    isPluralNoun(family) &&
    clueStems.includes(getStem(family))
  );
}
