import { compact } from 'es-toolkit';

import { hasSeveralPoints } from '@/features/generation/facts/clean-text';
import { describeTerm } from '@/features/generation/facts/description';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { askForPropertyValue, describeByProperty } from '@/features/generation/facts/property';
import { isShortValue, readValueTerm } from '@/features/generation/facts/value-term';
import { countWords, isAcronym, splitWords } from '@/features/generation/language/text';
import { findNearestHeading } from '@/features/generation/outline/build-outline';
import { isDefinitionLabel, isStudyAid } from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import {
  COMMENT_HEADER,
  findCellHeaders,
  findRowLabel,
} from '@/features/generation/outline/table-headers';
import { createTermFromLabel } from '@/features/generation/terms/create-term';
import { isTechnicalTerm } from '@/features/generation/terms/technical-terms';
import type { Term } from '@/features/generation/terms/term';
import type { Sentence } from '@/features/notes/note-structure';

const DEFINITION_SCORE = 8.5;
const PROPERTY_SCORE = 7;
const MAX_ANSWER_WORD_COUNT = 8;
const BULLET = /(?:^|\.? )[-•] (?=[A-Z])/;
const EXAMPLE_SECTION = /\b(?:calculation|example|exercise|scenario|worked)s?\b/i;
const OPENING_BULLET = /^[-•] /;
const TOTAL_LABEL = /\b(?:balance|sum|total)s?$/i;
const TRUE_STATEMENT_ONLY: Partial<FactMatch> = {
  types: ['tf'],
  claim: { reversal: null, isPredictable: false },
};
const EXACT_PRICE = /^[$£€].*\.\d\d$/;
const AMOUNT = /^[$£€]?\d[\d,.]*(?: ?\S{1,4})?$/;

/** A table cell, whether the table lists its terms down the side or across the top. */
export const matchTableCell: FactPattern = (sentence, vocabulary) => {
  const { node, index } = sentence;
  if (node.kind !== 'tableRow') return [];

  const text = removeExample(sentence);
  const headers = findCellHeaders(node, index);
  const subjectCell =
    headers?.subject === node.sentences[0] ? findRowLabel(node) : headers?.subject;
  const subject = headers?.qualifiedName
    ? createTermFromLabel(headers.qualifiedName, vocabulary)
    : readLabelTerm(subjectCell?.text, vocabulary);
  const value = subject && readValueTerm(text.replace(OPENING_BULLET, ''), vocabulary);
  if (!headers || !subject || !value || isExampleFigure(node, subject, value)) return [];

  const { attribute } = headers;
  if ((COMMENT_HEADER.test(attribute) || isStudyAid(attribute)) && node.sentences.length > 2)
    return [];

  const isAboutRow = node.sentences.includes(headers.subject);
  const isDefinition =
    isDefinitionLabel(attribute) ||
    (isAboutRow && (node.sentences.length === 2 || node.parent?.kind !== 'tableHeader'));
  const description = isDefinition || attribute === '' ? text : `${attribute}: ${text}`;
  const source = {
    entry: node,
    relatedSpan: subjectCell,
    quote: `${subject.text} – ${description}`,
  };

  // A qualified name occurs nowhere in the notes, and so cannot be an answer.
  const isAnswer =
    isShortValue(text) || (!!headers.qualifiedName && countWords(text) <= MAX_ANSWER_WORD_COUNT);
  if ((isAboutRow || attribute !== '') && isAnswer && !text.includes('. ')) {
    const match = askForPropertyValue({ subject, attribute, value }, vocabulary);
    return [{ ...match, ...source, pool: `column ${attribute} of ${node.parent?.text}` }];
  }

  const points = OPENING_BULLET.test(text) ? compact(text.split(BULLET)) : [text];
  if (isDefinition && points.length === 1) {
    return [
      { ...describeTerm({ term: subject, text, score: DEFINITION_SCORE }, vocabulary), ...source },
    ];
  }
  return points.map((point) => ({
    ...describeByProperty(
      { term: subject, text: point, score: PROPERTY_SCORE },
      isDefinition ? '' : attribute,
      vocabulary,
    ),
    ...source,
    pool: 'table terms',
    // One of several points may hold for the other terms too, where the table leaves it unsaid.
    ...(hasSeveralPoints(text) && { types: ['mcq'] }),
    ...(attribute === '' && isLaterListItem(node) && TRUE_STATEMENT_ONLY),
  }));
};

/** A card's back may close with an example sentence in italics. */
function removeExample({ text, emphases }: Sentence): string {
  const example = emphases.find(
    ({ start, end }) => end === text.length && text.startsWith('. ', start - 2),
  );
  return example ? text.slice(0, example.start - 2) : text;
}

/** The mass of a proton is a fact, while the mass of the "front seats" belongs to one calculation. */
function isExampleFigure(row: OutlineNode, subject: Term, value: Term): boolean {
  if (!AMOUNT.test(value.text)) return false;
  if (isInCalculation(row) || EXACT_PRICE.test(value.text)) return true;
  if (value.kind === 'year') return false;

  const isRowLabel = row.sentences[0]?.text.includes(subject.text);
  const isEveryday =
    isRowLabel &&
    subject.kind === 'concept' &&
    !subject.category &&
    !isTechnicalTerm(subject) &&
    !splitWords(subject.text).some(isAcronym);
  return isEveryday || EXAMPLE_SECTION.test(findNearestHeading(row)?.text ?? '');
}

/** A table that ends in a total is a calculation. */
function isInCalculation({ parent }: OutlineNode): boolean {
  return TOTAL_LABEL.test(parent?.children.at(-1)?.sentences[0]?.text ?? '');
}

/** Two columns set their terms against each other. With more, only the first row tells them apart. */
function isLaterListItem({ sentences, previous, parent }: OutlineNode): boolean {
  return sentences.length > 2 && previous !== parent;
}
