import { describeTerm } from '@/features/generation/facts/description';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { parseClauses } from '@/features/generation/language/clause';
import { simplifyWords } from '@/features/generation/language/simplify-words';
import { tagWords } from '@/features/generation/language/tag-words';
import { countWords } from '@/features/generation/language/text';
import { isBodyNode } from '@/features/generation/outline/build-outline';

const SCORE = 8;
const MIN_DEFINITION_WORD_COUNT = 5;
const APPOSITION = /^, (?:which (?:is|are) )?((?:an?|the) [^,;]+)\.$/;
const UNSEPARATED_DEFINITION = /^ ([A-Z][a-z]* [a-z].+)/;

/** A term in bold with its meaning right after it: "… a **gybe**, a turn of the stern through the wind". */
export const matchEmphasizedDefinition: FactPattern = (
  { text, emphases, node, index },
  vocabulary,
) => {
  if (!isBodyNode(node)) return [];

  return emphases.flatMap(({ start, end }): FactMatch[] => {
    const isEntry = start === 0 && index === 0;
    const definition =
      (isEntry ? UNSEPARATED_DEFINITION : APPOSITION).exec(text.slice(end))?.[1] ?? '';
    if (countWords(definition) < MIN_DEFINITION_WORD_COUNT) return [];

    const term = readLabelTerm(text.slice(start, end), vocabulary);
    const match = term && describeTerm({ term, text: definition, score: SCORE }, vocabulary);
    if (!match || match.isRemark || (!isEntry && !hasOwnVerb(text.slice(0, start)))) return [];
    return [{ ...match, entry: isEntry ? node : undefined }];
  });
};

/** In "After a **gybe**, the crew trimmed the sails", what follows the comma is the main clause. */
function hasOwnVerb(precedingText: string): boolean {
  return parseClauses(simplifyWords(tagWords(precedingText))).length > 0;
}
