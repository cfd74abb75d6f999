import type { ReactNode } from 'react';

import { EmphasizedPhrase } from '@/components/ui/EmphasizedPhrase';
import type { FoldedCornerCardProps } from '@/components/ui/FoldedCornerCard';
import { NotePaper } from '@/components/ui/NotePaper';
import { Text, TextSpan } from '@/components/ui/Text';
import type { SourcePassage } from '@/features/questions/source-passage';
import { getDirectionStyle } from '@/lib/text-direction';

type ExcerptCardProps = Pick<FoldedCornerCardProps, 'backdrop'> & { passage: SourcePassage };

/** The passage behind a question, with its span highlighted and its answer underlined. */
export function ExcerptCard({ passage, backdrop }: ExcerptCardProps): ReactNode {
  const { excerpt, question } = passage;
  return (
    <NotePaper backdrop={backdrop}>
      <Text variant="passage" color="muted-foreground" style={getDirectionStyle(excerpt.highlight)}>
        {excerpt.before}
        <TextSpan testID="excerpt-highlight" emphasis="highlight">
          {question.type === 'tf' ? (
            excerpt.highlight
          ) : (
            <EmphasizedPhrase
              text={excerpt.highlight}
              phrase={question.answer}
              emphasis="underline"
            />
          )}
        </TextSpan>
        {excerpt.after}
      </Text>
    </NotePaper>
  );
}
