import { shortenDescription } from '@/features/generation/facts/clean-text';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm, readParentTerm } from '@/features/generation/facts/label-term';
import { readListTitle } from '@/features/generation/facts/list-title';
import { hasArrow } from '@/features/generation/language/arrows';
import { countWords, getStem, quoteText } from '@/features/generation/language/text';
import { createWordSet, hasSingularIn } from '@/features/generation/language/word-lists';
import {
  isAttributeLabel,
  isOrganizingLabel,
  splitLabel,
} from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { createPhraseTerm } from '@/features/generation/terms/create-term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

const SCORE = 6.5;
const MAX_LIST_LENGTH = 12;
const MAX_TITLE_WORD_COUNT = 6;
const MAX_NAME_WORD_COUNT = 3;
const MAX_POINT_WORD_COUNT = 10;
/** Lists of these can be told apart by what they belong to. Lists of "examples" or "pros" overlap. */
const OWNED_LIST_NOUNS = createWordSet(
  'aim cause duty function power provision responsibility result term',
);

/** An item that tells its list from a parallel one: "Sloop" below "Fore-and-aft rigs", beside "Square rigs". */
export const matchListMember: FactPattern = ({ node, index, text }, vocabulary) => {
  const list = node.parent;
  if (!list || index > 0 || list.children.length < 2 || list.children.length > MAX_LIST_LENGTH)
    return [];

  const title = vocabulary.language.isEnglish ? readListTitle(node) : null;
  if (!title || countWords(title.text) > MAX_TITLE_WORD_COUNT) return [];

  const member = readPoint(text, title.text, vocabulary) ?? readName(node, list, vocabulary);
  if (!member) return [];

  // Every item has the same prompt, so one is asked and the rest serve the parallel lists as options.
  const isAsked =
    node === list.children.find((item) => !hasArrow(item.text)) &&
    !isAttributeLabel(title.text) &&
    !isOrganizingLabel(title.text);
  return [
    {
      ...member,
      clue: title.text,
      question: `Which of these is listed under ${quoteText(title.text)}?`,
      frame: null,
      specificity: 'unique',
      score: isAsked ? SCORE : 0,
      types: ['mcq'],
      relatedSpan: title.sentence,
      quote: `${title.text}: ${text}`,
    },
  ];
};

type Member = Required<Pick<FactMatch, 'term' | 'pool'>>;

/** Reads an item of "Duties of the skipper", whose parallel lists are those of other duties. */
function readPoint(text: string, title: string, vocabulary: Vocabulary): Member | null {
  const noun = getHeadNoun(title).toLowerCase();
  if (!hasSingularIn(OWNED_LIST_NOUNS, noun) || splitLabel(text)) return null;

  const point = shortenDescription(text);
  if (countWords(point) > MAX_POINT_WORD_COUNT) return null;
  return { term: createPhraseTerm(point, vocabulary), pool: `lists of ${getStem(noun)}` };
}

/** Reads an item of a class of bare names, whose parallel lists are the classes beside it. */
function readName(node: OutlineNode, list: OutlineNode, vocabulary: Vocabulary): Member | null {
  const areBareNames = list.children.every(
    ({ text, children }) =>
      countWords(text) <= MAX_NAME_WORD_COUNT && children.length === 0 && !splitLabel(text),
  );
  const term =
    areBareNames && readParentTerm(list, vocabulary) && readLabelTerm(node.label, vocabulary);
  return term ? { term, pool: `classes of ${list.parent?.text}` } : null;
}
