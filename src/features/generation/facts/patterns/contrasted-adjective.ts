import { cutTerm, findTextRange } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { takeMainClaim } from '@/features/generation/facts/false-statement';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { isNegated } from '@/features/generation/language/negation';
import { findExclusiveAdjective } from '@/features/generation/language/opposites';
import { getPhraseKey } from '@/features/generation/language/text';
import { findWordIndex, joinWords } from '@/features/generation/language/word';
import { formatPrompt } from '@/features/generation/questions/wording';
import { createTerm } from '@/features/generation/terms/create-term';
import { isRareWord } from '@/features/generation/terms/technical-terms';
import { listMentions } from '@/features/generation/terms/vocabulary';
import { containsPhrase } from '@/features/notes/find-passage';
import { listCollectiveOptions } from '@/features/questions/collective-options';

const SCORE = 6;
const MIN_CLAUSE_LENGTH = 8;

/** A technical adjective whose opposite the notes use too: "Rust forms on the hydrophilic side". */
export const matchContrastedAdjective: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap(({ words: clauseWords, subject, verbIndex }): FactMatch[] => {
    const start = findWordIndex(
      clauseWords,
      0,
      ({ text }) => !!findExclusiveAdjective(text) && isRareWord(text),
    );
    const adjective = clauseWords[start]?.text ?? '';
    const opposite = findExclusiveAdjective(adjective);
    // What is said of "aerobic bacteria" may hold for anaerobic ones too.
    const isInSubject = start >= subject.start && start < subject.end;
    if (!opposite || isInSubject || listMentions(vocabulary, getPhraseKey(opposite)).length === 0)
      return [];

    const words = takeMainClaim(clauseWords, verbIndex);
    if (start >= words.length || words.length < MIN_CLAUSE_LENGTH || isNegated(words)) return [];

    const cloze = cutTerm(
      createTerm(adjective, vocabulary),
      findTextRange(words, { start, end: start + 1 }),
      { text: joinWords(words), words },
    );
    const prompt = formatPrompt(cloze, cloze.term.article);
    if (!prompt || containsPhrase(prompt, opposite)) return [];

    const wrongOptions = [opposite, ...listCollectiveOptions([adjective, opposite])];
    return [
      {
        ...cloze,
        specificity: 'unique',
        score: SCORE - getContextPenalty(words),
        types: ['mcq'],
        claim: {
          reversal: null,
          isPredictable: false,
          choice: { prompt, answer: adjective, wrongOptions },
        },
        pool: 'contrasted adjectives',
      },
    ];
  });
