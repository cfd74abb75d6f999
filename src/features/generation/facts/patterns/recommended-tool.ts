import { lowerFirst } from 'es-toolkit';

import type { FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { tagWords } from '@/features/generation/language/tag-words';
import { isAcronym, trimFinalPunctuation } from '@/features/generation/language/text';
import { createTerm } from '@/features/generation/terms/create-term';
import { isUnmistakableTerm } from '@/features/generation/terms/technical-terms';
import { isProperName } from '@/features/generation/terms/term';
import { isVagueTerm } from '@/features/generation/terms/vague-terms';

const SCORE = 7;
const TOOL_FIRST =
  /^(?:(?:you|we) (?:can )?)?use (?:the |an? )?(.{2,40}?) (to (?:\w+ ){2}[^,:]+)$/i;
const PURPOSE_FIRST =
  /^(to (?:\w+ ){2}[^,:]+), (?:(?:you|we) (?:can )?)?(?:use|run|type) (?:the |an? |this )?(.{2,50})$/i;
const NAMED_COMMAND = /^(?:following )?command:? (.+)|(.+) command$/;

/** Advice on what to use: "Use a bowline to make a fixed loop", "To list the files, use the command ls". */
export const matchRecommendedTool: FactPattern = (sentence, vocabulary) => {
  const advice = readAdvice(trimFinalPunctuation(sentence.text));
  if (!advice) return [];

  const command = NAMED_COMMAND.exec(advice.tool)?.slice(1).find(Boolean);
  const term = createTerm(command ?? advice.tool, vocabulary);
  const isTool =
    command ||
    isProperName(term) ||
    isAcronym(term.text) ||
    vocabulary.highlightedKeys.has(term.key) ||
    isUnmistakableTerm(term);
  if (!isTool || isVagueTerm(term) || / (?:and|or) |,/.test(term.text)) return [];

  const purpose = lowerFirst(advice.purpose);
  return [
    {
      term,
      clue: purpose,
      question: `${command ? 'Which command' : 'What'} do you use ${purpose}?`,
      frame: null,
      specificity: command ? 'unique' : 'descriptive',
      score: SCORE - getContextPenalty(tagWords(purpose)),
      pool: command ? 'commands' : undefined,
    },
  ];
};

function readAdvice(text: string): { tool: string; purpose: string } | null {
  const [tool, purpose] =
    TOOL_FIRST.exec(text)?.slice(1) ?? PURPOSE_FIRST.exec(text)?.slice(1).reverse() ?? [];
  return tool && purpose ? { tool, purpose } : null;
}
