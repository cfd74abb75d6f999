import { cutWords } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { describeSwap, type FalseStatement } from '@/features/generation/facts/false-statement';
import { getContextPenalty, isHedgedOrNegated } from '@/features/generation/facts/self-contained';
import { getIndefiniteArticle, isIndefiniteArticle } from '@/features/generation/language/articles';
import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { findOpposite } from '@/features/generation/language/opposites';
import { capitalizeText } from '@/features/generation/language/text';
import { isOneOf, isPluralNoun, joinWords } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { isEstablishedTerm } from '@/features/generation/terms/vague-terms';

const SCORE = 6.5;
/** With one of these, the reversed statement could still be true. */
const QUALIFYING_WORDS = createWordSet('as because but either only or since so until whether');

const POSSESSION_VERB = /^(?:has|have|had|(?:contain|include|consist)(?:s|e?d)?)$/;
/** What has "a positive terminal" or "an inner wall" usually has its opposite too. */
const PAIRED_PART_WORDS = createWordSet(`
  external horizontal inner inside internal maximum minimum negative outer outside positive vertical
`);

/** A claim that one word turns into its opposite: "Cork is lighter than water". */
export const matchReversibleClaim: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap((clause): FactMatch[] => {
    const { words, subject } = clause;
    const reversal = subject.start === 0 && swapOpposite(clause);
    if (!reversal || !isPlainClaim(clause)) return [];

    const term = createTermFromWords(getSubjectWords(clause), vocabulary);
    if (!isEstablishedTerm(term, vocabulary) || term.kind === 'person') return [];
    return [
      {
        term,
        ...cutWords(words, subject),
        specificity: 'descriptive',
        score: SCORE - getContextPenalty(words),
        types: ['tf'],
        claim: { reversal, isPredictable: false },
      },
    ];
  });

function isPlainClaim(clause: Clause): boolean {
  return (
    isNounPhrase(getSubjectWords(clause)) &&
    !isHedgedOrNegated(clause.words) &&
    !clause.words.some((word) => word.tag === 'PUNCT' || isOneOf(word, QUALIFYING_WORDS))
  );
}

function swapOpposite({ words, verb, verbIndex }: Clause): FalseStatement | null {
  const [word, ...otherWords] = words.slice(verbIndex).filter(({ text }) => findOpposite(text));
  if (!word || otherWords.length > 0) return null;

  const index = words.indexOf(word);
  const nextText = words[index + 1]?.text ?? '';
  const namesPairedPart = isOneOf(word, PAIRED_PART_WORDS) && nextText !== 'charge';
  if (namesPairedPart && POSSESSION_VERB.test(verb.text)) return null;

  const opposite =
    word.text === 'more' && isPluralNoun(nextText) ? 'fewer' : (findOpposite(word.text) ?? '');
  const statement = words.map((other, otherIndex) => {
    if (otherIndex === index) return { ...other, text: opposite };
    const isItsArticle = otherIndex === index - 1 && isIndefiniteArticle(other.text);
    return isItsArticle ? { ...other, text: getIndefiniteArticle(opposite) } : other;
  });
  return {
    text: `${capitalizeText(joinWords(statement))}.`,
    change: describeSwap(word.text, opposite),
  };
}
