import licenseNotices from '@assets/licenses.json';
import { FlashList } from '@shopify/flash-list';
import { once, sortBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { ListCardSegment } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

type PackageNotice = { name: string; license: string; text: string };

// Sorting at module level would run at start-up.
const listNotices = once((): PackageNotice[] =>
  sortBy(
    licenseNotices.flatMap(({ packages, text }) => packages.map((entry) => ({ ...entry, text }))),
    [({ name }) => name.toLowerCase()],
  ),
);

export function LicensesScreen(): ReactNode {
  const [openNotice, setOpenNotice] = useState<PackageNotice | null>(null);
  const notices = listNotices();
  return (
    <Screen isScrollable={false}>
      <FlashList
        data={notices}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingBottom: spacing.card }}
        ListHeaderComponent={
          <Text color="muted-foreground">
            Dogear is built with this open-source software. Thank you to its authors.
          </Text>
        }
        ListHeaderComponentStyle={{ paddingBottom: spacing.element }}
        renderItem={({ item, index }) => (
          <ListCardSegment index={index} rowCount={notices.length}>
            <ListRow
              title={item.name}
              subtitle={item.license}
              onPress={() => setOpenNotice(item)}
            />
          </ListCardSegment>
        )}
      />
      {openNotice && (
        <Sheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <Text variant="caption" color="muted-foreground">
            {openNotice.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
