import { cutWords } from '@/features/generation/facts/cloze';
import type { FactMatch } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import type { Word } from '@/features/generation/language/word';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import type { Term } from '@/features/generation/terms/term';
import { isEstablishedTerm } from '@/features/generation/terms/vague-terms';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

type Claim = Required<Pick<FactMatch, 'term' | 'score' | 'claim'>> & {
  /** What is stated of the clause, from its subject on. */
  words: readonly Word[];
};

/** Returns the subject of `clause`, where it is a term and no phrase precedes it. */
export function readClaimSubject(clause: Clause, vocabulary: Vocabulary): Term | null {
  const subject = getSubjectWords(clause);
  if (clause.subject.start > 0 || !isNounPhrase(subject)) return null;

  const term = createTermFromWords(subject, vocabulary);
  return isEstablishedTerm(term, vocabulary) ? term : null;
}

/** Creates the fact of a claim about the subject of a clause. */
export function createClaimMatch(
  { subject }: Clause,
  { term, words, score, claim }: Claim,
): FactMatch {
  return {
    term,
    ...cutWords(words, subject),
    specificity: 'descriptive',
    score: score - getContextPenalty(words),
    types: ['mcq', 'tf'],
    claim,
  };
}
