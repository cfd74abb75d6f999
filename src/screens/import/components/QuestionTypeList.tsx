import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ToggleRow } from '@/components/ui/ListRow';
import type { Tone } from '@/components/ui/tones';
import { QUESTION_TYPE_LABELS, QUESTION_TYPES } from '@/features/questions/question-format';
import type { QuestionType } from '@/types/question';

const TYPE_ROWS: Record<QuestionType, { icon: IconName; tone: Tone; subtitle: string }> = {
  mcq: { icon: 'list', tone: 'primary', subtitle: 'Pick one of four' },
  tf: { icon: 'check-square', tone: 'info', subtitle: 'Spot what is wrong' },
  short: { icon: 'edit-3', tone: 'success', subtitle: 'Type it from memory' },
};

type QuestionTypeListProps = {
  types: readonly QuestionType[];
  onChange: (types: QuestionType[]) => void;
};

export function QuestionTypeList({ types, onChange }: QuestionTypeListProps): ReactNode {
  return (
    <ListCard>
      {QUESTION_TYPES.map((type) => {
        const { subtitle, ...tileProps } = TYPE_ROWS[type];
        return (
          <ToggleRow
            key={type}
            role="checkbox"
            leading={<IconTile {...tileProps} />}
            title={QUESTION_TYPE_LABELS[type]}
            subtitle={subtitle}
            isChecked={types.includes(type)}
            onChange={() => onChange(xor(types, [type]))}
          />
        );
      })}
    </ListCard>
  );
}
