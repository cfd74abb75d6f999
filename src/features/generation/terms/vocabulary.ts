import { minBy } from 'es-toolkit';

import { listAbbreviations } from '@/features/generation/language/acronyms';
import type { Language } from '@/features/generation/language/detect-language';
import { findNounLemma, hasTrait } from '@/features/generation/language/lexicon';
import {
  getPhraseKey,
  getStem,
  isCapitalized,
  isTitleCase,
  splitWords,
} from '@/features/generation/language/text';
import { splitLabel } from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import {
  FIRST_NAMES,
  isPersonNoun,
  isRegnalName,
  PERSONAL_TITLES,
} from '@/features/generation/terms/name-lists';
import type { Sentence } from '@/features/notes/note-structure';

/** A sentence as a sequence of stems. */
export type Mention = {
  position: number;
  text: string;
  stems: string[];
  stemText: string;
  /** The key of the column header, for a table cell. */
  columnKey: string | null;
};

type PositionedSentence = Sentence & {
  node: OutlineNode;
  index: number;
  position: number;
  key: string;
};

/** How the notes as a whole use their words. Phrases are keyed by `getPhraseKey`. */
export type Vocabulary = {
  language: Language;
  /** Holds every word as it is written. */
  stemsByWord: Map<string, string>;
  /** Words with a capital that their position does not explain. */
  capitalizedWords: Set<string>;
  surnames: Set<string>;
  /** Headings, labels and emphasised phrases. */
  highlightedKeys: Set<string>;
  /** How many lines open with each "Label:", or head a list with it, by the label's key. */
  labelCounts: Map<string, number>;
  /** Maps an acronym to its expansion and back. */
  aliasesByKey: Map<string, string>;
  /** Holds every stem, and each longer key once `listMentions` has looked it up. */
  mentionsByKey: Map<string, Mention[]>;
};

const HEADING_SEPARATOR = / (?:and|&|vs\.?|versus) |: | ?[()]/i;
const QUOTED_PHRASE = /["“‘][a-z][a-z-]+(?: [a-z-]+){1,3}[,.]?["”’]/g;
const CITED_AUTHOR =
  /\b([A-Z][a-z]+)(?: et al\b| \((?:19|20)\d\d\)(?= [a-z]+(?:s|ed) |:| [-–] [a-z"“]))/g;
const OPENING_NAME = /^([A-Z][a-z]+) ([A-Z][a-z]+)(?! [A-Z])\b/;
const INNER_CAPITAL = / [A-ZÀ-ÞА-Я]/;
const CAPITALS_AFTER_LOWERCASE_WORD = / ([a-zß-ÿа-я\d]+),?((?: [A-ZÀ-ÞА-Я][^ ,]*)+)/g;

export function createVocabulary(language: Language): Vocabulary {
  return {
    language,
    stemsByWord: new Map(),
    capitalizedWords: new Set(),
    surnames: new Set(),
    highlightedKeys: new Set(),
    labelCounts: new Map(),
    aliasesByKey: new Map(),
    mentionsByKey: new Map(),
  };
}

/** Records the words of `text`, and returns their stems. */
export function addWords({ stemsByWord }: Vocabulary, text: string): string[] {
  const addWord = (word: string): string => {
    const stem = getStem(word);
    stemsByWord.set(word, stem);
    return stem;
  };
  return splitWords(text).map((word) => stemsByWord.get(word) ?? addWord(word));
}

/** `stems` are what `addWords` returned for the sentence's text. */
export function addSentence(
  vocabulary: Vocabulary,
  sentence: PositionedSentence,
  stems: string[],
): void {
  const { text, node, emphases } = sentence;
  addMention(vocabulary, sentence, stems);

  if (node.kind !== 'heading' && INNER_CAPITAL.test(text) && !isTitleCase(text))
    addCapitalizedWords(vocabulary, text);

  const highlights = emphases.map(({ start, end }) => text.slice(start, end));
  highlights.push(...(text.match(QUOTED_PHRASE) ?? []));
  if (node.label && text.includes(node.label)) {
    const parts = node.kind === 'heading' ? node.label.split(HEADING_SEPARATOR) : [];
    highlights.push(...[node.label, ...parts].map((label) => label.replace(/^the /i, '')));
  }
  for (const highlight of highlights) vocabulary.highlightedKeys.add(getPhraseKey(highlight));

  addLabel(vocabulary, sentence);
  addSurnames(vocabulary, text);

  for (const { acronym, expansion } of listAbbreviations(text)) {
    vocabulary.aliasesByKey.set(getPhraseKey(acronym), expansion);
    vocabulary.aliasesByKey.set(getPhraseKey(expansion), acronym);
  }
}

/** Returns the sentences that contain the phrase with this key. Call it after the last `addSentence`. */
export function listMentions({ mentionsByKey }: Vocabulary, key: string): Mention[] {
  const knownMentions = mentionsByKey.get(key);
  if (knownMentions) return knownMentions;

  const stemLists = key.split(' ').map((stem) => mentionsByKey.get(stem) ?? []);
  const shortestList = minBy(stemLists, (list) => list.length) ?? [];
  const paddedKey = ` ${key} `;
  const mentions = shortestList.filter(({ stemText }) => stemText.includes(paddedKey));
  mentionsByKey.set(key, mentions);
  return mentions;
}

/** Tells whether more than one sentence contains the phrase with this key. */
export function isRepeatedPhrase(vocabulary: Vocabulary, key: string): boolean {
  return listMentions(vocabulary, key).length > 1;
}

/** Tells a name from a word that is capitalised only because it starts a sentence. */
export function isAlwaysCapitalized(vocabulary: Vocabulary, word: string): boolean {
  return vocabulary.capitalizedWords.has(word) && !occursInLowercase(vocabulary, word);
}

export function occursInLowercase({ stemsByWord }: Vocabulary, word: string): boolean {
  return stemsByWord.has(word.toLowerCase());
}

function addMention(
  { mentionsByKey }: Vocabulary,
  { key, position, text, node, index }: PositionedSentence,
  stems: string[],
): void {
  const header = node.parent?.kind === 'tableHeader' ? node.parent.sentences[index] : undefined;
  const columnKey = header ? getPhraseKey(header.text) : null;
  const mention = { position, text, stems, stemText: ` ${key} `, columnKey };
  for (const stem of stems) {
    const mentions = mentionsByKey.get(stem);
    if (!mentions) mentionsByKey.set(stem, [mention]);
    else if (mentions[mentions.length - 1] !== mention) mentions.push(mention);
  }
}

function addLabel({ labelCounts }: Vocabulary, { text, node }: PositionedSentence): void {
  const label = splitLabel(text)?.label ?? (node.children.length > 0 ? node.label : null);
  if (!label) return;

  const key = getPhraseKey(label);
  labelCounts.set(key, (labelCounts.get(key) ?? 0) + 1);
}

/** Adds the surname of "Nansen (1897) argues …", and of a full name that opens the text. */
function addSurnames({ surnames }: Vocabulary, text: string): void {
  const [, firstName = '', surname = ''] = OPENING_NAME.exec(text) ?? [];
  if (FIRST_NAMES.has(firstName.toLowerCase())) surnames.add(surname.toLowerCase());
  if (!/\(\d| al\b/.test(text)) return;

  for (const [, author = ''] of text.matchAll(CITED_AUTHOR)) {
    if (!findNounLemma(author) || hasTrait(author, 'personName'))
      surnames.add(author.toLowerCase());
  }
}

function addCapitalizedWords({ capitalizedWords, surnames }: Vocabulary, text: string): void {
  const matches = text.replace(/^The /, ' the ').matchAll(CAPITALS_AFTER_LOWERCASE_WORD);
  for (const [, previousWord = '', phrase = ''] of matches) {
    const words = splitWords(phrase).filter(isCapitalized);
    for (const word of words) capitalizedWords.add(word);

    const names = words.map((word) => word.toLowerCase());
    const isPerson =
      isPersonNoun(previousWord) ||
      isRegnalName(words.join(' ')) ||
      names.slice(0, -1).some((name) => FIRST_NAMES.has(name) || PERSONAL_TITLES.has(name));
    const surname = names.findLast((name) => !/^[ivx]+$/.test(name));
    if (isPerson && surname) surnames.add(surname);
  }
}
