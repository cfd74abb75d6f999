import { range, uniq } from 'es-toolkit';

import {
  containsKey,
  countWords,
  getPhraseKey,
  isCapitalized,
} from '@/features/generation/language/text';
import { isAttributeLabel, isOrganizingLabel } from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { isFieldName } from '@/features/generation/outline/property-nouns';
import {
  getTableLayout,
  MAX_TABLE_LABEL_WORD_COUNT,
  SAMPLE_ROW_COUNT,
} from '@/features/generation/outline/table-layout';
import type { Sentence } from '@/features/notes/note-structure';

/** What a cell is about, and which of its properties the cell gives. */
type CellHeaders = {
  subject: Sentence;
  attribute: string;
  /** What a mere letter or number in `subject` stands for: "Vitamin B1". */
  qualifiedName?: string;
};

export const COMMENT_HEADER = /^(?:comments?|deck|difficulty|notes?|remarks?|tags?)$/i;

const MIN_DISTINCT_SHARE = 0.7;
/** Such a table lists the inputs of one calculation. */
const INPUT_TABLE_HEADER = /^(?:condition|given|input|item|parameter)s? values?$/i;
/** The further columns of exported flashcards hold hints and tags. */
const CARD_TABLE_HEADER = /^front back\b/i;
/** The cells below such a header complete it, and say little without it. */
const PROMPTING_HEADER = /^why |(?:…|\.\.\.)$/i;
const SERIES_MEMBER = /^(?:[A-Z]\d{0,2}|\d{1,2}|[IVX]{1,4})$/;
/** Unlike "No." or "Week", these name a series that exists outside the notes. */
const SERIES_HEADER =
  /^(?:\w+ )?(?:amendment|article|category|class|factor|grade|group|layer|level|nerve|phase|stage|type|vitamin|zone)$/i;
const REMEDY_HEADER =
  /\b(?:antibiotic|drug|medication|medicine|remedy|therapy|treatment|vaccine)s?$/i;
const REMEDY_PROPERTY_HEADER =
  /\b(?:action|(?:adverse|side)[ -]effect|contraindication|dosage|dose|how (?:it|they) work|mechanism|route)s?\b/i;
const INDEX_HEADER = /^(?:card |item |sr?\.? ?)?(?:#|№|no\.?)$/i;

export function findCellHeaders(row: OutlineNode, column: number): CellHeaders | null {
  const header = row.parent?.kind === 'tableHeader' ? row.parent : null;
  const layout = header ? getTableLayout(header) : 'termRows';
  const [rowLabel] = row.sentences;
  const columnLabel = header?.sentences[column];
  if (!rowLabel || (column === 0 && layout !== 'listColumns')) return null;
  if (header ? !fitsHeader(row, header) || hasStraySeparator(row, header) : column > 1) return null;
  if (!header && isTwoColumnHeader(row)) return null;
  if (INPUT_TABLE_HEADER.test(header?.text ?? '')) return null;
  if (PROMPTING_HEADER.test(columnLabel?.text ?? '')) return null;
  if (CARD_TABLE_HEADER.test(header?.text ?? ''))
    return column === 1 ? { subject: rowLabel, attribute: 'Definition' } : null;
  if (layout === 'termRows') {
    const subjectColumn = header ? findSubjectColumn(header, column) : 0;
    const subject = row.sentences[subjectColumn];
    return subject && subjectColumn !== column
      ? {
          subject,
          attribute: readAttribute(columnLabel),
          qualifiedName: qualifyName(subject.text, header?.sentences[subjectColumn]?.text ?? ''),
        }
      : null;
  }

  if (!columnLabel || header?.pageIndex !== row.pageIndex) return null;
  return {
    subject: columnLabel,
    attribute: layout === 'termColumns' ? (findRowLabel(row)?.text ?? '') : '',
  };
}

/** A paste trims the tab before an empty last cell, which is common under "Notes". */
function fitsHeader(
  { sentences: cells }: OutlineNode,
  { sentences: labels }: OutlineNode,
): boolean {
  const missingCount = labels.length - cells.length;
  return (
    missingCount === 0 || (missingCount === 1 && COMMENT_HEADER.test(labels.at(-1)?.text ?? ''))
  );
}

/** A table of two columns seldom has a header, but "Book, Author" is no data. */
function isTwoColumnHeader({ previous, sentences, next }: OutlineNode): boolean {
  const [label = '', nextValue = ''] = [sentences[1]?.text, next?.sentences[1]?.text];
  const isLabel = !label.includes(' ') && isCapitalized(label) && isFieldName(label);
  return previous?.kind !== 'tableRow' && isLabel && !isFieldName(nextValue);
}

/** A separator inside a sentence pushes the end of it, with the full stop, into an unnamed last column. */
function hasStraySeparator(
  { sentences: cells }: OutlineNode,
  { sentences: labels }: OutlineNode,
): boolean {
  const [opening = '', ending = ''] = cells.slice(-2).map(({ text }) => text);
  const hasSpareColumn =
    labels.length > 2 && labels.findLastIndex(({ text }) => text !== '') === labels.length - 2;
  return hasSpareColumn && ending.endsWith('.') && !opening.endsWith('.');
}

function qualifyName(rowLabel: string, header: string): string | undefined {
  const isSeries = SERIES_MEMBER.test(rowLabel) && SERIES_HEADER.test(header);
  return isSeries ? `${header} ${rowLabel}` : undefined;
}

/** The first columns may only group the rows, and two tables may stand side by side. */
function findSubjectColumn(header: OutlineNode, column: number): number {
  const { sentences: labels, children } = header;
  if (INDEX_HEADER.test(labels[0]?.text ?? '')) return 1;

  const isDoubleTable = labels.length === 4 && labels[1]?.text === labels[3]?.text;
  if (isDoubleTable) return column < 2 ? 0 : 2;

  const remedyColumn = labels.slice(0, column).findIndex(({ text }) => REMEDY_HEADER.test(text));
  if (remedyColumn > 0 && REMEDY_PROPERTY_HEADER.test(labels[column]?.text ?? ''))
    return remedyColumn;

  const rows = children.slice(0, SAMPLE_ROW_COUNT);
  const getDistinctShare = (candidate: number): number =>
    uniq(rows.map(({ sentences }) => sentences[candidate]?.text)).length / rows.length;
  if (getDistinctShare(0) >= MIN_DISTINCT_SHARE)
    return column > 1 && isTitledBySecondColumn(header) ? column : 0;
  return range(column).find((candidate) => getDistinctShare(candidate) === 1) ?? column;
}

/** Under "Capitals", the last column of "Country | Capital | Population" may describe either. */
function isTitledBySecondColumn({ sentences: labels, parent }: OutlineNode): boolean {
  const [first = '', second = ''] = labels.map(({ text }) => text);
  const isInTitle = (label: string): boolean =>
    containsKey(getPhraseKey(parent?.label ?? ''), getPhraseKey(label));
  return (
    isInTitle(second) &&
    !isInTitle(first) &&
    !isAttributeLabel(second) &&
    !isOrganizingLabel(second)
  );
}

/** Markdown demands a header, so a table without one has data there. */
function readAttribute(header: Sentence | undefined): string {
  const text = header?.text ?? '';
  return /^\d+$/.test(text) || countWords(text) > MAX_TABLE_LABEL_WORD_COUNT ? '' : text;
}

/** A row with an empty first cell continues the row above it. */
export function findRowLabel({
  sentences: [cell],
  previous,
  pageIndex,
}: OutlineNode): Sentence | undefined {
  const isContinuation =
    !cell?.text && previous?.kind === 'tableRow' && previous.pageIndex === pageIndex;
  return isContinuation ? findRowLabel(previous) : cell;
}
