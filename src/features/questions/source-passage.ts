import { buildExcerpt, type Excerpt } from '@/features/notes/build-excerpt';
import { getQuestion } from '@/features/questions/question-repository';
import { getPage } from '@/features/sources/page-repository';
import { getSource } from '@/features/sources/source-repository';
import type { SqlReader } from '@/types/database';
import type { Question } from '@/types/question';
import type { Source, SourcePage } from '@/types/source';

export type SourcePassage = {
  question: Question;
  source: Source;
  page: SourcePage;
  excerpt: Excerpt;
};

export async function getSourcePassage(
  reader: SqlReader,
  questionId: string,
): Promise<SourcePassage> {
  const question = await getQuestion(reader, questionId);
  const source = await getSource(reader, question.sourceId);
  const page = await getPage(reader, question);
  return { question, source, page, excerpt: buildExcerpt(page.text, question) };
}
