import type { FactPattern } from '@/features/generation/facts/fact';
import { isPropertyLabel, readParentTerm } from '@/features/generation/facts/label-term';
import { askForPropertyValue, describeByProperty } from '@/features/generation/facts/property';
import { isShortValue, readValueTerm } from '@/features/generation/facts/value-term';
import { isBodyNode } from '@/features/generation/outline/build-outline';
import { isOrganizingLabel, splitLabel } from '@/features/generation/outline/labels';
import { isDate } from '@/features/generation/terms/dates';

const SCORE = 7;
/** An instruction or a comparison is no property of the term above it. */
const NOT_A_PROPERTY = / (?:that|this|these|the|your) |differen|similar/i;

/** A field under the term that it belongs to: "Habitat: rivers" below "Otter". */
export const matchRecordField: FactPattern = ({ node, index, text }, vocabulary) => {
  const { parent } = node;
  const field = isBodyNode(node) && index === 0 ? splitLabel(text) : null;
  if (!field || parent?.pageIndex !== node.pageIndex) return [];

  const { label: attribute, description } = field;
  if (isOrganizingLabel(attribute) || NOT_A_PROPERTY.test(attribute)) return [];
  if (!isPropertyLabel(attribute, vocabulary)) return [];

  const subject = readParentTerm(parent, vocabulary);
  const value = readValueTerm(description, vocabulary);
  const hasSeveralValues = parent.children.some(
    (other) => other !== node && other.label === node.label,
  );
  if (!subject || !value || isDate(value.text) || hasSeveralValues) return [];

  const source = {
    entry: parent,
    relatedSpan: parent.sentences[0],
    quote: `${parent.label} – ${text}`,
  };
  if (isShortValue(description)) {
    const match = askForPropertyValue({ subject, attribute, value }, vocabulary);
    return [{ ...match, ...source, pool: `field ${attribute}` }];
  }

  const match = describeByProperty(
    { term: subject, text: description, score: SCORE },
    attribute,
    vocabulary,
  );
  return [{ ...match, ...source }];
};
