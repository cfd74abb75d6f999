import type { AnalyzedNotes, NoteSentence } from '@/features/generation/analyze-notes';
import type { Fact } from '@/features/generation/facts/fact';
import { isSelfContained } from '@/features/generation/facts/self-contained';
import { listSubtypeKeys } from '@/features/generation/facts/term-families';
import { containsKey, getPhraseKey } from '@/features/generation/language/text';
import { joinWords } from '@/features/generation/language/word';
import { splitLabel } from '@/features/generation/outline/labels';
import type { Term } from '@/features/generation/terms/term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

export type NotesProfile = {
  vocabulary: Vocabulary;
  sentenceCount: number;
  definedKeys: ReadonlySet<string>;
  subtypeKeys: ReadonlySet<string>;
  /** Short sentences that each stand alone. The learner wrote every one down to be asked. */
  isFactList: boolean;
  /** A list of about a dozen facts, of which a round needs nearly all. */
  isShortFactList: boolean;
  /** What a list of facts opens with and keeps returning to. */
  mainSubject: Term | null;
};

const MIN_FACT_LIST_SHARE = 0.6;
/** Longer notes must be plainer to count, or a textbook section would pass for a list. */
const MAX_SHORT_NOTES_SENTENCE_COUNT = 30;
const MAX_SHORT_LIST_SENTENCE_COUNT = 15;
const MIN_MAIN_SUBJECT_SHARE = 0.3;
const MIN_MAIN_SUBJECT_SENTENCE_COUNT = 4;
const MAX_TYPED_SENTENCE_LENGTH = 12;
const MAX_PLAIN_SENTENCE_LENGTH = { shortNotes: 28, longNotes: 16 };

export function createNotesProfile(
  { sentences, vocabulary }: AnalyzedNotes,
  facts: readonly Fact[],
): NotesProfile {
  const bodySentences = sentences.filter(({ node }) => node.kind !== 'heading');
  const isShort = bodySentences.length <= MAX_SHORT_NOTES_SENTENCE_COUNT;
  const maxLength = MAX_PLAIN_SENTENCE_LENGTH[isShort ? 'shortNotes' : 'longNotes'];
  const plainFacts = bodySentences.filter(
    (sentence) =>
      (isShort && isBriefSentence(sentence)) ||
      (sentence.words.length <= maxLength && isPlainFact(sentence)),
  );
  const isFactList = plainFacts.length >= bodySentences.length * MIN_FACT_LIST_SHARE;
  const definitions = facts.filter((fact) => fact.specificity === 'defining');
  return {
    vocabulary,
    sentenceCount: sentences.length,
    definedKeys: new Set(definitions.map((fact) => fact.term.key)),
    subtypeKeys: listSubtypeKeys(facts, vocabulary),
    isFactList,
    isShortFactList: isFactList && bodySentences.length <= MAX_SHORT_LIST_SENTENCE_COUNT,
    mainSubject: isFactList ? findMainSubject(bodySentences, facts) : null,
  };
}

/** Tells whether `fact` describes the main subject, and asks for it. */
export function isMainSubject({ term, specificity }: Fact, { mainSubject }: NotesProfile): boolean {
  return !!mainSubject && specificity === 'descriptive' && containsKey(mainSubject.key, term.key);
}

function findMainSubject(sentences: readonly NoteSentence[], facts: readonly Fact[]): Term | null {
  const opening = facts.find(
    ({ sentence, isAboutTerm }) => sentence === sentences[0] && isAboutTerm,
  );
  if (!opening) return null;

  const headStem = opening.termStems.at(-1) ?? '';
  const { length: count } = sentences.filter(({ words }) =>
    containsKey(getPhraseKey(joinWords(words)), headStem),
  );
  return count >=
    Math.max(MIN_MAIN_SUBJECT_SENTENCE_COUNT, sentences.length * MIN_MAIN_SUBJECT_SHARE)
    ? opening.term
    : null;
}

function isPlainFact({ text, clauses: [clause] }: NoteSentence): boolean {
  if (!clause || splitLabel(text)) return false;
  return isSelfContained(clause.words);
}

function isBriefSentence({ text, words, clauses }: NoteSentence): boolean {
  return clauses.length > 0 && words.length <= MAX_TYPED_SENTENCE_LENGTH && !splitLabel(text);
}
