import { capitalizeText, countWords } from '@/features/generation/language/text';
import { cleanLabel } from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import type { Sentence } from '@/features/notes/note-structure';

const MAX_TITLE_WORD_COUNT = 12;
const LEAD_IN = /^(?:there are|these are|here are|what are) (?:the )?/i;
const SEQUENCE_TITLE =
  /\b(?:cycle|lifecycle|scientific method|order|phases|procedure|process|sequence|stages|steps)\b/i;
const CLOSING_WORDS = /(?: (?:are|include|as follows)){0,2}[:?.]*$/;

/** Returns the title of the list that `node` is an item of, and the sentence that holds it. */
export function readListTitle({
  kind,
  parent,
  pageIndex,
}: OutlineNode): { text: string; sentence: Sentence } | null {
  const sentence =
    kind === 'listItem' && parent?.pageIndex === pageIndex ? parent.sentences.at(-1) : null;
  if (!sentence || countWords(sentence.text) > MAX_TITLE_WORD_COUNT) return null;
  const text = cleanLabel(sentence.text).replace(LEAD_IN, '').replace(CLOSING_WORDS, '');
  return { text: capitalizeText(text), sentence };
}

export function isSequenceTitle(title: string): boolean {
  return SEQUENCE_TITLE.test(title);
}
