import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Mascot } from '@/components/ui/Mascot';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { StackScreenProps } from '@/navigation/types';

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactNode {
  return (
    <Screen>
      <View className="mb-element items-center">
        <Mascot pose="greeting" size={132} />
        <Text role="heading" variant="display">
          Dogear
        </Text>
        <Text className="text-center">Quizzes from your notes.</Text>
        <Text variant="caption" color="muted-foreground">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
      <Callout
        icon="shield"
        message="Your source text and images never leave this device. They’re excluded from iCloud and Android backups, so keep your originals."
      />
      <ListCard>
        <ListRow
          leading={<IconTile icon="lock" tone="primary" />}
          title="Privacy policy"
          onPress={() => navigation.navigate('LegalDocument', { name: 'privacy' })}
        />
        <ListRow
          leading={<IconTile icon="file-text" tone="primary" />}
          title="Terms of use"
          onPress={() => navigation.navigate('LegalDocument', { name: 'terms' })}
        />
        <ListRow
          leading={<IconTile icon="code" tone="primary" />}
          title="Open-source licences"
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListCard>
    </Screen>
  );
}
