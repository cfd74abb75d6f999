import type { NoteSentence } from '@/features/generation/analyze-notes';
import { describeTerm } from '@/features/generation/facts/description';
import type { FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { canBeVerb } from '@/features/generation/language/main-verb';
import { countWords } from '@/features/generation/language/text';
import { hasTag, isOneOf } from '@/features/generation/language/word';
import { ARTICLES } from '@/features/generation/language/word-lists';
import { isAttributeLabel, splitLabel } from '@/features/generation/outline/labels';

const DEFINITION_SCORE = 8;
const PROPERTY_SCORE = 5;
const MIN_WORD_COUNT = 3;
const DEFINITION_LABEL = /^(?:def|definition|meaning|description)$/i;
const DEFINITION_OPENING = /^(?:it|they|this|that) (?:means|refers to|(?:is|are) (?:the|an?)) /i;

/** A heading or bullet that names a term, with a line below it that leaves the term unsaid. */
export const matchNestedDefinition: FactPattern = (sentence, vocabulary) => {
  const { node, index } = sentence;
  const { parent } = node;
  const isBodyText = node.kind === 'paragraph' || node.kind === 'listItem';
  if (!isBodyText || index > 0 || parent?.pageIndex !== node.pageIndex) return [];

  const line = readLine(sentence);
  const term = line && readLabelTerm(parent.label, vocabulary);
  if (!line || !term || countWords(line.text) < MIN_WORD_COUNT) return [];

  return [
    {
      ...describeTerm(term, line.text, line.isDefinition ? DEFINITION_SCORE : PROPERTY_SCORE),
      specificity: line.isDefinition ? 'defining' : 'descriptive',
      relatedSpan: parent.sentences[0],
      quote: `${parent.label}: ${line.text}`,
      types: line.isDefinition ? undefined : ['mcq'],
    },
  ];
};

function readLine(sentence: NoteSentence): { text: string; isDefinition: boolean } | null {
  const { text, node, words, clauses } = sentence;
  const parts = splitLabel(sentence);
  if (parts && DEFINITION_LABEL.test(parts.label))
    return { text: parts.description, isDefinition: true };
  if (parts) return isAttributeLabel(parts.label) ? { text, isDefinition: false } : null;

  const isFirstChild =
    node.previous === node.parent &&
    !splitLabel({ text: node.parent?.text ?? '', emphases: [] })?.description;
  if (DEFINITION_OPENING.test(text)) return isFirstChild ? { text, isDefinition: true } : null;
  if (node.children.length > 0) return null;

  const isOnlyChild =
    isFirstChild && node.parent?.children.length === 1 && node.parent.kind === 'listItem';
  const isFragment =
    clauses.length === 0 && words.length > 0 && !words.some((word) => word.tag === 'AUX');
  if (isOnlyChild || (isFirstChild && clauses.length === 0 && isOneOf(words[0], ARTICLES))) {
    return { text, isDefinition: true };
  }
  return node.kind === 'listItem' && isFragment && startsWithPredicate(sentence)
    ? { text, isDefinition: false }
    : null;
}

/** "Stores bile" and "Found in the liver" are said of the parent; "Store it" is an instruction. */
function startsWithPredicate({ words }: NoteSentence): boolean {
  const [firstWord, secondWord] = words;
  if (
    !firstWord ||
    !canBeVerb(firstWord) ||
    secondWord?.text === 'of' ||
    hasTag(secondWord, 'CCONJ')
  )
    return false;
  return (
    /[^s]s$/.test(firstWord.text) ||
    (/(?:ed|nd|de)$/.test(firstWord.text) && hasTag(secondWord, 'ADP', 'PART'))
  );
}
