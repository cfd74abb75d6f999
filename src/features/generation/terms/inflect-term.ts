import { findNounLemma, hasTrait } from '@/features/generation/language/lexicon';
import { isAcronym } from '@/features/generation/language/text';
import { isRareWord } from '@/features/generation/terms/technical-terms';
import type { Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import { occursInLowercase, type Vocabulary } from '@/features/generation/terms/vocabulary';

/** Puts a concept in the grammatical number of `model`, where it has that form. */
export function matchNumber(term: Term, model: Term, vocabulary: Vocabulary): Term {
  const canInflect = term.kind === 'concept' && !/ (?:of|and|for) /.test(term.text);
  if (term.isPlural === model.isPlural || !canInflect) return term;

  const head = getHeadNoun(term.text);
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

function findPlural({ text, article }: Term, vocabulary: Vocabulary): string | null {
  const head = getHeadNoun(text);
  const plural = head.replace(/(?<=[^aeiou])y$/, 'ie').replace(/(?:ss|[cs]h|x)$/, '$&e') + 's';
  if (/^an?$/.test(article) && !/(?:a|is|u[ms])$/.test(head)) return plural;

  // "The ozone layer" is one of a kind, even where the notes speak of other layers.
  const isCountable = /^an?$/.test(article) || (article === 'the' && head === text);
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
