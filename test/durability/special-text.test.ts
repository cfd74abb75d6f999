import { addSavedQuestion, addSource, addSubject, answerQuestion } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { TASK_OPTIONS } from '@test/durability/write-actions';
import { buildPdfFile } from '@test/fakes/fake-files';
import { readStoredSource, runImport } from '@test/run-import';
import { createDevicePair, syncDevices } from '@test/sync-devices';

import { getLibrary } from '@/features/library/library-repository';
import { createLibrarySearch } from '@/features/library/library-search';
import { editQuestion } from '@/features/library/question-actions';
import { generateRound } from '@/features/questions/generate-round';
import { QUESTION_TYPES } from '@/features/questions/question-format';
import { getQuestion, listSourceQuestions } from '@/features/questions/question-repository';
import { getSourcePassage } from '@/features/questions/source-passage';
import { getAttempt } from '@/features/quiz/attempt-repository';
import { createPastedSource } from '@/features/sources/create-pasted-source';
import { renameSource, savePageText } from '@/features/sources/edit-source';
import { saveSubject } from '@/features/subjects/subject-actions';
import { listSubjects } from '@/features/subjects/subject-repository';
import { subjectColors } from '@/theme/tokens';

// An excerpt shows plain text, without formatting marks and emoji.
const SPECIAL_TEXTS = [
  { name: 'quotes', text: `Ohm's "law"'; --` },
  { name: 'SQL wildcards', text: '100% a_b ?1' },
  { name: 'regular-expression signs', text: 'C++ (a|b [c ^d\\w' },
  { name: 'replacement patterns', text: 'x $& y' },
  { name: 'markup', text: '<i>List</i> **{0}**', excerptText: 'List {0}' },
  { name: 'emoji', text: 'a 👩‍🔬🧬 b', excerptText: 'a b' },
  { name: '__proto__', text: '__proto__', excerptText: 'proto' },
  { name: 'constructor', text: 'constructor' },
  { name: 'right-to-left text', text: 'الخلية תא' },
  { name: 'NUL', text: 'cell\0 wall', storedText: /cell +wall/ },
  { name: 'a lone surrogate', text: 'cell\uD83D wall', storedText: 'cell\uFFFD wall' },
];

function buildNotes(text: string) {
  return `# Programming terms

- Parser: a program that turns ${text} into a tree of tokens
- Variable: a named location in memory that holds a value
- Compiler: a program that translates source code into machine code
- Constructor: a method that initialises a new object
- Debugger: a tool that pauses a program at a chosen line`;
}

describe.each(SPECIAL_TEXTS)(
  'Text with $name',
  ({ text, storedText = text, excerptText = storedText }) => {
    async function pasteNotes() {
      const services = createTestServices();
      const sourceId = await createPastedSource(services, {
        text: buildNotes(text),
        subjectId: null,
      });
      return { services, sourceId };
    }

    it('is stored as pasted', async () => {
      const { services, sourceId } = await pasteNotes();
      expect((await readStoredSource(services, sourceId)).pages[0].text).toMatch(storedText);
    });

    it('appears in the excerpts of generated questions', async () => {
      const { services, sourceId } = await pasteNotes();
      await generateRound(services, {
        ...TASK_OPTIONS,
        sourceIds: [sourceId],
        count: 30,
        types: QUESTION_TYPES,
      });
      const [question] = await listSourceQuestions(services.database, sourceId);
      const { excerpt } = await getSourcePassage(services.database, question.id);
      expect(excerpt.before + excerpt.highlight + excerpt.after).toMatch(excerptText);
    });

    it('does not stop a PDF import', async () => {
      const file = buildPdfFile({ name: `${text}.pdf`, pages: [text, buildNotes(text)] });
      const [source] = await runImport(createTestServices(), [file]);
      expect(source.pages[1].text).toContain('into a tree of tokens');
    });

    it('is stored as typed on a page', async () => {
      const services = createTestServices();
      const { id, pages } = await readStoredSource(services, (await addSource(services)).id);
      await savePageText(services, { pageId: pages[0].id, text });
      expect((await readStoredSource(services, id)).pages[0].text).toMatch(storedText);
    });

    it('is found in a title by a search for itself', async () => {
      const services = createTestServices();
      const subject = await addSubject(services);
      await addSource(services, { subjectId: subject.id });
      const { id } = await addSource(services, { subjectId: subject.id });
      await renameSource(services, { sourceId: id, title: text });
      const searchLibrary = createLibrarySearch(await getLibrary(services.database));
      expect(searchLibrary(text).sources).toMatchObject([{ id }]);
    });

    it('stays the answer among edited options', async () => {
      const services = createTestServices();
      const { question } = await addSavedQuestion(services);
      const choices = [text, 'Second', 'Third', 'Fourth'].map((text) => ({ text }));
      await editQuestion(services, {
        questionId: question.id,
        form: { prompt: text, choices, answerIndex: 0 },
      });
      const { options, answer } = await getQuestion(services.database, question.id);
      expect(options[0]).toBe(answer);
    });

    it('is stored as a correct short answer', async () => {
      const services = createTestServices();
      const { question } = await addSavedQuestion(services, { type: 'short', answer: text });
      const { id } = await answerQuestion(services, question, { correct: true });
      const { correct, response } = await getAttempt(services.database, id);
      expect(correct).toBe(true);
      expect(response).toMatch(storedText);
    });

    it('reaches another device as a subject name', async () => {
      const { phone, tablet } = await createDevicePair();
      await saveSubject(phone, { name: text, color: subjectColors.Green });
      await syncDevices(phone, tablet);
      const [subject] = await listSubjects(tablet.database);
      expect(subject.name).toMatch(storedText);
    });
  },
);
