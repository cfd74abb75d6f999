import { cutWords } from '@/features/generation/facts/cloze';
import type { FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { listTermPhrases } from '@/features/generation/facts/term-phrases';
import { readGivenName } from '@/features/generation/language/given-name';
import { simplifyWords } from '@/features/generation/language/simplify-words';
import { tagWords } from '@/features/generation/language/tag-words';
import { hasTag, joinWords, type Word } from '@/features/generation/language/word';

const SCORE = 8.5;
const PASSIVE_OPENING =
  /^(?:this|these) (?:\S+ ){0,3}(?:is|are) (?:\w+ )?(?:called|termed|known as|referred to as)/i;
const ACTIVE_OPENING =
  /^\w+ call (?:this|these)(?: (?:assumption|effect|idea|phenomenon|process))?(?= )/i;
const FULL_STOP: Word = { text: '.', lowercase: '.', tag: 'PUNCT', hasLeadingSpace: false };
const NAMING_CUE = /^th[ie]s| call th/i;

/** A sentence that the next one names: "Light bends in water. This is called refraction." */
export const matchNamedAfterwards: FactPattern = (
  { text, node, index, words: sentenceWords },
  vocabulary,
) => {
  if (!NAMING_CUE.test(text)) return [];

  const simplifiedText = joinWords(sentenceWords);
  const opening = PASSIVE_OPENING.exec(simplifiedText) ?? ACTIVE_OPENING.exec(simplifiedText);
  const previousNode =
    node.previous?.pageIndex === node.pageIndex && node.previous.kind !== 'heading'
      ? node.previous
      : null;
  const description = node.sentences[index - 1] ?? previousNode?.sentences.at(-1);
  if (!opening || !description || description.text.endsWith('?')) return [];

  const nameStart = opening[0].split(' ').length;
  const { words = [] } = readGivenName(sentenceWords, nameStart) ?? {};
  const [name] = listTermPhrases(words, nameStart, vocabulary);
  if (name?.range.start !== nameStart) return [];
  const isCutShort = hasTag(words[name.range.end], 'ADP', 'ADJ', 'VERB');
  if (isCutShort) return [];

  const context = [...simplifyWords(tagWords(description.text)), FULL_STOP];
  const naming = words.slice(0, name.range.end).map((word) => ({ ...word, hasLeadingSpace: true }));
  const statement = [...context, ...naming];
  return [
    {
      term: name.term,
      ...cutWords(statement, { start: context.length + nameStart, end: statement.length }),
      specificity: 'defining',
      score: SCORE - getContextPenalty(context),
      relatedSpan: description,
      quote: `${description.text} ${text}`,
    },
  ];
};
