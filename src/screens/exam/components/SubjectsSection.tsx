import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ToggleRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SubjectBadge } from '@/features/subjects/SubjectBadge';
import { formatCount } from '@/lib/format';
import type { ExamSubject } from '@/screens/exam/load-exam-setup';

type SubjectsSectionProps = {
  subjects: readonly ExamSubject[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
};

export function SubjectsSection({
  subjects,
  selectedIds,
  onChange,
}: SubjectsSectionProps): ReactNode {
  return (
    <Section title="Subjects">
      <ListCard>
        {subjects.map((subject) => (
          <ToggleRow
            key={subject.id}
            role="checkbox"
            leading={<SubjectBadge subject={subject} width={36} />}
            title={subject.name}
            subtitle={
              subject.questionCount === 0
                ? 'No questions yet'
                : formatCount(subject.questionCount, 'question')
            }
            isChecked={selectedIds.includes(subject.id)}
            onChange={() => onChange(xor(selectedIds, [subject.id]))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
