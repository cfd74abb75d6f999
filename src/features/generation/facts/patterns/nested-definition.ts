import {
  DEFINITION_OPENING,
  isFirstLine,
  isGlossaryLine,
  isProperty,
  isRoleInList,
  isSummary,
  PRONOUN_SUBJECT,
  readDefinitionText,
} from '@/features/generation/facts/child-line';
import { describeByRemark, describeTerm } from '@/features/generation/facts/description';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { readParentTerm } from '@/features/generation/facts/label-term';
import { isNarrativeLine } from '@/features/generation/facts/narrative-line';
import { findAliasMarker } from '@/features/generation/language/aliases';
import { countWords } from '@/features/generation/language/text';
import { isBodyNode } from '@/features/generation/outline/build-outline';
import { splitLabel } from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { isTechnicalTerm } from '@/features/generation/terms/technical-terms';
import { isProperName } from '@/features/generation/terms/term';

const DEFINITION_SCORE = 8;
const PROPERTY_SCORE = 7;
/** The first line says what sets a term apart; later ones may hold for its peers too. */
const DETAIL_PENALTY = 1;
const MIN_WORD_COUNT = 3;
const PROPERTY_LIST_TITLE =
  /^(?:key |main )?(?:characteristic|feature|function|propert(?:y|ie)|provision|role|term)s? of /i;
const INDEFINITE_OPENING = /^an? /i;

/** A heading or bullet that names a term, with a line below it that leaves the term unsaid. */
export const matchNestedDefinition: FactPattern = (sentence, vocabulary) => {
  const { node, index } = sentence;
  const { parent } = node;
  if (!isBodyNode(node) || index > 0 || parent?.pageIndex !== node.pageIndex) return [];
  if (isNarrativeLine(sentence, vocabulary)) return [];

  const definition = readDefinitionText(sentence);
  if (definition && followsBareName(node)) return [];

  const text = definition ?? sentence.text.replace(PRONOUN_SUBJECT, '');
  const isRole = isRoleInList(sentence);
  if ((countWords(text) < MIN_WORD_COUNT && !isRole) || findAliasMarker(text) === 0) return [];

  const statesProperty = definition === null && isProperty(sentence);
  const isAboutParent = definition !== null || isRole || statesProperty || isSummary(sentence);
  // Below "Functions of the keel", a line without a subject is said of the keel.
  const label = statesProperty ? parent.label?.replace(PROPERTY_LIST_TITLE, '') : parent.label;
  const term = isAboutParent && label ? readParentTerm({ label }, vocabulary) : null;
  if (!term) return [];

  const source = {
    entry: parent,
    relatedSpan: parent.sentences[0],
    quote: `${parent.label}: ${text}`,
  };
  // The only line below an everyday phrase comments on it more often than it defines it.
  const isMarked =
    splitLabel(sentence.text) || DEFINITION_OPENING.test(text) || INDEFINITE_OPENING.test(text);
  if (
    definition &&
    (isMarked || isTechnicalTerm(term) || isInGlossary(parent) || isGlossaryLine(sentence))
  )
    return [{ ...describeTerm({ term, text, score: DEFINITION_SCORE }, vocabulary), ...source }];

  const score = PROPERTY_SCORE - (isFirstLine(node) ? 0 : DETAIL_PENALTY);
  const remark = describeByRemark({ term, text, score }, vocabulary);
  return [
    { ...remark, ...source, specificity: 'descriptive', isRole, types: listTypes(remark, node) },
  ];
};

/** In a list that has lost its indentation, a definition belongs to the name right above it. */
function followsBareName({ previous, parent }: OutlineNode): boolean {
  return (
    !!previous &&
    previous !== parent &&
    previous.label === previous.text &&
    findAliasMarker(previous.text) !== 0
  );
}

function listTypes({ isAboutTerm, term, types }: FactMatch, node: OutlineNode): FactMatch['types'] {
  if (isAboutTerm && isProperName(term)) return types;
  return isFirstLine(node) ? ['mcq', 'tf'] : ['mcq'];
}

/** Tells whether the bullets before and after `entry` also have exactly one line below them. */
function isInGlossary(entry: OutlineNode): boolean {
  const neighbors = [entry.previous?.previous, entry.next?.next].filter(
    (neighbor) => neighbor?.parent === entry.parent,
  );
  return neighbors.length > 0 && neighbors.every((neighbor) => neighbor?.children.length === 1);
}
