import { sortBy } from 'es-toolkit';

import { isClassification } from '@/features/generation/facts/converse';
import type { Fact } from '@/features/generation/facts/fact';
import type { NotesProfile } from '@/features/generation/facts/notes-profile';
import { isUniqueDescription } from '@/features/generation/facts/uniqueness';
import { removeLeadingArticle } from '@/features/generation/language/articles';
import { tagWords } from '@/features/generation/language/tag-words';
import { containsKey, getStem } from '@/features/generation/language/text';
import { describesWoman } from '@/features/generation/questions/answer-gender';
import { listNearbyNumbers } from '@/features/generation/questions/nearby-numbers';
import { isCommonTrait } from '@/features/generation/questions/shared-trait';
import { listCategoryMembers } from '@/features/generation/terms/categories';
import { createTerm } from '@/features/generation/terms/create-term';
import { isEndOfRange } from '@/features/generation/terms/dates';
import { matchNumber } from '@/features/generation/terms/inflect-term';
import { listSisterTerms } from '@/features/generation/terms/sister-groups';
import { normalizeSpelling } from '@/features/generation/terms/spelling-key';
import type { Term } from '@/features/generation/terms/term';
import { areLexicallyNested, countSharedRegions } from '@/features/generation/terms/term-relations';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';
import { shuffleItems, type RandomSource } from '@/lib/random';

const MIN_ROLE_STEM_COUNT = 2;
const NAMING_QUESTION = /\b(?:called|known as|named|most|least)\b|\b(?:is|the) \w+est\b/;

/**
 * Supplies wrong answers where the notes hold too few of the answer's kind. Only a fact with one
 * possible answer gets any, because the notes cannot show that an outside term is wrong.
 */
export function listSupplementaryTerms(
  fact: Fact,
  profile: NotesProfile,
  random: RandomSource,
): Term[] {
  const { term } = fact;
  // A nearby year may lie inside the range.
  if (term.kind === 'year' && isEndOfRange(term.text, fact.sentence.text)) return [];
  if (term.kind === 'year' || term.kind === 'quantity') {
    const numbers = hasOneAnswer(fact, profile) ? listNearbyNumbers(term, random) : [];
    return numbers.map((text) => createTerm(text, profile.vocabulary));
  }
  const sisters = listSisters(fact, profile, random);
  return sisters.length > 0 ? sisters : listOtherMembers(fact, profile, random);
}

function hasOneAnswer(
  { term, specificity, clue, isExclusive }: Fact,
  { isFactList }: NotesProfile,
): boolean {
  const identifiesPerson =
    term.kind === 'person' && specificity === 'defining' && / (?:is|was) the /.test(clue);
  return specificity === 'unique' || identifiesPerson || (isFactList && !!isExclusive);
}

function listSisters(fact: Fact, profile: NotesProfile, random: RandomSource): Term[] {
  const { vocabulary } = profile;
  const sisters = listSisterTerms(fact.term, fact.sentence.position, vocabulary);
  if (sisters.length === 0 || !rulesOutSisters(fact, profile)) return [];

  const clueKey = normalizeSpelling(fact.clueStems.join(' '));
  const terms = shuffleItems(sisters, random)
    .map((sister) => createMember(sister, fact.term, vocabulary))
    .filter(({ key }) => !containsKey(clueKey, normalizeSpelling(key)));
  return sortBy(terms, [
    ({ isPlural }) => isPlural !== fact.term.isPlural,
    ({ key }) => listMentions(vocabulary, key).length === 0,
  ]);
}

/** A definition fits one term of a group, and so does a typed sentence that says what its subject does. */
function rulesOutSisters(fact: Fact, profile: NotesProfile): boolean {
  if (fact.pool || fact.isRemark || isClassification(fact)) return false;
  if (fact.specificity === 'defining' || hasOneAnswer(fact, profile)) return true;
  return (
    profile.isFactList &&
    !!fact.isAboutTerm &&
    fact.clueStems.length >= MIN_ROLE_STEM_COUNT &&
    !isCommonTrait(fact)
  );
}

function listOtherMembers(fact: Fact, profile: NotesProfile, random: RandomSource): Term[] {
  const { term } = fact;
  const { vocabulary, isFactList } = profile;
  if (!hasOneAnswer(fact, profile)) return [];
  // "Mercury" is a planet only where the clue speaks of one.
  const isCategoryNamed = fact.clueStems.includes(getStem(term.category ?? ''));
  if ((!isFactList && !isCategoryNamed) || isOpenCard(fact)) return [];
  // The categories list mostly men.
  if (describesWoman(fact)) return [];
  const members = shuffleItems(listCategoryMembers(term), random)
    .map((member) => createMember(member, term, vocabulary))
    .filter(
      (member) =>
        listMentions(vocabulary, member.key).length === 0 && !areLexicallyNested(term, member),
    );
  return sortBy(members, [(member) => -countSharedRegions(term, member)]);
}

/** Beside an answer without an article, such as "knots", a countable member is in the plural. */
function createMember(member: string, answer: Term, vocabulary: Vocabulary): Term {
  const text = removeLeadingArticle(member);
  const article = member.slice(0, -text.length).trim();
  const needsPlural =
    article !== '' &&
    answer.kind === 'concept' &&
    (answer.isPlural || answer.category === 'unit') &&
    answer.article === '';
  const term = createTerm(answer.text.endsWith(' River') ? `${text} River` : text, vocabulary, {
    article: needsPlural ? 'a' : article,
    isLabel: true,
  });
  return needsPlural ? matchNumber(term, { ...answer, isPlural: true }, vocabulary) : term;
}

/** "Which planet has rings?" has more answers than the one on its card. */
function isOpenCard({ isCard, clue }: Fact): boolean {
  return !!isCard && !NAMING_QUESTION.test(clue) && !isUniqueDescription(tagWords(clue));
}
