const COURSE_WORDINGS = [
  /\b(?:ch|chapter|lec|lecture|lesson|module|paper|period|session|unit|week|wk|year)\.? ?\d{1,2}(?:[-–.]\d+|[a-z])?\b(?: notes)?/gi,
  /\b\d{1,2}\/\d{1,2}(?:\/\d{2,4})?\b(?! [a-z])/g, // the date of a lesson
  /\((?:p|pp|pg|pages?)\.? ?\d[^()]*\)/gi,
  /\((?:cont\.?|continued|cont['’]d|(?:know|came|shared|midterm|exam)\b[^()]*)\)/gi,
  /\b(?:cheat ?sheet|knowledge organi[sz]er|study guide|key (?:dates|terms)|(?:practice|self)[ -](?:quiz|test))\b/gi,
  /\b(?:(?:class|cornell|lecture|reading|revision) notes|(?:review|revision) questions|(?:final|midterm) review)\b/gi,
];
const LOOSE_SEPARATORS = /^[\s,:.|•–—-]+|[\s,:|•–—-]+$|\(\)| (?=\))/g;
const DOUBLED_SEPARATOR = / ?[,:|•–—-] +[,:|•–—-] /g;

/** Drops what a title says about the course: "Sailing – Unit 3 Practice Test" gives "Sailing". */
export function removeCourseWording(title: string): string {
  const subject = COURSE_WORDINGS.reduce((text, wording) => text.replace(wording, ''), title);
  if (subject === title) return title;
  return subject
    .replace(DOUBLED_SEPARATOR, ': ')
    .replace(LOOSE_SEPARATORS, '')
    .replace(/ +(?=[ :])/g, '')
    .trim();
}
