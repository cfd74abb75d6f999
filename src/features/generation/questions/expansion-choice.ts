import { groupBy, maxBy } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';
import { findNounLemma, isMostly } from '@/features/generation/language/lexicon';
import {
  areStemsRelated,
  capitalizeText,
  getStem,
  isContentWord,
  splitWords,
} from '@/features/generation/language/text';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { createChoiceQuestion } from '@/features/generation/questions/choice-question';
import { findTopic } from '@/features/generation/questions/topic';
import { isSpecificWord } from '@/features/generation/terms/vague-terms';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

/** Inflected forms and words such as "whatever", which would not fit an expansion. */
const EXCLUDED_ENDING = /(?:[^s]s|ed|ing|ght|ever)$/;
const PLAIN_WORD = /^[A-Za-z][a-z]{3,}$/;

const wordGroupsByVocabulary = new WeakMap<Vocabulary, Record<string, string[]>>();

/**
 * Offers an acronym's expansion and three with the same initials. Two words are varied in every
 * combination, so that no option has more in common with the rest than another.
 */
export const buildExpansionChoice: QuestionBuilder = (fact, { vocabulary }) => {
  const answer = capitalizeText(fact.term.text);
  const [first, second] = splitWords(answer)
    .flatMap((word) => {
      const substitute = findSubstitute(word, fact, vocabulary);
      return substitute ? { word, substitute } : [];
    })
    .slice(-2);
  if (!fact.question || !first || !second || first.substitute === second.substitute) return null;

  const options = [answer, answer.replace(first.word, first.substitute)].flatMap((option) => [
    option,
    option.replace(second.word, second.substitute),
  ]);
  return {
    fact,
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

/** Returns the notes' most frequent other word with the initial and part of speech of `word`. */
function findSubstitute(word: string, { termStems }: Fact, vocabulary: Vocabulary): string | null {
  if (!PLAIN_WORD.test(word) || !isContentWord(word)) return null;
  const partOfSpeech = isMostly(word, 'adjective') ? 'adjective' : 'noun';
  if (partOfSpeech === 'noun' && !findNounLemma(word)) return null;

  const initial = word.charAt(0).toLowerCase();
  const candidates = listWordsWithInitial(vocabulary, initial).filter(
    (other) =>
      PLAIN_WORD.test(other) &&
      isMostly(other, partOfSpeech) &&
      !EXCLUDED_ENDING.test(other) &&
      isSpecificWord(other) &&
      !termStems.some((stem) => areStemsRelated(stem, getStem(other))),
  );
  const substitute = maxBy(candidates, (other) => listMentions(vocabulary, getStem(other)).length);
  return substitute ? word.charAt(0) + substitute.slice(1) : null;
}

function listWordsWithInitial(vocabulary: Vocabulary, initial: string): string[] {
  const wordsByInitial =
    wordGroupsByVocabulary.get(vocabulary) ??
    groupBy([...vocabulary.stemsByWord.keys()], (word) => word.charAt(0));
  wordGroupsByVocabulary.set(vocabulary, wordsByInitial);
  return wordsByInitial[initial] ?? [];
}
