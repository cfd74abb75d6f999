import type { FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { isSequenceTitle, readListTitle } from '@/features/generation/facts/list-title';
import { countWords, quoteText, trimFinalPunctuation } from '@/features/generation/language/text';
import { isNumberedItem } from '@/features/generation/outline/build-outline';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { createPhraseTerm } from '@/features/generation/terms/create-term';
import type { Term } from '@/features/generation/terms/term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

const SCORE = 6.5;
const MIN_STAGE_COUNT = 3;
const MAX_BLOCK_COUNT = 15;
const MAX_STAGE_WORD_COUNT = 12;
/** Such a name gives its own position away. */
const NUMBERED_STAGE = /^(?:level|phase|stage|step) (?:\d+|[IV]+)\b/i;

/** A numbered list whose title shows it to be in order: "Stages of a launch", "1. Rigging", "2. Floating". */
export const matchNextStage: FactPattern = ({ node, index }, vocabulary) => {
  const blocks = node.parent?.children ?? [];
  if (!isNumberedItem(node) || index > 0 || blocks.length > MAX_BLOCK_COUNT) return [];
  const siblings = blocks.filter(({ kind }) => kind !== 'heading');
  const title = siblings.length >= MIN_STAGE_COUNT ? readListTitle(node) : null;
  if (!title?.text.includes(' ') || !isSequenceTitle(title.text)) return [];

  const stages = siblings
    .filter(isNumberedItem)
    .flatMap((sibling) => readStage(sibling, vocabulary) ?? []);
  const position = siblings.indexOf(node);
  const [previousStage, term] = [stages[position - 1], stages[position]];
  if (!term || stages.length < siblings.length || NUMBERED_STAGE.test(term.text)) return [];

  const opening = `In ${quoteText(title.text)},`;
  const predicate = previousStage
    ? `comes right after ${quoteText(previousStage.text)}`
    : 'comes first';
  const quotedStages = stages.slice(Math.max(0, position - 1), position + 2);
  return [
    {
      term,
      clue: `${title.text} ${predicate}`,
      question: `${opening} what ${predicate}?`,
      frame: { before: `${opening} “`, after: `” ${predicate}.`, takesArticle: false },
      specificity: 'unique',
      score: SCORE,
      types: ['mcq', 'tf'],
      pool: `stages of ${title.text}`,
      relatedSpan: title.sentence,
      quote: quotedStages.map(({ text }) => text).join(' → '),
    },
  ];
};

/** A stage is a term, or a whole instruction. */
function readStage(
  { label, sentences: [sentence] }: OutlineNode,
  vocabulary: Vocabulary,
): Term | null {
  const text = trimFinalPunctuation(sentence?.text ?? '');
  return (
    readLabelTerm(label, vocabulary) ??
    (countWords(text) <= MAX_STAGE_WORD_COUNT ? createPhraseTerm(text, vocabulary) : null)
  );
}
