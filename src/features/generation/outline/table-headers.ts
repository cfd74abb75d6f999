import { range, uniq } from 'es-toolkit';

import { isCommonWord, isKnownWord } from '@/features/generation/language/lexicon';
import {
  containsKey,
  countWords,
  getPhraseKey,
  getStem,
  isAcronym,
  isCapitalized,
} from '@/features/generation/language/text';
import { isPluralNoun } from '@/features/generation/language/word';
import { isAttributeLabel, isOrganizingLabel } from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { isListedPerson, isListedPlace } from '@/features/generation/terms/listed-names';
import { COUNTRY_NAMES } from '@/features/generation/terms/name-lists';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import type { Sentence } from '@/features/notes/note-structure';

/** What a cell is about, and which of its properties the cell gives. */
type CellHeaders = {
  subject: Sentence;
  attribute: string;
  /** What a mere letter or number in `subject` stands for: "Vitamin B1". */
  qualifiedName?: string;
};

type TableLayout =
  /** Each row is about the term in its first cell. */
  | 'termRows'
  /** Each column is about the term in its header, and the first column names the properties. */
  | 'termColumns'
  /** Each column is a list under its header, and rows mean nothing. */
  | 'listColumns';

export const COMMENT_HEADER = /^(?:comments?|deck|difficulty|notes?|remarks?|tags?)$/i;

const MAX_ROW_LABEL_WORD_COUNT = 5;
const SAMPLE_ROW_COUNT = 8;
const MIN_DISTINCT_SHARE = 0.7;
const LIST_HEADER = /^(?:pros|advantages|allowed|benefits|do|do'?s|for|permitted|strengths)$/i;
const FIELD_NAME = /\b(?:address|age|date|name|number|size|time|type|unit|value|year)$/i;
/** Such a table lists the inputs of one calculation. */
const INPUT_TABLE_HEADER = /^(?:condition|given|input|item|parameter)s? values?$/i;
/** The further columns of exported flashcards hold hints and tags. */
const CARD_TABLE_HEADER = /^front back\b/i;
/** The cells below such a header complete it, and say little without it. */
const PROMPTING_HEADER = /^why |(?:…|\.\.\.)$/i;
const COMPARISON = /\b(?:vs|versus|compar\w+|differences?)\b/i;
const COMPARATIVE_OPENING = /^(?:more|less|fewer|faster|slower|higher|larger|smaller)\b/i;
const EXCLUSIVE_HEADER = /^only /i;
const SERIES_MEMBER = /^(?:[A-Z]\d{0,2}|\d{1,2}|[IVX]{1,4})$/;
/** Unlike "No." or "Week", these name a series that exists outside the notes. */
const SERIES_HEADER =
  /^(?:\w+ )?(?:amendment|article|category|class|factor|grade|group|layer|level|nerve|phase|stage|type|vitamin|zone)$/i;
const REMEDY_HEADER =
  /\b(?:antibiotic|drug|medication|medicine|remedy|therapy|treatment|vaccine)s?$/i;
const REMEDY_PROPERTY_HEADER =
  /\b(?:action|(?:adverse|side)[ -]effect|contraindication|dosage|dose|how (?:it|they) work|mechanism|route)s?\b/i;
const INDEX_HEADER = /^(?:#|(?:s\.? ?)?no\.?)$/i;
const ASIDE = / ?\(.*\)/;

export function findCellHeaders(row: OutlineNode, column: number): CellHeaders | null {
  const header = row.parent?.kind === 'tableHeader' ? row.parent : null;
  const layout = header ? getTableLayout(header) : 'termRows';
  const [rowLabel] = row.sentences;
  const columnLabel = header?.sentences[column];
  if (!rowLabel || (column === 0 && layout !== 'listColumns')) return null;
  if (header ? !fitsHeader(row, header) : column > 1) return null;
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
  return /^\d+$/.test(text) || countWords(text) > MAX_ROW_LABEL_WORD_COUNT ? '' : text;
}

function getTableLayout(header: OutlineNode): TableLayout {
  const [corner = '', ...columnLabels] = header.sentences.map((cell) => cell.text);
  const firstRowLabel = header.children[0]?.sentences[0]?.text ?? '';
  const hasLongRowLabel = countWords(firstRowLabel.replace(ASIDE, '')) > MAX_ROW_LABEL_WORD_COUNT;
  if (
    LIST_HEADER.test(corner) ||
    COMPARATIVE_OPENING.test(firstRowLabel) ||
    columnLabels.some((label) => EXCLUSIVE_HEADER.test(label))
  )
    return 'listColumns';
  if (columnLabels.some((label) => isAttributeLabel(label) || isOrganizingLabel(label))) {
    return 'termRows';
  }
  if (columnLabels.length > 1 && columnLabels.every(isListedName)) return 'termColumns';
  if (
    (hasLongRowLabel && !FIELD_NAME.test(columnLabels[0] ?? '')) ||
    arePeers(corner, columnLabels[0] ?? '', header.parent?.text ?? '')
  ) {
    return 'listColumns';
  }
  const listsAttributes =
    corner === '' ||
    [corner, firstRowLabel].some(isAttributeLabel) ||
    FIELD_NAME.test(firstRowLabel) ||
    areCompared(columnLabels, header.parent?.text ?? '');
  return columnLabels.length > 1 && listsAttributes ? 'termColumns' : 'termRows';
}

/** "RAM" and "ROM", "Plant cell" and "Animal cell", or any two that the title compares. */
function arePeers(first: string, second: string, title: string): boolean {
  if (first === '') return false;

  const heads = [first, second].map((header) => getHeadNoun(header.replace(ASIDE, '')));
  return (
    heads.every(isSpecificName) ||
    (uniq(heads.map(getStem)).length === 1 && !FIELD_NAME.test(first)) ||
    areCompared([first, second], title)
  );
}

/** True for "RAM" and "Ketch", but not for "Rig" or "Ketches", which head a column of such things. */
function isSpecificName(word: string): boolean {
  return (
    isAcronym(word) ||
    (isCapitalized(word) && isKnownWord(word) && !isCommonWord(word) && !isPluralNoun(word))
  );
}

function areCompared(labels: readonly string[], title: string): boolean {
  return (
    COMPARISON.test(title) &&
    labels.every((label) => title.toLowerCase().includes(label.toLowerCase()))
  );
}

function isListedName(text: string): boolean {
  return isListedPlace(text) || isListedPerson(text) || COUNTRY_NAMES.has(text.toLowerCase());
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
