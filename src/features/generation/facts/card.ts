import { compact, uniq } from 'es-toolkit';

import type { NoteSentence } from '@/features/generation/analyze-notes';
import { removeLeadingArticle } from '@/features/generation/language/articles';
import {
  capitalizeText,
  countWords,
  isCapitalized,
  isTitleCase,
  trimFinalPunctuation,
} from '@/features/generation/language/text';
import { readChoiceList } from '@/features/generation/outline/choice-list';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { isQuestionText, readCardNumber } from '@/features/generation/outline/question-lines';
import { isInQuestionList } from '@/features/generation/outline/question-list';
import type { Sentence } from '@/features/notes/note-structure';
import { CLOZE_GAP } from '@/features/questions/question-format';

export type Card = {
  front: string;
  back: string;
  isTermCard: boolean;
  hasFrontMarker: boolean;
  /** Where the front starts. The item of an answer key is too far from it to share a span. */
  frontSentence?: Sentence;
};

const FRONT_MARKER = /^(?:Q\d*|Question ?\d*|T|Term|Concept|Front) ?[:.)-] ?/i;
const BACK_MARKER =
  /^(?:A\d*|Ans|Answer ?\d*|D(?!-\w)|Definition|Back(?!-\w)) ?[:.)-] ?|^(?:[-–—=:→⇒]|--?>|=>) |^::+ ?/i;
const ANSWER_MARKER = /^(?:A|Ans|Answer): |^Ans(?:wer)?\. |^::/i;
const LIST_NUMBER = /^(?:\w+: )?1\.$/;
const TERM_MARKER = /^(?:T|Term|Concept)\b/i;
const ASKS_FOR_DEFINITION =
  /^(?:who (?:is|was|were)|what(?: is| are| was| were|['’]s| does(?=.* mean\?))|(?:define|describe|explain):?) (?:the definition of |meant by )?(.+?)(?: mean)?[?.]?$/i;
/** "Halyard?" asks what a halyard is. */
const BARE_TERM_QUESTION =
  /^(?!(?:wh\w+|how|is|are|was|were|do|does|did|can) )((?:[\w-]+ ){0,2}[\w-]{4,})\?$/i;
const OWN_GAP = /_{3,}|-{4,}|\.{4,}/;
const UNFINISHED_ENDING =
  / (?:about|an?|are|as|by|called|from|in|into|is|of|termed|the|to|was|were)$/;
const INTERROGATIVE_OPENING = /(?:^|, |^\w+ )(?:what|which|who|when|where|why|how)\b/i;
const IMPERATIVE_OPENING = /^(?:Give|List|Name|State) (?!of )/;
const OPTION_LETTER = /^\(?[a-f][.)]?$/i;
const SECOND_OPTION = /^B[:.)] /;
const SECOND_OPTION_MARKER = /^\(?b[.)]/i;
/** "> 7" is either "more than 7" or a quoted "7". */
const AMBIGUOUS_SIGN = /^> /;
const MAX_FRONT_SENTENCE_COUNT = 3;
const RELATION = /^(?:the|some|\w+s) (?:.* )?of | of (?:the|an?) | (?:for|between|in) /;

/** Reads the card whose back is this sentence. */
export function readCard({ node, index, text }: NoteSentence): Card | null {
  if (node.keyedQuestion) return index === 0 ? readKeyedCard(node.keyedQuestion, text) : null;

  const frontNode = index > 0 ? node : node.previous;
  const frontIndex = (index > 0 ? index : (frontNode?.sentences.length ?? 0)) - 1;
  const lastSentence = frontNode?.sentences[frontIndex];
  if (frontNode?.pageIndex !== node.pageIndex || !lastSentence) return null;

  const hasBackMarker = BACK_MARKER.test(text);
  const isAsked = isQuestionText(lastSentence.text);
  if (!(hasBackMarker || isAsked) || text.endsWith('?') || FRONT_MARKER.test(text)) return null;
  // "1." is an answer only where no "2." follows.
  if (LIST_NUMBER.test(text) && node.text.includes(' 2.')) return null;
  // "A:" marks an option where "B:" follows.
  const nextSentence = node.sentences[index + 1] ?? node.next?.sentences[0];
  if (hasBackMarker && SECOND_OPTION.test(nextSentence?.text ?? '')) return null;
  if (index === 0 && (isFirstOption(node) || AMBIGUOUS_SIGN.test(text))) return null;

  const frontSentences = listFrontSentences(frontNode, frontIndex);
  const markedFront = frontSentences.map((sentence) => sentence.text).join(' ');
  const hasFrontMarker = FRONT_MARKER.test(markedFront);
  const isMarked = hasFrontMarker && hasBackMarker;
  const isAnswered = isAsked && (ANSWER_MARKER.test(text) || isInQuestionList(node, index));
  const hasOneNumber = uniq(compact([markedFront, text].map(readCardNumber))).length <= 1;
  if (!(isMarked || isAnswered) || !hasOneNumber) return null;

  const front = removeFrontMarker(markedFront);
  return {
    front,
    back: text.replace(BACK_MARKER, ''),
    isTermCard: isMarked && (TERM_MARKER.test(markedFront) || isVocabularyWord(front)),
    hasFrontMarker,
    frontSentence: frontSentences[0],
  };
}

function isFirstOption({ marker = '', next }: OutlineNode): boolean {
  return OPTION_LETTER.test(marker) && SECOND_OPTION_MARKER.test(next?.marker ?? '');
}

/** A question with options is read by `matchChoiceCard` instead. */
function readKeyedCard(question: OutlineNode, answer: string): Card | null {
  if (OPTION_LETTER.test(answer) || (question.next && readChoiceList(question.next))) return null;
  return {
    front: removeFrontMarker(question.text),
    back: answer.replace(BACK_MARKER, ''),
    isTermCard: false,
    hasFrontMarker: false,
  };
}

/** A question needs the premises that follow its "Q:" or its bullet: "A boat sails 6 miles. How …?". */
function listFrontSentences({ kind, sentences }: OutlineNode, lastIndex: number): Sentence[] {
  const candidates = sentences.slice(
    Math.max(0, lastIndex + 1 - MAX_FRONT_SENTENCE_COUNT),
    lastIndex + 1,
  );
  const isLowercaseLine =
    lastIndex === sentences.length - 1 && !isCapitalized(sentences[0]?.text ?? '');
  const startIndex = candidates.findLastIndex(
    (sentence) =>
      FRONT_MARKER.test(sentence.text) ||
      ((kind === 'listItem' || isLowercaseLine) && sentence === sentences[0]),
  );
  const premises = candidates.slice(startIndex, -1);
  const holdsOtherCard = premises.some(
    (premise) => isQuestionText(premise.text) || BACK_MARKER.test(premise.text),
  );
  return candidates.slice(holdsOtherCard ? -1 : startIndex);
}

/** "What is a halyard?" gives "halyard", but "What is the use of a halyard?" nothing. */
export function findTermToDefine(front: string): string | undefined {
  const phrase = (ASKS_FOR_DEFINITION.exec(front) ?? BARE_TERM_QUESTION.exec(front))?.[1];
  const isRelation = phrase && RELATION.test(phrase) && !isTitleCase(phrase);
  return phrase && !isRelation ? removeLeadingArticle(phrase) : undefined;
}

function isVocabularyWord(front: string): boolean {
  return countWords(front) <= 2 && !front.endsWith('?') && !ASKS_FOR_DEFINITION.test(front);
}

/** Words the front as a question or, where it is a sentence to complete, as a cloze. */
export function formatFront(front: string): string {
  const text = capitalizeText(trimFinalPunctuation(front).replace(/\?+$/, ''));
  if (OWN_GAP.test(text)) return `${text.replace(OWN_GAP, CLOZE_GAP)}.`;
  if (IMPERATIVE_OPENING.test(text)) return `${text}.`;
  const isUnfinished = UNFINISHED_ENDING.test(text) && !INTERROGATIVE_OPENING.test(text);
  return isUnfinished ? `${text} ${CLOZE_GAP}.` : `${text}?`;
}

export function removeFrontMarker(text: string): string {
  return text.replace(FRONT_MARKER, '');
}
