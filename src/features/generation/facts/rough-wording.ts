import { sumBy } from 'es-toolkit';

/** Marks of shorthand, which reads badly once it is lifted from the page. */
const ROUGH_WORDINGS = [
  { pattern: /;| [-–] /, penalty: 1.5 }, // several points in one line
  { pattern: /(?:;| [-–] ).*(?:;| [-–] |, \d)/, penalty: 2 },
  { pattern: /[a-z]{4} ?\/ ?[A-Za-z]{2}/, penalty: 1.5 }, // alternatives
  { pattern: /\(/, penalty: 0.5 },
  { pattern: /\w{3}\. +[-a-z]|\d\(\d\)/, penalty: 4 }, // a second sentence or a citation
  { pattern: /\b[A-Z]{1,2}\d\b.*\b[A-Z]{1,2}\d\b/, penalty: 2 }, // the labels of a diagram
  { pattern: /\b(?:the|an?) (?:of|the|and)\b|\b(\w{2,4}) \1\b/, penalty: 4 }, // a slip of the pen
  { pattern: /\b(?:dont|doesnt|cant|isnt|it s|(?:in|of|at) (?:was|were))\b|\bw\//, penalty: 4 }, // a lost character or word
  { pattern: /\bagain\b|\b(?:in|within|of|for) that \w+$/, penalty: 3 }, // a reference to an earlier line
];

export function getWordingPenalty(clue: string): number {
  return sumBy(ROUGH_WORDINGS, ({ pattern, penalty }) => (pattern.test(clue) ? penalty : 0));
}
