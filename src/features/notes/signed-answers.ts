/** A line that opens with ">" or an unspaced "-", below a question that is not itself quoted. */
const MARKED_ANSWER = /(?:>|-(?=\p{L}))(?<=^(?! *>).*\?[ *]*\n\s*.).*/gmu;
const SIGNED_VALUES = [
  /^>=? ?[$£€]?(?!\d+[.)] )\d/,
  /^-(?:(?:sin|cos|tan|sec|cosec|csc|cot)h?|ln|log)x?\b/,
  /^-(?!no\b)[a-zA-Z]{1,2}\.? *$|^-\p{L}{1,3}[\d/^*²³(]/u, // "-kx" and "-GM/r"
];

/**
 * Returns the offsets of the signs of answers such as ">30" and "-sin x". A character that also
 * opens a worded answer in `text` is a bullet or a quote marker instead.
 */
export function findSignOffsets(text: string): Set<number> {
  const answers = [...text.matchAll(MARKED_ANSWER)];
  const markers = new Set(
    answers.filter(([line]) => !isSignedValue(line)).map(([line]) => line[0]),
  );
  return new Set(answers.filter(([line]) => !markers.has(line[0])).map(({ index }) => index));
}

function isSignedValue(line: string): boolean {
  return SIGNED_VALUES.some((pattern) => pattern.test(line));
}
