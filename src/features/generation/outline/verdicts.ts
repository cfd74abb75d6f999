const TRUE_OR_FALSE = /(?:\btrue ?(?:or|\/) ?false|\bT\/F)\b/i;
const TRUE_OR_FALSE_INSTRUCTION = new RegExp(
  `^${TRUE_OR_FALSE.source}(?:[:?,.]| ?[-–—])? | \\(?${TRUE_OR_FALSE.source}\\)?\\??$`,
  'i',
);
const ANSWER_MARKER = /^(?:A\d*|Ans|Answer) ?[:.)-] ?/i;
/** Punctuation tells the verdict of "No, it floats" from the first word of "No wind". */
const ISOLATED_FIRST_WORD = /^[a-z]+(?=$|[.,:;!]| [-–—(])/i;
const VERDICTS = new Map(Object.entries({ true: true, yes: true, false: false, no: false }));
const REFUTATIONS = ['false', 'incorrect', 'wrong'];
const CLOSING_REFUTATION = new RegExp(
  `[-–—(→>] ?(?:${REFUTATIONS.join('|')}|myth|not true)\\)?\\.?$`,
  'i',
);
const INLINE_VERDICT = /^(?:[-–—→=] |[([])?(True|TRUE|T|False|FALSE|F)[)\]]?\.?$/;
const KEY_VERDICT = /true|false|t|f/gi;
const VERDICT_KEY = new RegExp(
  `(?:^|(?:answers?|key|solutions)\\b)((?:[\\d\\W]{0,8}(?:${KEY_VERDICT.source})){2,})\\W{0,2}$`,
  'i',
);

/** Reads the "True", "False", "Yes" or "No" that opens `answer`. */
export function readVerdict(answer: string): boolean | undefined {
  return VERDICTS.get(readIsolatedFirstWord(answer));
}

/** Reads what follows a statement on its line: "(False)", "- True" or "F". */
export function readInlineVerdict(text: string): boolean | undefined {
  return INLINE_VERDICT.exec(text)?.[1]?.startsWith('T');
}

export function isInlineVerdict(text: string): boolean {
  return INLINE_VERDICT.test(text);
}

/** True for "No" and "Answer: true.", which have no explanation. */
export function isBareVerdict(text: string): boolean {
  return VERDICTS.has(text.replace(ANSWER_MARKER, '').replace(/\.$/, '').toLowerCase());
}

/** True for "Wrong, it floats" and "Answer: false". */
export function opensWithRefutation(text: string): boolean {
  return REFUTATIONS.includes(readIsolatedFirstWord(text.replace(ANSWER_MARKER, '')));
}

/** True for "Cork sinks (myth)". */
export function closesWithRefutation(text: string): boolean {
  return CLOSING_REFUTATION.test(text);
}

/** Counts the verdicts of a key on one line: "Answers: F, T, F", "Key: FTF" or "1-True 2-False". */
export function countKeyVerdicts(text: string): number {
  return VERDICT_KEY.exec(text)?.[1]?.match(KEY_VERDICT)?.length ?? 0;
}

export function mentionsTrueOrFalse(text: string): boolean {
  return TRUE_OR_FALSE.test(text);
}

/** Drops the "True or false:" before a statement, or the "(T/F)" after it. */
export function removeTrueOrFalse(text: string): string {
  return text.replace(TRUE_OR_FALSE_INSTRUCTION, '');
}

function readIsolatedFirstWord(text: string): string {
  return ISOLATED_FIRST_WORD.exec(text)?.[0].toLowerCase() ?? '';
}
