import { countWords, trimFinalPunctuation } from '@/features/generation/language/text';

const MAX_BRIEF_ANSWER_WORD_COUNT = 4;
const ELABORATIONS = [
  /, (?:which|who|when|where|because|since|about|i\.e\.|e\.g\.) /,
  /, (?:made|found|\w+ed) (?:at|by|from|in|on) /,
  /, (?:the|an?) (?!.*(?:,| and | or ))/, // an apposition, but no list
  / (?:because|bc|b\/c) /,
  /(?: ?— ?| [-–] )(?! ?[$£€]?\d).{20}/, // not the range "20 - 25 …"
  / \((?:e\.g|i\.e|ex\b|[^()]{25})[^()]*\)$/,
];
const ELABORATION = new RegExp(ELABORATIONS.map(({ source }) => source).join('|'));
/** In "Usually, the …" and "If so, the …", the answer comes after the comma. */
const INTRODUCTION =
  /^(?:after|as|because|before|during|first|for|if|no|not|only|when|with|yes)\b|ly$/i;
/** "Two things - …" and "A sailor, the Norwegian …" only announce the answer. */
const ANNOUNCEMENT =
  /^(?:[Tt]wo|[Tt]hree|[Ff]our) (?:parts|reasons|things|ways)\b|^An? \w+, the .* [A-Z]\w+$/;
const FURTHER_ANSWER = /, (?:and|or|whereas|while) |; /;
const ACCEPTED_ALIAS = /\((?:also accept|accept|or|aka):? /;

/** Drops what a card adds to a brief answer: "The keel, which stops the drift" gives "The keel". */
export function removeElaboration(back: string): string {
  const text = trimFinalPunctuation(back).replace(ACCEPTED_ALIAS, '(');
  const [answer = text] = text.split(ELABORATION, 1);
  const isBrief = countWords(answer) <= MAX_BRIEF_ANSWER_WORD_COUNT && !/[,(]/.test(answer);
  const isComplete =
    !INTRODUCTION.test(answer) && !ANNOUNCEMENT.test(text) && !FURTHER_ANSWER.test(text);
  return isBrief && isComplete ? answer : text;
}
