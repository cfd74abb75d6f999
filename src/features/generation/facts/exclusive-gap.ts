import { listTermPhrases, type TermPhrase } from '@/features/generation/facts/term-phrases';
import type { Clause } from '@/features/generation/language/clause';
import { isHedgedOrNegated } from '@/features/generation/language/negation';
import { isPastVerb } from '@/features/generation/language/verb-forms';
import { joinWords } from '@/features/generation/language/word';
import { isProperName, type Term } from '@/features/generation/terms/term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

/** What precedes the one origin, place, material, unit or class of a thing. */
const ONE_TO_ONE_LINKS = [
  /\b(?:comes?|descended|evolved|forms?) from$/,
  /\b(?:is|are|based|located|set|lies|happens|occurs|takes place|starts|begins|ends) (?:in|off|on)$/,
  /\b(?:absorbed|made|processed|produced|stored) (?:as|by|from|in|of)$/,
  /\b(?:belongs? to|caused by|because of|flows? into|measured (?:in|with))$/,
  /\b(?:breaks?|converts?|turns?) .* into$/,
];
const CLASS_LINK = /\b(?:became|is|are|studied|was|was in|were|worked as|(?:kind|type) of)$/;
/** Much else is in a continent or an alliance too. */
const SHARED_CATEGORIES = new Set(['celestial body', 'continent', 'ocean', 'organization']);

/** Tells whether no other term of its kind could stand where `phrase` follows the verb. */
export function isExclusiveObject(
  { words, verb }: Pick<Clause, 'words' | 'verb'>,
  { term, range }: TermPhrase,
): boolean {
  // Only one thing can hold for "most" of a kind.
  if (isHedgedOrNegated(words[0]?.lowercase === 'most' ? words.slice(1) : words)) return false;
  if (isPastVerb(verb) && isProperName(term)) return true;

  const precedingText = joinWords(words.slice(0, range.start));
  if (range.end === words.length && CLASS_LINK.test(precedingText)) return true;
  return ONE_TO_ONE_LINKS.some((link) => link.test(precedingText));
}

/** Tells whether a named subject is tied to another name, as no other of its kind is. */
export function isExclusiveSubject(
  { words, verbIndex }: Clause,
  subject: Term,
  vocabulary: Vocabulary,
): boolean {
  if (!isProperName(subject) || isHedgedOrNegated(words)) return false;

  return listTermPhrases(words, verbIndex + 1, vocabulary).some(
    ({ term }) => isProperName(term) && !SHARED_CATEGORIES.has(term.category ?? ''),
  );
}
