import { minBy } from 'es-toolkit';

import { parsePage } from '@/features/generation/analyze-notes';
import { groundQuestion } from '@/features/generation/on-device/ground-question';
import type { LanguageModel } from '@/features/generation/on-device/language-model';
import { splitIntoPassages } from '@/features/generation/on-device/model-passages';
import { planRequests } from '@/features/generation/on-device/plan-requests';
import { requestQuestions } from '@/features/generation/on-device/request-questions';
import { formatIdentity, getPassageKey } from '@/features/generation/question-identity';
import { createTimeSlicer } from '@/lib/time-slicer';
import type { GenerationRequest } from '@/types/generation';
import type { QuestionDraft } from '@/types/question';

/** After this many passages in a row without a question, the rules make the rest of the round. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 2;

/** Returns the model's questions that are new and grounded, which may be fewer than requested. */
export async function generateModelQuestions(
  model: LanguageModel,
  request: GenerationRequest,
): Promise<QuestionDraft[]> {
  const { types, existingQuestions, signal, onProgress } = request;
  const slicer = createTimeSlicer(signal);
  const pages = await slicer.mapItems(request.pages, parsePage);
  const usedIdentities = new Set(
    await slicer.mapItems(existingQuestions, (question) => {
      const page = pages.find(({ pageIndex }) => pageIndex === question.pageIndex);
      return page && formatIdentity(question.type, getPassageKey(question, page));
    }),
  );

  const plan = planRequests(pages.flatMap(splitIntoPassages), request);
  const questions: QuestionDraft[] = [];
  let consecutiveFailureCount = 0;
  for (const [index, { passage, questionCount }] of plan.entries()) {
    const previousCount = questions.length;
    const proposals = await requestQuestions(model, { notes: passage.text, questionCount, signal });

    for (const proposal of proposals.slice(0, questionCount)) {
      const getKey = (draft: QuestionDraft): string => getPassageKey(draft, passage.page);
      const drafts = types
        .flatMap((type) => groundQuestion(proposal, type, passage) ?? [])
        .filter((draft) => !usedIdentities.has(formatIdentity(draft.type, getKey(draft))));
      const draft = selectRarestType(drafts, questions);
      if (!draft) continue;

      questions.push(draft);
      // A round asks about a sentence once, whatever the type.
      for (const type of types) usedIdentities.add(formatIdentity(type, getKey(draft)));
    }

    onProgress({ fraction: (index + 1) / plan.length, readyCount: questions.length });
    consecutiveFailureCount = questions.length > previousCount ? 0 : consecutiveFailureCount + 1;
    if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) break;
  }
  return questions;
}

function selectRarestType(
  drafts: readonly QuestionDraft[],
  round: readonly QuestionDraft[],
): QuestionDraft | undefined {
  return minBy(drafts, (draft) => round.filter(({ type }) => type === draft.type).length);
}
