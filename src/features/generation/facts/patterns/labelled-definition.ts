import type { NoteSentence } from '@/features/generation/analyze-notes';
import { describeByRemark, describeTerm } from '@/features/generation/facts/description';
import type { FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { isSplitValue } from '@/features/generation/facts/measure';
import { isShortValue } from '@/features/generation/facts/value-term';
import {
  countWords,
  isAcronym,
  isCapitalized,
  isTitleCase,
} from '@/features/generation/language/text';
import { isBodyNode } from '@/features/generation/outline/build-outline';
import { splitLabel, type LabelledText } from '@/features/generation/outline/labels';

const SCORE = 9;
const SYNONYM_PENALTY = 2;
/** Below such a title, the text after a label is its remedy and not its meaning. */
const REMEDY_LIST_TITLE =
  /\b(?:challenge|issue|problem)s\b.* (?:addressed|fixes|solutions|solved)\b/i;
/** Below such a title, the text after a label is a use or an example, and no meaning. */
const USE_LIST_TITLE = /^(?:\w+ )?(?:applications|examples|uses) of /i;
/** In "Rigs: sloop: one mast", the description belongs to the second label. */
const INNER_LABEL = /^(?:[\w-]+ ){0,2}[\w-]+(?: \([^()]*\))? ?: /;
const MAX_BARE_LABEL_WORD_COUNT = 3;
/** "Heat -> faster decay" gives an effect, not a meaning. */
const ARROW_BEFORE_EFFECT = /(?:→|->) ?(?:more|less|fewer|higher|lower|faster|slower|\w+creases?) /;
const FORMULA = /^(?:\S+ ){1,2}[=+] |^\d+\.[\d.]+ \(|^\d+ (?:means|and|if|is|when|[-x×/]) /;

/** "Delta: the land that a river builds at its mouth", also with "-" or "=". */
export const matchLabelledDefinition: FactPattern = (sentence, vocabulary) => {
  const parts = isBodyNode(sentence.node) ? splitLabel(sentence.text) : null;
  const term = readLabelTerm(parts?.label, vocabulary);
  if (!parts || !term || !isEntry(sentence, parts.label) || FORMULA.test(parts.description)) {
    return [];
  }

  const title = sentence.node.parent?.label ?? '';
  if (
    isSplitValue(parts) ||
    isSidebarTitle(sentence, parts) ||
    REMEDY_LIST_TITLE.test(title) ||
    INNER_LABEL.test(parts.description) ||
    isRepeatedLabel(sentence, parts.label)
  ) {
    return [];
  }

  const describeEntry = USE_LIST_TITLE.test(title) ? describeByRemark : describeTerm;
  const match = {
    ...describeEntry({ term, text: parts.description, score: SCORE }, vocabulary),
    entry: sentence.node,
  };
  if (!isShortValue(match.clue)) return [match];

  const isAmongDefinitions = listNeighborEntries(sentence).some(
    ({ description }) => !isShortValue(description),
  );
  const isSynonym =
    (isAmongDefinitions || sentence.emphases[0]?.start === 0) && !/\d/.test(match.clue);
  return isSynonym ? [{ ...match, score: match.score - SYNONYM_PENALTY }] : [];
};

/** Prose has colons and dashes too. An entry is marked, starts a line or stands among others. */
function isEntry(sentence: NoteSentence, label: string): boolean {
  const { node, index, emphases } = sentence;
  if (ARROW_BEFORE_EFFECT.test(sentence.text)) return false;

  const startsLine =
    index === 0 && (node.kind === 'listItem' || countWords(label) <= MAX_BARE_LABEL_WORD_COUNT);
  return startsLine || emphases[0]?.start === 0 || listNeighborEntries(sentence).length > 0;
}

/** "Field Trip: Tides of the North Sea", alone between paragraphs, is a title and defines nothing. */
function isSidebarTitle(sentence: NoteSentence, { label, description }: LabelledText): boolean {
  return (
    sentence.node.kind === 'paragraph' &&
    isTitleCase(description) &&
    !isAcronym(label) &&
    listNeighborEntries(sentence).length === 0
  );
}

/** A lowercase label that opens two lines in a row is a sample value, and neither line defines it. */
function isRepeatedLabel(sentence: NoteSentence, label: string): boolean {
  return (
    !isCapitalized(label) && listNeighborEntries(sentence).some((entry) => entry.label === label)
  );
}

function listNeighborEntries({ node, index }: NoteSentence): LabelledText[] {
  const neighbors = [
    node.sentences[index - 1] ?? node.previous,
    node.sentences[index + 1] ?? node.next,
  ];
  return neighbors.flatMap((neighbor) => splitLabel(neighbor?.text ?? '') ?? []);
}
