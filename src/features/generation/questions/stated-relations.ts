import type { Fact } from '@/features/generation/facts/fact';
import { findAliasMarker } from '@/features/generation/language/aliases';
import { removeLeadingArticle } from '@/features/generation/language/articles';
import {
  containsKey,
  countWords,
  getPhraseKey,
  getStem,
} from '@/features/generation/language/text';
import type { Term } from '@/features/generation/terms/term';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

const LIST_OF_KINDS =
  /\b(?:(?:categories|forms|kinds|types|ways):|such as|includ(?:e|ing)|(?:categori[sz]ed|classified|divided) (?:as|into))/;
const EXAMPLE_OF_PREVIOUS_TERM =
  /\b(?:this (?:category|class|group|kind|type)|[Ee]xamples? (?:are|is|include))\b/;
const MAX_ALIAS_LINE_COUNT = 3;
const MAX_LINKING_WORD_COUNT = 4;
/** In sentences. */
const MAX_EXAMPLE_DISTANCE = 2;

/** Tells whether the notes give `term` as a kind, an example or another name of the term of `fact`. */
export function isStatedKindOrAlias(term: Term, fact: Fact, vocabulary: Vocabulary): boolean {
  const followsFact = (position: number): boolean =>
    position > fact.sentence.position && position <= fact.sentence.position + MAX_EXAMPLE_DISTANCE;
  return (
    isAliasBelow(term, fact) ||
    listMentions(vocabulary, term.key).some(
      ({ text, stemText, position }) =>
        (followsFact(position) && EXAMPLE_OF_PREVIOUS_TERM.test(text)) ||
        (stemText.includes(fact.term.key) &&
          (introducesTerm(text, fact.term, term) || precedesGivenName(stemText, term))),
    )
  );
}

/** True for "tarred fibre" in "a tarred fibre called oakum". */
function precedesGivenName(stemText: string, { key }: Term): boolean {
  return stemText.includes(` ${key} ${getStem('called')} `);
}

/** True for "Tides take two forms: springs and neaps" and for "A gybe is also called a jibe". */
function introducesTerm(text: string, subject: Term, term: Term): boolean {
  const markerIndex = Math.max(text.search(LIST_OF_KINDS), findAliasMarker(text));
  if (markerIndex <= 0) return false;

  const leadInKey = getPhraseKey(removeLeadingArticle(text.slice(0, markerIndex)));
  const isAboutSubject =
    leadInKey.endsWith(subject.key) ||
    (leadInKey.startsWith(`${subject.key} `) &&
      countWords(leadInKey) - countWords(subject.key) <= MAX_LINKING_WORD_COUNT);
  return isAboutSubject && containsKey(getPhraseKey(text.slice(markerIndex)), term.key);
}

/** The bullet "a.k.a. drift or sea anchor" gives its parent the names "drift anchor" and "sea anchor". */
function isAliasBelow({ key }: Term, { entry }: Fact): boolean {
  const lines = entry?.children.slice(0, MAX_ALIAS_LINE_COUNT) ?? [];
  return lines.some(
    ({ text }) =>
      findAliasMarker(text.replaceAll('.', '')) === 0 &&
      key.split(' ').every((stem) => containsKey(getPhraseKey(text), stem)),
  );
}
