import type { AnalyzedNotes, NoteSentence } from '@/features/generation/analyze-notes';
import type { Fact } from '@/features/generation/facts/fact';
import {
  DISQUALIFYING_PENALTY,
  getContextPenalty,
} from '@/features/generation/facts/self-contained';
import { listSubtypeKeys } from '@/features/generation/facts/term-families';
import { splitLabel } from '@/features/generation/outline/labels';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

export type NotesProfile = {
  vocabulary: Vocabulary;
  sentenceCount: number;
  definedKeys: ReadonlySet<string>;
  subtypeKeys: ReadonlySet<string>;
  /** Short sentences that each stand alone. The learner wrote every one down to be asked. */
  isFactList: boolean;
};

const MIN_FACT_LIST_SHARE = 0.6;
/** Longer notes must be plainer to count, or a textbook section would pass for a list. */
const MAX_SHORT_NOTES_SENTENCE_COUNT = 30;
const MAX_PLAIN_SENTENCE_LENGTH = { shortNotes: 28, longNotes: 16 };

export function createNotesProfile(
  { sentences, vocabulary }: AnalyzedNotes,
  facts: readonly Fact[],
): NotesProfile {
  const bodySentences = sentences.filter(({ node }) => node.kind !== 'heading');
  const isShort = bodySentences.length <= MAX_SHORT_NOTES_SENTENCE_COUNT;
  const maxLength = MAX_PLAIN_SENTENCE_LENGTH[isShort ? 'shortNotes' : 'longNotes'];
  const plainFacts = bodySentences.filter(
    (sentence) => sentence.words.length <= maxLength && isPlainFact(sentence),
  );
  const definitions = facts.filter((fact) => fact.specificity === 'defining');
  return {
    vocabulary,
    sentenceCount: sentences.length,
    definedKeys: new Set(definitions.map((fact) => fact.term.key)),
    subtypeKeys: listSubtypeKeys(facts, vocabulary),
    isFactList: plainFacts.length >= bodySentences.length * MIN_FACT_LIST_SHARE,
  };
}

function isPlainFact({ text, clauses: [clause] }: NoteSentence): boolean {
  if (!clause || splitLabel(text)) return false;
  return getContextPenalty(clause.words) < DISQUALIFYING_PENALTY;
}
