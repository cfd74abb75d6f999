import { describeTerm } from '@/features/generation/facts/description';
import type { FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { isShortValue } from '@/features/generation/facts/value-term';
import { splitLabel } from '@/features/generation/outline/labels';

const SCORE = 9;

/** "Delta: the land that a river builds at its mouth", also with "-" or "=". */
export const matchLabelledDefinition: FactPattern = (sentence, vocabulary) => {
  const isBodyText = sentence.node.kind === 'paragraph' || sentence.node.kind === 'listItem';
  const parts = isBodyText ? splitLabel(sentence) : null;
  if (!parts || isShortValue(parts.description)) return [];

  const term = readLabelTerm(parts.label, vocabulary);
  return term ? [describeTerm(term, parts.description, SCORE)] : [];
};
