import type { NoteSentence } from '@/features/generation/analyze-notes';
import { cutTerm } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { countWords, isCapitalized } from '@/features/generation/language/text';
import { hasTag, isNoun } from '@/features/generation/language/word';
import { isBodyNode } from '@/features/generation/outline/build-outline';
import { splitLabel } from '@/features/generation/outline/labels';
import type { Term } from '@/features/generation/terms/term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';
import type { QuestionType } from '@/types/question';

const SCORE = 5.5;
const MAX_LOWERCASE_WORD_COUNT = 2;
const MIN_CONTEXT_WORD_COUNT = 4;
/** A gap after this seems to ask how many. */
const NUMBER_POSITION = /\bthere (?:are|were) $/i;

/** A sentence with a term in bold, italics or highlighter. Works in every language. */
export const matchEmphasizedTerm: FactPattern = (sentence, vocabulary) => {
  const { text, emphases, words } = sentence;
  // The text still has the pronoun that `words` have replaced.
  if (emphases.length === 0 || sentence.reference || !isStatement(sentence, vocabulary)) return [];

  return emphases.flatMap((range): FactMatch[] => {
    const phrase = text.slice(range.start, range.end);
    const term = readLabelTerm(phrase, vocabulary);
    const hasContext = countWords(text) - countWords(phrase) >= MIN_CONTEXT_WORD_COUNT;
    if (NUMBER_POSITION.test(text.slice(0, range.start))) return [];
    if (!term || !hasContext || isStress(phrase, sentence, vocabulary)) return [];

    const cloze = cutTerm(term, range, sentence);
    const types = words.length > 0 ? listEnglishTypes(cloze.term) : undefined;
    return [
      { ...cloze, specificity: 'descriptive', score: SCORE - getContextPenalty(words), types },
    ];
  });
};

/** English has better patterns for a noun, and another modifier often leaves the sentence true. */
function listEnglishTypes({ kind }: Term): QuestionType[] {
  return kind === 'modifier' ? ['mcq', 'short'] : ['mcq'];
}

function isStatement(sentence: NoteSentence, { language }: Vocabulary): boolean {
  if (splitLabel(sentence.text)) return false;
  return language.isEnglish
    ? sentence.clauses.length > 0
    : isBodyNode(sentence.node) && !/[?:？：]$/.test(sentence.text);
}

/** Emphasis on a verb, a stop word or a long phrase stresses it and marks no term. */
function isStress(
  phrase: string,
  { words, clauses }: NoteSentence,
  { language }: Vocabulary,
): boolean {
  const parts = phrase.split(' ');
  if (!language.isEnglish) return language.stopWords.has(parts[0]?.toLowerCase() ?? '');

  if (parts.filter((part) => !isCapitalized(part)).length > MAX_LOWERCASE_WORD_COUNT) return true;
  if (clauses.some(({ verb }) => parts.includes(verb.text))) return true;

  const [firstWord, lastWord] = [parts[0], parts.at(-1)].map((part) =>
    words.find((word) => word.text === part),
  );
  const modifiesNoun = lastWord && isNoun(words[words.indexOf(lastWord) + 1]);
  const isPartOfPhrase =
    firstWord && hasTag(words[words.indexOf(firstWord) - 1], 'ADJ', 'NOUN', 'CCONJ');
  return (
    isPartOfPhrase ||
    !hasTag(firstWord, 'NOUN', 'PROPN', 'ADJ') ||
    !(isNoun(lastWord) || modifiesNoun)
  );
}
