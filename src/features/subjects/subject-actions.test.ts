import { addSavedQuestion, addSubject, answerQuestion } from '@test/builders';
import { createTestServices, type TestServices } from '@test/create-test-services';
import sql, { raw } from 'sql-template-tag';

import { getSession } from '@/features/quiz/session-repository';
import { deleteSubject, saveSubject } from '@/features/subjects/subject-actions';
import { DuplicateSubjectNameError } from '@/features/subjects/subject-form';
import { listSubjects } from '@/features/subjects/subject-repository';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

function saveName(name: string, id?: string) {
  return saveSubject(services, { id, name, color: '#000000' });
}

describe('saveSubject', () => {
  it('trims and collapses the spaces of a name', async () => {
    await saveName('  Modern \u00a0 History ');
    expect(await listSubjects(services.database)).toMatchObject([{ name: 'Modern History' }]);
  });

  it.each(['   ', 'x'.repeat(61)])('rejects the name "%s" for its length', async (name) => {
    await expect(saveName(name)).rejects.toMatchObject({ name: 'ZodError' });
  });

  it('rejects a name that differs from another only in case', async () => {
    await addSubject(services, { name: 'Économie' });
    await expect(saveName('éCONOMIE')).rejects.toThrow(DuplicateSubjectNameError);
  });

  it('lets a subject change the case of its own name', async () => {
    const { id } = await addSubject(services, { name: 'aws' });
    await saveName('AWS', id);
    expect(await listSubjects(services.database)).toMatchObject([{ id, name: 'AWS' }]);
  });

  it('refuses a second subject on Free', async () => {
    await addSubject(services);
    await expect(saveName('History')).rejects.toMatchObject({ reason: 'subjects' });
  });
});

describe('deleteSubject', () => {
  it.each(['Source', 'SourcePage', 'Question', 'Attempt', 'ReviewItem'])(
    'cascades to %s',
    async (table) => {
      const { subject, question } = await addSavedQuestion(services);
      await answerQuestion(services, question, { correct: false });
      await deleteSubject(services, subject.id);
      expect(await services.database.getAll(sql`SELECT * FROM ${raw(table)}`)).toEqual([]);
    },
  );

  it('keeps the score of a past session', async () => {
    const { subject, question } = await addSavedQuestion(services);
    const { sessionId } = await answerQuestion(services, question, { correct: true });
    await deleteSubject(services, subject.id);
    expect(await getSession(services.database, sessionId)).toMatchObject({
      score: 1,
      questionCount: 1,
    });
  });
});
