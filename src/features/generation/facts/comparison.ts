import { refersToPage } from '@/features/generation/facts/description';
import type { ComparedPoint, FactMatch } from '@/features/generation/facts/fact';
import { describeSwap } from '@/features/generation/facts/false-statement';
import { createRemarkFrame } from '@/features/generation/facts/remark';
import {
  capitalizeText,
  countWords,
  listContentStems,
  quoteText,
} from '@/features/generation/language/text';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { fillFrame } from '@/features/generation/questions/wording';
import { areOverlappingTerms } from '@/features/generation/terms/overlapping-terms';
import { containsPhrase } from '@/features/notes/find-passage';
import type { Sentence } from '@/features/notes/note-structure';
import { listCollectiveOptions } from '@/features/questions/collective-options';

type Comparison = ComparedPoint & {
  /** What it says instead of the other terms. */
  counterparts: ComparedPoint[];
  entry: OutlineNode;
  termSentence: Sentence;
};

/** A comparison of more things is a list, whose entries need not differ in every point. */
export const MAX_COMPARED_TERM_COUNT = 4;
const NEGATION = /\b(?:no|not|cannot|lacks?|without)\b|n['’]t\b/i;
const ASIDE = /\(.*\)/;
const SCORE = 5.8;
const MAX_POINT_WORD_COUNT = 12;

/** Asks which of the compared terms a point belongs to. */
export function askForComparedTerm({
  term,
  text,
  counterparts,
  entry,
  termSentence,
}: Comparison): FactMatch[] {
  const otherTerms = counterparts.map((other) => other.term);
  const [otherTerm] = otherTerms;
  const isOverlapping = otherTerms.some(
    (other) => areOverlappingTerms(term, other) || containsPhrase(text, other.text),
  );
  if (!otherTerm || isOverlapping || countWords(text) > MAX_POINT_WORD_COUNT || refersToPage(text))
    return [];

  const point = quoteText(capitalizeText(text));
  const prompt = `Which of these matches ${point}?`;
  const frame = createRemarkFrame(point);

  const wrongOptions = [
    ...otherTerms.map((other) => other.text),
    ...listCollectiveOptions([term, ...otherTerms].map(({ midSentenceText }) => midSentenceText)),
  ];
  return [
    {
      term,
      clue: text,
      question: prompt,
      frame,
      specificity: 'unique',
      score: SCORE,
      types: ['mcq', 'tf'],
      claim: {
        reversal: {
          text: fillFrame(frame, '', otherTerm.text),
          change: describeSwap(term.text, otherTerm.text),
        },
        isPredictable: false,
        choice: { prompt, answer: term.text, wrongOptions, counterparts },
      },
      isRemark: true,
      entry,
      pool: 'compared terms',
      relatedSpan: termSentence,
      quote: `${term.text} – ${text}`,
    },
  ];
}

/** Tells whether `otherText` leaves out or denies a part of `text`, so that `text` is not true of both. */
export function differsFrom(text: string, otherText: string): boolean {
  const otherStems = listContentStems(otherText);
  return (
    isDenial(text) !== isDenial(otherText) ||
    listContentStems(text.replace(ASIDE, '')).some((stem) => !otherStems.includes(stem))
  );
}

export function isDenial(text: string): boolean {
  return NEGATION.test(text);
}
