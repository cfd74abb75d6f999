import type { ParsedPage } from '@/features/generation/analyze-notes';
import { findPassage } from '@/features/notes/find-passage';
import {
  doSpansOverlap,
  isTableBlock,
  type Block,
  type Sentence,
  type Span,
} from '@/features/notes/note-structure';

export const MAX_PASSAGE_LENGTH = 1500;

/** The sentence's own span points into the page, and `passageSpan` into the passage's text. */
type PassageSentence = Sentence & { passageSpan: Span; heading: string | null };

/** A part of one page as the model reads it: whole sentences without markup, a block to a line. */
export type ModelPassage = { page: ParsedPage; text: string; sentences: PassageSentence[] };

/** A sentence that is longer than a passage is left to the rule-based generator. */
export function splitIntoPassages(page: ParsedPage): ModelPassage[] {
  const passages: ModelPassage[] = [];
  let heading: string | null = null;

  for (const block of page.blocks) {
    for (const [index, sentence] of block.sentences.entries()) {
      if (sentence.text.length > MAX_PASSAGE_LENGTH) continue;
      if (block.kind === 'heading') heading = sentence.text;

      const addition = getSeparator(block, index) + sentence.text;
      let passage = passages.at(-1);
      if (passage && passage.text.length + addition.length <= MAX_PASSAGE_LENGTH) {
        passage.text += addition;
      } else {
        passage = { page, text: sentence.text, sentences: [] };
        passages.push(passage);
      }
      const spanEnd = passage.text.length;
      const passageSpan = { spanStart: spanEnd - sentence.text.length, spanEnd };
      passage.sentences.push({ ...sentence, passageSpan, heading });
    }
  }
  return passages;
}

/** Returns the sentences that `quote` covers, or none if the passage does not contain it. */
export function findQuotedSentences(passage: ModelPassage, quote: string): PassageSentence[] {
  const span = findPassage(passage.text, quote);
  if (!span) return [];
  return passage.sentences.filter(({ passageSpan }) => doSpansOverlap(passageSpan, span));
}

function getSeparator(block: Block, sentenceIndex: number): string {
  if (sentenceIndex > 0) return isTableBlock(block) ? ' | ' : ' ';
  return block.kind === 'listItem' ? `\n${' '.repeat(block.level)}- ` : '\n';
}
