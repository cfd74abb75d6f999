import { parseClauses, type Clause } from '@/features/generation/language/clause';
import { detectLanguage, type Language } from '@/features/generation/language/detect-language';
import { resolveSubjectPronoun } from '@/features/generation/language/resolve-pronoun';
import { simplifyWords } from '@/features/generation/language/simplify-words';
import { tagWords } from '@/features/generation/language/tag-words';
import { isTitleCase } from '@/features/generation/language/text';
import type { Word } from '@/features/generation/language/word';
import { buildOutline, type OutlineNode } from '@/features/generation/outline/build-outline';
import { splitLabel } from '@/features/generation/outline/labels';
import {
  addSentence,
  createVocabulary,
  type Vocabulary,
} from '@/features/generation/terms/vocabulary';
import type { TimeSlicer } from '@/features/generation/time-slicer';
import { isTableBlock, type Block, type Sentence } from '@/features/notes/note-structure';
import { parseBlocks } from '@/features/notes/parse-blocks';
import type { PageText } from '@/types/source';

export type ParsedPage = PageText & { blocks: Block[]; sentences: Sentence[] };

/** A sentence with its position in the outline and, in English, its grammar. */
export type NoteSentence = Sentence & {
  node: OutlineNode;
  /** The position in `node.sentences`; in a table, the column. */
  index: number;
  /** The index among all sentences of the notes. */
  position: number;
  /** Simplified, and without a leading label. Empty in headings, tables and other languages. */
  words: Word[];
  clauses: Clause[];
  /** The earlier sentence that names the subject, when this one has a pronoun for it. */
  antecedent: Sentence | null;
};

export type AnalyzedNotes = {
  pages: ParsedPage[];
  sentences: NoteSentence[];
  vocabulary: Vocabulary;
};

const LANGUAGE_SAMPLE_SENTENCE_COUNT = 80;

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

  const blocks = pages.flatMap(({ blocks, pageIndex }) =>
    blocks.map((block) => ({ ...block, pageIndex })),
  );
  const nodes = buildOutline(blocks, (block) => language.isEnglish && isStatement(block));

  const sentences: NoteSentence[] = [];
  const entries = nodes.flatMap((node) =>
    node.sentences.map((sentence, index) => ({ ...sentence, node, index })),
  );
  await slicer.mapItems(entries, (entry, position) => {
    const sentence = analyzeSentence({ ...entry, position }, sentences.at(-1), language);
    sentences.push(sentence);
    addSentence(vocabulary, sentence);
    onProgress?.(position / entries.length);
  });
  return { pages, sentences, vocabulary };
}

function isStatement({ sentences }: Block): boolean {
  return sentences.some(({ text }) => {
    const [clause] = isTitleCase(text) ? [] : parseClauses(tagWords(text));
    return clause !== undefined && clause.verbIndex < clause.words.length - 1;
  });
}

function analyzeSentence(
  sentence: Sentence & Pick<NoteSentence, 'node' | 'index' | 'position'>,
  previous: NoteSentence | undefined,
  language: Language,
): NoteSentence {
  const { node } = sentence;
  const isProse = language.isEnglish && node.kind !== 'heading' && !isTableBlock(node);
  const body = splitLabel(sentence.text)?.description ?? sentence.text;
  const words = isProse && !body.endsWith('?') ? simplifyWords(tagWords(body)) : [];
  const clauses = parseClauses(words);

  const [firstClause, ...otherClauses] = clauses;
  const [previousClause, ...otherPreviousClauses] = previous?.clauses ?? [];
  const isAdjacent =
    previous?.node.pageIndex === node.pageIndex && previous.node.level <= node.level;
  const resolvedClause =
    firstClause && previousClause && isAdjacent && otherPreviousClauses.length === 0
      ? resolveSubjectPronoun(firstClause, previousClause)
      : null;
  if (!resolvedClause || !previous) return { ...sentence, words, clauses, antecedent: null };

  const antecedent = previous.antecedent ?? previous;
  return { ...sentence, words, clauses: [resolvedClause, ...otherClauses], antecedent };
}
