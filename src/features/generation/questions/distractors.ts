import { sortBy } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';
import { arePeers, haveSameHead } from '@/features/generation/facts/fact-relations';
import { matchQuestionAndAnswer } from '@/features/generation/facts/patterns/question-and-answer';
import { MIN_FACT_SCORE } from '@/features/generation/facts/score-fact';
import { hasTrait } from '@/features/generation/language/lexicon';
import { couldBeCorrect } from '@/features/generation/questions/could-be-correct';
import { matchKinds, type KindMatch } from '@/features/generation/questions/distractor-kind';
import {
  findEntry,
  listNearbyEntries,
  type FactIndex,
  type TermEntry,
} from '@/features/generation/questions/fact-index';
import { MIN_SIBLING_SIMILARITY, rateSimilarity } from '@/features/generation/questions/similarity';
import { listSupplementaryTerms } from '@/features/generation/questions/supplementary-terms';
import { findCategory } from '@/features/generation/terms/categories';
import { matchNumber } from '@/features/generation/terms/inflect-term';
import { areOverlappingTerms } from '@/features/generation/terms/overlapping-terms';
import { areSisterTerms } from '@/features/generation/terms/sister-groups';
import type { Term } from '@/features/generation/terms/term';
import { getHeadNoun, isConcreteTerm } from '@/features/generation/terms/term-classes';
import { areLexicalSiblings } from '@/features/generation/terms/term-relations';
import { listMentions } from '@/features/generation/terms/vocabulary';
import { containsPhrase } from '@/features/notes/find-passage';
import { createRandomSource, deriveSeed } from '@/lib/random';

export type Distractor = {
  term: Term;
  /** What the notes say about the term; null for a supplementary term. */
  fact: Fact | null;
  similarity: number;
  kindMatch: KindMatch;
};

type DistractorRequest = {
  count: number;
  /** True when the term goes into the fact's sentence, whose verb must agree with it. */
  mustAgreeInNumber: boolean;
};

/** Below a true sibling from the notes, above a term of another kind. */
const SUPPLEMENTARY_SIMILARITIES = { sister: 4.4, other: 3 };
/** Above what a person or a place scores against a concept. */
const MIN_UNRELATED_SIMILARITY = -3;
/** A learner takes a defined or highlighted term for a possible answer more readily. */
const KEY_TERM_BONUS = 1;
/** Varies the choice among equals, so that a round does not repeat the same few options. */
const SIMILARITY_JITTER = 0.5;

/** A term with no fact of its own must recur this often to pass for one. */
const MIN_PLAIN_TERM_MENTION_COUNT = 3;
const MIN_DETAILED_CLUE_STEM_COUNT = 7;

const MIN_TRUE_SIBLING_SIMILARITY = 4.5;
const MAX_CANDIDATE_COUNT = 14;
const KIND_MATCHES: KindMatch[] = ['close', 'loose', 'none'];

/** Multiple choice and true/false share one ranking, and the checks of its candidates. */
const rankingsByFact = new WeakMap<Fact, Distractor[]>();
const verdictsByCandidate = new WeakMap<Distractor, boolean>();

/** Tells whether the notes treat a distractor as they treat the answer, and do not merely mention it. */
export function isTrueSibling(
  { term: answer }: Fact,
  { term, fact, similarity, kindMatch }: Distractor,
): boolean {
  if (kindMatch !== 'close') return false;
  if (
    !fact ||
    answer.kind !== 'concept' ||
    findCategory(term.text) ||
    areSisterTerms(answer, term) ||
    (fact.score >= MIN_FACT_SCORE && isConcreteTerm(answer) && areLexicalSiblings(answer, term)) ||
    fact.termStems.at(-1) === getHeadNoun(answer.key)
  )
    return true;

  const isDescribed = fact.score >= MIN_FACT_SCORE || !!fact.pool || !!fact.entry;
  return isDescribed && similarity >= MIN_TRUE_SIBLING_SIMILARITY;
}

/** Returns up to `count` terms that are like the answer and that the notes show to be wrong. */
export function findDistractors(
  fact: Fact,
  index: FactIndex,
  { count, mustAgreeInNumber }: DistractorRequest,
): Distractor[] {
  const candidates = rankingsByFact.get(fact) ?? rankCandidates(fact, index);
  rankingsByFact.set(fact, candidates);

  const distractors: Distractor[] = [];
  for (const candidate of candidates) {
    if (mustAgreeInNumber && candidate.term.isPlural !== fact.term.isPlural) continue;
    if (!isSurelyWrong(candidate, fact, index)) continue;
    if (distractors.some(({ term }) => areOverlappingTerms(term, candidate.term))) continue;

    distractors.push(candidate);
    if (distractors.length === count) break;
  }
  return distractors;
}

function isSurelyWrong(candidate: Distractor, fact: Fact, index: FactIndex): boolean {
  const knownVerdict = verdictsByCandidate.get(candidate);
  if (knownVerdict !== undefined) return knownVerdict;

  const entry = findEntry(index, fact, candidate.term.key);
  const verdict =
    !areOverlappingTerms(fact.term, candidate.term) &&
    !(entry && couldBeCorrect(fact, entry, index));
  verdictsByCandidate.set(candidate, verdict);
  return verdict;
}

function rankCandidates(fact: Fact, index: FactIndex): Distractor[] {
  const random = createRandomSource(deriveSeed(fact.clue));
  const entries = listNearbyEntries(index, fact);
  const broadKeys = listBroadKeys(entries);
  const siblings = entries
    .filter(
      (entry) => isUsableDistractor(entry, fact, index) && !broadKeys.has(entry.fact.term.key),
    )
    .map((entry) => {
      const sibling = entry.facts.find((other) => arePeers(fact, other)) ?? entry.fact;
      // A cell or a stage is quoted as it is.
      const isValue = fact.pool !== undefined && fact.specificity === 'unique';
      const term = isValue ? sibling.term : matchNumber(sibling.term, fact.term, index.vocabulary);
      const similarity =
        rateSimilarity(fact, sibling, term) +
        (entry.importance === 'key' && !index.isFactList ? KEY_TERM_BONUS : 0) +
        random() * SIMILARITY_JITTER;
      return { term, fact: sibling, similarity };
    });
  const supplements = listSupplementaryTerms(fact, index, random)
    .filter((term) => !containsPhrase(fact.sentence.text, term.text))
    .map((term) => ({
      term,
      fact: null,
      similarity: SUPPLEMENTARY_SIMILARITIES[areSisterTerms(fact.term, term) ? 'sister' : 'other'],
    }));

  const minSimilarity = getMinSimilarity(fact, index);
  const candidates = [...siblings, ...supplements]
    .filter(({ similarity }) => similarity >= minSimilarity)
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((candidate) => ({
      ...candidate,
      kindMatch:
        candidate.similarity < MIN_SIBLING_SIMILARITY && !index.isFactList
          ? 'none'
          : matchKinds(fact, candidate, index.vocabulary),
    }));
  return sortBy(candidates, [({ kindMatch }) => KIND_MATCHES.indexOf(kindMatch)]);
}

/** Where another term is surely wrong, an easy question beats none. */
function getMinSimilarity(
  { specificity, isRemark, term, pattern }: Fact,
  { isFactList }: FactIndex,
): number {
  if (isFactList) return -Infinity;
  const isDefinition = specificity === 'defining' && !isRemark && term.kind === 'concept';
  const isConceptCard = pattern === matchQuestionAndAnswer && term.kind === 'concept';
  return isDefinition || isConceptCard ? MIN_UNRELATED_SIMILARITY : MIN_SIBLING_SIMILARITY;
}

/** Notes that define "spring tide" use "tide" for a family, to which the answer may belong. */
function listBroadKeys(entries: readonly TermEntry[]): Set<string> {
  const compounds = entries
    .flatMap(({ fact, importance }) =>
      importance === 'key' && fact.term.kind !== 'place' ? fact : [],
    )
    .filter(({ term }) => term.text.includes(' ') && !term.text.includes(' of '));
  return new Set(compounds.map(({ termStems }) => termStems.at(-1) ?? ''));
}

function isUsableDistractor(
  { fact: sibling, importance }: TermEntry,
  fact: Fact,
  { isFactList, subtypeKeys, vocabulary }: FactIndex,
): boolean {
  // Whatever a part does, the subject of the notes can be said to do too.
  if (importance === 'pervasive') return fact.specificity !== 'descriptive';

  // A brief or lone description may well fit a close relative about which the notes say nothing.
  const isRelative = haveSameHead(sibling, fact) && fact.term.kind === 'concept';
  const mayFitRelative =
    fact.specificity === 'descriptive' &&
    (fact.clueStems.length < MIN_DETAILED_CLUE_STEM_COUNT || !subtypeKeys.has(fact.term.key));
  const isOnlyMentioned = sibling.clue === '';
  const isDescribed =
    sibling.score > 0 || sibling.isAboutTerm || sibling.specificity !== 'descriptive';
  if (mayFitRelative && isRelative && !isDescribed) return false;
  // Only a definition rules out an adjective about which the notes say nothing.
  if (isOnlyMentioned && sibling.term.kind === 'modifier') return fact.specificity === 'defining';
  // A lone name that neither the notes nor the lexicon say anything of belongs to an example.
  const { kind, text } = sibling.term;
  const isUnknownName = kind === 'person' && !text.includes(' ') && !hasTrait(text, 'personName');
  if (isUnknownName && sibling.score <= 0 && !isFactList) return false;
  if (importance === 'key' || importance === 'technical') return true;
  if (sibling.pattern === matchQuestionAndAnswer && fact.pattern === sibling.pattern) return true;
  if (isFactList || fact.pool || sibling.term.kind !== 'concept') return true;
  return (
    importance === 'recurring' &&
    (sibling.score > 0 || isRelative || !vocabulary.language.isEnglish) &&
    listMentions(vocabulary, sibling.term.key).length >= MIN_PLAIN_TERM_MENTION_COUNT
  );
}
