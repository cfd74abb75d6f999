import { isEventVerb } from '@/features/generation/facts/event-verbs';

const PASSIVE_HEADER =
  /^(\w+ed|best|born|built|found|known|made|responsible|written) (?:as|at|by|for|from|in|of|on|to|when|with)$/;
const VERB_HEADER =
  /^(?:acts on|(?:answer|contain|control|digest|include|involve|measure|need|orbit|produce|provide|require|secrete|treat)s)$/;
const OBJECT_HEADER = /^what it (?!does|is|means|was)(\w+s)$/;
const DATED_ACTION = /^(?:(?:date|year) )?(\w+ed|born|built|written)(?: in)?$/;
const INTRANSITIVE_VERB = /^(?:died|ended|joined|started)$/;

/** Words a header that is a verb for a sentence: "Used for" gives "is used for", and "What it holds" gives "holds". */
export function readPropertyPredicate(attribute: string): string | null {
  const header = attribute.toLowerCase();
  const participle = PASSIVE_HEADER.exec(header)?.[1];
  if (!participle)
    return VERB_HEADER.test(header) ? header : (OBJECT_HEADER.exec(header)?.[1] ?? null);

  const isPast = isEventVerb(participle) && !/^(?:formed|found)$/.test(participle);
  return `${isPast ? 'was' : 'is'} ${header}`;
}

/** Words the header of a column of years: "Year launched" gives "was launched in". */
export function readDatePredicate(attribute: string): string | null {
  const verb = DATED_ACTION.exec(attribute.toLowerCase())?.[1];
  if (!verb) return null;
  return INTRANSITIVE_VERB.test(verb) ? `${verb} in` : `was ${verb} in`;
}
