import { findNounLemma } from '@/features/generation/language/lexicon';
import { areStemsRelated, capitalizeText, getStem } from '@/features/generation/language/text';
import { isPluralNoun } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { createChoiceQuestion } from '@/features/generation/questions/choice-question';
import { findTopic } from '@/features/generation/questions/topic';
import { CLOZE_GAP, MCQ_OPTION_COUNT } from '@/features/questions/question-format';

/** Nouns that often end an expansion, four for each common initial. */
const CLOSING_NOUNS = createWordSet(`
  agency agreement analysis array balance band block board code control council cycle
  device disorder display division element energy engine exchange factor field force format
  gain gateway grade group handler hazard host hub index input institute interface
  language layer level limit machine method model module network node notation number
  office operation order output process product program protocol range rate ratio response
  scale service standard system technique test theory transfer union unit update utility
  value vector vehicle volume warning wave weight window
`);

/** Asks for the last word of an acronym's expansion, among nouns with the same initial. */
export const buildInitialChoice: QuestionBuilder = (fact, { vocabulary }) => {
  const words = fact.term.text.split(' ');
  const answer = words.at(-1) ?? '';
  const wrongOptions = [...CLOSING_NOUNS]
    .filter((noun) => noun.charAt(0) === answer.charAt(0).toLowerCase())
    .filter((noun) => !fact.termStems.some((stem) => areStemsRelated(stem, getStem(noun))))
    .slice(0, MCQ_OPTION_COUNT - 1);
  const isSingularNoun = !!findNounLemma(answer) && !isPluralNoun(answer);
  if (!isSingularNoun || wrongOptions.length < MCQ_OPTION_COUNT - 1) return null;

  return {
    fact,
    score: fact.score,
    isReserve: true,
    question: createChoiceQuestion(fact, {
      topic: findTopic(fact, [fact.term], vocabulary),
      prompt: [fact.clue, 'stands for', ...words.slice(0, -1), `${CLOZE_GAP}.`].join(' '),
      answer: capitalizeText(answer),
      wrongOptions: wrongOptions.map((noun) => ({
        option: capitalizeText(noun),
        explanation: null,
      })),
    }),
  };
};
