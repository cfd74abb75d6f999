import { cutWords } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import { findWordIndex, hasTag } from '@/features/generation/language/word';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { OCCUPATIONS_BY_VERB } from '@/features/generation/terms/name-lists';

const SCORE = 8;

/** "Radium was discovered by Marie Curie". */
export const matchPassiveAuthor: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap(({ words, verbIndex }): FactMatch[] => {
    const occupation = OCCUPATIONS_BY_VERB.get(words[verbIndex + 1]?.text ?? '');
    if (!occupation) return [];

    const name = readNounPhrase(
      words,
      findWordIndex(words, verbIndex, (word) => word.text === 'by') + 1,
    );
    if (!name || hasTag(words[name.end], 'CCONJ')) return [];

    // The hint is withheld from a common noun, as in "discovered by accident".
    const genus = hasTag(words[name.start], 'PROPN') ? occupation : undefined;
    const term = createTermFromWords(words.slice(name.start, name.end), vocabulary, genus);
    if (term.kind !== 'person') return [];

    return [
      {
        term,
        ...cutWords(words, name),
        specificity: 'unique',
        score: SCORE - getContextPenalty(words),
      },
    ];
  });
