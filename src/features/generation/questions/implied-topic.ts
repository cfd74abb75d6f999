import type { NotesProfile } from '@/features/generation/facts/notes-profile';
import { capitalizeText, listContentStems } from '@/features/generation/language/text';
import { containsPhrase } from '@/features/notes/find-passage';
import type { QuestionDraft } from '@/types/question';

/** In untitled notes about Norway, "What is the longest fjord?" is asked under "Norway". */
export function addImpliedTopic(
  question: QuestionDraft,
  { mainSubject }: NotesProfile,
): QuestionDraft {
  if (question.topic !== null || !mainSubject) return question;

  const shownStems = listContentStems(
    [question.prompt, question.answer, ...question.options].join(' '),
  );
  const isShown = listContentStems(mainSubject.text).some((stem) => shownStems.includes(stem));
  const isHiddenAnswer =
    question.type === 'tf' && containsPhrase(question.explanation, mainSubject.text);
  return isShown || isHiddenAnswer
    ? question
    : { ...question, topic: capitalizeText(mainSubject.text) };
}
