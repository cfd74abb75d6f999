import { sumBy } from 'es-toolkit';

import { countWords } from '@/features/generation/language/text';

/** Some 140 sentences, which is many more facts than the rounds on one source ask. */
const MAX_TAGGED_LENGTH = 14_000;
/** Likely definitions alone give as many facts from less text. */
const MAX_DEFINITIONS_LENGTH = 10_500;
const MAX_BRIEF_DEFINITION_LENGTH = 180;
const MAX_PLAIN_SENTENCE_WORD_COUNT = 16;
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

  const definitionLength = sumBy(rankedSentences, ({ sentence, rank }) =>
    rank < TIERS.plain ? sentence.text.length : 0,
  );
  const maxLength =
    definitionLength > MAX_TAGGED_LENGTH ? MAX_DEFINITIONS_LENGTH : MAX_TAGGED_LENGTH;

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
  return countWords(text) <= MAX_PLAIN_SENTENCE_WORD_COUNT ? TIERS.plain : TIERS.other;
}
