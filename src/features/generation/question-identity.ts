import { normalizePassage } from '@/features/notes/find-passage';
import { doSpansOverlap, type Sentence, type Span } from '@/features/notes/note-structure';
import { parseBlocks } from '@/features/notes/parse-blocks';
import { isRunOn } from '@/features/notes/split-sentences';
import type { QuestionDraft, QuestionType } from '@/types/question';

/** Returns the text that a question's hash covers: its type and its span in whole sentences. */
export function getQuestionIdentity(
  question: Pick<QuestionDraft, 'type' | 'spanStart' | 'spanEnd'>,
  pageText: string,
): string {
  const sentences = parseBlocks(pageText).flatMap((block) => block.sentences);
  return formatIdentity(question.type, getPassageKey(question, { text: pageText, sentences }));
}

export function formatIdentity(type: QuestionType, passageKey: string): string {
  return `${type}:${passageKey}`;
}

/** Returns the normalised text of the sentences that `span` touches in an already parsed page. */
export function getPassageKey(
  span: Span,
  page: { text: string; sentences: readonly Sentence[] },
): string {
  const sentences = page.sentences.filter((sentence) => doSpansOverlap(sentence, span));
  // Widening to a run-on would give all of its statements one identity.
  if (sentences.every(isRunOn)) {
    return normalizePassage(page.text.slice(span.spanStart, span.spanEnd));
  }
  return normalizePassage(sentences.map((sentence) => sentence.text).join(' '));
}
