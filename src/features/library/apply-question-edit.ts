import { createQuestionFormSchema, type QuestionForm } from '@/features/library/question-form';
import { quoteNotes } from '@/features/questions/quote-notes';
import type { Question } from '@/types/question';

/**
 * Validates `form` and returns the edited question. An explanation applies to one prompt and one
 * answer, so if either changes it becomes a quotation of `passageText`.
 */
export function applyQuestionEdit(
  question: Question,
  form: QuestionForm,
  passageText: string,
): Question {
  const { prompt, choices, answerIndex } = createQuestionFormSchema(question.type).parse(form);
  const texts = choices.map((choice) => choice.text);
  const answer = texts[answerIndex] ?? question.answer;
  const isShortAnswer = question.type === 'short';
  const keepsExplanations = prompt === question.prompt && answer === question.answer;

  return {
    ...question,
    prompt,
    answer,
    options: isShortAnswer ? [] : texts,
    acceptedAnswers: isShortAnswer ? texts : [answer],
    explanation: keepsExplanations ? question.explanation : quoteNotes(passageText),
    optionExplanations: question.optionExplanations.filter(
      ({ option }) => keepsExplanations && texts.includes(option),
    ),
    editedByUser: true,
  };
}
