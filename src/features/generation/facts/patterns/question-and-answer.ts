import {
  findTermToDefine,
  formatFront,
  readCard,
  type Card,
} from '@/features/generation/facts/card';
import { removeElaboration } from '@/features/generation/facts/card-answer';
import { formatCue } from '@/features/generation/facts/card-cue';
import { hasSeveralPoints } from '@/features/generation/facts/clean-text';
import { describeTerm } from '@/features/generation/facts/description';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { readValueTerm } from '@/features/generation/facts/value-term';
import { hasArrow } from '@/features/generation/language/arrows';
import { findNounLemma, hasTrait } from '@/features/generation/language/lexicon';
import { countWords, trimFinalPunctuation } from '@/features/generation/language/text';
import { readVerdict } from '@/features/generation/outline/verdicts';
import { createPhraseTerm } from '@/features/generation/terms/create-term';
import { convertToPerson, type Term } from '@/features/generation/terms/term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';
import { CLOZE_GAP } from '@/features/questions/question-format';

/** Whole sentences that answer different questions, and so are easily told apart. */
export const WORDED_ANSWER_POOL = 'worded answers';

const SCORE = 9;
const LONG_ANSWER_SCORE = 6;
const MAX_ANSWER_WORD_COUNT = 18;
const MIN_DEFINITION_WORD_COUNT = 4;
const ASKS_ABOUT_ACRONYM = /stand for|abbreviation|short for/i;
const ASKS_FOR_REASON = /^(?:why|how (?!m))|argument|reason/i;
const LIST = /^(?:[^,]{1,25}, ){2}/;
const LEADING_PREPOSITION = /^(?:in|at|on|from) /i;
const OPEN_QUESTION = /\b(?:what|which|who|whom|when|where|why|how)\b|^(?:give|name|state) the /i;
const DEPENDS_ON_PAGE = [
  /^(?:and|but|what about) |\bso what\?|^\w+ \w+ s?he /i,
  /\b(?:it(?! (?:called|mean) (?:when|if|to))|they|them|this|these|we want)\b/i,
  /\b(?:following|above|excerpt|listed|(?:table|figure) \d)\b|(?<! (?:is|are|was|were)) there\?/i,
  /\bis (?:more|less|higher|lower)\b(?!.* (?:than|or) )/i,
];
/** In "What do you call …?" and "How do you reef …?", "you" is anyone. */
const ASKS_ABOUT_READER =
  /(?<!\b(?:do|can|should|must|if|when) )\byou\b|\byou (?:agree|feel|know|like|notice|observe|see|think)\b/i;
const ASKS_FOR_ANY = /^(?:give|name|state) (?:an?|one) |^what (?:are some|is an example|is one) /i;
const SECOND_QUESTION = / and (?:why|how|what)\b/;
const ASKS_FOR_SEVERAL = /^what (?:are|were) the (?:\w+ ){0,2}\w+s (?:of|in|for) (?!.*called)/i;
/** How some exports mark a statement true or false. */
const TRUTH_VALUE = /^[01]$/;

const NON_ANSWERS = [
  /\b(?:above|below|of (?:them|these))$|^(?:see|same as)\b/i, // an answer elsewhere
  /^(?:describe|discuss|explain|justify)\b/i, // the rest of the question
  /^(?:give|list|name|provide) (?:an example|examples|one|two|three)\b/i,
  /^(?:skip(?:ped)?|idk|tbd|todo|not (?:covered|given|provided|sure))\b/i, // no answer yet
  /^(?:clue|common mistake|hint|mistake|note|tip|wrong):/i, // a comment
];
/** In "Not port. Starboard.", the answer is the next sentence. */
const DENIAL = /^not (?:the )?[\w-]+\.?$/i;
const ASKS_FOR_TITLE = /^(?:what|which) (?!year).*\b(?:book|essay|novel|publish|title|write)\b/i;
const ASKS_FOR_FORMULA = /\b(?:calculated?|equals?|equation|find|formula|work out)\b/i;
const NAMES_FORMULA = /^what is the (?:equation|formula) /i;
const FORMULA_PART = /[\d=+×*/÷²]| (?:[-–x]|divided|minus|multiplied|over|per|plus|times) /;
const SPACED_OPERATOR = / [-–/] /;
const ASKS_FOR_PERSON = /^who /i;

/** The learner's own card: "Q: … A: …", "Term: … Definition: …" or a question and the next line. */
export const matchQuestionAndAnswer: FactPattern = (sentence, vocabulary) => {
  const card = readCard(sentence);
  const match = card && (askForTerm(card, vocabulary) ?? askForAnswer(card, vocabulary));
  if (!card || !match) return [];
  if (DENIAL.test(card.back) && sentence.index < sentence.node.sentences.length - 1) return [];

  const quote = card.isTermCard ? `${card.front}: ${card.back}` : `${card.front} ${card.back}`;
  return [{ ...match, relatedSpan: card.frontSentence, quote }];
};

/** A long definition is a poor answer, so the card is turned round. */
function askForTerm({ front, back, isTermCard }: Card, vocabulary: Vocabulary): FactMatch | null {
  const label = isTermCard ? front : findTermToDefine(front);
  const isDefinition = countWords(back) >= MIN_DEFINITION_WORD_COUNT && !LIST.test(back);
  const term = isTermCard || isDefinition ? readLabelTerm(label, vocabulary) : null;
  return term && describeTerm({ term, text: back, score: SCORE }, vocabulary);
}

function askForAnswer(
  { front, back, hasFrontMarker }: Card,
  vocabulary: Vocabulary,
): FactMatch | null {
  const term = readAnswer(front, back, vocabulary);
  const task = term && !OPEN_QUESTION.test(front) && formatCue(front, term, vocabulary);
  const question = task || formatFront(front);
  const isOpen =
    OPEN_QUESTION.test(front) || question.includes(CLOZE_GAP) || hasFrontMarker || task;
  if (
    !term ||
    !isOpen ||
    DEPENDS_ON_PAGE.some((pattern) => pattern.test(front)) ||
    ASKS_ABOUT_READER.test(front) ||
    back.endsWith(':') ||
    hasSeveralPoints(back)
  )
    return null;

  if (!answersFront(term, front)) return null;

  const isLongAnswer = term.kind === 'phrase' || ASKS_FOR_REASON.test(front);
  const longAnswerPool = LIST.test(back) ? 'listed answers' : WORDED_ANSWER_POOL;
  return {
    term:
      ASKS_FOR_PERSON.test(front) && !isLongAnswer && !namesPeople(term)
        ? convertToPerson(term)
        : term,
    clue: front.replace(/_+/g, ''),
    question,
    frame: null,
    specificity: 'unique',
    isCard: true,
    types: listTypes(front),
    score: isLongAnswer ? LONG_ANSWER_SCORE : SCORE,
    pool: isLongAnswer ? longAnswerPool : undefined,
  };
}

/** Initials would give a multiple-choice answer away, and a reason can be typed in many ways. */
function listTypes(front: string): FactMatch['types'] {
  if (ASKS_ABOUT_ACRONYM.test(front)) return ['short'];
  return /^why /i.test(front) ? ['mcq'] : undefined;
}

/** To "Where …?", both "In the liver" and "liver" are right. */
function readAnswer(front: string, fullBack: string, vocabulary: Vocabulary): Term | null {
  if (ASKS_FOR_FORMULA.test(front) && SPACED_OPERATOR.test(fullBack)) {
    return createPhraseTerm(trimFinalPunctuation(fullBack), vocabulary);
  }

  const back = removeElaboration(fullBack);
  if (countWords(back) > MAX_ANSWER_WORD_COUNT) return null;

  const bareTerm =
    LEADING_PREPOSITION.test(back) && !ASKS_FOR_TITLE.test(front)
      ? readValueTerm(back.replace(LEADING_PREPOSITION, ''), vocabulary)
      : null;
  if (!bareTerm || bareTerm.kind === 'phrase') return readValueTerm(back, vocabulary);
  return { ...bareTerm, aliases: [...bareTerm.aliases, trimFinalPunctuation(back)] };
}

/** False where the back was read only in part, or is not the only answer. */
function answersFront({ text, kind, isPlural }: Term, front: string): boolean {
  if (TRUTH_VALUE.test(text)) return front.endsWith('?') || OPEN_QUESTION.test(front);
  if (ASKS_FOR_ANY.test(front) || NON_ANSWERS.some((pattern) => pattern.test(text))) return false;
  if (readVerdict(text) !== undefined) return false;
  // A displayed formula is masked, which leaves the comment below it as the back.
  if (kind === 'phrase' && NAMES_FORMULA.test(front))
    return FORMULA_PART.test(text) || hasArrow(text);
  if (kind === 'phrase' || text.includes(' and ')) return true;
  return !SECOND_QUESTION.test(front) && (isPlural || !ASKS_FOR_SEVERAL.test(front));
}

/** True for "Vikings", but not for "Hawkins". */
function namesPeople({ isPlural, text }: Term): boolean {
  return (
    isPlural &&
    !text.includes(' ') &&
    findNounLemma(text) !== undefined &&
    !hasTrait(text, 'personName')
  );
}
