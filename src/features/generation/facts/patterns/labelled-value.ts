import type { FactPattern } from '@/features/generation/facts/fact';
import { isPropertyLabel } from '@/features/generation/facts/label-term';
import { isSplitValue, namesMeasure } from '@/features/generation/facts/measure';
import {
  askForPairedValue,
  isShortValue,
  readValueTerm,
} from '@/features/generation/facts/value-term';
import { splitAtArrows } from '@/features/generation/language/arrows';
import { isSentenceOpening } from '@/features/generation/language/sentence-opening';
import { findNearestHeading, isBodyNode } from '@/features/generation/outline/build-outline';
import {
  isAttributeLabel,
  isLabelShaped,
  isOrganizingLabel,
  splitLabel,
  type LabelledText,
} from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { isDate } from '@/features/generation/terms/dates';

/** Only a run of pairs shows what relation they share. */
const MIN_PAIR_COUNT = 3;
const NUMERIC_VALUE = /^\d/;

/** One of a list of short pairs: "Peru - Lima", "sodium: Na", "el perro = dog". */
export const matchLabelledValue: FactPattern = ({ node, index }, vocabulary) => {
  const pair = index === 0 ? readPair(node) : null;
  const term = pair && readValueTerm(pair.description, vocabulary);
  if (
    !pair ||
    !term ||
    isPropertyLabel(pair.label, vocabulary) ||
    countAdjacentPairs(node) < MIN_PAIR_COUNT
  ) {
    return [];
  }

  if (NUMERIC_VALUE.test(term.text) && !explainsNumber(pair.label, node)) return [];

  const heading = findNearestHeading(node);
  // Unless the notes are all pairs, only the other options show what relation is meant.
  const types =
    node.parent?.previous || !readPair(heading?.children.at(-1) ?? node)
      ? (['mcq'] as const)
      : (['mcq', 'tf'] as const);
  return [{ ...askForPairedValue(term, pair.label), types, pool: `values under ${heading?.text}` }];
};

/** The label or the topic must say what a number measures, unless the notes have no other subject. */
function explainsNumber(label: string, { parent }: OutlineNode): boolean {
  if (isSentenceOpening(label)) return false;
  if (!parent || namesMeasure(label)) return true;
  // A parent without a label is a sentence, which is too long to be shown as the topic.
  return parent.label !== null && (!parent.previous || namesMeasure(parent.label));
}

function readPair(node: OutlineNode | null | undefined): LabelledText | null {
  const [sentence] = node?.sentences ?? [];
  const pair =
    sentence && node && isBodyNode(node)
      ? (splitLabel(sentence.text) ?? splitAtOnlyArrow(sentence.text))
      : null;
  if (!pair || pair.description === '' || !isShortValue(pair.description)) return null;
  if (isSplitValue(pair)) return null;

  const isTermLabel = !isOrganizingLabel(pair.label) && !isAttributeLabel(pair.label);
  return isTermLabel && !isDate(pair.label) && !isDate(pair.description) ? pair : null;
}

function splitAtOnlyArrow(text: string): LabelledText | null {
  const [label, description, ...laterSteps] = splitAtArrows(text);
  return label && description && laterSteps.length === 0 && isLabelShaped(label)
    ? { label, description }
    : null;
}

function countAdjacentPairs(node: OutlineNode): number {
  const neighbors = [node.previous?.previous, node.previous, node, node.next, node.next?.next];
  return neighbors.filter((neighbor) => neighbor?.parent === node.parent && readPair(neighbor))
    .length;
}
