import { hasDetachedModifier } from '@/features/generation/facts/detached-modifier';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import {
  isPartOfLongerPhrase,
  listTermPhrases,
  type TermPhrase,
} from '@/features/generation/facts/term-phrases';
import { isHedgedOrNegated } from '@/features/generation/language/negation';
import {
  canBeVerb,
  isPastTense,
  isThirdPersonSingular,
} from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  hasTag,
  isComma,
  isNoun,
  isOneOf,
  joinWords,
  matchPhrase,
  type Word,
} from '@/features/generation/language/word';
import { createWordSet, FINITE_AUXILIARIES } from '@/features/generation/language/word-lists';
import { isTechnicalTerm } from '@/features/generation/terms/technical-terms';
import type { Term } from '@/features/generation/terms/term';

const SCORE = 6;
const MIN_CLAUSE_LENGTH = 5;
/** A subject, a verb and an object. */
const MIN_SETTING_LENGTH = 3;
const SETTING_LINKS = [', in which', ', where', ', whereby', ', wherein', '— where'];
/** After these verbs, "which" usually stands for the whole sentence before it. */
const CONSEQUENCE_VERB =
  /^(?:allow|cause|enable|explain|give|help|impl|increase|lead|make|mean|reduce|result|suggest)/;
const RELATIVE_LINK = /[,—] ?(?:in which|which|where|who)/;
/** With one of these, the clause cannot be lifted from its sentence. */
const DEPENDENT_WORDS = createWordSet(', even he her him his she whose');
const EPONYM = /^[A-Z]\w+ (?:cycle|effect|method|paradox|principle|process)$/;

/** A term with a clause that explains it: "…on the keel, which stops sideways drift". */
export const matchRelativeClause: FactPattern = ({ text, words }, vocabulary) => {
  if (!RELATIVE_LINK.test(text)) return [];

  return listTermPhrases(words, 0, vocabulary).flatMap(({ term, range }): FactMatch[] => {
    const isLoneTerm =
      !isPartOfLongerPhrase({ term, range }, words) &&
      !hasDetachedModifier({ term, range }, words) &&
      !hasTag(words[range.start - 1], 'CCONJ');
    const settingStart = matchPhrase(words, range.end, SETTING_LINKS);
    const start =
      settingStart ??
      matchPhrase(words, range.end, term.isPlural ? [', which', ', who'] : [', which']);
    if (start === null || !isLoneTerm) return [];

    const clause = words.slice(
      start,
      findWordIndex(words, start, (word, index) => endsClause(word, words[index + 1])),
    );
    const isSetting = settingStart !== null;
    const isExplanation = isSetting
      ? canBeSetting({ term, range }, words)
      : isPredicateOf(clause, term);
    const minLength = isSetting && isNoun(clause.at(-1)) ? MIN_SETTING_LENGTH : MIN_CLAUSE_LENGTH;
    if (!isExplanation || clause.length < minLength) return [];
    if (clause.some((word) => isOneOf(word, DEPENDENT_WORDS))) return [];

    const clue = joinWords(clause);
    const [before, link] = isSetting ? ['In ', ', '] : ['', ' '];
    return [
      {
        term,
        clue,
        question: null,
        frame: { before, after: `${link}${clue}.`, takesArticle: true },
        specificity: isSetting && namesKind(term) ? 'defining' : 'descriptive',
        score: SCORE - getContextPenalty([...words.slice(range.start, range.end), ...clause]),
        types: isHedgedOrNegated(clause) ? ['mcq', 'short'] : undefined,
      },
    ];
  });
};

/** False for the adjective of "may be tidal, where …" and the location of "kept in lockers, where …". */
function canBeSetting({ term, range }: TermPhrase, words: readonly Word[]): boolean {
  const previousText = words[range.start - 1]?.text;
  const isAdjective = previousText === 'be' && term.article === '';
  const isLocation =
    previousText === 'in' && term.isPlural && words[range.end + 1]?.text === 'where';
  return term.kind === 'concept' && !isAdjective && !isLocation;
}

function isPredicateOf([verb]: readonly Word[], { isPlural }: Term): boolean {
  if (!verb || !canBeVerb(verb) || CONSEQUENCE_VERB.test(verb.text)) return false;
  return isPastTense(verb) || isThirdPersonSingular(verb) !== isPlural;
}

/** True for "tacking, in which …", but not for "the harbour, where …", which is one place. */
function namesKind(term: Term): boolean {
  if (EPONYM.test(term.text)) return true;
  return term.article !== 'the' && (isTechnicalTerm(term) || term.text.includes(' '));
}

/** An auxiliary after a comma resumes the main clause: "The keel, which stops drift, is heavy". */
function endsClause(word: Word, nextWord: Word | undefined): boolean {
  return word.text === ';' || (isComma(word) && isOneOf(nextWord, FINITE_AUXILIARIES));
}
