import { takeRightWhile } from 'es-toolkit';

import { parseClauses, type Clause } from '@/features/generation/language/clause';
import { detectLanguage, type Language } from '@/features/generation/language/detect-language';
import { lacksSubject } from '@/features/generation/language/phrase-form';
import { readSubjectPronoun, replacePronoun } from '@/features/generation/language/pronouns';
import {
  MAX_SEARCHED_STATEMENT_COUNT,
  resolvePronoun,
  type Reference,
} from '@/features/generation/language/resolve-pronoun';
import { simplifyWords } from '@/features/generation/language/simplify-words';
import { splitRunOn } from '@/features/generation/language/split-run-on';
import { tagWords } from '@/features/generation/language/tag-words';
import { selectSentencesToTag } from '@/features/generation/language/tagging-budget';
import { isTitleCase } from '@/features/generation/language/text';
import type { Word } from '@/features/generation/language/word';
import { buildOutline, isBodyNode } from '@/features/generation/outline/build-outline';
import { splitLabel } from '@/features/generation/outline/labels';
import type { OutlineNode, PageBlock } from '@/features/generation/outline/outline-node';
import { removePageFooters } from '@/features/generation/outline/remove-page-footers';
import {
  addSentence,
  addWords,
  createVocabulary,
  type Vocabulary,
} from '@/features/generation/terms/vocabulary';
import { findPassage } from '@/features/notes/find-passage';
import type { Block, Sentence } from '@/features/notes/note-structure';
import { parseBlocks } from '@/features/notes/parse-blocks';
import { isRunOn } from '@/features/notes/split-sentences';
import type { TimeSlicer } from '@/lib/time-slicer';
import type { PageText } from '@/types/source';

export type ParsedPage = PageText & { blocks: Block[]; sentences: Sentence[] };

/** A sentence with its position in the outline and, in English, its grammar. */
export type NoteSentence = Sentence & {
  node: OutlineNode;
  /** The position in `node.sentences`; in a table, the column. */
  index: number;
  /** The index among all sentences of the notes. */
  position: number;
  /** The `getPhraseKey` of the whole text. */
  key: string;
  /** Simplified, and without a leading label. Empty in headings, tables and other languages. */
  words: Word[];
  clauses: Clause[];
  /** What `words` have in the position of a pronoun. */
  reference: Reference | null;
  /** The earlier sentence that names it. */
  antecedent: Sentence | null;
};

export type AnalyzedNotes = {
  pages: ParsedPage[];
  sentences: NoteSentence[];
  vocabulary: Vocabulary;
};

const LANGUAGE_SAMPLE_SENTENCE_COUNT = 80;
const MAX_RUN_ON_PAGE_SENTENCE_COUNT = 8;
/** "A cell has two parts: …" and "Nansen studied drift: …" open with a clause, not a label. */
const CLAUSE_LABEL = / (?:is|are|has|have)\b|^[A-Z]\w+(?<!ly) (?:also )?[a-z]+ed [a-z]+$/;

export function parsePage(page: PageText): ParsedPage {
  const blocks = parseBlocks(page.text);
  return { ...page, blocks, sentences: blocks.flatMap((block) => block.sentences) };
}

export async function analyzeNotes(
  pageTexts: readonly PageText[],
  slicer: TimeSlicer,
  onProgress?: (fraction: number) => void,
): Promise<AnalyzedNotes> {
  const pages = await slicer.mapItems(pageTexts, parsePage);
  const sample = pages.flatMap((page) => page.sentences).slice(0, LANGUAGE_SAMPLE_SENTENCE_COUNT);
  const language = detectLanguage(sample.map((sentence) => sentence.text).join(' '));
  const vocabulary = createVocabulary(language);

  const blocksByPage = await slicer.mapItems(pages, (page) =>
    page.blocks.map((block) => readBlock(block, page, language)),
  );
  const nodes = await buildOutline(
    removePageFooters(blocksByPage.flat()),
    slicer,
    (block) => language.isEnglish && isStatement(block),
  );

  const sentences: NoteSentence[] = [];
  const entries = nodes.flatMap((node) =>
    node.sentences.map((sentence, index) => ({ ...sentence, node, index })),
  );
  const proseEntries = entries.filter(({ node, text }) => isBodyNode(node) && !text.endsWith('?'));
  const taggedEntries = selectSentencesToTag(language.isEnglish ? proseEntries : []);
  await slicer.mapItems(entries, (entry, position) => {
    const words = taggedEntries.has(entry) ? simplifyWords(tagWords(removeLabel(entry.text))) : [];
    const grammar = parseGrammar(words, entry.node, sentences);
    const stems = addWords(vocabulary, entry.text);
    const sentence = { ...entry, ...grammar, position, key: stems.join(' ') };
    sentences.push(sentence);
    addSentence(vocabulary, sentence, stems);
    onProgress?.(position / entries.length);
  });
  return { pages, sentences, vocabulary };
}

function readBlock(block: Block, page: ParsedPage, { isEnglish }: Language): PageBlock {
  const { pageIndex, text } = page;
  const [sentence, ...otherSentences] = block.sentences;
  // Among many punctuated sentences, a long one is just long.
  const isUnpunctuated =
    otherSentences.length === 0 && page.sentences.length <= MAX_RUN_ON_PAGE_SENTENCE_COUNT;
  if (!isEnglish || !sentence || !isUnpunctuated || !isRunOn(sentence)) {
    return { ...block, pageIndex };
  }

  const statements = splitRunOn(sentence.text);
  if (statements.length === 1) return { ...block, pageIndex };
  const sentences = statements.flatMap((statement) => {
    const span = findPassage(text, statement, sentence.spanStart);
    return span ? { ...span, text: statement, emphases: [] } : [];
  });
  return { ...block, pageIndex, sentences };
}

function isStatement({ sentences }: Block): boolean {
  return sentences.some(({ text }) => {
    const [clause] = isTitleCase(text) ? [] : parseClauses(tagWords(text));
    return clause !== undefined && clause.verbIndex < clause.words.length - 1;
  });
}

function removeLabel(text: string): string {
  const parts = splitLabel(text);
  return parts && !CLAUSE_LABEL.test(parts.label) ? parts.description : text;
}

function parseGrammar(
  words: Word[],
  node: OutlineNode,
  earlierSentences: readonly NoteSentence[],
): Pick<NoteSentence, 'words' | 'clauses' | 'reference' | 'antecedent'> {
  const clauses = node.kind === 'listItem' && lacksSubject(words) ? [] : parseClauses(words);
  const pronoun = clauses[0] && readSubjectPronoun(clauses[0]);
  const reference = pronoun && resolvePronoun(pronoun, listContext(node, earlierSentences));
  if (!reference) return { words, clauses, reference: null, antecedent: null };

  const resolvedWords = replacePronoun(words, pronoun, reference.name);
  return {
    words: resolvedWords,
    clauses: parseClauses(resolvedWords),
    reference,
    antecedent: earlierSentences.at(-reference.distance) ?? null,
  };
}

/** A pronoun refers neither to another page nor into a deeper list. */
function listContext(
  { pageIndex, level }: OutlineNode,
  earlierSentences: readonly NoteSentence[],
): NoteSentence[] {
  return takeRightWhile(
    earlierSentences.slice(-MAX_SEARCHED_STATEMENT_COUNT),
    ({ node }) => node.pageIndex === pageIndex && node.level <= level,
  );
}
