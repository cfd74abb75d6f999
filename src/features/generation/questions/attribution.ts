import { PREDICATE_GROUP } from '@/features/generation/facts/converse';
import type { Fact } from '@/features/generation/facts/fact';
import type { FactIndex } from '@/features/generation/questions/fact-index';
import { isCommonTrait, isDistinctive } from '@/features/generation/questions/shared-trait';

/** "The longest river" means the longest in the notes, and an option may be longer. */
const UNSCOPED_SUPERLATIVE = /^Wh\w+ (?:is|was) the (?:\w+est|most \w+) \w+\?$/;
const MEMBERSHIP = /\b(?:member|one|part) of /;
/** A table gives one use or effect of a thing, which may have those of other rows too. */
const MANY_VALUED_QUESTION = / used for\?$| (?:side effects?|symptoms?) of /;

/** Limits a prompt to what the notes say, where a wrong option could be true outside them. */
export function attributeToNotes(prompt: string): string {
  return prompt.replace(/[.?]?$/, ', according to your notes$&');
}

/** Tells whether a term that the notes do not rule out could also fit the clue of `fact`. */
export function mayFitOtherTerm(fact: Fact, { isFactList }: FactIndex): boolean {
  if (MANY_VALUED_QUESTION.test(fact.question ?? '')) return fact.sentence.node.kind === 'tableRow';
  if (!isFactList) return false;

  const { question, term, isAboutTerm, isRemark } = fact;
  const isOpenGap =
    !question && !isAboutTerm && (isRemark || (term.kind === 'concept' && !isDistinctive(fact)));
  const isOpenSubject =
    !!isAboutTerm &&
    fact.specificity === 'descriptive' &&
    (fact.clueStems.length === 1 || MEMBERSHIP.test(fact.clue));
  return (
    isOpenGap || isOpenSubject || isCommonTrait(fact) || UNSCOPED_SUPERLATIVE.test(question ?? '')
  );
}

/** True for "eats fish", which the notes say of one subject without denying it of others. */
export function mayFitOtherSubject(fact: Fact): boolean {
  return fact.converse?.group === PREDICATE_GROUP && !isDistinctive(fact);
}
