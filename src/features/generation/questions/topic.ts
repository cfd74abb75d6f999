import { isCleanText } from '@/features/generation/facts/clean-text';
import type { Fact } from '@/features/generation/facts/fact';
import {
  areStemsRelated,
  capitalizeText,
  listContentStems,
} from '@/features/generation/language/text';
import { listAncestors } from '@/features/generation/outline/build-outline';
import { isAttributeLabel, isOrganizingLabel } from '@/features/generation/outline/labels';
import { isNumericTerm, type Term } from '@/features/generation/terms/term';

const MAX_TOPIC_LENGTH = 48;
const SENTENCE_WORD = /\b(?:is|are|was|were|has|have|can|this|these|following|we|you)\b/i;

/** Returns the nearest heading or parent bullet that hints at none of `hiddenTerms`. */
export function findTopic(fact: Fact, hiddenTerms: readonly Term[]): string | null {
  const hiddenStems = hiddenTerms
    .flatMap(({ text, aliases }) => [text, ...aliases])
    .flatMap(listContentStems);
  const isSafe = (label: string): boolean =>
    !(isNumericTerm(fact.term) && /\d{3}/.test(label)) &&
    !listContentStems(label).some((stem) =>
      hiddenStems.some((hidden) => areStemsRelated(stem, hidden)),
    );

  const topic = listAncestors(fact.sentence.node)
    .filter(({ kind, text }) => kind === 'heading' || !text.endsWith('.'))
    .flatMap(({ label }) => label ?? [])
    .find((label) => isTopicLabel(label) && isSafe(label));
  return topic ? capitalizeText(topic) : null;
}

function isTopicLabel(label: string): boolean {
  const namesSubject =
    !isOrganizingLabel(label) && !isAttributeLabel(label) && !SENTENCE_WORD.test(label);
  return namesSubject && label.length <= MAX_TOPIC_LENGTH && isCleanText(label);
}
