import {
  isInHomogeneousList,
  listEntryWithNeighbors,
} from '@/features/generation/facts/entry-list';
import type { Fact } from '@/features/generation/facts/fact';
import { findNounLemma } from '@/features/generation/language/lexicon';
import { isBodyNode } from '@/features/generation/outline/build-outline';
import { splitLabel } from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { isListedCompound, isUnmistakableTerm } from '@/features/generation/terms/technical-terms';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';
import { isTableBlock } from '@/features/notes/note-structure';

const MIN_LIST_ENTRY_COUNT = 3;
const PENALTIES = { loneLabel: 6.5, sectionTitle: 4, mixedList: 3.5 };

/** "Bad luck: storms hit twice" labels a thought. A term recurs, or stands among others of its kind. */
export function getAdHocLabelPenalty(
  { entry, isRemark, isAboutTerm, term, sentence, claim }: Fact,
  vocabulary: Vocabulary,
): number {
  if (!entry || !isRemark || claim || isTableBlock(entry) || !vocabulary.language.isEnglish)
    return 0;
  const isTermByItsForm =
    term.kind === 'concept'
      ? isUnmistakableTerm(term) || isListedCompound(term.text)
      : term.kind === 'name';
  // Only a thing can be the understood subject of "Keeps the boat upright".
  const isSubject = isAboutTerm && (entry.kind === 'heading' || isAmongEntries(entry));
  const isMarkedTerm =
    sentence.emphases[0]?.start === 0 && sentence.node === entry && !!findNounLemma(term.text);
  if (isTermByItsForm || isMarkedTerm || isSubject) return 0;

  const isMentionedOnce = listMentions(vocabulary, term.key).length === 1;
  if (isBodyNode(entry) && term.kind === 'concept' && isMentionedOnce && !isAmongEntries(entry)) {
    return PENALTIES.loneLabel;
  }
  if (isInHomogeneousList(entry) || isInUntitledList(entry)) return 0;
  return entry.kind === 'heading' ? PENALTIES.sectionTitle : PENALTIES.mixedList;
}

function isAmongEntries(entry: OutlineNode): boolean {
  const neighbors = listEntryWithNeighbors(entry);
  const entryCount = neighbors.filter(isEntry).length;
  return entryCount >= MIN_LIST_ENTRY_COUNT || (entryCount === 2 && neighbors.length === 2);
}

/** Notes that are nothing but entries are a list of terms. */
function isInUntitledList(entry: OutlineNode): boolean {
  return (
    isBodyNode(entry) && !entry.parent?.previous && listEntryWithNeighbors(entry).every(isEntry)
  );
}

function isEntry({ label, text, children }: OutlineNode): boolean {
  return label !== null && (children.length > 0 || !!splitLabel(text)?.description);
}
