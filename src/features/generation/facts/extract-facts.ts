import { uniq } from 'es-toolkit';

import type { NoteSentence } from '@/features/generation/analyze-notes';
import { isCleanText } from '@/features/generation/facts/clean-text';
import type { Fact, FactMatch } from '@/features/generation/facts/fact';
import { FACT_PATTERNS } from '@/features/generation/facts/fact-patterns';
import type { Language } from '@/features/generation/language/detect-language';
import { getStem, listContentStems, splitWords } from '@/features/generation/language/text';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';
import type { QuestionSpan } from '@/types/question';

const MAX_SENTENCE_LENGTH = 500;

export function extractFacts(sentence: NoteSentence, vocabulary: Vocabulary): Fact[] {
  if (sentence.text === '' || sentence.text.length > MAX_SENTENCE_LENGTH) return [];

  const { language } = vocabulary;
  return FACT_PATTERNS.flatMap((pattern) =>
    pattern(sentence, vocabulary)
      .filter(({ term }) => term.key !== '' && isCleanText(term.text, language))
      .map((match) => ({
        ...match,
        pattern,
        sentence,
        span: getSpan(match, sentence),
        quote: match.quote ?? sentence.text,
        termStems: listContentStems(match.term.text),
        clueStems: listClueStems(match.clue, language),
      })),
  );
}

function getSpan({ relatedSpan }: FactMatch, sentence: NoteSentence): QuestionSpan {
  const { spanStart } = relatedSpan ?? sentence.antecedent ?? sentence;
  return { pageIndex: sentence.node.pageIndex, spanStart, spanEnd: sentence.spanEnd };
}

function listClueStems(clue: string, { isEnglish, stopWords }: Language): string[] {
  if (isEnglish) return uniq(listContentStems(clue));
  return uniq(
    splitWords(clue)
      .filter((word) => !stopWords.has(word.toLowerCase()))
      .map(getStem),
  );
}
