import { type ReactNode, useLayoutEffect } from 'react';

import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { StackScreenProps } from '@/navigation/types';
import { LEGAL_DOCUMENTS } from '@/screens/settings/legal-documents';

export function LegalDocumentScreen({
  navigation,
  route,
}: StackScreenProps<'LegalDocument'>): ReactNode {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.name];

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Screen>
      <Card variant="info">
        <Text variant="bodyStrong" color="info">
          {summary}
        </Text>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable color="muted-foreground">
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
