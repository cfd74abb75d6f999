import type { NoteSentence } from '@/features/generation/analyze-notes';
import { describeByRemark, describeTerm } from '@/features/generation/facts/description';
import type { FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import {
  hasRelativeClause,
  isActivePredicate,
  isPassivePredicate,
  isPastPredicate,
} from '@/features/generation/language/phrase-form';
import { countWords, splitWords } from '@/features/generation/language/text';
import { hasTag, isOneOf, isPluralNoun } from '@/features/generation/language/word';
import { ARTICLES } from '@/features/generation/language/word-lists';
import { isBodyNode, type OutlineNode } from '@/features/generation/outline/build-outline';
import { isDefinitionLabel, splitLabel } from '@/features/generation/outline/labels';

const DEFINITION_SCORE = 8;
const PROPERTY_SCORE = 6.5;
const MIN_WORD_COUNT = 3;
const MIN_SUMMARY_LENGTH = 5;
const DEFINITION_OPENING = /^(?:it|this|that) (?:means|refers to|is (?:the|an?)) /i;
const SIMPLE_EQUATION = /^[^=]{1,20} = [^=]{1,20}$/;

/** A heading or bullet that names a term, with a line below it that leaves the term unsaid. */
export const matchNestedDefinition: FactPattern = (sentence, vocabulary) => {
  const { node, index } = sentence;
  const { parent } = node;
  if (!isBodyNode(node) || index > 0 || parent?.pageIndex !== node.pageIndex) return [];

  const definition = readDefinition(sentence);
  const text = definition ?? sentence.text;
  if ((!definition && !isProperty(sentence)) || countWords(text) < MIN_WORD_COUNT) return [];

  const term = readLabelTerm(parent.label, vocabulary);
  // A heading such as "Tides and currents" names two things, and the line describes one.
  if (!term || (parent.kind === 'heading' && term.text.includes(' and '))) return [];

  const source = { relatedSpan: parent.sentences[0], quote: `${parent.label}: ${text}` };
  if (definition)
    return [{ ...describeTerm({ term, text, score: DEFINITION_SCORE }, vocabulary), ...source }];

  const remark = describeByRemark({ term, text, score: PROPERTY_SCORE }, vocabulary);
  return [{ ...remark, ...source, specificity: 'descriptive', types: ['mcq'] }];
};

function readDefinition(sentence: NoteSentence): string | null {
  const { text, node, words } = sentence;
  const parts = splitLabel(text);
  if (parts) return isDefinitionLabel(parts.label) ? parts.description : null;
  if (!isFirstLine(node)) return null;
  if (DEFINITION_OPENING.test(text)) return text;
  if (node.children.length > 0) return null;

  const { parent, next } = node;
  const isOnlyLine =
    parent?.kind === 'listItem' && (parent.children.length === 1 || node.kind === 'paragraph');
  // Under "Tools", "a hammer" is followed by "a saw" and defines nothing.
  const startsEnumeration = next?.parent === parent && /^(?:the|an?) /i.test(next.text);
  const isNounFragment = isFragment(sentence) && isOneOf(words[0], ARTICLES) && !startsEnumeration;
  return isOnlyLine || isNounFragment ? text : null;
}

/** "Stores bile" and "Found in the liver" are said of the parent; "Store it" is an instruction. */
function isProperty(sentence: NoteSentence): boolean {
  const { text, node, words, clauses } = sentence;
  if (node.children.length > 0 || splitLabel(text)) return false;
  if (SIMPLE_EQUATION.test(text)) return node.kind === 'listItem';
  if (isActivePredicate(words) || isPassivePredicate(words) || isPastPredicate(words)) {
    return node.kind === 'listItem' ? clauses[0]?.verbIndex !== 1 : isFragment(sentence);
  }

  // Below a singular heading, the first fragment sums it up; below a plural one, it is a member.
  const isSummary = isFirstLine(node) && isFragment(sentence) && words.length >= MIN_SUMMARY_LENGTH;
  const labelWords = splitWords(node.parent?.label ?? '');
  return isSummary && hasTag(words[0], 'ADJ') && !labelWords.some(isPluralNoun);
}

function isFirstLine({ parent, previous }: OutlineNode): boolean {
  return parent !== null && previous === parent && !splitLabel(parent.text)?.description;
}

function isFragment({ node, words, clauses }: NoteSentence): boolean {
  const standsAlone = node.kind === 'listItem' || node.sentences.length === 1;
  const hasFiniteVerb = words.some((word) => word.tag === 'AUX') && !hasRelativeClause(words);
  return standsAlone && clauses.length === 0 && !hasFiniteVerb;
}
