import { listAncestors } from '@/features/generation/outline/build-outline';
import type { OutlineNode } from '@/features/generation/outline/outline-node';

const COURSE_SECTION =
  /^(?:about (?:me|us)|acknowledge?ments|agenda|announcements|bibliography|challenge questions|do it now!?|(?:table of )?contents|credits|course (?:admin\w*|logistics)|external links|further reading|homework|(?:\w+ )?learning (?:goals|objectives|outcomes)|office hours|references|see also)$/i;

/** Tells whether `node` is in a list about the course or its sources, and not about the subject. */
export function isInCourseSection(node: OutlineNode): boolean {
  if (node.kind !== 'listItem') return false;

  const section = listAncestors(node).find(
    ({ kind, label }) => kind === 'heading' || COURSE_SECTION.test(label ?? ''),
  );
  return COURSE_SECTION.test(section?.label ?? '');
}
