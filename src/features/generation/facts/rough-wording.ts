import { sumBy } from 'es-toolkit';

import { findNounLemma, findVerbLemma, isMostly } from '@/features/generation/language/lexicon';
import { IRREGULAR_PAST_FORMS } from '@/features/generation/language/verb-forms';
import { isPluralNoun } from '@/features/generation/language/word';
import { createWordSet, INVARIANT_PLURALS } from '@/features/generation/language/word-lists';

/** Marks of shorthand, which reads badly once it is lifted from the page. */
const ROUGH_WORDINGS = [
  { pattern: /;| (?:--?|–) /, penalty: 1.5 }, // several points in one line
  { pattern: /(?:;| [-–] ).*(?:;| [-–] |, \d)/, penalty: 2 },
  { pattern: /[a-z]{4} ?\/ ?[A-Za-z]{2}/, penalty: 1 }, // alternatives
  { pattern: /\w \w+ \/ \w+ \w|[a-z]\/\w+ed (?:by|from|in|to) /, penalty: 2 }, // two remarks in one
  { pattern: /\(/, penalty: 0.5 },
  { pattern: /\w{3}\. +[-a-z]|\d\(\d\)/, penalty: 4 }, // a second sentence or a citation
  { pattern: /\b[A-Z]{1,2}\d\b.*\b[A-Z]{1,2}\d\b/, penalty: 2 }, // the labels of a diagram
  {
    pattern:
      /\b(?:the|an?) (?:a|of|the|and)\b|\b(\w{2,4}) \1\b|\bsuch as,|\bin of\b|\bis (?:happens|means|occurs|refers)\b/,
    penalty: 6,
  }, // a typing error
  {
    pattern:
      /\b(?:dont|doesnt|cant|isnt|it s|its (?:not|an?|the)|(?:in|of|at) (?:was|were))\b|\bw\/|\bb\/c\b|\b(?:more|less) that \d/,
    penalty: 6,
  }, // a lost character or word
  {
    pattern: /^(?:more|much,?) \w+s? |\b(?:even \w+er|the opposite effect)\b(?!.* than )/i,
    penalty: 3,
  }, // a comparison with nothing
  { pattern: /\bagain\b|\b(?:in|within|of|for) that \w+$/, penalty: 3 }, // a reference to an earlier line
  {
    pattern:
      /\b(\w+ \w+) \1\b|\b(\w{5,})\2|[a-z]{3}[.,][A-Za-z]{3}|\w=\w|\ban (?:who|the)\b|\w['’]s of /,
    penalty: 4,
  }, // a slip in editing
  { pattern: /[a-z]{3} \+ [a-z]{3}|\b(?:govt|ppl|btwn|usu|idk|lol|stuff|pgs)\b/, penalty: 2 }, // abbreviations
];

const ARTICLE_PHRASE =
  /\ban? (?!few|dozen|\w+illion|hundred|thousand)([a-z-]+) ([a-z]+s)(?=$| that | which )/;
/** Further on in a clue, the clause may belong to an earlier noun. */
const OPENING_RELATIVE_CLAUSE = /^(?:(?:an?|the) )?(?:[\w-]+ )?([a-z]+) (?:that|which) ([a-z]+) /i;
const INVARIANT_VERBS = createWordSet('can cost cut hit let put set split will');
const AGREEMENT_PENALTY = 6;

export function getWordingPenalty(clue: string): number {
  return (
    sumBy(ROUGH_WORDINGS, ({ pattern, penalty }) => (pattern.test(clue) ? penalty : 0)) +
    (hasPluralAfterArticle(clue) || hasDisagreeingVerb(clue) ? AGREEMENT_PENALTY : 0)
  );
}

/** True for "a narrow channels that …". */
function hasPluralAfterArticle(clue: string): boolean {
  const [, modifier, noun] = ARTICLE_PHRASE.exec(clue) ?? [];
  return !!modifier && !!noun && !isMostly(modifier, 'noun') && isPluralNoun(noun);
}

/** True for "a rope that hold the mast" and "ropes that holding the mast". */
function hasDisagreeingVerb(clue: string): boolean {
  const [, noun = '', verb = ''] = OPENING_RELATIVE_CLAUSE.exec(clue) ?? [];
  const lemma = findVerbLemma(verb);
  if (
    !lemma ||
    !isMostly(lemma, 'verb') ||
    !findNounLemma(noun) ||
    INVARIANT_PLURALS.has(noun.toLowerCase())
  )
    return false;
  if (verb === lemma)
    return !isPluralNoun(noun) && !INVARIANT_VERBS.has(verb) && !IRREGULAR_PAST_FORMS.has(verb);
  return isPluralNoun(noun) && !verb.endsWith('ed');
}
