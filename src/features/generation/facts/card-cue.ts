import { removeLeadingArticle } from '@/features/generation/language/articles';
import { readCoordinatedNounPhrase } from '@/features/generation/language/noun-phrase';
import {
  hasPresentTenseVerb,
  isQualifiedNounPhrase,
} from '@/features/generation/language/phrase-form';
import { tagWords } from '@/features/generation/language/tag-words';
import { hasTag } from '@/features/generation/language/word';
import { applyMidSentenceCase } from '@/features/generation/terms/create-term';
import type { Term } from '@/features/generation/terms/term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

const CUE = /^(?!any )[\w'’-]+(?: [\w'’-]+)+\?$/i;
const ALTERNATIVES = / (?:or|vs|versus) /;
const SELECTIVE_WORD = /\b(?:default|first|last|main|maximum|minimum|most|normal|\w{3,}est) /;
const POSSESSIVE_OPENING = /^[A-Z]\w+['’]s /;

/** Words a front that is only a noun phrase as a task: "Main sail of a sloop?" gives "Name the main sail of a sloop.". */
export function formatCue(front: string, answer: Term, vocabulary: Vocabulary): string | null {
  if (!vocabulary.language.isEnglish || !CUE.test(front) || ALTERNATIVES.test(front)) return null;

  const cue = applyMidSentenceCase(removeLeadingArticle(front.slice(0, -1)), vocabulary);
  const phrase = POSSESSIVE_OPENING.test(cue) ? cue : `the ${cue}`;
  const words = tagWords(phrase);
  const end = readCoordinatedNounPhrase(words)?.end ?? -1;
  const hasPrepositionalPhrase =
    hasTag(words[end], 'ADP') &&
    !hasTag(words.at(-1), 'ADP', 'VERB') &&
    !hasPresentTenseVerb(words);
  // Without such a word, "Apparent wind?" asks for a definition.
  const isSingledOut =
    end === words.length && (SELECTIVE_WORD.test(cue) || POSSESSIVE_OPENING.test(cue));
  if (!isSingledOut && !hasPrepositionalPhrase && !isQualifiedNounPhrase(words)) return null;
  if (words.some((word) => word.tag === 'AUX')) return null;

  return `${/\d/.test(answer.text) || answer.kind === 'phrase' ? 'Give' : 'Name'} ${phrase}.`;
}
