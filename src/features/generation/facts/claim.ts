import { isSubset } from 'es-toolkit';

import type { NoteSentence } from '@/features/generation/analyze-notes';
import { cutWords } from '@/features/generation/facts/cloze';
import type { FactMatch } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { isIndefiniteArticle } from '@/features/generation/language/articles';
import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { listContentStems } from '@/features/generation/language/text';
import { joinWords, type Word } from '@/features/generation/language/word';
import { splitLabel } from '@/features/generation/outline/labels';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import type { Term } from '@/features/generation/terms/term';
import { isEstablishedTerm } from '@/features/generation/terms/vague-terms';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

type Claim = Required<Pick<FactMatch, 'term' | 'score' | 'claim'>> & {
  /** What is stated of the clause, from its subject on. */
  words: readonly Word[];
};

/** "Guests can post (yes/no)" names a setting and asserts nothing. */
const SETTING_CHOICE = /\((?:yes\/no|on\/off)\)/i;

/** Lists the clauses that hold alone. That of "Capsize: a boat turns over" is true only of its label. */
export function listGeneralClauses(
  { text, clauses }: NoteSentence,
  vocabulary: Vocabulary,
): Clause[] {
  if (clauses.length === 0 || SETTING_CHOICE.test(text)) return [];

  const labelTerm = readLabelTerm(splitLabel(text)?.label, vocabulary);
  if (!labelTerm) return clauses;

  const labelStems = listContentStems(labelTerm.text);
  return clauses.filter((clause) => mentionsLabel(clause, labelStems));
}

/** An indefinite subject must be the label itself: "Hull fatigue: a hull cracks" is not about any hull. */
function mentionsLabel(clause: Clause, labelStems: readonly string[]): boolean {
  const subject = getSubjectWords(clause);
  if (isIndefiniteArticle(subject[0]?.lowercase))
    return isSubset(listContentStems(joinWords(subject)), labelStems);
  return listContentStems(joinWords(clause.words)).some((stem) => labelStems.includes(stem));
}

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
