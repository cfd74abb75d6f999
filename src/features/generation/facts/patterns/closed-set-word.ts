import { difference } from 'es-toolkit';

import { createClaimMatch } from '@/features/generation/facts/claim';
import { cutWords } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { describeSwap } from '@/features/generation/facts/false-statement';
import { getSubjectWords } from '@/features/generation/language/clause';
import { isHedgedOrNegated } from '@/features/generation/language/negation';
import { findWordIndex, hasTag, isOneOf, type Word } from '@/features/generation/language/word';
import { COPULAS } from '@/features/generation/language/word-lists';
import { fillFrame } from '@/features/generation/questions/wording';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { CLOZE_GAP, MCQ_OPTION_COUNT } from '@/features/questions/question-format';

const SCORE = 5.5;
const MAX_CLAUSE_LENGTH = 14;

/** Words of which one rules out the others, and what must precede them for that to hold. */
const CLOSED_SETS = [
  {
    link: /^(?:are|go|goes|is|turns?)$/,
    members: ['red', 'blue', 'green', 'yellow', 'black', 'white', 'pink', 'brown', 'purple'],
  },
  { link: /^(?:each|every|in)$/, members: ['spring', 'summer', 'autumn', 'winter'] },
  { link: /^(?:in|the)$/, members: ['northern', 'southern', 'eastern', 'western'] },
  { link: /^(?:the|far|flows|lies)$/, members: ['north', 'south', 'east', 'west'] },
];

/** A colour, a season or a direction: "The port light is red", "Puffins breed in spring". */
export const matchClosedSetWord: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap((clause): FactMatch[] => {
    const { words, verbIndex } = clause;
    const index = findWordIndex(
      words,
      verbIndex + 1,
      (_, wordIndex) => listOtherMembers(words, wordIndex).length > 0,
    );
    const answer = words[index]?.text;
    if (!answer || words.length > MAX_CLAUSE_LENGTH || isHedgedOrNegated(words)) return [];

    const term = createTermFromWords(getSubjectWords(clause), vocabulary);
    const { frame } = cutWords(words, { start: index, end: index + 1 });
    const wrongOptions = listOtherMembers(words, index).slice(0, MCQ_OPTION_COUNT - 1);
    const [wrongOption = ''] = wrongOptions;
    if (!frame) return [];

    const claim = {
      reversal: {
        text: fillFrame(frame, '', wrongOption),
        change: describeSwap(answer, wrongOption),
      },
      isPredictable: false,
      choice: { prompt: fillFrame(frame, '', CLOZE_GAP), answer, wrongOptions },
    };
    return [
      { ...createClaimMatch(clause, { term, words, score: SCORE, claim }), pool: 'closed sets' },
    ];
  });

/** Returns none where the word at `index` is in no set, or is listed with others: "red or green". */
function listOtherMembers(words: readonly Word[], index: number): string[] {
  const [previousWord, word, nextWord] = [words[index - 1], words[index], words[index + 1]];
  const closedSet = CLOSED_SETS.find(
    ({ link, members }) =>
      members.includes(word?.text ?? '') && link.test(previousWord?.text ?? ''),
  );
  const opensCompound = isOneOf(previousWord, COPULAS) && hasTag(nextWord, 'ADJ', 'NOUN');
  if (!closedSet || opensCompound || hasTag(nextWord, 'CCONJ', 'PUNCT')) return [];
  return difference(
    closedSet.members,
    words.map(({ lowercase }) => lowercase),
  );
}
