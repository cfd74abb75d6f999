import { removeCrossReferences } from '@/features/generation/facts/clean-text';
import { cutText } from '@/features/generation/facts/cloze';
import type { FactPattern } from '@/features/generation/facts/fact';
import { countWords, getPhraseKey } from '@/features/generation/language/text';
import { createWordSet } from '@/features/generation/language/word-lists';
import { createTerm } from '@/features/generation/terms/create-term';
import { isProperName } from '@/features/generation/terms/term';
import { listMentions } from '@/features/generation/terms/vocabulary';

const DEFINITION_SCORE = 6.5;
const STATEMENT_SCORE = 5.8;
const MIN_MENTION_COUNT = 2;
const MIN_WORD_COUNT = 5;
const OPENING_WORDS = /^([\p{L}-]+) ([\p{L}—-]+) ([\p{L}-]+)/u;
const ARTICLES = createWordSet(
  'el la los las un una le les une der die das ein eine il lo gli o a os as um uma de het een',
);
const COPULAS = createWordSet('es son est sont ist sind è sono é são is zijn — это');

/** Outside English: a sentence that opens with a name or a noun that recurs in the notes. */
export const matchRecurringSubject: FactPattern = (sentence, vocabulary) => {
  const { isEnglish, stopWords } = vocabulary.language;
  if (isEnglish || sentence.node.kind === 'heading' || /[?:]$/.test(sentence.text)) return [];

  const text = removeCrossReferences(sentence.text);
  const [, first = '', second = '', third = ''] = OPENING_WORDS.exec(text) ?? [];
  const article = ARTICLES.has(first.toLowerCase()) ? first.toLowerCase() : '';
  const [headNoun, nextWord] = article ? [second, third] : [first, second];
  const compound = `${headNoun} ${nextWord}`;
  const isCompound =
    !stopWords.has(nextWord) &&
    !COPULAS.has(nextWord) &&
    listMentions(vocabulary, getPhraseKey(compound)).length > MIN_MENTION_COUNT;
  const noun = isCompound ? compound : headNoun;
  if (noun === '' || stopWords.has(noun.toLowerCase()) || countWords(text) < MIN_WORD_COUNT)
    return [];

  const term = createTerm(noun, vocabulary, { article });
  const isDefinition = COPULAS.has(nextWord) || /^\S+ \S+ se (?:defin|refier)/.test(text);
  const recurs = listMentions(vocabulary, term.key).length >= MIN_MENTION_COUNT;
  if (!(article || isProperName(term) || nextWord === '—') || !(recurs || isDefinition)) return [];

  return [
    {
      term,
      ...cutText(text, { start: 0, end: text.indexOf(noun, article.length) + noun.length }),
      specificity: isDefinition ? 'defining' : 'descriptive',
      score: isDefinition ? DEFINITION_SCORE : STATEMENT_SCORE,
      // Without a grammar, a swap cannot be shown to be false or even well formed.
      types: ['mcq', 'short'],
    },
  ];
};
