import { addSource, addSubject, answerQuestion } from '@test/builders';
import { addSharedQuestion, createDevicePair, type Device, syncDevices } from '@test/sync-devices';

import { listQuestionAttempts } from '@/features/quiz/attempt-repository';
import { listSubjectSources } from '@/features/sources/source-repository';
import { deleteSubject } from '@/features/subjects/subject-actions';
import { listSubjects } from '@/features/subjects/subject-repository';

async function listSubjectNames({ database }: Device) {
  return (await listSubjects(database)).map(({ name }) => name);
}

function renameSubject(device: Device, id: string, name: string) {
  return addSubject(device, { id, name });
}

describe('subjects with the same name', () => {
  it('merge whatever their case, and keep the local id', async () => {
    const { phone, tablet } = await createDevicePair();
    await addSubject(phone, { name: 'ÉCONOMIE' });
    const { id } = await addSubject(tablet, { name: 'économie' });

    await syncDevices(phone, tablet);

    expect(await listSubjects(tablet.database)).toMatchObject([{ id }]);
  });

  it('stay one subject through a rename', async () => {
    const { phone, tablet } = await createDevicePair();
    const { id } = await addSubject(phone);
    await addSubject(tablet);
    await syncDevices(phone, tablet, phone);

    await renameSubject(phone, id, 'Cells');
    await syncDevices(phone, tablet);

    expect(await listSubjectNames(tablet)).toEqual(['Cells']);
  });

  it('combine their sources when a rename makes them collide', async () => {
    const { phone, tablet } = await createDevicePair();
    const latin = await addSubject(phone, { name: 'Latin' });
    await syncDevices(phone, tablet);
    const classics = await addSubject(tablet, { name: 'Classics' });
    await addSource(tablet, { subjectId: latin.id });
    await addSource(tablet, { subjectId: classics.id });

    await renameSubject(phone, latin.id, 'Classics');
    await syncDevices(phone, tablet);

    expect(await listSubjectNames(tablet)).toEqual(['Classics']);
    expect(await listSubjectSources(tablet.database, latin.id)).toHaveLength(2);
  });
});

describe('a rename', () => {
  it('wins over an earlier edit from a device whose clock is ahead', async () => {
    const { phone, tablet } = await createDevicePair();
    phone.clock.advanceMinutes(600);
    const { id } = await addSubject(phone);
    await syncDevices(phone, tablet);

    await renameSubject(tablet, id, 'Cells');
    await syncDevices(tablet, phone);

    expect(await listSubjectNames(phone)).toEqual(['Cells']);
  });
});

describe('a deleted subject', () => {
  it('is removed from a device on which it has no sources', async () => {
    const { phone, tablet } = await createDevicePair();
    const { id } = await addSubject(phone);
    await addSubject(tablet);
    await syncDevices(phone, tablet, phone);

    await deleteSubject(phone, id);
    await syncDevices(phone, tablet);

    expect(await listSubjectNames(tablet)).toEqual([]);
  });

  it('stays on a device on which it has sources, and only there', async () => {
    const { phone, tablet } = await createDevicePair();
    const { subjectId } = await addSharedQuestion(phone);
    await syncDevices(phone, tablet);

    await deleteSubject(tablet, subjectId);
    await syncDevices(tablet, phone, tablet);

    expect([await listSubjectNames(phone), await listSubjectNames(tablet)]).toEqual([
      ['Cell Biology'],
      [],
    ]);
  });

  it('loses its progress even if the deleting device lacked the notes', async () => {
    const { phone, tablet } = await createDevicePair();
    const question = await addSharedQuestion(phone);
    await answerQuestion(phone, question, { correct: false });
    const { id } = await addSubject(tablet);
    await syncDevices(phone, tablet);

    await deleteSubject(tablet, id);
    await syncDevices(tablet, phone);

    expect(await listQuestionAttempts(phone.database, question.id)).toEqual([]);
  });
});
