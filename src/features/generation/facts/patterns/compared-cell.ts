import { hasSeveralPoints, shortenDescription } from '@/features/generation/facts/clean-text';
import {
  askForComparedTerm,
  differsFrom,
  MAX_COMPARED_TERM_COUNT,
} from '@/features/generation/facts/comparison';
import type { FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { formatField } from '@/features/generation/facts/property-name';
import { findVerbLemma, isMostly } from '@/features/generation/language/lexicon';
import { isContentWord, splitWords } from '@/features/generation/language/text';
import { isStudyAid } from '@/features/generation/outline/labels';
import { findCellHeaders } from '@/features/generation/outline/table-headers';
import { getHeadNoun } from '@/features/generation/terms/term-classes';

const UNDECIDED_VALUE =
  /^(?:both|depends|either|n\/a|not applicable|same|similar|some(?:times)?|unknown|varies)\b/i;

/** A cell of a table with the compared terms across its top: "Masts: two" below "Ketch". */
export const matchComparedCell: FactPattern = ({ node, index, text }, vocabulary) => {
  const cells = node.sentences;
  const isComparisonRow = node.kind === 'tableRow' && cells.length <= MAX_COMPARED_TERM_COUNT + 1;
  const headers =
    isComparisonRow && vocabulary.language.isEnglish ? findCellHeaders(node, index) : null;
  if (!headers?.attribute || cells.includes(headers.subject)) return [];
  if (!namesProperty(headers.attribute) || hasSeveralPoints(text)) return [];

  const value = shortenDescription(text);
  const otherCells = cells.filter((_, column) => column > 0 && column !== index);
  const isDistinct = otherCells.every(
    (cell) => isDecided(cell.text) && differsFrom(value, cell.text),
  );
  const term =
    isDecided(value) && isDistinct ? readLabelTerm(headers.subject.text, vocabulary) : null;
  if (!term) return [];

  const counterparts = otherCells.flatMap((cell) => {
    const otherTerm = readLabelTerm(node.parent?.sentences[cells.indexOf(cell)]?.text, vocabulary);
    return otherTerm ? { term: otherTerm, text: formatField(headers.attribute, cell.text) } : [];
  });
  return askForComparedTerm({
    term,
    text: formatField(headers.attribute, value),
    counterparts,
    entry: node,
    termSentence: headers.subject,
  });
};

/** "Coastal" or "Boat 1" is itself a compared thing, and "Needs" or "Works on" opens a sentence. */
function namesProperty(rowLabel: string): boolean {
  const head = getHeadNoun(rowLabel);
  const isVerb = head.endsWith('s') && isMostly(findVerbLemma(head) ?? '', 'verb');
  if (isVerb || !isContentWord(head)) return false;
  return !isStudyAid(rowLabel) && !isMostly(rowLabel, 'adjective') && !/\d/.test(rowLabel);
}

function isDecided(value: string): boolean {
  return splitWords(value).length > 0 && !UNDECIDED_VALUE.test(value);
}
