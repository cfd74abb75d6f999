import type { Term } from '@/features/generation/terms/term';
import { occursInLowercase, type Vocabulary } from '@/features/generation/terms/vocabulary';

/** Puts a concept in the grammatical number of `model`, if the notes use it in that number too. */
export function matchNumber(term: Term, model: Term, vocabulary: Vocabulary): Term {
  if (term.isPlural === model.isPlural || term.kind !== 'concept' || term.text.includes(' of ')) {
    return term;
  }

  // "The ozone layer" is one of a kind, even where the notes speak of other layers.
  const isCountable =
    /^an?$/.test(term.article) || (term.article === 'the' && !term.text.includes(' '));
  if (model.isPlural && !isCountable) return term;

  const inflect = (text: string): string => (model.isPlural ? `${text}s` : text.replace(/s$/, ''));
  const text = inflect(term.text);
  if (text === term.text || !occursInLowercase(vocabulary, text.slice(text.lastIndexOf(' ') + 1))) {
    return term;
  }

  const article = model.isPlural ? model.article : 'the';
  return {
    ...term,
    text,
    midSentenceText: inflect(term.midSentenceText),
    article,
    isPlural: model.isPlural,
  };
}
