import { removeCrossReferences } from '@/features/generation/facts/clean-text';
import type { FactMatch } from '@/features/generation/facts/fact';
import { DISQUALIFYING_PENALTY } from '@/features/generation/facts/self-contained';
import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import { tagWords } from '@/features/generation/language/tag-words';
import {
  capitalizeText,
  countWords,
  getPhraseKey,
  quoteText,
  trimFinalPunctuation,
} from '@/features/generation/language/text';
import { isOneOf, type Word } from '@/features/generation/language/word';
import { ARTICLES } from '@/features/generation/language/word-lists';
import { isProperName, type Term, type TermKind } from '@/features/generation/terms/term';

const MAX_UNTRIMMED_WORD_COUNT = 24;
const MIN_TRIMMED_LENGTH = 40;
const MIN_RECALLABLE_WORD_COUNT = 7;
const INTERROGATIVES: Partial<Record<TermKind, string>> = { person: 'Who', place: 'Which place' };
const EXAMPLE_ASIDE = / ?\((?:e\.?g|i\.e|ex\b|for example)[^)]*\)/gi;
const CONSEQUENCE = / ?(?:→|⇒|[-=]+>).*/;
const ELABORATION =
  /[;:] | [-–—] |, (?:which|including|also|either|such as|so|but|where|while|e\.g)\b| \(/;
const RESTATED_SUBJECT = /^(.{0,60}?) ?\b(?:is|are|means(?: that)?|refers to) (?!not )/i;
const PRONOUN_SUBJECT = /^(?:|it|they|this|that|these)$/;
const PAGE_REFERENCES = [
  /\b(?:as follows|the following|figure|see \w+|same as|these)\b/i,
  /\b(?:on|of|to|in|for|with) (?:this|that)\b/i,
  /^(?:e\.?g|i\.e|z\.B|ex|for example|this|also|and|or|but|yes)\b/i,
  /(?:above|below|\?)$/,
  / (?:the|an?|and|or|your|its|their|that|which|than)$/,
];
const GENUS_PREFIX = /^(?:type|kind|form|sort)s?$/;

/** Words a fact as a term and what the notes say about it, whatever grammar that has. */
export function describeTerm(term: Term, text: string, score: number): FactMatch {
  const description = shortenDescription(removeRestatedSubject(text, term));
  const dependsOnPage =
    /[:：]$/.test(text) || PAGE_REFERENCES.some((pattern) => pattern.test(description));
  const penalty = dependsOnPage ? DISQUALIFYING_PENALTY : 0;
  const isMeaning = isDefinition(description, term);
  const wording = isMeaning ? wordDefinition(description) : wordMatch(description, term);
  // A remark fits its label among options, but seldom brings the label's exact words to mind.
  const hasFixedWording = !term.text.includes(' ') || isProperName(term) || term.aliases.length > 0;
  const isRecallable =
    isMeaning || (hasFixedWording && countWords(description) >= MIN_RECALLABLE_WORD_COUNT);
  const types = isRecallable ? undefined : (['mcq', 'tf'] as const);
  return { term, ...wording, specificity: 'defining', score: score - penalty, types };
}

/** Words a fact whose description is a noun phrase that means the same as its term. */
export function wordDefinition(
  description: string,
): Pick<FactMatch, 'clue' | 'question' | 'frame'> {
  const clue = trimFinalPunctuation(description).replace(/^(?:The|An?) /, (article) =>
    article.toLowerCase(),
  );
  return {
    clue,
    question: `Which term means ${quoteText(clue)}?`,
    frame: { before: '“', after: `” means ${clue}.`, takesArticle: false },
  };
}

/** Returns the noun that says what kind of thing is described: "gland" in "a small gland that …". */
export function findGenus(words: readonly Word[]): string | undefined {
  const phrase = readNounPhrase(
    words.filter((word) => word.tag !== 'ADV'),
    0,
  );
  const head = phrase && words.filter((word) => word.tag !== 'ADV')[phrase.end - 1];
  if (!head) return undefined;
  if (GENUS_PREFIX.test(head.lowercase)) return findGenus(words.slice(words.indexOf(head) + 2));
  return head.lowercase.replace(/(?<![sua])s$/, '');
}

export function shortenDescription(text: string): string {
  const description = removeCrossReferences(text)
    .replace(EXAMPLE_ASIDE, '')
    .replace(CONSEQUENCE, '');
  const elaborationIndex = description.slice(MIN_TRIMMED_LENGTH).search(ELABORATION);
  const isTooLong = countWords(description) > MAX_UNTRIMMED_WORD_COUNT && elaborationIndex >= 0;
  const end = isTooLong ? MIN_TRIMMED_LENGTH + elaborationIndex : description.length;
  return trimFinalPunctuation(description.slice(0, end)).trim();
}

function wordMatch(clue: string, term: Term): Pick<FactMatch, 'clue' | 'question' | 'frame'> {
  const quotedClue = quoteText(capitalizeText(clue));
  return {
    clue,
    question: `${INTERROGATIVES[term.kind] ?? 'Which term'} matches ${quotedClue}?`,
    frame: { before: `${quotedClue} describes `, after: '.', takesArticle: false },
  };
}

function isDefinition(description: string, term: Term): boolean {
  if (term.kind !== 'concept' || !/^(?:the|an?) \w/i.test(description)) return false;
  const words = tagWords(description);
  const verb = words[findMainVerbIndex(words) ?? -1];
  return (
    isOneOf(words[0], ARTICLES) &&
    !/^\w+ (?:more|less|\w+er) the /.test(description) &&
    (!verb || verb.text.endsWith('ed'))
  );
}

/** "Valve: A valve is a flap …" and "Valve: It is a flap …" both give "a flap …". */
function removeRestatedSubject(text: string, term: Term): string {
  const match = RESTATED_SUBJECT.exec(text);
  const subject = (match?.[1] ?? '').replace(/^(?:the|an?) |,? ?\b\w,$/gi, '');
  const isRestated =
    PRONOUN_SUBJECT.test(subject.toLowerCase()) || getPhraseKey(subject) === term.key;
  return match && isRestated ? text.slice(match[0].length) : text;
}
