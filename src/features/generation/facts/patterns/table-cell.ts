import type { NoteSentence } from '@/features/generation/analyze-notes';
import { describeTerm } from '@/features/generation/facts/description';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { isShortValue, readValueTerm } from '@/features/generation/facts/value-term';
import { countWords, quoteText } from '@/features/generation/language/text';
import type { OutlineNode } from '@/features/generation/outline/build-outline';
import { isAttributeLabel, isOrganizingLabel } from '@/features/generation/outline/labels';
import type { Term } from '@/features/generation/terms/term';
import type { Sentence } from '@/features/notes/note-structure';

const DEFINITION_SCORE = 8.5;
const PROPERTY_SCORE = 5.5;
const VALUE_SCORE = 6.5;
const MAX_ROW_LABEL_WORD_COUNT = 5;

/** What a cell is about, and which of its properties the cell gives. */
type CellHeaders = { subject: Sentence | undefined; attribute: string };

/** A table cell, whether the table lists its terms down the side or across the top. */
export const matchTableCell: FactPattern = (cell, vocabulary) => {
  const headers = cell.node.kind === 'tableRow' ? findHeaders(cell) : null;
  const subject = readLabelTerm(headers?.subject?.text, vocabulary);
  const value = subject && readValueTerm(cell.text, vocabulary);
  if (!headers || !subject || !value) return [];

  const isGlossary = cell.node.sentences.length === 2 && headers.subject === cell.node.sentences[0];
  const attribute = isOrganizingLabel(headers.attribute) ? '' : headers.attribute;
  const description = isGlossary || attribute === '' ? cell.text : `${attribute}: ${cell.text}`;
  const source = { relatedSpan: headers.subject, quote: `${subject.text} – ${description}` };
  if (isShortValue(cell.text))
    return [{ ...askForValue(value, subject, headers.attribute), ...source }];
  if (isGlossary) return [{ ...describeTerm(subject, description, DEFINITION_SCORE), ...source }];

  const property = describeTerm(subject, description, PROPERTY_SCORE);
  return [{ ...property, ...source, types: ['mcq', 'tf'] }];
};

function findHeaders({ node, index }: NoteSentence): CellHeaders | null {
  const header = node.parent?.kind === 'tableHeader' ? node.parent : null;
  const [rowLabel] = node.sentences;
  const columnLabel = header?.sentences[index];
  if (!header || !listsTermsAcross(header)) {
    return index === 0 ? null : { subject: rowLabel, attribute: columnLabel?.text ?? '' };
  }
  if (header.pageIndex !== node.pageIndex) return null;
  if (!hasRowLabels(header)) return { subject: columnLabel, attribute: '' };
  return index === 0 ? null : { subject: columnLabel, attribute: rowLabel?.text ?? '' };
}

function listsTermsAcross(header: OutlineNode): boolean {
  const [corner = '', ...columnLabels] = header.sentences.map((cell) => cell.text);
  if (columnLabels.some((label) => isAttributeLabel(label) || isOrganizingLabel(label)))
    return false;
  return (
    !hasRowLabels(header) ||
    (columnLabels.length > 1 && (corner === '' || isAttributeLabel(corner)))
  );
}

function hasRowLabels(header: OutlineNode): boolean {
  return countWords(header.children[0]?.sentences[0]?.text ?? '') <= MAX_ROW_LABEL_WORD_COUNT;
}

function askForValue(value: Term, subject: Term, attribute: string): FactMatch {
  const entry = attribute === '' ? subject.text : `${subject.text} – ${attribute}`;
  return {
    term: value,
    clue: entry,
    question: attribute === '' ? `What do your notes pair with ${quoteText(entry)}?` : null,
    frame: { before: `${entry}: `, after: '', takesArticle: false },
    specificity: 'unique',
    score: VALUE_SCORE,
    pool: `column ${attribute}`,
  };
}
