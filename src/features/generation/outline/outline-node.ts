import type { Block } from '@/features/notes/note-structure';

export type PageBlock = Block & { pageIndex: number };

/** A block under its heading, parent bullet or table header. */
export type OutlineNode = PageBlock & {
  text: string;
  /** What the block names: a heading, a short bullet or the term of "Term: description". */
  label: string | null;
  labelKey: string | null;
  parent: OutlineNode | null;
  children: OutlineNode[];
  /** The neighbouring blocks in reading order. */
  previous: OutlineNode | null;
  next: OutlineNode | null;
  /** A numbered question and its item in an answer key refer to each other. */
  keyedAnswer?: OutlineNode;
  keyedQuestion?: OutlineNode;
  /** In a timeline, the line above that holds only this block's date. */
  dateLine?: OutlineNode;
};
