import type { NoteSentence } from '@/features/generation/analyze-notes';
import { describeTerm } from '@/features/generation/facts/description';
import type { FactPattern } from '@/features/generation/facts/fact';
import { isPropertyLabel, readLabelTerm } from '@/features/generation/facts/label-term';
import { countWords } from '@/features/generation/language/text';
import { canBeVerb, isPastTense } from '@/features/generation/language/verb-forms';
import { hasTag, isOneOf } from '@/features/generation/language/word';
import { ARTICLES } from '@/features/generation/language/word-lists';
import { isBodyNode } from '@/features/generation/outline/build-outline';
import { isDefinitionLabel, splitLabel } from '@/features/generation/outline/labels';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

const DEFINITION_SCORE = 8;
const PROPERTY_SCORE = 5.5;
const MIN_WORD_COUNT = 3;
const DEFINITION_OPENING = /^(?:(?:it|this|that) (?:means|refers to)|it is (?:the|an?)) /i;
const SIMPLE_EQUATION = /^[^=]{1,20} = [^=]{1,20}$/;

type Line = { text: string; isDefinition: boolean };

/** A heading or bullet that names a term, with a line below it that leaves the term unsaid. */
export const matchNestedDefinition: FactPattern = (sentence, vocabulary) => {
  const { node, index } = sentence;
  const { parent } = node;
  if (!isBodyNode(node) || index > 0 || parent?.pageIndex !== node.pageIndex) return [];

  const line = readLine(sentence, vocabulary);
  const term = line && readLabelTerm(parent.label, vocabulary);
  if (!line || !term || countWords(line.text) < MIN_WORD_COUNT) return [];

  // A heading such as "Tides and currents" names two things, and the line describes one.
  if (parent.kind === 'heading' && term.text.includes(' and ')) return [];

  const source = { relatedSpan: parent.sentences[0], quote: `${parent.label}: ${line.text}` };
  if (line.isDefinition) return [{ ...describeTerm(term, line.text, DEFINITION_SCORE), ...source }];

  const property = describeTerm(term, line.text, PROPERTY_SCORE);
  return [{ ...property, ...source, specificity: 'descriptive', types: ['mcq'] }];
};

function readLine(sentence: NoteSentence, vocabulary: Vocabulary): Line | null {
  const { text, node } = sentence;
  const parts = splitLabel(text);
  if (parts && isDefinitionLabel(parts.label)) {
    return { text: parts.description, isDefinition: true };
  }
  if (parts) return isPropertyLabel(parts.label, vocabulary) ? { text, isDefinition: false } : null;

  if (node.children.length > 0 && !DEFINITION_OPENING.test(text)) return null;
  if (definesParent(sentence)) return { text, isDefinition: true };
  const isProperty = startsWithPredicate(sentence) || SIMPLE_EQUATION.test(text);
  return node.kind === 'listItem' && isProperty ? { text, isDefinition: false } : null;
}

function definesParent({ text, node, words, clauses }: NoteSentence): boolean {
  const { parent } = node;
  if (!parent || node.previous !== parent || splitLabel(parent.text)?.description) return false;
  if (DEFINITION_OPENING.test(text)) return true;
  if (parent.kind === 'listItem' && (parent.children.length === 1 || node.kind === 'paragraph')) {
    return true;
  }

  // Under "Tools", "a hammer" is followed by "a saw" and defines nothing.
  const startsEnumeration = node.next?.parent === parent && /^(?:the|an?) /i.test(node.next.text);
  const isFragment =
    clauses.length === 0 && (node.kind === 'listItem' || node.sentences.length === 1);
  return isFragment && isOneOf(words[0], ARTICLES) && !startsEnumeration;
}

/** "Stores bile" and "Found in the liver" are said of the parent; "Store it" is an instruction. */
function startsWithPredicate({ words, clauses: [clause] }: NoteSentence): boolean {
  const [firstWord, secondWord] = words;
  if (!firstWord || !canBeVerb(firstWord) || secondWord?.text === 'of') return false;
  if (clause && (clause.verb.tag === 'AUX' || firstWord.tag !== 'VERB' || clause.verbIndex === 1)) {
    return false;
  }
  return (
    /[^s]s$/.test(firstWord.text) ||
    (isPastTense(firstWord) && hasTag(secondWord, 'ADP', 'PART', 'DET', 'PROPN'))
  );
}
