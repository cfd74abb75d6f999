import { addQuestion, addSource, PAGE_TEXT, SPAN_TEXT } from '@test/builders';
import { createTestServices } from '@test/create-test-services';

import { getQuestionIdentity } from '@/features/generation/question-identity';
import { generateRound } from '@/features/questions/generate-round';

it('drops a draft whose hash a stored question kept from before a page edit', async () => {
  const services = createTestServices();
  const source = await addSource(services);
  const draftSpan = { spanStart: 0, spanEnd: PAGE_TEXT.indexOf(` ${SPAN_TEXT}`) };
  const hash = await services.crypto.hashText(
    getQuestionIdentity({ type: 'mcq', ...draftSpan }, PAGE_TEXT),
  );
  const storedQuestion = await addQuestion(services, { sourceId: source.id, hash });
  services.questionGenerator = {
    generateQuestions: async () => [{ ...storedQuestion, ...draftSpan }],
  };

  const sessionId = await generateRound(services, {
    sourceIds: [source.id],
    count: 5,
    types: ['mcq'],
    signal: new AbortController().signal,
    onProgress: () => {},
  });
  expect(sessionId).toBeNull();
});
