import { hasDetachedModifier } from '@/features/generation/facts/detached-modifier';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { listTermPhrases } from '@/features/generation/facts/term-phrases';
import { findAliasMarker } from '@/features/generation/language/aliases';
import { isPluralNoun } from '@/features/generation/language/word';
import { createTerm } from '@/features/generation/terms/create-term';
import { isTechnicalTerm } from '@/features/generation/terms/technical-terms';
import { isVagueTerm } from '@/features/generation/terms/vague-terms';
import { isRepeatedPhrase } from '@/features/generation/terms/vocabulary';

const SCORE = 6.5;
const PHRASE_EXTENSION = /^(?:of|(?!called|named|termed)\w+ed)$/;

/** A synonym in an aside: "The trachea, also called the windpipe, …". */
export const matchSecondName: FactPattern = ({ text, words }, vocabulary) => {
  if (!words.some((word) => word.alias)) return [];

  return listTermPhrases(words, 0, vocabulary).flatMap(({ term, range }): FactMatch[] => {
    const alias = words[range.end - 1]?.alias;
    const secondName = alias
      ? createTerm(alias, vocabulary, { article: isPluralNoun(alias) ? '' : term.article })
      : null;
    // In "the rate of flow, or flux" and "salted cod, aka bacalao", the synonym may belong to the longer phrase.
    const isAmbiguous = PHRASE_EXTENSION.test(words[range.start - 1]?.text ?? '') && !term.article;
    if (!secondName || isVagueTerm(secondName) || isAmbiguous) return [];
    if (hasDetachedModifier({ term, range }, words)) return [];

    // In "a meeting, or summit," the "or" may offer a choice and no synonym.
    const isExplicit = findAliasMarker(text) >= 0;
    // After "a tack, which …", it offers an alternative to the noun before "which".
    const endsRelativeClause = words.slice(0, range.start).some(({ text }) => text === 'which');
    const isGloss =
      !endsRelativeClause &&
      term.text.includes(' ') &&
      isRepeatedPhrase(vocabulary, secondName.key);
    if (!(isExplicit || isGloss) || !isTechnicalTerm(secondName)) return [];

    const firstName = `${term.article} ${term.midSentenceText}`.trim();
    const question = `What is another name for ${firstName}?`;
    return [
      {
        term: secondName,
        clue: firstName,
        question,
        frame: null,
        specificity: 'defining',
        score: SCORE,
      },
    ];
  });
};
