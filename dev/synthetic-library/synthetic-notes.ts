import { range, upperFirst } from 'es-toolkit';

import {
  CLOZE_GAP,
  QUESTION_TYPES,
  TRUE_FALSE_OPTIONS,
} from '@/features/questions/question-format';
import type { RandomSource } from '@/lib/random';
import type { QuestionDraft, QuestionType } from '@/types/question';

const QUESTIONS_PER_PAGE = 5;

const FILLER_SENTENCES_PER_QUESTION = 3;

// Terms are built from parts, so that the vocabulary grows with the library as a real one does.
const PREFIXES = splitWords(`anti auto bio chemo cyto dia electro endo epi exo geo haemo hetero homo
  hydro hyper hypo inter intra iso macro meso meta micro mono multi neo neuro ortho para peri photo
  poly proto pseudo retro semi sub syn thermo trans`);
const ROOTS =
  splitWords(`blast card chlor chrom crin cycl derm duct flex form gen glyc graph kin lith
  log lymph merc morph nucle path phag phil plasm pneum rhiz scler script sept spor stat struct tax
  therm troph valen vasc vert zyg`);
const SUFFIXES =
  splitWords(`acy aline ance ase ation ectomy elle emia ence ésis icle ide ility ine ism
  itis ium oid ology oma osis osome ule ure`);
const ADJECTIVES =
  splitWords(`active adjacent annual arterial average binding central coastal colonial
  complex dense digital dominant early elastic encrypted external federal fiscal foreign genetic
  gradual hidden immune industrial inner legal liquid local magnetic marginal medieval mutual neutral
  nominal organic outer partial passive primary private rapid regional royal rural secondary stable
  thermal urban virtual`);
const NOUNS =
  splitWords(`acid alliance artery barrier budget cache capital cell charge climate cluster
  contract council current demand density deposit empire energy enzyme fibre frequency gateway gland
  gradient harvest hormone income index kidney layer ledger market membrane mineral muscle network
  nucleus orbit packet parliament pathway pressure protein province reaction receptor reserve revenue
  sediment sequence signal solvent storage supply surface tariff tissue treaty valve velocity voltage`);
const VERBS =
  splitWords(`absorbs activates balances blocks carries connects controls converts delays
  determines divides filters governs increases limits measures predicts produces protects records
  reduces regulates releases replaces separates stores supports surrounds transfers weakens`);
const PREPOSITIONS = splitWords(
  'across after around before behind beside during inside near within',
);

type Fact = { term: string; predicate: string };

export function pickItem<Item>(items: readonly Item[], random: RandomSource): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) throw new RangeError('items is empty');
  return item;
}

export function buildTitle(random: RandomSource): string {
  const [adjective, noun, otherNoun] = pickEach([ADJECTIVES, NOUNS, NOUNS], random);
  return upperFirst(`${adjective} ${noun} and ${otherNoun}`);
}

/** Returns about 2,000 characters of made-up notes and the questions that they ground. */
export function buildPage(
  pageIndex: number,
  random: RandomSource,
): { text: string; drafts: QuestionDraft[] } {
  const drafts: QuestionDraft[] = [];
  let text = '';
  for (let index = 0; index < QUESTIONS_PER_PAGE; index += 1) {
    const fact = buildFact(random);
    const otherFacts = range(FILLER_SENTENCES_PER_QUESTION).map(() => buildFact(random));
    const sentence = formatFact(fact);
    const type = pickItem(QUESTION_TYPES, random);
    const wording = buildWording(type, fact, otherFacts);
    drafts.push({
      ...wording,
      type,
      topic: null,
      acceptedAnswers: [wording.answer],
      explanation: `Your notes say: “${sentence}”`,
      optionExplanations: [],
      generator: 'ruleBased',
      pageIndex,
      spanStart: text.length,
      spanEnd: text.length + sentence.length,
    });
    text += `${[fact, ...otherFacts].map(formatFact).join(' ')}\n\n`;
  }
  return { text: text.trimEnd(), drafts };
}

function buildWording(
  type: QuestionType,
  fact: Fact,
  otherFacts: readonly Fact[],
): Pick<QuestionDraft, 'prompt' | 'options' | 'answer'> {
  switch (type) {
    case 'mcq':
      return {
        prompt: formatFact({ ...fact, term: CLOZE_GAP }),
        options: [fact, ...otherFacts].map(({ term }) => term),
        answer: fact.term,
      };
    case 'tf':
      return { prompt: formatFact(fact), options: [...TRUE_FALSE_OPTIONS], answer: 'True' };
    case 'short':
      return { prompt: `What ${fact.predicate}?`, options: [], answer: fact.term };
  }
}

function buildFact(random: RandomSource): Fact {
  const object = pickEach([VERBS, ['the'], ADJECTIVES, NOUNS], random).join(' ');
  const context = pickEach(
    [PREPOSITIONS, ['the', 'each', 'every'], ADJECTIVES, NOUNS],
    random,
  ).join(' ');
  return {
    term: upperFirst(buildTerm(random)),
    predicate: `${object} of ${buildTerm(random)} ${context}`,
  };
}

function buildTerm(random: RandomSource): string {
  return pickEach([PREFIXES, ROOTS, SUFFIXES], random).join('');
}

function formatFact({ term, predicate }: Fact): string {
  return `${term} ${predicate}.`;
}

function pickEach(wordLists: readonly string[][], random: RandomSource): string[] {
  return wordLists.map((words) => pickItem(words, random));
}

function splitWords(text: string): string[] {
  return text.split(/\s+/);
}
