import { difference, once, union } from 'es-toolkit';

import { removeLeadingArticle } from '@/features/generation/language/articles';
import { listNounSynsets } from '@/features/generation/language/lexicon';
import { getPhraseKey, listContentStems } from '@/features/generation/language/text';
import { SISTER_GROUPS, type SisterGroup } from '@/features/generation/terms/sister-group-lists';
import { getSpellingKey } from '@/features/generation/terms/spelling-key';
import type { Term } from '@/features/generation/terms/term';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

/** A word further from a term than this many sentences says nothing about its sense. */
const MAX_CONTEXT_DISTANCE = 12;

const getGroupsByMemberKey = once(() => {
  const groupsByKey = new Map<string, SisterGroup[]>();
  for (const group of SISTER_GROUPS) {
    for (const key of group.members.map(getMemberKey))
      groupsByKey.set(key, [...(groupsByKey.get(key) ?? []), group]);
  }
  return groupsByKey;
});

/** True for "simile" and "metaphor", which courses teach as alternatives. */
export function areSisterTerms(first: Term, second: Term): boolean {
  return listGroups(first).some((group) => listGroups(second).includes(group));
}

/** Returns the other members of the first group of `term` that the sentences around `position` confirm. */
export function listSisterTerms(term: Term, position: number, vocabulary: Vocabulary): string[] {
  const isNearby = (key: string): boolean =>
    listMentions(vocabulary, key).some(
      (mention) => Math.abs(mention.position - position) <= MAX_CONTEXT_DISTANCE,
    );
  for (const { contextWords, members } of listGroups(term)) {
    const sisters = members.filter((member) => getMemberKey(member) !== getSpellingKey(term.text));
    const contextKeys = union(
      difference(listContentStems(contextWords), term.key.split(' ')),
      sisters.map((sister) => getPhraseKey(removeLeadingArticle(sister))),
    );
    if (contextKeys.filter(isNearby).length >= getMinContextWordCount(term)) return sisters;
  }
  return [];
}

function listGroups({ kind, text }: Term): SisterGroup[] {
  return kind === 'concept' ? (getGroupsByMemberKey().get(getSpellingKey(text)) ?? []) : [];
}

/** A compound has one sense. A single word needs more confirmation the more senses it has. */
function getMinContextWordCount({ text }: Term): number {
  if (text.includes(' ')) return 0;
  return listNounSynsets(text).length > 1 ? 2 : 1;
}

function getMemberKey(member: string): string {
  return getSpellingKey(removeLeadingArticle(member));
}
