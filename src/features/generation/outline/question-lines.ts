/** Typed without a question mark. With a capital, "How sails work" would be a title. */
export const LOWERCASE_QUESTION =
  /^(?:(?:wh(?:at|en|ere|ich|y)|how)(?: [\w-]+){0,2}? (?:is|are|was|were|do|does|did)|who) [^.:,?]+$/;

const QUESTION_FORMS = [
  /\?$/,
  /^(?:define|explain) /i,
  /^(?:what|when|where|who)(?: is| are| was| were| did|['’]s) [^.:]+$/i,
  LOWERCASE_QUESTION,
  /___(?!.*: \w)/,
];

/** Tells whether `text` asks something, or has a gap to fill. */
export function isQuestionText(text: string): boolean {
  return QUESTION_FORMS.some((form) => form.test(text));
}
