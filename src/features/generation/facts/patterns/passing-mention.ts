import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { listTermPhrases } from '@/features/generation/facts/term-phrases';
import { listMentions } from '@/features/generation/terms/vocabulary';

/** A term in a sentence that makes no question. It is never asked, but can be a distractor. */
export const matchPassingMention: FactPattern = ({ words }, vocabulary) =>
  listTermPhrases(words, 0, vocabulary)
    .filter(({ term }) => term.kind !== 'concept' || listMentions(vocabulary, term.key).length > 1)
    .map(({ term }): FactMatch => ({
      term,
      clue: '',
      question: null,
      frame: null,
      specificity: 'descriptive',
      score: 0,
    }));
