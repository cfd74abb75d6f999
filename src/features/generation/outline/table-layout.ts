import { uniq } from 'es-toolkit';

import { isCommonWord, isKnownWord } from '@/features/generation/language/lexicon';
import { countWords, getStem, isAcronym, isCapitalized } from '@/features/generation/language/text';
import { isPluralNoun } from '@/features/generation/language/word';
import {
  isAttributeLabel,
  isOrganizingLabel,
  removeLabelAside,
} from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { isFieldName } from '@/features/generation/outline/property-nouns';
import { isListedPerson, isListedPlace } from '@/features/generation/terms/listed-names';
import { COUNTRY_NAMES } from '@/features/generation/terms/name-lists';
import { getHeadNoun } from '@/features/generation/terms/term-classes';

type TableLayout =
  /** Each row is about the term in its first cell. */
  | 'termRows'
  /** Each column is about the term in its header, and the first column names the properties. */
  | 'termColumns'
  /** Each column is a list under its header, and rows mean nothing. */
  | 'listColumns';

export const MAX_TABLE_LABEL_WORD_COUNT = 5;
export const SAMPLE_ROW_COUNT = 8;

const MIN_FIELD_ROW_SHARE = 0.4;
const LIST_HEADER = /^(?:pros|advantages|allowed|benefits|do|do'?s|for|permitted|strengths)$/i;
const FIELD_NAME = /\b(?:address|age|date|name|number|size|time|type|unit|value|year)$/i;
const COMPARISON = /\b(?:vs|versus|compar\w+|differences?)\b/i;
const COMPARATIVE_OPENING = /^(?:more|less|fewer|faster|slower|higher|larger|smaller)\b/i;
const EXCLUSIVE_HEADER = /^only /i;
const SEVERAL_POINTS = /\w{5}\. \S/;
/** The first column below such a corner lists kinds of one thing. */
const KIND_HEADER = /^(?:class|method|type)$/i;
/** "N-type" names a kind, although "type" alone is an attribute. */
const LETTERED_KIND = /^[A-Z]-\w+$|^\w+ [A-Z\d]$/;

/** Every cell of a table asks for its layout. */
const layoutsByHeader = new WeakMap<OutlineNode, TableLayout>();

export function getTableLayout(header: OutlineNode): TableLayout {
  const layout = layoutsByHeader.get(header) ?? detectTableLayout(header);
  layoutsByHeader.set(header, layout);
  return layout;
}

function detectTableLayout(header: OutlineNode): TableLayout {
  const [corner = '', ...columnLabels] = header.sentences.map((cell) => cell.text);
  const firstRowLabel = header.children[0]?.sentences[0]?.text ?? '';
  const hasLongRowLabel =
    SEVERAL_POINTS.test(firstRowLabel) ||
    countWords(removeLabelAside(firstRowLabel)) > MAX_TABLE_LABEL_WORD_COUNT;
  if (
    LIST_HEADER.test(corner) ||
    COMPARATIVE_OPENING.test(firstRowLabel) ||
    columnLabels.some((label) => EXCLUSIVE_HEADER.test(label))
  )
    return 'listColumns';
  if (hasFieldRows(header, columnLabels)) return 'termColumns';
  if (columnLabels.some(isAttributeColumn)) return 'termRows';
  if (columnLabels.length > 1 && columnLabels.every(isListedName)) return 'termColumns';
  if (
    (hasLongRowLabel && !FIELD_NAME.test(columnLabels[0] ?? '')) ||
    arePeerHeaders(corner, columnLabels[0] ?? '', header.parent?.text ?? '')
  ) {
    return 'listColumns';
  }
  const listsAttributes =
    corner === '' ||
    (isAttributeLabel(corner) && !KIND_HEADER.test(corner)) ||
    isAttributeLabel(firstRowLabel) ||
    FIELD_NAME.test(firstRowLabel) ||
    areCompared(columnLabels, header.parent?.text ?? '');
  return columnLabels.length > 1 && listsAttributes ? 'termColumns' : 'termRows';
}

/** True where the field names run down the side, and none heads a column. */
function hasFieldRows({ children }: OutlineNode, columnLabels: readonly string[]): boolean {
  if (columnLabels.length < 2 || columnLabels.some(isFieldName)) return false;

  const rowLabels = children.slice(0, SAMPLE_ROW_COUNT).map((row) => row.sentences[0]?.text ?? '');
  // "Flame test" and "Litmus test" are things of one kind, so a head noun counts once.
  const fieldCount = uniq(rowLabels.filter(isFieldName).map(getHeadNoun)).length;
  return fieldCount >= Math.max(2, rowLabels.length * MIN_FIELD_ROW_SHARE);
}

function isAttributeColumn(label: string): boolean {
  const name = removeLabelAside(label);
  return isOrganizingLabel(name) || (isAttributeLabel(name) && !LETTERED_KIND.test(name));
}

/** "RAM" and "ROM", "Plant cell" and "Animal cell", or any two that the title compares. */
function arePeerHeaders(first: string, second: string, title: string): boolean {
  if (first === '') return false;

  const heads = [first, second].map((header) => getHeadNoun(removeLabelAside(header)));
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
