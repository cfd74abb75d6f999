import type { IndexedNotes } from '@/features/generation/index-notes';
import type { Candidate } from '@/features/generation/questions/candidate';
import { measureClue } from '@/features/generation/ranking/signals/clue-signals';
import { measureForm } from '@/features/generation/ranking/signals/form-signals';
import { measureNotesStyle } from '@/features/generation/ranking/signals/notes-signals';
import { measureOptions } from '@/features/generation/ranking/signals/option-signals';
import { measurePassage } from '@/features/generation/ranking/signals/passage-signals';
import type { Signals } from '@/features/generation/ranking/signals/signals';
import { measureTerm } from '@/features/generation/ranking/signals/term-signals';

/** Returns a function that measures any candidate question of `notes`. */
export function createSignalReader(notes: IndexedNotes): (candidate: Candidate) => Signals {
  const notesSignals = measureNotesStyle(notes);

  return (candidate) => ({
    ...notesSignals,
    ...measureForm(candidate, notes.index),
    ...measureTerm(candidate, notes.index),
    ...measureClue(candidate, notes.index),
    ...measureOptions(candidate),
    ...measurePassage(candidate.fact),
  });
}
