import { sumBy } from 'es-toolkit';

/** Some 140 sentences. The rest of the prose gives no questions. */
const MAX_TAGGED_LENGTH = 14_000;
/** Very long notes take longer to parse, so they tag less to keep the total time down. */
const MIN_VERY_LONG_NOTES_LENGTH = 70_000;
const MAX_TAGGED_LENGTH_IN_VERY_LONG_NOTES = 9_500;
const MAX_BRIEF_DEFINITION_LENGTH = 180;
const MAX_PLAIN_SENTENCE_LENGTH = 100;
/** The order in which sentences are picked. */
const TIERS = { briefDefinition: 0, longDefinition: 1, plain: 2, other: 3 };
/** Its multiples, taken modulo 1, fall evenly over the unit interval. */
const GOLDEN_RATIO = 1.618034;

const NAMING_CUE = /called|termed|known as|referred to as|refers? to|defined as/;
const DEFINITION_OPENING = /^(?:\S+ ){1,5}(?:is|are|was) (?:the|an?) /;
const DEPENDENT_OPENING = /^(?:This|These|Those|It|They|Figure)\b/;

/** Tagging takes most of a generation's time, so long notes tag only their promising sentences. */
export function selectSentencesToTag<Item extends { text: string }>(
  sentences: readonly Item[],
): Set<Item> {
  const rankedSentences = sentences
    .map((sentence, index) => ({
      sentence,
      rank: getTier(sentence.text) + ((index * GOLDEN_RATIO) % 1),
    }))
    .sort((first, second) => first.rank - second.rank);

  const isVeryLong = sumBy(sentences, ({ text }) => text.length) >= MIN_VERY_LONG_NOTES_LENGTH;
  const maxLength = isVeryLong ? MAX_TAGGED_LENGTH_IN_VERY_LONG_NOTES : MAX_TAGGED_LENGTH;

  const selection = new Set<Item>();
  let totalLength = 0;
  for (const { sentence } of rankedSentences) {
    totalLength += sentence.text.length;
    if (totalLength > maxLength) break;
    selection.add(sentence);
  }
  return selection;
}

function getTier(text: string): number {
  if (DEPENDENT_OPENING.test(text)) return TIERS.other;
  if (DEFINITION_OPENING.test(text) || NAMING_CUE.test(text))
    return text.length <= MAX_BRIEF_DEFINITION_LENGTH
      ? TIERS.briefDefinition
      : TIERS.longDefinition;
  return text.length <= MAX_PLAIN_SENTENCE_LENGTH ? TIERS.plain : TIERS.other;
}
