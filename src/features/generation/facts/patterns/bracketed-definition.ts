import type { NoteSentence } from '@/features/generation/analyze-notes';
import { describeTerm } from '@/features/generation/facts/description';
import type { FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { getSubjectWords } from '@/features/generation/language/clause';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { countWords } from '@/features/generation/language/text';
import { joinWords } from '@/features/generation/language/word';
import type { TextRange } from '@/features/notes/note-structure';

const SCORE = 7.5;
const MIN_DEFINITION_WORD_COUNT = 5;
const BRACKETED_TEXT = /^ ?\((?!such|like|including|which|as |in |from |see |\w+ed )([^()\d,]+)\)/;

/** A term with its meaning in brackets: "**loess** (silt that the wind has laid down)". */
export const matchBracketedDefinition: FactPattern = (sentence, vocabulary) =>
  listTermRanges(sentence).flatMap(({ start, end }) => {
    const { text } = sentence;
    const definition = BRACKETED_TEXT.exec(text.slice(end))?.[1] ?? '';
    if (countWords(definition) < MIN_DEFINITION_WORD_COUNT) return [];

    const term = readLabelTerm(text.slice(start, end), vocabulary);
    return term ? [describeTerm(term, definition, SCORE)] : [];
  });

/** Brackets explain an emphasised phrase or the subject; elsewhere they are mostly asides. */
function listTermRanges({ text, emphases, clauses: [clause] }: NoteSentence): TextRange[] {
  const subject = clause && text.includes(' (') ? getSubjectWords(clause) : [];
  const hasPlainSubject = isNounPhrase(subject) && text.startsWith(`${joinWords(subject)} (`);
  return hasPlainSubject ? [...emphases, { start: 0, end: text.indexOf(' (') }] : emphases;
}
