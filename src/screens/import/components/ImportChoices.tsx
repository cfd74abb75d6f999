import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MAX_PAGE_COUNT } from '@/features/notes/note-limits';
import { SubjectLabel } from '@/features/subjects/SubjectLabel';
import { useScreenQuery } from '@/lib/use-screen-query';
import { BatchImportRow } from '@/screens/import/components/BatchImportRow';
import { ImportChoiceCard } from '@/screens/import/components/ImportChoiceCard';
import { SourceLimitNotice } from '@/screens/import/components/SourceLimitNotice';
import { loadImportTarget } from '@/screens/import/load-import-target';
import { useTheme } from '@/theme/use-theme';
import type { PickedFile } from '@/types/extraction';

const PICKER_CHOICES = [
  { kind: 'scan', title: 'Camera scan', subtitle: 'Books and handouts' },
  { kind: 'photo', title: 'Photo or screenshot', subtitle: 'From your library' },
  { kind: 'pdf', title: 'PDF file', subtitle: `Up to ${MAX_PAGE_COUNT} pages` },
] as const;

type ImportChoicesProps = { subjectId: string | null; onPick: (kind: PickedFile['kind']) => void };

export function ImportChoices({ subjectId, onPick }: ImportChoicesProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const query = useScreenQuery(['importTarget', subjectId], ({ database }) =>
    loadImportTarget(database, subjectId),
  );
  if (!query.data) return <QueryFallback query={query} />;

  const { subject, isAtSourceLimit, isPro } = query.data;
  return (
    <Screen>
      <Text role="heading" variant="display">
        {'What are you\nstudying from?'}
      </Text>
      {isAtSourceLimit ? (
        <SourceLimitNotice />
      ) : (
        <SubjectLabel
          color={subject?.color ?? colors.primary}
          label={
            subject ? `Adding to ${subject.name}` : 'A quick quiz. You can save it afterwards.'
          }
        />
      )}
      <View className="mt-2 flex-row flex-wrap gap-element">
        {PICKER_CHOICES.map((choice) => (
          <ImportChoiceCard key={choice.kind} {...choice} onPress={() => onPick(choice.kind)} />
        ))}
        <ImportChoiceCard
          kind="paste"
          title="Paste text"
          subtitle="Notes from any app"
          onPress={() => navigation.navigate('PasteText', { subjectId })}
        />
      </View>
      <BatchImportRow isPro={isPro} onPick={onPick} />
      <View className="mt-auto flex-row items-center justify-center gap-2 pt-element">
        <Icon name="shield" size="sm" color="muted-foreground" />
        <Text variant="caption" color="muted-foreground" className="shrink">
          Your notes never leave this device.
        </Text>
      </View>
    </Screen>
  );
}
