import { type ReactNode, useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { ExcerptSheet } from '@/features/questions/ExcerptSheet';
import type { AnsweredQuestion } from '@/features/quiz/session-results';
import { AnswerRow } from '@/screens/results/components/AnswerRow';

type AnswerListProps = { title: string; answers: readonly AnsweredQuestion[] };

export function AnswerList({ title, answers }: AnswerListProps): ReactNode {
  const [openQuestionId, setOpenQuestionId] = useState<string | null>(null);
  if (answers.length === 0) return null;

  return (
    <Section title={title}>
      <ListCard>
        {answers.map((answer) => (
          <AnswerRow
            key={answer.attempt.id}
            {...answer}
            onPress={() => setOpenQuestionId(answer.question.id)}
          />
        ))}
      </ListCard>
      {openQuestionId !== null && (
        <ExcerptSheet questionId={openQuestionId} onClose={() => setOpenQuestionId(null)} />
      )}
    </Section>
  );
}
