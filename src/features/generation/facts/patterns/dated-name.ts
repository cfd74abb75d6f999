import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { isPluralNoun } from '@/features/generation/language/word';
import { createTerm, createYearTerm } from '@/features/generation/terms/create-term';
import { DATED_CATEGORIES } from '@/features/generation/terms/name-lists';

const SCORE = 6.5;
const NAME = /\b(?:[A-Z][a-z][\w’'-]* (?:of (?:the )?|v\.? )?){1,5}[A-Z][\w’'-]+/;
const NAME_AND_YEAR = new RegExp(
  `(${NAME.source})(?: of (\\d{4})\\b(?![–-])| \\((\\d{4})\\))`,
  'g',
);
/** The year of "Repealed Harbour Act (1850)" is not that of the act. */
const LATER_CHANGE = /^(?:Abolished|Amended|Repealed|Revoked) /;
const POSSESSIVE_OPENING = /^\w+['’]s /;
const OPENING_WORD = /^(?:The|In|After|Before|During|Under|Following) (?:the )?/;
/** After "and", the capitals may be only the end of a longer name. */
const NAME_LINK = /\b[A-Z]\w*,? (?:and|&|for(?: the)?) $|[a-z]–$/;

/** A name that comes with its year: "the Harbour Act of 1847", "Battle of Trafalgar (1805)". */
export const matchDatedName: FactPattern = ({ text }, vocabulary) => {
  if (!/\d{4}/.test(text) || !vocabulary.language.isEnglish) return [];
  return [...text.matchAll(NAME_AND_YEAR)].flatMap((match): FactMatch[] => {
    const [, phrase = '', yearAfterOf, yearInBrackets] = match;
    const name = createTerm(phrase.replace(OPENING_WORD, ''), vocabulary, { article: 'the' });
    const isWholeName = name.text.includes(' ') && !NAME_LINK.test(text.slice(0, match.index));
    if (!isWholeName || !DATED_CATEGORIES.has(name.category ?? '')) return [];
    if (LATER_CHANGE.test(name.text)) return [];
    // Inside a sentence, the year of a court case is only a part of its citation.
    if (name.category === 'case' && match.index > 0) return [];

    const isPlural = name.isPlural && isPluralNoun(name.text);
    const subject =
      POSSESSIVE_OPENING.test(name.text) || name.category === 'case'
        ? name.text
        : `the ${name.text}`;
    return [
      {
        term: createYearTerm(yearAfterOf ?? yearInBrackets ?? '', vocabulary),
        clue: name.text,
        question: `Which year ${isPlural ? 'do' : 'does'} ${subject} date from?`,
        frame: {
          before: `${subject} ${isPlural ? 'date' : 'dates'} from `,
          after: '.',
          takesArticle: false,
        },
        specificity: 'unique',
        score: SCORE,
      },
    ];
  });
};
