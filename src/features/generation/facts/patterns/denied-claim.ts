import { createClaimMatch, readClaimSubject } from '@/features/generation/facts/claim';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import {
  isUnqualifiedClaim,
  type FalseStatement,
} from '@/features/generation/facts/false-statement';
import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { getSingularVerb } from '@/features/generation/language/direct-question';
import { isHedgedOrNegated, isNegated } from '@/features/generation/language/negation';
import { hasRelativeClause } from '@/features/generation/language/phrase-form';
import { isPastVerb, isThirdPersonSingular } from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  formatSentence,
  hasTag,
  isOneOf,
  joinWords,
  matchPhrase,
  type Word,
} from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';

const SCORE = 6.5;
const DENIALS = [
  'is not',
  'are not',
  'does not',
  'do not',
  "isn't",
  "aren't",
  "doesn't",
  "don't",
  'cannot',
];
/** Without its "not", a claim with one of these is ungrammatical or still true. */
const NEGATIVE_CONTEXT_WORDS = createWordSet(
  'all always any anymore anything ever just like much necessarily nor yet',
);

/** "A keel is not just a weight" only leads over to the next sentence. */
const TRANSITION = /n(?:o|['’])t (?:just|merely|simply|(?:the )?only) /;

/** What a term is not or does not do: "A keel does not add speed". Without "not", it is surely false. */
export const matchDeniedClaim: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap((clause): FactMatch[] => {
    const denial = isNegated(clause.words) ? findDenial(clause) : null;
    const term = denial && readClaimSubject(clause, vocabulary);
    if (!denial || !term || term.kind === 'person' || TRANSITION.test(joinWords(denial))) return [];

    const subject = getSubjectWords(clause);
    const words = [...subject, ...denial];
    const claim = { reversal: affirmClaim(subject, denial), isPredictable: false };
    return [createClaimMatch(clause, { term, words, score: SCORE, claim })];
  });

/** Returns the negated predicate, which may be the second: "… is light and does not rust". */
function findDenial({ words, subject, verb, verbIndex }: Clause): readonly Word[] | null {
  if (subject.end < verbIndex) return null;
  if (isThirdPersonSingular(verb) && !isPastVerb(verb) && words[verbIndex + 1]?.text === 'no')
    return words.slice(verbIndex);

  const start = findWordIndex(
    words,
    verbIndex,
    (_, index) => matchPhrase(words, index, DENIALS) !== null,
  );
  const firstPredicate = words.slice(verbIndex, start);
  const isSecondPredicate =
    hasTag(firstPredicate.at(-1), 'CCONJ') &&
    !hasRelativeClause(firstPredicate) &&
    !isHedgedOrNegated(firstPredicate) &&
    !firstPredicate.some(({ tag }) => tag === 'SCONJ');
  return start === verbIndex || (isSecondPredicate && start < words.length)
    ? words.slice(start)
    : null;
}

function affirmClaim(subject: readonly Word[], denial: readonly Word[]): FalseStatement | null {
  const [auxiliary] = denial;
  const [firstWord, ...rest] = denial.slice(matchPhrase(denial, 0, DENIALS) ?? denial.length);
  if (!auxiliary || !firstWord || firstWord.tag === 'ADV') return null;
  const isPlain =
    isUnqualifiedClaim([firstWord, ...rest]) &&
    !denial.some((word) => isOneOf(word, NEGATIVE_CONTEXT_WORDS) || word.tag === 'CCONJ');
  if (!isPlain) return null;

  const text = affirmVerb(auxiliary.lowercase.replace(/n't$|(?<=can)not$/, ''), firstWord);
  return {
    text: formatSentence([...subject, { ...firstWord, text }, ...rest]),
    change: 'The “not” was left out.',
  };
}

/** "does" and "rust" give "rusts", while "is" and "dry" give "is dry". */
function affirmVerb(auxiliary: string, nextWord: Word): string {
  if (auxiliary === 'do') return nextWord.text;
  return auxiliary === 'does' ? getSingularVerb(nextWord) : `${auxiliary} ${nextWord.text}`;
}
