/** Its word order shows a question, unlike that of "How sails work" and "When wind is light". */
const UNMARKED_QUESTION =
  /^(?:(?:what(?: \w+)?|when|where|why|how) (?:is|are|was|were|do|does|did)|how (?:many|much)|which(?! is| are| \w+s )|who) [^.:,?]+$/i;

/** What the learner chose in a marked quiz, which may be wrong. */
export const ATTEMPTED_ANSWER =
  /^(?:(?:your|my|selected) answer|you (?:answered|chose|selected)) ?:/i;

const CARD_NUMBER = /^(?:Q|A|Question |Answer )(\d{1,3})[.:)]/;
const QUESTION_FORMS = [
  /\?$/,
  /^(?:define|explain|(?:give|name|state) the) /i,
  /^(?:what|when|where|who)(?: is| are| was| were| did|['’]s) [^.:]+$/i,
  /___(?!.*: \w)/,
];

/** Tells whether `text` asks something, or has a gap to fill. */
export function isQuestionText(text: string): boolean {
  return QUESTION_FORMS.some((form) => form.test(text)) || isUnmarkedQuestion(text);
}

/** True for a question that was typed without its question mark, but not for "WHO warns of flu". */
export function isUnmarkedQuestion(text: string): boolean {
  return UNMARKED_QUESTION.test(text) && /^.[a-z]/.test(text);
}

/** Returns the "3" of "Q3. …" or "A3: …". */
export function readCardNumber(text: string): string | undefined {
  return CARD_NUMBER.exec(text)?.[1];
}
