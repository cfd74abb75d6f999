import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { parseClauses } from '@/features/generation/language/clause';
import { detectLanguage } from '@/features/generation/language/detect-language';
import { isHedgedOrNegated } from '@/features/generation/language/negation';
import { tagWords } from '@/features/generation/language/tag-words';
import { capitalizeText, isCapitalized } from '@/features/generation/language/text';
import { containsPhrase } from '@/features/notes/find-passage';

const INDEFINITE_ARTICLE_AT_END = /\ban? $/i;
/** A list, a table row or a second sentence can stay true when one of its terms changes. */
const CLAIM_SEPARATOR = /[,;:=|\n]|\. | (?:and|or) /;

/** Returns `sentence` with `distractor` for `answer`, or null unless that makes it plainly false. */
export function buildFalseStatement(
  sentence: string,
  { answer, distractor }: { answer: string; distractor: string },
): string | null {
  const [before = '', after, ...otherParts] = sentence.split(answer);
  const occursOnce = after !== undefined && otherParts.length === 0;
  if (!occursOnce || !containsPhrase(sentence, answer) || !isPlainClaim(sentence)) return null;

  const changesCase = before !== '' && isCapitalized(answer) !== isCapitalized(distractor);
  const revealsSwap = changesCase || INDEFINITE_ARTICLE_AT_END.test(before);
  return revealsSwap ? null : capitalizeText(before + distractor + after);
}

/** The word lists are English, so a sentence in another language is never known to be plain. */
function isPlainClaim(sentence: string): boolean {
  if (!sentence.endsWith('.') || CLAIM_SEPARATOR.test(sentence)) return false;
  if (!detectLanguage(sentence).isEnglish) return false;

  const words = tagWords(sentence);
  return (
    parseClauses(words).length === 1 && !isHedgedOrNegated(words) && getContextPenalty(words) === 0
  );
}
