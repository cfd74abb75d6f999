import { splitWords } from '@/features/generation/language/text';
import { createWordSet, hasSingularIn } from '@/features/generation/language/word-lists';
import type { LabelledText } from '@/features/generation/outline/labels';

const MEASURE_NOUNS = createWordSet(`
  age angle capacity charge constant cost count density depth distance dose duration frequency height
  length limit mass number ph population port pressure price range rate ratio saturation size speed
  temperature value volume wavelength weight width
`);
const CLOSING_NUMBER = /(?:^|(\w+) )\d[\d.,]*$/;

/** Tells whether `text` says what a number measures: "Speed limits", "Hull length". */
export function namesMeasure(text: string): boolean {
  return splitWords(text.toLowerCase()).some((word) => hasSingularIn(MEASURE_NOUNS, word));
}

/** True for the range "Depth 5 - 100 m" and the ratio "3: 1", whose first half is no label. */
export function isSplitValue({ label, description }: LabelledText): boolean {
  const [number, noun] = CLOSING_NUMBER.exec(label) ?? [];
  if (number === undefined || !/^\d/.test(description)) return false;
  return noun === undefined || namesMeasure(noun);
}
