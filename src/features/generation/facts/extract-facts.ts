import { uniq } from 'es-toolkit';

import type { NoteSentence } from '@/features/generation/analyze-notes';
import { isCleanText } from '@/features/generation/facts/clean-text';
import {
  suitsType,
  type Fact,
  type FactMatch,
  type FactPattern,
} from '@/features/generation/facts/fact';
import {
  FALLBACK_PATTERNS,
  LAST_RESORT_PATTERNS,
  MENTION_PATTERNS,
  SENTENCE_PATTERNS,
  STRUCTURE_PATTERNS,
} from '@/features/generation/facts/fact-patterns';
import { isCutOff } from '@/features/generation/facts/self-contained';
import type { Language } from '@/features/generation/language/detect-language';
import { replacePronoun } from '@/features/generation/language/pronouns';
import {
  capitalizeText,
  getStem,
  isTitleCase,
  listContentStems,
  splitWords,
} from '@/features/generation/language/text';
import { joinWords } from '@/features/generation/language/word';
import { isInCourseSection } from '@/features/generation/outline/course-sections';
import { isDisputed } from '@/features/generation/outline/disputed-statements';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';
import type { QuestionSpan } from '@/types/question';

const MAX_SENTENCE_LENGTH = 500;
const STRUCTURE_MARK = /[:=–→>[]| -|- |^\d/;
const HIGH_SCORE = 7.5;
/** `scoreFact` may still put a fact with a lower score, or a clue of one word, below its threshold. */
const MIN_RELIABLE_SCORE = 4;
/** A highlight over more sentences would hide the one that is asked. */
const MAX_SHOWN_ANTECEDENT_DISTANCE = 2;
/** Longer notes have enough siblings for a definition, so they skip the extra search. */
const MAX_FULLY_SEARCHED_SENTENCE_COUNT = 150;
/** Longer notes are no short fact list, even without their headings. */
const MAX_LEFTOVER_SEARCH_SENTENCE_COUNT = 20;

/** Runs the patterns on one of the `sentenceCount` sentences of the notes. */
export function extractFacts(
  sentence: NoteSentence,
  vocabulary: Vocabulary,
  sentenceCount: number,
): Fact[] {
  if (sentence.text === '' || sentence.text.length > MAX_SENTENCE_LENGTH) return [];
  if (isUntaggedProse(sentence, vocabulary)) return [];
  if (isInCourseSection(sentence.node) || isCutOff(sentence)) return [];

  const facts = findFacts(sentence, vocabulary, sentenceCount);
  return facts.length > 0 && isDisputed(sentence.node, sentence.index) ? [] : facts;
}

function findFacts(sentence: NoteSentence, vocabulary: Vocabulary, sentenceCount: number): Fact[] {
  const facts = applyPatterns(STRUCTURE_PATTERNS, sentence, vocabulary);
  // The wording of an entry's definition is not a fact of its own.
  if (facts.some(isHighScoring)) return facts;
  const isProse =
    sentence.words.length > 0 && !(isTitleCase(sentence.text) && sentence.clauses.length === 0);
  if (vocabulary.language.isEnglish && !isProse) return facts;
  // No pattern can tell which item of one list belongs to which of the other.
  if (sentence.text.includes(' respectively')) return facts;

  facts.push(...applyPatterns(SENTENCE_PATTERNS, sentence, vocabulary));
  const hasFewSiblings = sentenceCount <= MAX_FULLY_SEARCHED_SENTENCE_COUNT;
  if (hasFewSiblings || !facts.some(isHighScoring)) {
    facts.push(...applyPatterns(FALLBACK_PATTERNS, sentence, vocabulary));
  }
  if (hasFewSiblings) facts.push(...applyPatterns(MENTION_PATTERNS, sentence, vocabulary));
  if (sentenceCount <= MAX_LEFTOVER_SEARCH_SENTENCE_COUNT && !facts.some(givesMultipleChoice)) {
    facts.push(...applyPatterns(LAST_RESORT_PATTERNS, sentence, vocabulary));
  }
  return facts;
}

function givesMultipleChoice(fact: Fact): boolean {
  if (fact.score < MIN_RELIABLE_SCORE || !suitsType(fact, 'mcq')) return false;
  return fact.claim ? !!fact.claim.choice : fact.clueStems.length > 1;
}

/** Long notes leave most sentences untagged. In running text, such a one is no entry or card either. */
function isUntaggedProse(
  { words, node, index, text }: NoteSentence,
  { language }: Vocabulary,
): boolean {
  if (!language.isEnglish || words.length > 0 || node.kind !== 'paragraph') return false;

  const previousSentence = node.sentences[index - 1] ?? node.previous?.sentences.at(-1);
  const continuesText =
    index > 0 || (node.sentences.length > 1 && !!previousSentence?.text.endsWith('.'));
  return continuesText && !STRUCTURE_MARK.test(text) && !previousSentence?.text.endsWith('?');
}

function isHighScoring({ score, termStems, clueStems }: Fact): boolean {
  return score >= HIGH_SCORE && !termStems.every((stem) => clueStems.includes(stem));
}

function applyPatterns(
  patterns: readonly FactPattern[],
  sentence: NoteSentence,
  vocabulary: Vocabulary,
): Fact[] {
  const facts: Fact[] = [];
  for (const pattern of patterns) {
    for (const match of pattern(sentence, vocabulary)) {
      if (match.term.key === '' || !isCleanText(match.term.text, vocabulary.language)) continue;
      facts.push({
        ...match,
        pattern,
        sentence,
        span: getSpan(match, sentence),
        quote: match.quote ?? getQuote(sentence),
        termStems: listContentStems(match.term.text),
        clueStems: listClueStems(match.clue, vocabulary.language),
      });
    }
  }
  return facts;
}

/** A quote whose subject has a pronoun gets the name back, in brackets. */
function getQuote({ text, reference }: NoteSentence): string {
  if (!reference) return text;

  const { pronoun, name } = reference;
  const replacement = joinWords(replacePronoun([pronoun.word], pronoun, name));
  const start = ` ${text} `.indexOf(` ${pronoun.word.text} `);
  if (start < 0) return text;
  return `${text.slice(0, start)}[${start === 0 ? capitalizeText(replacement) : replacement}]${text.slice(start + pronoun.word.text.length)}`;
}

function getSpan({ relatedSpan }: FactMatch, sentence: NoteSentence): QuestionSpan {
  const { reference, antecedent } = sentence;
  const isNameNear = reference && reference.distance <= MAX_SHOWN_ANTECEDENT_DISTANCE;
  const { spanStart } = relatedSpan ?? (isNameNear ? antecedent : null) ?? sentence;
  return { pageIndex: sentence.node.pageIndex, spanStart, spanEnd: sentence.spanEnd };
}

function listClueStems(clue: string, { isEnglish, stopWords }: Language): string[] {
  if (isEnglish) return uniq(listContentStems(clue));
  return uniq(
    splitWords(clue)
      .filter((word) => !stopWords.has(word.toLowerCase()))
      .map(getStem),
  );
}
