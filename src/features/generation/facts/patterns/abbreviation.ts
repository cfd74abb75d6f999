import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { listAbbreviations } from '@/features/generation/language/acronyms';
import { createTerm } from '@/features/generation/terms/create-term';

const SCORE = 6;

/** "random access memory (RAM)". The initials would give a multiple-choice answer away. */
export const matchAbbreviation: FactPattern = ({ text }, vocabulary) =>
  listAbbreviations(text).map(({ acronym, expansion }): FactMatch => ({
    term: { ...createTerm(expansion, vocabulary, { isLabel: true }), aliases: [] },
    clue: acronym,
    question: `What does ${acronym} stand for?`,
    frame: null,
    specificity: 'unique',
    score: SCORE,
    types: ['short'],
    pool: 'abbreviations',
  }));
