import { isIndefiniteArticle } from '@/features/generation/language/articles';
import { findNounLemma, hasTrait } from '@/features/generation/language/lexicon';
import { isAcronym } from '@/features/generation/language/text';
import { isRareWord } from '@/features/generation/terms/technical-terms';
import type { Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import { occursInLowercase, type Vocabulary } from '@/features/generation/terms/vocabulary';

const LINKED_PHRASE = / (?:of|and|for) /;
/** Not the letter of "vitamin C", a number or the end of an aside. */
const INFLECTABLE_HEAD = /[A-Za-z]{2}$/;
const IRREGULAR_SINGULAR =
  /(?:a|[^s]s|um|[rn][ie]on|non|[^f]fe?|man|child|foot|tooth|[lm]ouse|[^aeiou]o)$/;

/** Puts a concept in the grammatical number of `model`, where it has that form. */
export function matchNumber(term: Term, model: Term, vocabulary: Vocabulary): Term {
  if (term.isPlural === model.isPlural || term.kind !== 'concept') return term;

  const head = getHeadNoun(term.text);
  if (LINKED_PHRASE.test(term.text) || !INFLECTABLE_HEAD.test(head)) return term;
  // "Vena cava" only looks like a Latin plural.
  if (term.isPlural && head !== term.text && hasTrait(term.text, 'noun')) return term;

  const inflectedHead = model.isPlural
    ? findPlural(term, vocabulary)
    : findSingular(head, vocabulary);
  if (!inflectedHead) return term;

  // The first letter keeps its case.
  const inflect = (text: string): string => text.slice(0, 1 - head.length) + inflectedHead.slice(1);
  return {
    ...term,
    text: inflect(term.text),
    midSentenceText: inflect(term.midSentenceText),
    article: model.isPlural ? model.article : 'the',
    isPlural: model.isPlural,
  };
}

export function getRegularPlural(noun: string): string {
  return noun.replace(/(?<=[^aeiou])y$/, 'ie').replace(/(?:ss|[cs]h|x)$/, '$&e') + 's';
}

function findPlural({ text, article }: Term, vocabulary: Vocabulary): string | null {
  const head = getHeadNoun(text);
  const plural = getRegularPlural(head);
  if (isIndefiniteArticle(article) && !IRREGULAR_SINGULAR.test(head)) return plural;

  // "The ozone layer" is one of a kind, even where the notes speak of other layers.
  const isCountable = isIndefiniteArticle(article) || (article === 'the' && head === text);
  return isCountable && occursInLowercase(vocabulary, plural) ? plural : null;
}

/** "Earnings" and "resources" are terms only in the plural, so a common word needs a use in the notes. */
function findSingular(plural: string, vocabulary: Vocabulary): string | null {
  const lemma = findNounLemma(plural);
  const singular = lemma ?? plural.replace(/s$/, '');
  if (isAcronym(plural) || singular.toLowerCase() === plural.toLowerCase()) return null;

  const isRegularTerm = lemma && isRareWord(plural) && !hasTrait(plural, 'noun');
  return isRegularTerm || occursInLowercase(vocabulary, singular) ? singular : null;
}
