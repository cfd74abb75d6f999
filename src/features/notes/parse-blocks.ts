import { joinWrappedLines } from '@/features/notes/join-wrapped-lines';
import { hasFinalPunctuation } from '@/features/notes/line-break';
import { maskNonProse } from '@/features/notes/mask-non-prose';
import { nestByMarker } from '@/features/notes/nest-by-marker';
import { normalizeLayout } from '@/features/notes/normalize-layout';
import type { Block } from '@/features/notes/note-structure';
import { readLines, type Line } from '@/features/notes/read-lines';
import { splitInlineItems } from '@/features/notes/split-inline-items';
import { readAsSentence, splitSentences } from '@/features/notes/split-sentences';
import { joinStackedCells } from '@/features/notes/stacked-cells';
import { readCells } from '@/features/notes/table-rows';
import { removeWrappedRows } from '@/features/notes/wrapped-rows';

const UNDERLINE = /^(?:=+|-+)$/;
const BOLD_LINE = /^\*\*[^*]+\*\*$/;
const NUMBERED_OPENING = /^(?:[QA]|Slide )\d{1,3}[.:)] /;
const MAX_UNDERLINED_HEADING_LENGTH = 80;

/** Reads plain text, extracted text or Markdown as blocks with offsets into `pageText`. */
export function parseBlocks(pageText: string): Block[] {
  const text = normalizeLayout(maskNonProse(pageText));
  const typedLines = joinStackedCells(removeWrappedRows(readLines(text)), text).flatMap(
    splitInlineItems,
  );
  const lines = joinParagraphLines(nestByMarker(joinWrappedLines(typedLines, text)), text);
  return lines
    .flatMap((line, index) => {
      const block = createBlock(line, lines.slice(index + 1, index + 3));
      return block ? { ...block, followsBlankLine: lines[index - 1]?.kind === 'blank' } : [];
    })
    .filter((block) => block.sentences.some((sentence) => sentence.text !== ''));
}

/** Joins lines of whole sentences, so that a wrap at a full stop does not start a new block. */
function joinParagraphLines(lines: readonly Line[], text: string): Line[] {
  const joinedLines: Line[] = [];
  for (const line of lines) {
    const openLine = joinedLines.at(-1);
    if (openLine && continuesParagraph(openLine, line)) {
      openLine.content = text.slice(openLine.start, line.start + line.content.length);
    } else if (openLine && explainsBullet(openLine, line)) {
      joinedLines.push({ ...line, level: openLine.level + 1 });
    } else {
      joinedLines.push({ ...line });
    }
  }
  return joinedLines;
}

function continuesParagraph(line: Line, nextLine: Line): boolean {
  return (
    (line.kind === 'text' || line.kind === 'listItem') &&
    nextLine.kind === 'text' &&
    hasFinalPunctuation(line.content) &&
    hasFinalPunctuation(nextLine.content) &&
    !NUMBERED_OPENING.test(nextLine.content)
  );
}

/** The line right after "- **Term**" belongs to that bullet, indented or not. */
function explainsBullet(line: Line, nextLine: Line): boolean {
  return line.kind === 'listItem' && nextLine.kind === 'text' && BOLD_LINE.test(line.content);
}

function createBlock(line: Line, nextLines: readonly Line[]): Block | null {
  const [nextLine] = nextLines;
  const { kind, level, content, start } = line;
  const rule = nextLine?.kind === 'rule' ? nextLine.content : '';
  switch (kind) {
    case 'blank':
    case 'rule':
      return null;
    case 'heading':
      return createHeading(line, level);
    case 'tableRow':
      return {
        kind: rule.includes('|') ? 'tableHeader' : kind,
        level,
        sentences: [
          ...(lacksCornerCell(line, nextLines) ? [readAsSentence('', start)] : []),
          ...readCells(content, start),
        ],
      };
    case 'listItem':
      return {
        kind,
        level,
        marker: line.marker.trim(),
        sentences: splitSentences(content, start),
      };
    case 'text':
      if (isUnderlinedHeading(content, rule)) return createHeading(line, rule[0] === '=' ? 1 : 2);
      return { kind: 'paragraph', level, sentences: splitSentences(content, start) };
  }
}

/** The tab after the empty first cell of a header reads as indentation, or is trimmed from the paste. */
function lacksCornerCell(line: Line, nextLines: readonly Line[]): boolean {
  const nextLine = nextLines.find(({ kind }) => kind !== 'rule' && kind !== 'blank');
  if (nextLine?.kind !== 'tableRow' || (line.level <= nextLine.level && line.start > 0))
    return false;
  return line.content.split('\t').length === nextLine.content.split('\t').length - 1;
}

function isUnderlinedHeading(content: string, rule: string): boolean {
  const isShort = content.length <= MAX_UNDERLINED_HEADING_LENGTH;
  return UNDERLINE.test(rule) && isShort && !/: |\.$/.test(content);
}

function createHeading({ content, start }: Line, level: number): Block {
  const title = content.replace(/ (?:#{1,6}|\{#[\w-]+\})$/, '');
  return { kind: 'heading', level, sentences: [readAsSentence(title, start)] };
}
