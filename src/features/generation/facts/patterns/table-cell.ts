import { describeTerm } from '@/features/generation/facts/description';
import type { FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { askForPropertyValue, describeByProperty } from '@/features/generation/facts/property';
import { isShortValue, readValueTerm } from '@/features/generation/facts/value-term';
import { isDefinitionLabel } from '@/features/generation/outline/labels';
import { findCellHeaders } from '@/features/generation/outline/table-headers';

const DEFINITION_SCORE = 8.5;
const PROPERTY_SCORE = 7;

/** A table cell, whether the table lists its terms down the side or across the top. */
export const matchTableCell: FactPattern = ({ node, index, text }, vocabulary) => {
  const headers = node.kind === 'tableRow' ? findCellHeaders(node, index) : null;
  const subject = readLabelTerm(headers?.subject.text, vocabulary);
  const value = subject && readValueTerm(text, vocabulary);
  if (!headers || !subject || !value || /^[\d/.-]+$/.test(headers.attribute)) return [];

  const { attribute } = headers;
  const isAboutRow = headers.subject === node.sentences[0];
  const isDefinition = isDefinitionLabel(attribute) || (isAboutRow && node.sentences.length === 2);
  const description = isDefinition || attribute === '' ? text : `${attribute}: ${text}`;
  const source = {
    entry: node,
    relatedSpan: headers.subject,
    quote: `${subject.text} – ${description}`,
  };

  if ((isAboutRow || attribute !== '') && isShortValue(text)) {
    const match = askForPropertyValue({ subject, attribute, value }, vocabulary);
    return [{ ...match, ...source, pool: `column ${attribute} of ${node.parent?.text}` }];
  }
  if (isDefinition) {
    return [
      { ...describeTerm({ term: subject, text, score: DEFINITION_SCORE }, vocabulary), ...source },
    ];
  }

  const match = describeByProperty(
    { term: subject, text, score: PROPERTY_SCORE },
    attribute,
    vocabulary,
  );
  return [{ ...match, ...source, pool: 'table terms' }];
};
