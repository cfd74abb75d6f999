import type { NoteSentence } from '@/features/generation/analyze-notes';
import { isInParallelList, isInParallelSections } from '@/features/generation/facts/entry-list';
import { findOpeningNoun, opensWithOpinion } from '@/features/generation/facts/genus';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { findAliasMarker } from '@/features/generation/language/aliases';
import { hasLeadingArticle } from '@/features/generation/language/articles';
import { isMostly } from '@/features/generation/language/lexicon';
import { isNounPhrase, readNounPhrase } from '@/features/generation/language/noun-phrase';
import {
  hasRelativeClause,
  isActivePredicate,
  isAuxiliaryPredicate,
  isGerundPhrase,
  isPassivePredicate,
  isPastPredicate,
  isPluralPredicate,
  isQualifiedNounPhrase,
} from '@/features/generation/language/phrase-form';
import { tagWords } from '@/features/generation/language/tag-words';
import { splitWords } from '@/features/generation/language/text';
import {
  hasTag,
  isComma,
  isOneOf,
  isPluralNoun,
  type Word,
} from '@/features/generation/language/word';
import { ARTICLES } from '@/features/generation/language/word-lists';
import { isDefinitionLabel, splitLabel } from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { getHeadNoun } from '@/features/generation/terms/term-classes';

const MIN_SUMMARY_LENGTH = 5;
const MIN_FULL_DEFINITION_LENGTH = 6;
const MAX_CONTEXT_PENALTY = 2;
export const DEFINITION_OPENING =
  /^(?:refers to|(?:it|this|that) (?:means|refers to|is (?:the|an?))|some(?:one|thing) (?:that|who)|the (?:process|study) of) /i;
const ROLE_OPENING = /^(?:(?:the )?site of|responsible for|where) /i;
export const PRONOUN_SUBJECT = /^it (?!is|was|has|does)(?=\w+s )/i;
const SIMPLE_EQUATION = /^[^=]{1,20} = [^=]{1,20}$/;
const RESTRICTIVE_LINK = /^(?:that|which)$/;

export function readDefinitionText(sentence: NoteSentence): string | null {
  const { text, node, words } = sentence;
  const parts = splitLabel(text);
  if (parts) return isDefinitionLabel(parts.label) ? parts.description : null;
  if (!isFirstLine(node)) return null;
  if (DEFINITION_OPENING.test(text) || isFullDefinition(sentence) || isGlossaryLine(sentence))
    return text;
  if (node.children.length > 0) return null;

  const { parent } = node;
  const isOnlyLine =
    parent?.kind === 'listItem' && (parent.children.length === 1 || node.kind === 'paragraph');
  const isNounFragment =
    isFragment(sentence) && opensLikeDefinition(words) && !startsEnumeration(node);
  return isOnlyLine || isNounFragment ? text : null;
}

/** Among three or more entries, a phrase without a verb glosses its entry: "Turning through the wind". */
export function isGlossaryLine({ node, words }: NoteSentence): boolean {
  if (words.length < MIN_SUMMARY_LENGTH || hasPluralParent(node) || !isFirstLine(node))
    return false;
  if (words.some((_, index) => isPastPredicate(words.slice(index)))) return false;
  if (!isInParallelSections(node.parent) || opensWithOpinion(words) || words.some(isComma))
    return false;

  const isNounPhraseGloss =
    isQualifiedNounPhrase(words) &&
    !isPluralNoun(findOpeningNoun(words)) &&
    !hasTag(words[0], 'PROPN') &&
    !isMostly(words[0]?.text ?? '', 'verb');
  return (isGerundPhrase(words) || isNounPhraseGloss) && !startsParallelItems(node, words);
}

/** Under "Seamanship", "Tying knots" is followed by "Reading charts" and defines nothing. */
function startsParallelItems({ kind, parent, next }: OutlineNode, words: readonly Word[]): boolean {
  if (kind !== 'listItem' || next?.parent !== parent || splitLabel(next.text)) return false;

  const nextWords = tagWords(next.text);
  return isGerundPhrase(words)
    ? isGerundPhrase(nextWords)
    : isNounPhrase(nextWords) || isQualifiedNounPhrase(nextWords);
}

/** A long noun phrase in the number of the term above it defines that term, whatever follows. */
function isFullDefinition({ node, words, clauses }: NoteSentence): boolean {
  if (clauses.length > 0 || words.length < MIN_FULL_DEFINITION_LENGTH) return false;
  if (!isQualifiedNounPhrase(words) || opensWithOpinion(words)) return false;
  const isPlural = isPluralNoun(findOpeningNoun(words));
  // Below a plural term, a singular line is one of its members.
  if (hasPluralParent(node)) return isPlural && hasRelativeClause(words);
  if (isOneOf(words[0], ARTICLES) || node.parent?.children.length === 1) return true;
  return words[1]?.text === 'of' && !isPlural && isInParallelList(node.parent);
}

/** "Stores bile" and "Found in the liver" are said of the parent; "Store it" is an instruction. */
export function isProperty(sentence: NoteSentence): boolean {
  const { text, node, words, clauses } = sentence;
  if (node.children.length > 0 || splitLabel(text)) return false;
  if (SIMPLE_EQUATION.test(text)) return node.kind === 'listItem';
  if (isActivePredicate(words) || isPassivePredicate(words) || isPastPredicate(words)) {
    return node.kind === 'listItem' ? clauses[0]?.verbIndex !== 1 : isFragment(sentence);
  }
  return node.kind === 'listItem' && PRONOUN_SUBJECT.test(text) && isFirstLine(node);
}

/** Among three or more entries with bullets, each first bullet says what its entry is for: "steers the boat". */
export function isRoleInList({ node, text, words }: NoteSentence): boolean {
  if (
    node.kind !== 'listItem' ||
    !isFirstLine(node) ||
    node.children.length > 0 ||
    splitLabel(text)
  )
    return false;
  const statesRole =
    ROLE_OPENING.test(text) ||
    isActivePredicate(words) ||
    isAuxiliaryPredicate(words) ||
    (hasPluralParent(node) && isPluralPredicate(words));
  return statesRole && isInParallelList(node.parent);
}

/** Below a singular term, the first line sums it up; below a plural one, it is often a member. */
export function isSummary(sentence: NoteSentence): boolean {
  const { node, text, words } = sentence;
  if (!isFirstLine(node) || words.length < MIN_SUMMARY_LENGTH) return false;
  if (splitLabel(text) || startsEnumeration(node)) return false;
  if (
    splitWords(node.parent?.label ?? '').some(isPluralNoun) ||
    getContextPenalty(words) > MAX_CONTEXT_PENALTY
  ) {
    return false;
  }
  return node.kind === 'listItem' || (isFragment(sentence) && hasTag(words[0], 'ADJ'));
}

/** True for "a rope for …" and for "light rope that …". */
function opensLikeDefinition(words: readonly Word[]): boolean {
  const genusEnd = readNounPhrase(words, 0)?.end ?? 0;
  const isRestricted = genusEnd > 0 && RESTRICTIVE_LINK.test(words[genusEnd]?.text ?? '');
  return (
    isOneOf(words[0], ARTICLES) || (isRestricted && !isPluralNoun(words[genusEnd - 1]?.text ?? ''))
  );
}

/** Under "Tools", "a hammer" is followed by "a saw" and defines nothing. */
function startsEnumeration({ parent, next }: OutlineNode): boolean {
  return next?.parent === parent && hasLeadingArticle(next.text);
}

export function isFirstLine({ parent, previous }: OutlineNode): boolean {
  const followsAlias = previous?.previous === parent && findAliasMarker(previous.text) === 0;
  return (
    parent !== null &&
    (previous === parent || followsAlias) &&
    !splitLabel(parent.text)?.description
  );
}

function isFragment({ node, words, clauses }: NoteSentence): boolean {
  const standsAlone = node.kind === 'listItem' || node.sentences.length === 1;
  const hasFiniteVerb = words.some((word) => word.tag === 'AUX') && !hasRelativeClause(words);
  return standsAlone && clauses.length === 0 && !hasFiniteVerb;
}

function hasPluralParent({ parent }: OutlineNode): boolean {
  return isPluralNoun(getHeadNoun(parent?.label ?? ''));
}
