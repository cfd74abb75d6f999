import type { NoteSentence } from '@/features/generation/analyze-notes';
import { removeLeadingArticle } from '@/features/generation/language/articles';
import {
  capitalizeText,
  countWords,
  isTitleCase,
  trimFinalPunctuation,
} from '@/features/generation/language/text';
import { isBodyNode, type OutlineNode } from '@/features/generation/outline/build-outline';
import type { Sentence } from '@/features/notes/note-structure';
import { CLOZE_GAP } from '@/features/questions/question-format';

export type Card = {
  front: string;
  back: string;
  isTermCard: boolean;
  hasFrontMarker: boolean;
  frontSentence: Sentence;
};

const FRONT_MARKER = /^(?:Q\d*|Question ?\d*|T|Term|Concept|Front) ?[:.)-] ?/i;
const BACK_MARKER = /^(?:A\d*|Ans|Answer ?\d*|D|Definition|Back) ?[:.)-] ?|^[-–—=:] /i;
const LIST_NUMBER = /^(?:\w+: )?1\.$/;
const TERM_MARKER = /^(?:T|Term|Concept)\b/i;
const QUESTION =
  /\?$|^(?:define|explain) |^(?:what|when|where|who) (?:is|are|was|were|did) [^.:]+$|___(?!.*: \w)/i;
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
const RELATION = /^(?:the|some|\w+s) (?:.* )?of | of (?:the|an?) | (?:for|between|in) /;

/** Reads the card whose back is this sentence. */
export function readCard({ node, index, text }: NoteSentence): Card | null {
  const previousNode = node.previous?.pageIndex === node.pageIndex ? node.previous : null;
  const frontSentence = index > 0 ? node.sentences[index - 1] : previousNode?.sentences.at(-1);
  if (!frontSentence || text.endsWith('?') || FRONT_MARKER.test(text)) return null;
  // "1." is an answer only where no "2." follows.
  if (LIST_NUMBER.test(text) && node.text.includes(' 2.')) return null;

  const hasFrontMarker = FRONT_MARKER.test(frontSentence.text);
  const isMarked = hasFrontMarker && BACK_MARKER.test(text);
  if (!isMarked && !(isQuestion(frontSentence) && isInQuestionList(node, index))) {
    return null;
  }

  const front = removeFrontMarker(frontSentence.text);
  return {
    front,
    back: text.replace(BACK_MARKER, ''),
    isTermCard: isMarked && (TERM_MARKER.test(frontSentence.text) || isVocabularyWord(front)),
    hasFrontMarker,
    frontSentence,
  };
}

/** "What is a halyard?" gives "halyard", but "What is the use of a halyard?" nothing. */
export function findTermToDefine(front: string): string | undefined {
  const phrase = (ASKS_FOR_DEFINITION.exec(front) ?? BARE_TERM_QUESTION.exec(front))?.[1];
  const isRelation = phrase && RELATION.test(phrase) && !isTitleCase(phrase);
  return phrase && !isRelation ? removeLeadingArticle(phrase) : undefined;
}

/** A lone question in prose is rhetorical. In a list, another comes right before or after. */
function isInQuestionList(answerNode: OutlineNode, answerIndex: number): boolean {
  const isFirstOfSeveral =
    answerNode.kind === 'listItem' &&
    answerIndex === 0 &&
    (answerNode.parent?.children.length ?? 0) > 1 &&
    !answerNode.next?.text.includes('?');
  if (answerNode.kind === 'tableRow') {
    // Further cells answer the same question for other columns or, without a header, add hints.
    const comparesColumns =
      answerNode.sentences.length > 2 && answerNode.parent?.kind === 'tableHeader';
    return answerIndex === 1 && !comparesColumns;
  }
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
  return QUESTION.test(sentence?.text ?? '');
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
