import type { NoteSentence } from '@/features/generation/analyze-notes';
import { describeTerm } from '@/features/generation/facts/description';
import type { FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { isShortValue } from '@/features/generation/facts/value-term';
import { isBodyNode } from '@/features/generation/outline/build-outline';
import { splitLabel } from '@/features/generation/outline/labels';

const SCORE = 9;
const SYNONYM_PENALTY = 2;
const FORMULA = /^(?:\S+ ){1,2}[=+] |^\d+\.[\d.]+ \(|^\d+ (?:means|and|if|is|when|[-x×/]) /;

/** "Delta: the land that a river builds at its mouth", also with "-" or "=". */
export const matchLabelledDefinition: FactPattern = (sentence, vocabulary) => {
  const parts = isBodyNode(sentence.node) ? splitLabel(sentence.text) : null;
  const term = readLabelTerm(parts?.label, vocabulary);
  if (!parts || !term || !isEntry(sentence, parts.label) || FORMULA.test(parts.description)) {
    return [];
  }

  const match = describeTerm(term, parts.description, SCORE);
  const isMarkedSynonym = sentence.emphases[0]?.start === 0 && !/\d/.test(match.clue);
  if (!isShortValue(match.clue)) return [match];
  return isMarkedSynonym ? [{ ...match, score: match.score - SYNONYM_PENALTY }] : [];
};

/** Prose has colons and dashes too. An entry is marked, starts a line or stands among others. */
function isEntry({ node, index, emphases }: NoteSentence, label: string): boolean {
  const neighbors = [
    node.sentences[index - 1] ?? node.previous,
    node.sentences[index + 1] ?? node.next,
  ];
  return (
    emphases[0]?.start === 0 ||
    (index === 0 && (node.kind === 'listItem' || label.split(' ').length <= 3)) ||
    neighbors.some((neighbor) => neighbor && splitLabel(neighbor.text))
  );
}
