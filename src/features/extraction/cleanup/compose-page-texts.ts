import {
  collectVocabulary,
  joinLines,
  type Vocabulary,
} from '@/features/extraction/cleanup/join-lines';
import { joinPageBreaks } from '@/features/extraction/cleanup/join-page-breaks';
import { normalizeBullet } from '@/features/extraction/cleanup/list-markers';
import { removeFigureText } from '@/features/extraction/cleanup/remove-figure-text';
import { removeRunningText } from '@/features/extraction/cleanup/remove-running-text';
import { readBlocks, type TextBlock } from '@/features/extraction/layout/read-blocks';
import { createTimeSlicer } from '@/lib/time-slicer';
import type { TextLayer } from '@/types/extraction';

const LIST_INDENT = '  ';
const CELL_SEPARATOR = ' | ';

/** Turns the segmented pages of one source into the text that is stored for each. */
export async function composePageTexts(
  pages: readonly TextLayer[],
  signal: AbortSignal,
): Promise<string[]> {
  const { mapItems } = createTimeSlicer(signal);
  const pageBlocks = await mapItems(removeRunningText(pages), (page) =>
    removeFigureText(readBlocks(page.fragments)),
  );
  joinPageBreaks(pageBlocks);
  const vocabulary = collectVocabulary(
    pageBlocks.flat().flatMap((block) => (block.kind === 'tableRow' ? block.cells : [block.lines])),
  );
  return mapItems(pageBlocks, (blocks) => formatPage(blocks, vocabulary));
}

function formatPage(blocks: readonly TextBlock[], vocabulary: Vocabulary): string {
  return blocks
    .map((block, index) => getSeparator(blocks[index - 1], block) + formatBlock(block, vocabulary))
    .join('');
}

function getSeparator(previousBlock: TextBlock | undefined, block: TextBlock): string {
  if (!previousBlock) return '';
  return block.kind !== 'paragraph' && block.kind === previousBlock.kind ? '\n' : '\n\n';
}

function formatBlock(block: TextBlock, vocabulary: Vocabulary): string {
  switch (block.kind) {
    case 'paragraph':
      return joinLines(block.lines, vocabulary);
    case 'listItem':
      return LIST_INDENT.repeat(block.level) + normalizeBullet(joinLines(block.lines, vocabulary));
    case 'tableRow':
      return block.cells.map((lines) => joinLines(lines, vocabulary)).join(CELL_SEPARATOR);
  }
}
