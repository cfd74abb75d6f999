import {
  haveSameBrand,
  haveSameEnding,
  isInHomogeneousList,
} from '@/features/generation/facts/entry-list';
import type { Fact } from '@/features/generation/facts/fact';
import { areParallelCards, arePeers } from '@/features/generation/facts/fact-relations';
import { WORDED_ANSWER_POOL } from '@/features/generation/facts/patterns/question-and-answer';
import { containsKey, getStem, isAcronym } from '@/features/generation/language/text';
import { isOrganizingLabel } from '@/features/generation/outline/labels';
import { describesWoman } from '@/features/generation/questions/answer-gender';
import { isFemaleName } from '@/features/generation/terms/name-lists';
import { areSisterTerms } from '@/features/generation/terms/sister-groups';
import { isRareWord } from '@/features/generation/terms/technical-terms';
import { haveSameCategory, isNumericTerm, type Term } from '@/features/generation/terms/term';
import {
  getHeadNoun,
  haveDifferentClasses,
  haveSharedClass,
} from '@/features/generation/terms/term-classes';
import { areLexicalSiblings } from '@/features/generation/terms/term-relations';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

/** The entries of a longer list, such as a glossary, have little in common. */
const MAX_UNIFORM_LIST_LENGTH = 8;
/** A longer word in capitals is more often a glossary's style. */
const MAX_ACRONYM_LENGTH = 4;
/** What stands between the keys of two listed terms. A comma leaves nothing. */
const LIST_LINKS = ['', ' and', ' or', ' and the', ' or the', ' vs', ` ${getStem('versus')}`];

/** How surely a learner would take a distractor for the same kind of thing as the answer. */
export type KindMatch =
  /** The notes or the words themselves put the two in one family. */
  | 'close'
  /** Nothing sets them apart, but only their broad class unites them. */
  | 'loose'
  | 'none';

/** Compares the answer of `fact` with `term`, which is a form of the term of `source`. */
export function matchKinds(
  fact: Fact,
  { term, fact: source }: { term: Term; fact: Fact | null },
  vocabulary: Vocabulary,
): KindMatch {
  const answer = fact.term;
  if (!source || isNumericTerm(answer) || answer.kind === 'modifier') return 'close';
  if (fact.pool === WORDED_ANSWER_POOL) return areParallelCards(fact, source) ? 'close' : 'none';
  if (answer.kind === 'person' || term.kind === 'person') {
    const mayBeWoman = isFemaleName(term.text) || describesWoman(source);
    return areBothPeople(answer, term) && (mayBeWoman || !describesWoman(fact)) ? 'close' : 'none';
  }
  if (areInUniformList(fact, source) || areOneFamily(answer, term)) return 'close';
  // A remark means little outside its own list.
  if (fact.isRemark && fact.entry && !arePeers(fact, source)) return 'none';

  const areAlike =
    fact.pool !== undefined ||
    !vocabulary.language.isEnglish ||
    [answer, term].every(({ text }) => isAcronym(text) && text.length <= MAX_ACRONYM_LENGTH) ||
    (haveSharedClass(answer, term) && areLexicalSiblings(answer, term)) ||
    areListedTogether(answer, term, vocabulary);
  if (areAlike) return 'close';
  return couldFitClue(term, fact) ? 'loose' : 'none';
}

/** Any term of its class might mean a definition, but only an illness "is caused by a virus". */
function couldFitClue(term: Term, { term: answer, specificity, clue, isRemark }: Fact): boolean {
  const impliesKind = (specificity !== 'defining' && !isRemark) || clue.includes('states that ');
  return !impliesKind && answer.kind === term.kind && !haveDifferentClasses(answer, term);
}

function areBothPeople(first: Term, second: Term): boolean {
  return (
    first.kind === second.kind && first.text.includes(' and ') === second.text.includes(' and ')
  );
}

function areInUniformList(fact: Fact, other: Fact): boolean {
  const { entry } = fact;
  if (!entry || !arePeers(fact, other)) return false;
  // Headings are often the topics of a chapter, unless they share a brand or a class.
  if (entry.kind === 'heading') {
    const areSingleWords = [fact, other].every(({ term }) => !term.text.includes(' '));
    return (
      haveSameBrand(fact.term.text, other.term.text) ||
      (areSingleWords && haveSharedClass(fact.term, other.term))
    );
  }
  const isSameKind = fact.term.kind === other.term.kind;
  if (fact.isRemark && isSameKind && (entry.kind === 'tableRow' || isInHomogeneousList(entry)))
    return true;

  const list = entry.parent;
  const isGlossary =
    !list ||
    list.children.length > MAX_UNIFORM_LIST_LENGTH ||
    isOrganizingLabel(list.label ?? list.text);
  return !isGlossary && !haveDifferentClasses(fact.term, other.term);
}

/** True for two treaties, for "spring tide" and "neap tide", and for "barometer" and "anemometer". */
function areOneFamily(first: Term, second: Term): boolean {
  if (haveSameCategory(first, second) && first.category !== 'process') return true;
  if (areSisterTerms(first, second)) return true;

  const [firstHead = '', secondHead = ''] = [first, second].map(({ text }) => getHeadNoun(text));
  return (
    getStem(firstHead) === getStem(secondHead) ||
    (haveSameEnding(firstHead, secondHead) && isRareWord(firstHead) && isRareWord(secondHead))
  );
}

/** Tells whether the notes name the terms one after the other: "sloops, yawls and ketches". */
function areListedTogether(first: Term, second: Term, vocabulary: Vocabulary): boolean {
  const listsBoth = (stemText: string, link: string): boolean =>
    containsKey(stemText, `${first.key}${link} ${second.key}`) ||
    containsKey(stemText, `${second.key}${link} ${first.key}`);
  return listMentions(vocabulary, second.key).some(
    ({ stemText }) =>
      stemText.includes(first.key) && LIST_LINKS.some((link) => listsBoth(stemText, link)),
  );
}
