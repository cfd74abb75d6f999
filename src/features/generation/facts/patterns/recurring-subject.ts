import { removeCrossReferences } from '@/features/generation/facts/clean-text';
import { cutText } from '@/features/generation/facts/cloze';
import type { FactPattern } from '@/features/generation/facts/fact';
import { countWords, getPhraseKey } from '@/features/generation/language/text';
import { createWordSet } from '@/features/generation/language/word-lists';
import { isBodyNode } from '@/features/generation/outline/build-outline';
import { createTerm } from '@/features/generation/terms/create-term';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

const DEFINITION_SCORE = 6.5;
const STATEMENT_SCORE = 5.8;
const MIN_MENTION_COUNT = 2;
const MIN_WORD_COUNT = 5;
const OPENING_WORDS = /^([\p{L}-]+) ([\p{L}—-]+) ([\p{L}-]+)/u;
const ARTICLES = createWordSet(
  'el la los las un una le les une der die das ein eine il lo gli o a os as um uma de het een',
);
const COPULAS = createWordSet('es son est sont ist sind è sono é são is zijn — это');
const DEFINING_VERB = /^\S+ \S+ (?:se defin|se refier|désigne|bezeichnet|bedeutet)/;

/** Outside English: a sentence that opens with a name or a noun that recurs in the notes. */
export const matchRecurringSubject: FactPattern = (sentence, vocabulary) => {
  if (vocabulary.language.isEnglish || !isBodyNode(sentence.node)) return [];

  const text = removeCrossReferences(sentence.text);
  const isStatement = countWords(text) >= MIN_WORD_COUNT && !/[?:]$/.test(text);
  const term = isStatement ? readSubject(text, vocabulary) : null;
  if (!term) return [];

  const subjectEnd = text.indexOf(term.text, term.article.length) + term.text.length;
  const [, nextWord = ''] = text.slice(subjectEnd).split(' ', 2);
  const isDefinition = COPULAS.has(nextWord) || DEFINING_VERB.test(text);
  if (!isDefinition && listMentions(vocabulary, term.key).length < MIN_MENTION_COUNT) return [];

  return [
    {
      term,
      ...cutText(text, { start: 0, end: subjectEnd }),
      specificity: isDefinition ? 'defining' : 'descriptive',
      score: isDefinition ? DEFINITION_SCORE : STATEMENT_SCORE,
      // Without a grammar, a swap cannot be shown to be false or even well formed.
      types: ['mcq', 'short'],
    },
  ];
};

/** Only an article, or a capital elsewhere in the notes, shows the opening word to be a noun. */
function readSubject(text: string, vocabulary: Vocabulary): Term | null {
  const words = OPENING_WORDS.exec(text)?.slice(1) ?? [];
  const firstWord = words[0]?.toLowerCase() ?? '';
  const article = ARTICLES.has(firstWord) ? firstWord : '';
  const [noun, nextWord = ''] = article ? words.slice(1) : words;
  const isGrammarWord = (word: string): boolean =>
    vocabulary.language.stopWords.has(word) || COPULAS.has(word);
  if (!noun || isGrammarWord(noun.toLowerCase())) return null;

  const compound = `${noun} ${nextWord}`;
  const compoundCount = isGrammarWord(nextWord)
    ? 0
    : listMentions(vocabulary, getPhraseKey(compound)).length;
  const term = createTerm(compoundCount > MIN_MENTION_COUNT ? compound : noun, vocabulary, {
    article,
  });
  return article || isProperName(term) ? term : null;
}
