import type { Fact } from '@/features/generation/facts/fact';
import { findNounLemma, isMostly } from '@/features/generation/language/lexicon';
import {
  areStemsRelated,
  capitalizeText,
  getStem,
  isAcronym,
  isContentWord,
} from '@/features/generation/language/text';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { createChoiceQuestion } from '@/features/generation/questions/choice-question';
import { listSubstitutes } from '@/features/generation/questions/expansion-words';
import { findTopic } from '@/features/generation/questions/topic';
import { getRegularPlural } from '@/features/generation/terms/inflect-term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

/**
 * Offers an acronym's expansion and three with the same initials. Two words are varied in every
 * combination, so that no option has more in common with the rest than another.
 */
export const buildExpansionChoice: QuestionBuilder = (fact, { vocabulary }) => {
  const answer = capitalizeText(fact.term.text);
  const [first, second] = answer
    .split(' ')
    .flatMap((word) => {
      const substitute = findSubstitute(word, fact, vocabulary);
      return substitute ? { word, substitute } : [];
    })
    .slice(-2);
  if (!fact.question || !first || !second) return null;
  if (getStem(first.substitute) === getStem(second.substitute)) return null;

  const options = [answer, answer.replace(first.word, first.substitute)].flatMap((option) => [
    option,
    option.replace(second.word, second.substitute),
  ]);
  return {
    fact,
    form: 'expansionChoice',
    score: fact.score,
    // A made-up expansion is often easy to spot, so a mixed round has the learner type it.
    isReserve: true,
    question: createChoiceQuestion(fact, {
      topic: findTopic(fact, [fact.term], vocabulary),
      prompt: fact.question,
      answer,
      wrongOptions: options.slice(1).map((option) => ({ option, explanation: null })),
    }),
  };
};

/** Returns another word with the initial, the case and the grammatical number of `word`. */
function findSubstitute(
  word: string,
  { term, termStems }: Fact,
  vocabulary: Vocabulary,
): string | null {
  if (!isContentWord(word) || isAcronym(word)) return null;
  // A last word such as "variable" is a noun here, so no adjective can replace it.
  if (term.text.endsWith(word) && isMostly(word, 'adjective')) return null;

  const lemma = findNounLemma(word) ?? word.toLowerCase();
  const substitute = listSubstitutes(lemma, vocabulary).find(
    (other) => !termStems.some((stem) => areStemsRelated(stem, getStem(other))),
  );
  if (!substitute) return null;

  const isPlural = lemma !== word.toLowerCase();
  return word.charAt(0) + (isPlural ? getRegularPlural(substitute) : substitute).slice(1);
}
