import type { Fact } from '@/features/generation/facts/fact';
import { removeLeadingArticle } from '@/features/generation/language/articles';
import { containsKey, getPhraseKey, getStem } from '@/features/generation/language/text';
import { NUMBER_WORDS } from '@/features/generation/language/word-lists';
import { listAncestors } from '@/features/generation/outline/build-outline';
import { haveSameCategory, type Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import { isGenericNoun } from '@/features/generation/terms/vague-terms';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

export const KIND_STEMS = ['type', 'kind', 'form', 'class'].map(getStem);

const NUMBER_STEMS = new Set(NUMBER_WORDS.map(getStem));

/** Tells whether wording or layout suggests that the term of `fact` is a kind of `broaderTerm`. */
export function isImpliedSubtype(fact: Fact, broaderTerm: Term): boolean {
  if (fact.term.kind !== 'concept' || broaderTerm.kind !== 'concept') return false;
  if (extendsName(fact.term, broaderTerm)) return true;

  return (
    haveSameCategory(fact.term, broaderTerm) &&
    (isInParagraphAbout(fact, broaderTerm) || isUnderJointHeading(fact, broaderTerm))
  );
}

/** "Celestial navigation" is one of the "navigation methods", and a "tidal bar" a "tidal feature". */
function extendsName(term: Term, broaderTerm: Term): boolean {
  const [modifier = '', headNoun = ''] = broaderTerm.text.split(/ (?=\S+$)/);
  if (!isGenericNoun(headNoun.toLowerCase())) return false;

  const [firstStem] = broaderTerm.key.split(' ', 1);
  const hasSpecificHead = !isGenericNoun(getHeadNoun(term.text).toLowerCase());
  return (
    term.key.endsWith(` ${getPhraseKey(modifier)}`) ||
    (hasSpecificHead && term.key.startsWith(`${firstStem} `))
  );
}

/** A paragraph that opens with "Coastal erosion …" goes on to name kinds of erosion. */
function isInParagraphAbout({ term, sentence }: Fact, broaderTerm: Term): boolean {
  if (sentence.index === 0) return false;

  const broaderStems = broaderTerm.key.split(' ');
  const areParallelNames = term.key.endsWith(` ${broaderStems.at(-1)}`);
  const opening = removeLeadingArticle(sentence.node.text)
    .split(' ', broaderStems.length + 1)
    .join(' ');
  return !areParallelNames && containsKey(getPhraseKey(opening), broaderTerm.key);
}

/** A term under "Erosion and deposition" may be a kind of either. */
function isUnderJointHeading({ term, sentence, score }: Fact, broaderTerm: Term): boolean {
  return (
    score > 0 &&
    listAncestors(sentence.node).some(({ labelKey }) => {
      const partKeys = labelKey?.split(' and ') ?? [];
      return partKeys.includes(broaderTerm.key) && !partKeys.includes(term.key);
    })
  );
}

/** Where the notes speak of "types of sailing boat" or of "sailing boat three", any other boat may be one of them. */
export function isFamilyAndMember(first: Term, second: Term, vocabulary: Vocabulary): boolean {
  const hasKinds = ({ key }: Term): boolean =>
    KIND_STEMS.some((stem) => listMentions(vocabulary, `${stem} of ${key}`).length > 0) ||
    listMentions(vocabulary, key).some(
      ({ stems, stemText }) =>
        NUMBER_STEMS.has(stems.at(-1) ?? '') && stemText.endsWith(` ${key} ${stems.at(-1)} `),
    );
  const hasSameHead = getStem(getHeadNoun(first.text)) === getStem(getHeadNoun(second.text));
  return hasSameHead && hasKinds(first) !== hasKinds(second);
}

/**
 * Tells whether its name or its genus ties the term of `fact` to `broaderTerm`: a "storm jib" is
 * much like "storm sails", and what is defined as "a ferry" may be a "ferry vessel".
 */
export function resemblesKindOf(
  { term, termStems }: Fact,
  broaderTerm: Term,
  vocabulary: Vocabulary,
): boolean {
  if (term.kind !== 'concept' || broaderTerm.kind !== 'concept') return false;
  if (broaderTerm.key.includes(' of ')) return false;
  if (broaderTerm.key.includes(' '))
    return broaderTerm.key.startsWith(`${getStem(term.category ?? '')} `);
  return (
    termStems.length > 1 &&
    listMentions(vocabulary, `${termStems[0]} ${broaderTerm.key}`).length > 0
  );
}
