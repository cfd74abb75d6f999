import {
  capitalizeText,
  listContentStems,
  quoteText,
  splitWords,
} from '@/features/generation/language/text';
import { buildFalseStatement } from '@/features/generation/on-device/build-false-statement';
import {
  findQuotedSentences,
  type ModelPassage,
} from '@/features/generation/on-device/model-passages';
import type { ModelQuestion } from '@/features/generation/on-device/model-prompt';
import { cleanLabel, isLabelShaped, isOrganizingLabel } from '@/features/generation/outline/labels';
import { findQuestionFault } from '@/features/generation/validate-question';
import { containsPhrase } from '@/features/notes/find-passage';
import { FORMULA_PLACEHOLDER } from '@/features/notes/strip-markup';
import { TRUE_FALSE_OPTIONS } from '@/features/questions/question-format';
import { quoteNotes } from '@/features/questions/quote-notes';
import { createRandomSource, deriveSeed, shuffleItems } from '@/lib/random';
import type { QuestionDraft, QuestionType } from '@/types/question';

/** A shorter quote matches too many sentences to tell which one the model meant. */
const MIN_QUOTE_WORD_COUNT = 3;
/** A longer span contains almost any answer, so it proves nothing. */
const MAX_SPAN_LENGTH = 400;

/** `quote` is the notes' own text of the whole sentences that the model quoted. */
type DraftBuilder = (base: QuestionDraft, question: ModelQuestion) => QuestionDraft | null;

const DRAFT_BUILDERS: Record<QuestionType, DraftBuilder> = {
  short: (base) => base,
  mcq: buildMultipleChoice,
  tf: buildTrueFalse,
};

/**
 * Turns the model's question into a draft of `type`, or returns null if `passage` does not support
 * it. The span and the explanation come from the notes, never from the model.
 */
export function groundQuestion(
  question: ModelQuestion,
  type: QuestionType,
  passage: ModelPassage,
): QuestionDraft | null {
  const sentences = findQuotedSentences(passage, question.quote);
  const [first, last] = [sentences.at(0), sentences.at(-1)];
  if (!first || !last || splitWords(question.quote).length < MIN_QUOTE_WORD_COUNT) return null;

  const quote = passage.text.slice(first.passageSpan.spanStart, last.passageSpan.spanEnd);
  if (quote.length > MAX_SPAN_LENGTH || quote.includes(FORMULA_PLACEHOLDER)) return null;

  const { prompt, answer } = question;
  const base: QuestionDraft = {
    type: 'short',
    topic: selectTopic(first.heading, answer),
    prompt,
    options: [],
    answer,
    acceptedAnswers: [answer],
    explanation: quoteNotes(quote.replace(/\s+/g, ' ')),
    optionExplanations: [],
    pageIndex: passage.page.pageIndex,
    spanStart: first.spanStart,
    spanEnd: last.spanEnd,
    generator: 'onDeviceModel',
  };
  const draft = DRAFT_BUILDERS[type](base, { ...question, quote });
  return draft && findQuestionFault(draft, passage.page.text) === null ? draft : null;
}

/** Every option is capitalised, so that casing does not single out the answer. */
function buildMultipleChoice(base: QuestionDraft, question: ModelQuestion): QuestionDraft {
  const answer = capitalizeText(question.answer);
  const distractors = listSafeDistractors(question).map(capitalizeText);
  const options = shuffleItems([answer, ...distractors], createRandomSource(deriveSeed(answer)));
  return { ...base, type: 'mcq', options, answer, acceptedAnswers: [answer] };
}

/** The key cannot come from the model: true is the notes' sentence, and false is a swap in it. */
function buildTrueFalse(base: QuestionDraft, question: ModelQuestion): QuestionDraft | null {
  const { quote, answer: term } = question;
  const [distractor] = listSafeDistractors(question);
  const falseStatement = distractor && buildFalseStatement(quote, { answer: term, distractor });
  if (!falseStatement) return null;

  const isTrue = createRandomSource(deriveSeed(quote))() < 0.5;
  const [trueOption, falseOption] = TRUE_FALSE_OPTIONS;
  const answer = isTrue ? trueOption : falseOption;
  const change = `It’s ${quoteText(term)}, not ${quoteText(distractor)}.`;
  return {
    ...base,
    type: 'tf',
    prompt: isTrue ? capitalizeText(quote) : falseStatement,
    options: [...TRUE_FALSE_OPTIONS],
    answer,
    acceptedAnswers: [answer],
    explanation: isTrue ? base.explanation : `${change} ${base.explanation}`,
  };
}

/** A term that the quote also names, or a narrower form of the answer, may be right too. */
function listSafeDistractors({ quote, answer, distractors }: ModelQuestion): string[] {
  return distractors.filter(
    (distractor) => !containsPhrase(quote, distractor) && !containsPhrase(distractor, answer),
  );
}

function selectTopic(heading: string | null, answer: string): string | null {
  const topic = cleanLabel(heading ?? '');
  if (!isLabelShaped(topic) || isOrganizingLabel(topic)) return null;

  const topicStems = listContentStems(topic);
  return listContentStems(answer).some((stem) => topicStems.includes(stem)) ? null : topic;
}
