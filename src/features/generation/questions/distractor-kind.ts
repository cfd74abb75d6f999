import type { Fact } from '@/features/generation/facts/fact';
import { isAcronym } from '@/features/generation/language/text';
import type { Distractor } from '@/features/generation/questions/distractors';
import { isNumericTerm } from '@/features/generation/terms/term';

const MIN_SAME_KIND_SIMILARITY = 3;
const MIN_SAME_KIND_COUNT = 2;

/** True when most `distractors` are of another kind, or all share a word that the answer lacks. */
export function isAnswerOutlier(fact: Fact, distractors: readonly Distractor[]): boolean {
  const sameKindCount = distractors.filter((distractor) => isSameKind(fact, distractor)).length;
  const stemLists = distractors.map((distractor) => distractor.fact?.termStems ?? []);
  const lacksSharedStem = stemLists
    .flat()
    .some(
      (stem) => !fact.termStems.includes(stem) && stemLists.every((stems) => stems.includes(stem)),
    );
  return sameKindCount < MIN_SAME_KIND_COUNT || lacksSharedStem;
}

/** Tells whether a learner would take `distractor` for the same kind of thing as the answer. */
export function isSameKind(fact: Fact, { term, fact: source, similarity }: Distractor): boolean {
  const answer = fact.term;
  if (!source || isNumericTerm(answer)) return true;
  if (isAcronym(answer.text) && isAcronym(term.text)) return true;
  if (answer.kind === 'person') {
    return term.kind === 'person' && answer.text.includes(' and ') === term.text.includes(' and ');
  }
  if (similarity < MIN_SAME_KIND_SIMILARITY) return false;

  const hasSameCategory = answer.category !== null && answer.category === term.category;
  const hasSameHeadNoun = fact.termStems.at(-1) === source.termStems.at(-1);
  return hasSameCategory || hasSameHeadNoun || !impliesKind(fact);
}

/** Any term of a glossary might mean a definition, but only an illness "is caused by a virus". */
function impliesKind({ specificity, isRemark, pool, clue }: Fact): boolean {
  return !pool && !isRemark && (specificity === 'descriptive' || clue.includes('states that '));
}
