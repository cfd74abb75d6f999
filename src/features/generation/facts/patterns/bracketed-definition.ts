import { describeTerm } from '@/features/generation/facts/description';
import type { FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { countWords } from '@/features/generation/language/text';

const SCORE = 7.5;
const MIN_DEFINITION_WORD_COUNT = 5;
const BRACKETED_TEXT = /^ ?\(([^()]+)\)/;

/** An emphasised term with its meaning in brackets: "**loess** (silt that the wind has laid down)". */
export const matchBracketedDefinition: FactPattern = ({ text, emphases }, vocabulary) =>
  emphases.flatMap(({ start, end }) => {
    const definition = BRACKETED_TEXT.exec(text.slice(end))?.[1] ?? '';
    if (countWords(definition) < MIN_DEFINITION_WORD_COUNT) return [];

    const term = readLabelTerm(text.slice(start, end), vocabulary);
    return term ? [describeTerm(term, definition, SCORE)] : [];
  });
