import { countWords, isTitleCase } from '@/features/generation/language/text';
import { removeCourseWording } from '@/features/generation/outline/course-wording';
import { cleanLabel, isLabelShaped, splitLabel } from '@/features/generation/outline/labels';
import { isUnmarkedQuestion } from '@/features/generation/outline/question-lines';
import { hasFinalPunctuation } from '@/features/notes/line-break';
import type { Block } from '@/features/notes/note-structure';

/** "What Moves a Boat?" is a title, while "What is Beaufort Force?" may be a card. */
const TITLE_QUESTION = /^\w+ (?!Is|Are)[A-Z][a-z]/;
const SLIDE_TITLE = /^Slide \d{1,3}(?: ?[:–—-] .{1,60})?$/;
const MAX_HEADING_WORD_COUNT = 14;
const MIN_INDENTATION = 2;
const MAX_TERM_WORD_COUNT = 4;
const MIN_PAIR_COUNT = 3;

export function isEmphasizedLine({ sentences: [sentence] }: Pick<Block, 'sentences'>): boolean {
  return (
    sentence?.emphases.some(({ start, end }) => start === 0 && end === sentence.text.length) ??
    false
  );
}

export function isPlainHeading({ kind, sentences }: Block): boolean {
  const [sentence, ...otherSentences] = sentences;
  if (kind !== 'paragraph' || !sentence || otherSentences.length > 0) return false;

  const text = cleanLabel(sentence.text);
  if (text.endsWith('?') || isUnmarkedQuestion(text))
    return isTitleCase(text) && TITLE_QUESTION.test(text);
  if (hasFinalPunctuation(sentence.text) || /[:：,;]$|[=，→]|->/.test(sentence.text)) return false;
  const isAllCapitals = /^[^a-z]*[A-Z]{6}[^a-z]*$/.test(text);
  if ((splitLabel(text) && !isAllCapitals) || /^\d{3}|^AD \d|^\d+ (?:BC|CE|AD)/.test(text))
    return false;
  return isLabelShaped(text) || (isTitleCase(text) && countWords(text) <= MAX_HEADING_WORD_COUNT);
}

/** Tells whether `blocks[index]` describes the term above it: it is indented, or terms and longer lines alternate. */
export function describesLineAbove(blocks: readonly Block[], index: number): boolean {
  const [term, line] = [blocks[index - 1], blocks[index]];
  if (!term || !line || !isPlainHeading(term)) return false;
  if (line.level >= term.level + MIN_INDENTATION) return true;

  const isPair = (offset: number): boolean =>
    isTermAndDescription(blocks[index + offset - 1], blocks[index + offset]);
  return isPair(0) && [-4, -2, 0, 2, 4].filter(isPair).length >= MIN_PAIR_COUNT;
}

function isTermAndDescription(term: Block | undefined, description: Block | undefined): boolean {
  if (
    term?.kind !== 'paragraph' ||
    description?.kind !== 'paragraph' ||
    description.followsBlankLine
  )
    return false;

  const [termText = '', text = ''] = [term, description].map(({ sentences }) => sentences[0]?.text);
  const termWordCount = countWords(termText);
  return (
    termWordCount <= MAX_TERM_WORD_COUNT && countWords(text) > termWordCount && !isTitleCase(text)
  );
}

/** "Slide 4: Rigs" and an opening "Sailing – Unit 3" are titles in the shape of a definition. */
export function isCourseTitle({ kind, sentences }: Block, index: number): boolean {
  const text = sentences.length === 1 && kind === 'paragraph' ? (sentences[0]?.text ?? '') : '';
  if (SLIDE_TITLE.test(text)) return true;
  return (
    index === 0 &&
    removeCourseWording(text) !== text &&
    !hasFinalPunctuation(text) &&
    countWords(text) <= MAX_HEADING_WORD_COUNT
  );
}
