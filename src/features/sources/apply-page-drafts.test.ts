import { addQuestion, addSource } from '@test/builders';
import { createTestServices } from '@test/create-test-services';

import { listSourceQuestions } from '@/features/questions/question-repository';
import { applyPageDrafts } from '@/features/sources/apply-page-drafts';
import { savePageText } from '@/features/sources/edit-source';
import { listPages } from '@/features/sources/page-repository';

const PASSAGE = 'Brine freezes at -21 degrees.';

async function addDraft(draftText: string) {
  const services = createTestServices();
  const { id: sourceId } = await addSource(services, { pages: [{ id: 'page', text: PASSAGE }] });
  await addQuestion(services, { sourceId, answer: '-21', spanStart: 0, spanEnd: PASSAGE.length });
  await savePageText(services, { pageId: 'page', text: draftText });
  return { services, sourceId };
}

describe('an edit to a page that has questions', () => {
  it('leaves the page unchanged until it is applied', async () => {
    const { services, sourceId } = await addDraft(`Salt. ${PASSAGE}`);
    expect(await listPages(services.database, sourceId)).toMatchObject([{ text: PASSAGE }]);
  });

  it('replaces the text when it is applied', async () => {
    const { services, sourceId } = await addDraft(`Salt. ${PASSAGE}`);
    await applyPageDrafts(services, sourceId);
    expect(await listPages(services.database, sourceId)).toMatchObject([
      { text: `Salt. ${PASSAGE}` },
    ]);
  });

  it.each([
    ['moves the span past added text', `Salt. ${PASSAGE}`, [{ spanStart: 6 }]],
    [
      'keeps a question whose passage is rewrapped',
      'Brine freezes\nat -21 degrees.',
      [{ spanStart: 0 }],
    ],
    ['deletes a question whose passage is gone', 'Fresh water boils at 100 degrees.', []],
    ['deletes a question whose answer lost its sign', 'Brine freezes at 21 degrees.', []],
  ])('%s', async (_title, draftText, expectedQuestions) => {
    const { services, sourceId } = await addDraft(draftText);
    await applyPageDrafts(services, sourceId);
    expect(await listSourceQuestions(services.database, sourceId)).toMatchObject(expectedQuestions);
  });
});
