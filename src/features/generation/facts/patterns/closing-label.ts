import { describeTerm } from '@/features/generation/facts/description';
import type { FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { findNounLemma } from '@/features/generation/language/lexicon';

const SCORE = 8;
const DESCRIPTION_AND_LABEL =
  /^((?:\S+ ){5,}\S+) (?:[-–—=→]|->) ([A-Z][\w’'-]+(?: [\w’'-]+){0,2})\.?$/;

/** A definition that comes before its term: "The sideways drift of a boat - Leeway". */
export const matchClosingLabel: FactPattern = ({ node, text, words }, vocabulary) => {
  const [, description = '', label] =
    (words.length > 0 && node.sentences.length === 1 && DESCRIPTION_AND_LABEL.exec(text)) || [];
  const term = readLabelTerm(label, vocabulary);
  if (!term || !findNounLemma(term.text)) return [];

  // After a sentence, the name is more often its source.
  const match = describeTerm({ term, text: description, score: SCORE }, vocabulary);
  return match.isRemark ? [] : [{ ...match, entry: node }];
};
