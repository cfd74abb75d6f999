import { getImportance } from '@/features/generation/facts/importance';
import type { NotesProfile } from '@/features/generation/facts/notes-profile';
import { isIndefiniteArticle } from '@/features/generation/language/articles';
import { isMostly } from '@/features/generation/language/lexicon';
import { isAcronym, splitWords } from '@/features/generation/language/text';
import type { Candidate } from '@/features/generation/questions/candidate';
import { getShare, type Signals } from '@/features/generation/ranking/signals/signals';
import { isTechnicalTerm } from '@/features/generation/terms/technical-terms';
import { isNumericTerm } from '@/features/generation/terms/term';
import { listMentions } from '@/features/generation/terms/vocabulary';

const MAX_WORD_COUNT = 6;
const MAX_MENTION_COUNT = 8;
const SHARED_PREFIX_LENGTH = 4;

/** Measures the term that a question asks for or about. */
export function measureTerm({ fact, form, question }: Candidate, profile: NotesProfile): Signals {
  const { term, termStems, clueStems } = fact;
  const words = splitWords(term.text);
  const mentionCount = listMentions(profile.vocabulary, term.key).length;
  const hasSimilarClueStem = (stem: string): boolean =>
    clueStems.some((clueStem) => areStemsSimilar(stem, clueStem));

  return {
    termWordCount: Math.min(words.length, MAX_WORD_COUNT),
    logMentionCount: Math.log1p(Math.min(mentionCount, MAX_MENTION_COUNT)),
    isKeyTerm: getImportance(term, profile) === 'key',
    isTechnicalTerm: isTechnicalTerm(term),
    isSubtype: profile.subtypeKeys.has(term.key),
    isCountableTerm: isIndefiniteArticle(term.article),
    isAcronymTerm: isAcronym(term.text),
    isPhraseTerm: term.kind === 'phrase',
    isNumericTerm: isNumericTerm(term),
    isNumberedTerm: !isNumericTerm(term) && /\d/.test(term.text),
    hasAlias: term.aliases.length > 0,
    endsInAdjective: isMostly(words.at(-1) ?? '', 'adjective'),
    isFirstAnswerWordInClue: question.type !== 'tf' && hasSimilarClueStem(termStems[0] ?? ''),
    statementTermInClueShare:
      form === 'trueStatement' ? getShare(termStems, hasSimilarClueStem) : 0,
    choiceTermInClueShare: question.type === 'mcq' ? getShare(termStems, hasSimilarClueStem) : 0,
  };
}

/** Looser than `areStemsRelated`: true for "drift" and "spindrift", and for "tidal" and "tidally". */
function areStemsSimilar(first: string, second: string): boolean {
  if (Math.min(first.length, second.length) < SHARED_PREFIX_LENGTH) return false;
  return (
    second.startsWith(first.slice(0, SHARED_PREFIX_LENGTH)) ||
    first.includes(second) ||
    second.includes(first)
  );
}
