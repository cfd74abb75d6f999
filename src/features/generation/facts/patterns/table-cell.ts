import { describeTerm } from '@/features/generation/facts/description';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import {
  askForPairedValue,
  isShortValue,
  readValueTerm,
} from '@/features/generation/facts/value-term';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { tagWords } from '@/features/generation/language/tag-words';
import { isAcronym } from '@/features/generation/language/text';
import { isDefinitionLabel } from '@/features/generation/outline/labels';
import { findCellHeaders } from '@/features/generation/outline/table-headers';
import { createTerm } from '@/features/generation/terms/create-term';
import type { Term } from '@/features/generation/terms/term';

const DEFINITION_SCORE = 8.5;
const PROPERTY_SCORE = 6.5;

/** A table cell, whether the table lists its terms down the side or across the top. */
export const matchTableCell: FactPattern = ({ node, index, text }, vocabulary) => {
  const headers = node.kind === 'tableRow' ? findCellHeaders(node, index) : null;
  const subject = readLabelTerm(headers?.subject.text, vocabulary);
  const value = subject && readValueTerm(text, vocabulary);
  if (!headers || !subject || !value) return [];

  const { attribute } = headers;
  const isAboutRow = headers.subject === node.sentences[0];
  const isDefinition = isDefinitionLabel(attribute) || (isAboutRow && node.sentences.length === 2);
  const description = isDefinition || attribute === '' ? text : `${attribute}: ${text}`;
  const source = { relatedSpan: headers.subject, quote: `${subject.text} – ${description}` };

  if (isAboutRow && isShortValue(text)) {
    const match = askForValue(
      value,
      subject,
      createTerm(attribute, vocabulary, { isLabel: true }),
      vocabulary.language.isEnglish,
    );
    return [{ ...match, ...source, pool: `column ${attribute} of ${node.parent?.text}` }];
  }
  if (isDefinition) return [{ ...describeTerm(subject, description, DEFINITION_SCORE), ...source }];

  // A table sets its terms against each other, so even a brief cell is false of the others.
  const property = describeTerm(subject, description, PROPERTY_SCORE);
  return [
    { ...property, ...source, types: ['mcq', 'tf'], siblingOnlyTypes: ['tf'], pool: 'table terms' },
  ];
};

function askForValue(value: Term, subject: Term, attribute: Term, isEnglish: boolean): FactMatch {
  const property = `the ${isAcronym(attribute.text) ? attribute.text : attribute.text.toLowerCase()}`;
  const pair = askForPairedValue(value, [subject.text, attribute.text].filter(Boolean).join(': '));
  if (!isEnglish || attribute.isPlural || !isNounPhrase(tagWords(property))) return pair;

  return {
    ...pair,
    question: `What is ${property} of ${subject.text}?`,
    frame: { before: `${property} of ${subject.text} is `, after: '.', takesArticle: false },
  };
}
