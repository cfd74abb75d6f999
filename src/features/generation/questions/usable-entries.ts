import type { Fact } from '@/features/generation/facts/fact';
import { haveSameHead } from '@/features/generation/facts/fact-relations';
import { hasTrait } from '@/features/generation/language/lexicon';
import {
  listNearbyEntries,
  type FactIndex,
  type TermEntry,
} from '@/features/generation/questions/fact-index';
import { isSectionTitle } from '@/features/generation/terms/vague-terms';
import { listMentions } from '@/features/generation/terms/vocabulary';

/** A term with no fact of its own must recur this often to pass for one. */
const MIN_PLAIN_TERM_MENTION_COUNT = 3;
const MIN_DETAILED_CLUE_STEM_COUNT = 7;

/** Returns the terms around `fact` that could pass for an answer to it. */
export function listUsableEntries(fact: Fact, index: FactIndex): TermEntry[] {
  const entries = listNearbyEntries(index, fact);
  const broadKeys = listBroadKeys(entries);
  return entries.filter(
    (entry) => isUsableDistractor(entry, fact, index) && !broadKeys.has(entry.fact.term.key),
  );
}

/** Notes that define "spring tide" use "tide" for a family, to which the answer may belong. */
function listBroadKeys(entries: readonly TermEntry[]): Set<string> {
  const compounds = entries
    .flatMap(({ fact, importance }) =>
      importance === 'key' && fact.term.kind !== 'place' ? fact : [],
    )
    .filter(({ term }) => term.text.includes(' ') && !term.text.includes(' of '));
  return new Set([
    ...compounds.map(({ termStems }) => termStems.at(-1) ?? ''),
    ...listGenusKeys(entries),
  ]);
}

/** Notes that say only "Sloops are sailing boats with …" of "sailing boat" use it for a family too. */
function listGenusKeys(entries: readonly TermEntry[]): string[] {
  const genusKeys = entries
    .filter(({ fact }) => fact.specificity === 'defining')
    .map(({ fact: { clueStems } }) => `${clueStems[0]} ${clueStems[1]}`);
  return entries
    .filter(({ fact }) => fact.score <= 0 && genusKeys.includes(fact.term.key))
    .map(({ fact }) => fact.term.key);
}

function isUsableDistractor(
  { fact: sibling, importance }: TermEntry,
  fact: Fact,
  { isFactList, subtypeKeys, vocabulary }: FactIndex,
): boolean {
  if (!fact.pool && isSectionTitle(sibling.term.text)) return false;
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
  if (fact.isCard && sibling.isCard) return true;
  if (isFactList || fact.pool || sibling.term.kind !== 'concept') return true;
  return (
    importance === 'recurring' &&
    (sibling.score > 0 || isRelative || !vocabulary.language.isEnglish) &&
    listMentions(vocabulary, sibling.term.key).length >= MIN_PLAIN_TERM_MENTION_COUNT
  );
}
