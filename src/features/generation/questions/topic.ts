import { isCleanText } from '@/features/generation/facts/clean-text';
import type { Fact } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { containsExpansion, hasInitials } from '@/features/generation/language/acronyms';
import { isCommonWord } from '@/features/generation/language/lexicon';
import { isSentenceOpening } from '@/features/generation/language/sentence-opening';
import {
  applyTitleCase,
  areStemsRelated,
  capitalizeText,
  getStem,
  isAcronym,
  isContentWord,
  isTitleCase,
  listContentStems,
  splitWords,
} from '@/features/generation/language/text';
import { INSTRUCTION_VERBS, MONTHS } from '@/features/generation/language/word-lists';
import { listAncestors, PLAIN_HEADING_RANK } from '@/features/generation/outline/build-outline';
import { removeCourseWording } from '@/features/generation/outline/course-wording';
import { isAttributeLabel, isOrganizingLabel } from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { isQuestionText } from '@/features/generation/outline/question-lines';
import { getSpellingPenalty } from '@/features/generation/questions/misspelling';
import { isNumericTerm, type Term } from '@/features/generation/terms/term';
import { isRepeatedPhrase, type Vocabulary } from '@/features/generation/terms/vocabulary';
import { containsPhrase } from '@/features/notes/find-passage';

const MAX_TOPIC_LENGTH = 48;
const ALL_CAPITALS = /^[^a-z]+ [^a-z]*[A-Z]{5}[^a-z]*$/;
const DAY_NUMBER = /\b\d\d?\b/;
const FULL_NAME = /^[A-Z][a-z]+ [A-Z][\w'’-]+$/;
const CLASS_LINE = /\b(?:Period|Block|Section) \w{1,3}$|^(?:Mrs?|Ms|Dr|Prof|Professor)\b/;
const NON_SUBJECTS = [
  /\?| (?:is|are)$|^(?:example|from|here|there)\b|^\(/i, // a part of a sentence
  /external links$|^the (?:beginning|end|rest)$/i,
  /^(?:back|front)$|\b(?:true or false|multiple choice|fill in the)\b/i, // the parts of a card or a test
  /\b(?:due|exam|quiz|test) (?:on )?(?:\w{3,6}day|tomorrow)\b/i, // a reminder
  /^[$&+%]|^\d{1,3} chapter |^(?:\D+ ){3}\d{3}$/i, // shorthand or a running header
  /^[A-Z]{3,4} ?\d{3,4}$/i, // a course code
  /\b\d\d?\.\d\d?\.\d{2,4}$/, // a name or a course, and a date
  /\.(?:docx?|md|pdf|pptx?|txt)$/i,
];

/** Every question of a section checks the same headings. */
const subjectLabelsByNode = new WeakMap<OutlineNode, string | null>();

/** Returns the nearest heading or parent bullet that hints at none of `hiddenTerms`, nor at a compared term. */
export function findTopic(
  fact: Fact,
  hiddenTerms: readonly Term[],
  vocabulary: Vocabulary,
): string | null {
  const counterparts = fact.claim?.choice?.counterparts;
  const terms = [
    ...hiddenTerms,
    ...(counterparts ? [fact, ...counterparts].map(({ term }) => term) : []),
  ];
  const topic = listAncestors(fact.sentence.node)
    .flatMap((node) => getSubjectLabel(node, vocabulary) ?? [])
    .find((label) => label !== fact.clue && !terms.some((term) => hintsAtTerm(label, term, fact)));
  if (!topic) return null;
  return ALL_CAPITALS.test(topic) ? applyTitleCase(topic.toLowerCase()) : capitalizeText(topic);
}

function getSubjectLabel(node: OutlineNode, vocabulary: Vocabulary): string | null {
  if (!subjectLabelsByNode.has(node)) {
    const label = removeCourseWording(node.label ?? '');
    const isSubject =
      namesSubject({ ...node, label }, vocabulary) && !isFalseHeading(node, vocabulary);
    subjectLabelsByNode.set(node, isSubject ? label : null);
  }
  return subjectLabelsByNode.get(node) ?? null;
}

function namesSubject({ kind, label, level }: OutlineNode, vocabulary: Vocabulary): boolean {
  if (!label || label.length > MAX_TOPIC_LENGTH || !isCleanText(label, vocabulary.language)) {
    return false;
  }
  const words = splitWords(label.toLowerCase());
  const isLessonDate = words.some((word) => MONTHS.has(word)) && DAY_NUMBER.test(label);
  if (
    INSTRUCTION_VERBS.has(words[0] ?? '') ||
    isQuestionLabel(label) ||
    isLessonDate ||
    getSpellingPenalty(label, vocabulary) > 0
  )
    return false;
  if (kind !== 'heading') return readLabelTerm(label, vocabulary) !== null;
  const isSentenceFragment =
    level === PLAIN_HEADING_RANK &&
    vocabulary.language.isEnglish &&
    !isTitleCase(label) &&
    isSentenceOpening(label);
  return (
    !isSentenceFragment &&
    (words.length === 1 || words.some((word) => isSubjectWord(word, vocabulary))) &&
    !isOrganizingLabel(label) &&
    !isAttributeLabel(label) &&
    !NON_SUBJECTS.some((pattern) => pattern.test(label))
  );
}

/** True for a line that only has a heading's shape: the author's name, an answer or shorthand. */
function isFalseHeading(node: OutlineNode, vocabulary: Vocabulary): boolean {
  const { text, level, previous } = node;
  if (node.keyedQuestion) return true;
  if (!previous) return isAuthorName(node, vocabulary);

  const continuesLines = previous.kind === 'paragraph' && !node.followsBlankLine;
  return (
    node.kind === 'heading' && level === PLAIN_HEADING_RANK && continuesLines && /^[a-z]/.test(text)
  );
}

/** The class or the teacher follows a student's name, which the notes do not use again. */
function isAuthorName({ text, next }: OutlineNode, vocabulary: Vocabulary): boolean {
  const isUsedAgain = splitWords(text).some((word) => isRepeatedPhrase(vocabulary, getStem(word)));
  return FULL_NAME.test(text) && CLASS_LINE.test(next?.text ?? '') && !isUsedAgain;
}

/** A word of the term is no hint where the clue already shows it. */
function hintsAtTerm(label: string, term: Term, { clueStems }: Fact): boolean {
  const names = [term.text, ...term.aliases];
  if (
    names.some(
      (name) =>
        containsPhrase(label, name) ||
        containsExpansion(label, name) ||
        containsAcronym(label, name),
    ) ||
    (isNumericTerm(term) && /\d{3}|century/i.test(label))
  ) {
    return true;
  }

  const isShownBy = (stems: readonly string[], stem: string): boolean =>
    stems.some((other) => areStemsRelated(stem, other));
  const labelStems = listContentStems(label);
  return names
    .flatMap(listContentStems)
    .some((stem) => isShownBy(labelStems, stem) && !isShownBy(clueStems, stem));
}

/** True where `label` has "UN" and `name` is "United Nations". */
function containsAcronym(label: string, name: string): boolean {
  return splitWords(label)
    .filter(isAcronym)
    .map((word) => word.replace(/s$/, ''))
    .some((acronym) => hasInitials(name, acronym) || containsExpansion(name, acronym));
}

/** "Who Are Skippers" is a chapter's title, while "Who are the skippers" is a card. */
function isQuestionLabel(label: string): boolean {
  return label.endsWith('?') || (isQuestionText(label) && !/^\w+ [A-Z]/.test(label));
}

/** A heading such as "Back to top" has no word that is rare or that the notes use again. */
function isSubjectWord(word: string, vocabulary: Vocabulary): boolean {
  if (!isContentWord(word) || isOrganizingLabel(word)) return false;
  return (
    !vocabulary.language.isEnglish ||
    !isCommonWord(word) ||
    isRepeatedPhrase(vocabulary, getStem(word))
  );
}
