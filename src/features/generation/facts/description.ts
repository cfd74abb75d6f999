import { removeCrossReferences } from '@/features/generation/facts/clean-text';
import type { FactMatch } from '@/features/generation/facts/fact';
import { DISQUALIFYING_PENALTY } from '@/features/generation/facts/self-contained';
import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import { simplifyWords } from '@/features/generation/language/simplify-words';
import { tagWords } from '@/features/generation/language/tag-words';
import {
  capitalizeText,
  countWords,
  getPhraseKey,
  isAcronym,
  quoteText,
  trimFinalPunctuation,
} from '@/features/generation/language/text';
import type { Word } from '@/features/generation/language/word';
import { isProperName, type Term, type TermKind } from '@/features/generation/terms/term';
import { QUESTION_TYPES } from '@/features/questions/question-format';

const MAX_UNTRIMMED_WORD_COUNT = 24;
const MIN_TRIMMED_LENGTH = 40;
const MIN_FULL_REMARK_WORD_COUNT = 6;
const REMARK_PENALTY = 0.5;
const BRIEF_REMARK_PENALTY = 1.5;
const QUESTION_OPENINGS: Partial<Record<TermKind, string>> = {
  person: 'Which person matches',
  place: 'Which place matches',
};
const EXAMPLE_ASIDE = / ?\((?:e\.?g|i\.e|ex\b|for example)[^)]*\)/gi;
const AFTERTHOUGHT = /(?: ?(?:→|⇒|[-=]+>)|, i\.e\.).*/;
const ELABORATION =
  /[;:] | [-–—] |, (?:which|including|also|either|such as|so|but|where|while|e\.g)\b| \(/;
const RESTATED_SUBJECT = /^(.{0,60}?) ?\b(?:is|are|means(?: that)?|refers to) (?!not )/i;
const PRONOUN_SUBJECT = /^(?:|it|they|this|that|these)$/;
const PAGE_REFERENCES = [
  /\b(?:as follows|the following|figure|see \w+|same as|link to|these)\b/i,
  /\b(?:on|of|to|in|for|with) (?:this|that)\b/i,
  /^(?:e\.?g|i\.e|z\.B|ex|for example|this|also|and|or|but|yes)\b/i,
  /(?:above|below|\?)$/,
  /: .*: .*: /,
  / (?:the|an?|and|or|your|its|their|that|which|than)$/,
];
const CORRELATIVE = /^the (?:more|less|\w+er) the /i;
const SEVERAL_POINTS = /[;:—]|, but |,.*,/;
const QUALIFIER = /^(?:of|that|which)$/;
const BARE_DEFINITION = /^(?:[\w-]+ )?[\w-]+(?<![^s]s) (?:of|that|which) /;
const COMMON_OPENING = /^(?:The|An?) |^[A-Z][a-z]+ (?=(?:of|that|which|per) [a-z])/;
const RATIO = /^\w+ (?:per|divided by) /;
const GENUS_PREFIX = /^(?:type|kind|form|sort)s?$/;

/** Words a fact as a term and what the notes say about it, whatever grammar that has. */
export function describeTerm(term: Term, text: string, score: number): FactMatch {
  const description = shortenDescription(removeRestatedSubject(text, term));
  const dependsOnPage =
    /[:：]$/.test(text) || PAGE_REFERENCES.some((pattern) => pattern.test(description));
  const baseScore = dependsOnPage ? score - DISQUALIFYING_PENALTY : score;
  if (!isDefinition(description, term)) return describeByRemark(term, description, baseScore);
  return { term, ...wordDefinition(description), specificity: 'defining', score: baseScore };
}

/** Words a fact whose description is a noun phrase that means the same as its term. */
export function wordDefinition(
  description: string,
): Pick<FactMatch, 'clue' | 'question' | 'frame'> {
  const clue = trimFinalPunctuation(description).replace(COMMON_OPENING, (opening) =>
    opening.toLowerCase(),
  );
  return {
    clue,
    question: `Which term means ${quoteText(clue)}?`,
    frame: { before: '“', after: `” means ${clue}.`, takesArticle: false },
  };
}

/** Returns the noun that says what kind of thing is described: "gland" in "a small gland that …". */
export function findGenus(words: readonly Word[]): string | undefined {
  const phraseWords = words.filter((word) => word.tag !== 'ADV');
  const phrase = readNounPhrase(phraseWords, 0);
  const head = phrase && phraseWords[phrase.end - 1];
  if (!head) return undefined;
  if (GENUS_PREFIX.test(head.lowercase)) return findGenus(words.slice(words.indexOf(head) + 2));
  return head.lowercase.replace(/(?<![sua])s$/, '');
}

export function shortenDescription(text: string): string {
  const description = removeCrossReferences(text)
    .replace(/^[-•] /, '')
    .replace(EXAMPLE_ASIDE, '')
    .replace(AFTERTHOUGHT, '');
  const elaborationIndex = description.slice(MIN_TRIMMED_LENGTH).search(ELABORATION);
  const isTooLong = countWords(description) > MAX_UNTRIMMED_WORD_COUNT && elaborationIndex >= 0;
  const end = isTooLong ? MIN_TRIMMED_LENGTH + elaborationIndex : description.length;
  return trimFinalPunctuation(description.slice(0, end)).trim();
}

/** A remark tells its term from others in the same list, but may fit terms from elsewhere. */
function describeByRemark(term: Term, clue: string, score: number): FactMatch {
  const quotedClue = quoteText(capitalizeText(clue));
  const isBrief = countWords(clue) < MIN_FULL_REMARK_WORD_COUNT;
  // Nobody recalls the exact words of a label such as "Growing demand".
  const hasFixedWording = !term.text.includes(' ') || isProperName(term) || term.aliases.length > 0;
  const fullRemarkTypes =
    hasFixedWording && !SEVERAL_POINTS.test(clue) ? QUESTION_TYPES : (['mcq', 'tf'] as const);
  return {
    term,
    clue,
    question: `${QUESTION_OPENINGS[term.kind] ?? 'Which term matches'} ${quotedClue}?`,
    frame: { before: `${quotedClue} describes `, after: '.', takesArticle: false },
    specificity: 'defining',
    score: score - (isBrief ? BRIEF_REMARK_PENALTY : REMARK_PENALTY),
    types: isBrief ? ['mcq'] : fullRemarkTypes,
    siblingOnlyTypes: isBrief ? ['mcq'] : ['tf'],
  };
}

function isDefinition(description: string, term: Term): boolean {
  if (term.kind !== 'concept') return false;
  if (RATIO.test(description)) return true;
  const hasArticle = /^(?:the|an?) \w/i.test(description);
  if (!hasArticle && (isAcronym(term.text) || !BARE_DEFINITION.test(description))) return false;

  const words = simplifyWords(tagWords(description));
  if (!hasArticle && !QUALIFIER.test(words[readNounPhrase(words, 0)?.end ?? -1]?.text ?? '')) {
    return false;
  }

  const verb = words[findMainVerbIndex(words) ?? -1];
  return !CORRELATIVE.test(description) && (!verb || verb.text.endsWith('ed'));
}

/** "Valve: A valve is a flap …" and "Valve: It is a flap …" both give "a flap …". */
function removeRestatedSubject(text: string, term: Term): string {
  const match = RESTATED_SUBJECT.exec(text);
  const subject = (match?.[1] ?? '').replace(/^(?:the|an?) |,? ?\b\w,$/gi, '');
  const isRestated =
    PRONOUN_SUBJECT.test(subject.toLowerCase()) || getPhraseKey(subject) === term.key;
  return match && isRestated ? text.slice(match[0].length) : text;
}
