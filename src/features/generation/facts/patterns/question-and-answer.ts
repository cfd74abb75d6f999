import type { NoteSentence } from '@/features/generation/analyze-notes';
import { describeTerm } from '@/features/generation/facts/description';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { readValueTerm } from '@/features/generation/facts/value-term';
import {
  capitalizeText,
  countWords,
  isTitleCase,
  trimFinalPunctuation,
} from '@/features/generation/language/text';
import { isBodyNode, type OutlineNode } from '@/features/generation/outline/build-outline';
import type { Term } from '@/features/generation/terms/term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';
import type { Sentence } from '@/features/notes/note-structure';

/** Whole sentences that answer different questions, and so are easily told apart. */
export const WORDED_ANSWER_POOL = 'worded answers';

const SCORE = 9;
const LONG_ANSWER_SCORE = 6;
const MAX_ANSWER_WORD_COUNT = 14;
const MIN_DEFINITION_WORD_COUNT = 4;
const FRONT_MARKER = /^(?:Q\d*|Question ?\d*|T|Term|Front) ?[:.)-] ?/i;
const BACK_MARKER = /^(?:A\d*|Ans|Answer ?\d*|D|Definition|Back) ?[:.)-] ?|^[-–—=] /i;
const LIST_NUMBER = /^(?:\w+: )?1\.$/;
const TERM_MARKER = /^(?:T|Term)\b/i;
const ASKS_FOR_DEFINITION =
  /^(?:who (?:is|was|were)|what(?: is| are| was| were|['’]s| does(?=.* mean\?))|define:?) (?:the definition of |meant by )?(?:an? |the )?(.+?)(?: mean)?[?.]?$/i;
const ASKS_ABOUT_RELATION = / (?:of|for|between|in) /;
const ASKS_ABOUT_ACRONYM = /stand for|abbreviation|short for/i;
const ASKS_FOR_REASON = /^(?:why|how (?!m))|argument|reason/i;
const LIST = /^(?:[^,]{1,25}, ){2}/;
/** In "The keel, which stops the drift", the first words are the answer. In "20 - 25 …" they are not. */
const ELABORATED_ANSWER =
  /^((?:[^\s,]+ ){0,3}[^\s,]+)(?:, (?:which|who|because) |(?: ?— ?| [-–] )(?! ?[$£€]?\d)).{20,}/;
const LEADING_PREPOSITION = /^(?:in|at|on|from) /i;
const OPEN_QUESTION = /\b(?:what|which|who|whom|when|where|why|how)\b/i;
const DEPENDS_ON_PAGE = /\b(?:it|they|them|this|these|you|we want|following|above)\b/i;

type Card = { front: string; back: string; isTermCard: boolean; frontSentence: Sentence };

/** The learner's own card: "Q: … A: …", "Term: … Definition: …" or a question and the next line. */
export const matchQuestionAndAnswer: FactPattern = (sentence, vocabulary) => {
  const card = readCard(sentence);
  const match = card && (askForTerm(card, vocabulary) ?? askForAnswer(card, vocabulary));
  if (!card || !match) return [];

  const quote = card.isTermCard ? `${card.front}: ${card.back}` : `${card.front} ${card.back}`;
  return [{ ...match, relatedSpan: card.frontSentence, quote }];
};

function readCard({ node, index, text }: NoteSentence): Card | null {
  const previousNode = node.previous?.pageIndex === node.pageIndex ? node.previous : null;
  const frontSentence = index > 0 ? node.sentences[index - 1] : previousNode?.sentences.at(-1);
  if (!frontSentence || text.endsWith('?') || FRONT_MARKER.test(text)) return null;
  // "1." is an answer only where no "2." follows.
  if (LIST_NUMBER.test(text) && node.text.includes(' 2.')) return null;

  const isMarked = FRONT_MARKER.test(frontSentence.text) && BACK_MARKER.test(text);
  if (!isMarked && !(isQuestion(frontSentence) && isInQuestionList(node, index))) {
    return null;
  }

  const front = frontSentence.text.replace(FRONT_MARKER, '');
  return {
    front,
    back: text.replace(BACK_MARKER, ''),
    isTermCard: isMarked && (TERM_MARKER.test(frontSentence.text) || isVocabularyWord(front)),
    frontSentence,
  };
}

/** A lone question in prose is rhetorical. In a list, another comes right before or after. */
function isInQuestionList(answerNode: OutlineNode, answerIndex: number): boolean {
  const isFirstOfSeveral =
    answerNode.kind === 'listItem' &&
    answerIndex === 0 &&
    (answerNode.parent?.children.length ?? 0) > 1 &&
    !answerNode.next?.text.includes('?');
  if (!isBodyNode(answerNode) || isFirstOfSeveral) return false;

  const previousQuestionNode =
    answerIndex > 0 ? answerNode.previous : answerNode.previous?.previous?.previous;
  const neighbors = [
    answerNode.sentences[answerIndex + 1],
    answerNode.next?.sentences[0],
    previousQuestionNode?.sentences[0],
  ];
  return neighbors.some(isQuestion);
}

function isQuestion(sentence: Sentence | undefined): boolean {
  return /\?$|^define /i.test(sentence?.text ?? '');
}

function isVocabularyWord(front: string): boolean {
  return countWords(front) <= 2 && !front.endsWith('?') && !ASKS_FOR_DEFINITION.test(front);
}

/** A long definition is a poor answer, so the card is turned round. */
function askForTerm({ front, back, isTermCard }: Card, vocabulary: Vocabulary): FactMatch | null {
  const label = isTermCard ? front : ASKS_FOR_DEFINITION.exec(front)?.[1];
  const isDefinition =
    countWords(back) >= MIN_DEFINITION_WORD_COUNT &&
    !(ASKS_ABOUT_RELATION.test(label ?? '') && !isTitleCase(label ?? '')) &&
    !LIST.test(back);
  const term = isTermCard || isDefinition ? readLabelTerm(label, vocabulary) : null;
  return term && describeTerm({ term, text: back, score: SCORE }, vocabulary);
}

function askForAnswer(
  { front, back, frontSentence }: Card,
  vocabulary: Vocabulary,
): FactMatch | null {
  const term = readAnswer(back, vocabulary);
  const isOpen = OPEN_QUESTION.test(front) || FRONT_MARKER.test(frontSentence.text);
  if (!term || !isOpen || DEPENDS_ON_PAGE.test(front) || back.endsWith(':')) return null;

  const isLongAnswer = term.kind === 'phrase' || ASKS_FOR_REASON.test(front);
  const longAnswerPool = LIST.test(back) ? 'listed answers' : WORDED_ANSWER_POOL;
  return {
    term:
      /^who /i.test(front) && !isLongAnswer
        ? { ...term, kind: 'person', midSentenceText: term.text }
        : term,
    clue: front,
    question: capitalizeText(front.endsWith('?') ? front : `${trimFinalPunctuation(front)}?`),
    frame: null,
    specificity: 'unique',
    // Initials would give a multiple-choice answer away.
    types: ASKS_ABOUT_ACRONYM.test(front) ? ['short'] : undefined,
    score: isLongAnswer ? LONG_ANSWER_SCORE : SCORE,
    pool: isLongAnswer ? longAnswerPool : undefined,
  };
}

/** To "Where …?", both "In the liver" and "liver" are right. */
function readAnswer(fullBack: string, vocabulary: Vocabulary): Term | null {
  const back = fullBack.replace(ELABORATED_ANSWER, '$1');
  if (countWords(back) > MAX_ANSWER_WORD_COUNT) return null;

  const bareTerm = LEADING_PREPOSITION.test(back)
    ? readValueTerm(back.replace(LEADING_PREPOSITION, ''), vocabulary)
    : null;
  if (!bareTerm || bareTerm.kind === 'phrase') return readValueTerm(back, vocabulary);
  return { ...bareTerm, aliases: [...bareTerm.aliases, trimFinalPunctuation(back)] };
}
