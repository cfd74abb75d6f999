import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, ToggleRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { updateSettings, useSettingsStore } from '@/features/settings/settings-store';
import type { Appearance } from '@/theme/ThemeProvider';

const OPTIONS: { value: Appearance; label: string; icon: IconName }[] = [
  { value: 'system', label: 'Same as device', icon: 'smartphone' },
  { value: 'light', label: 'Light', icon: 'sun' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];

export function AppearanceRow(): ReactNode {
  const appearance = useSettingsStore((settings) => settings.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="moon" tone="info" />}
        title="Appearance"
        subtitle={OPTIONS.find(({ value }) => value === appearance)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Appearance" onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label="Appearance">
            {OPTIONS.map(({ value, label, icon }) => (
              <ToggleRow
                key={value}
                role="radio"
                leading={<IconTile icon={icon} tone="info" />}
                title={label}
                isChecked={value === appearance}
                onChange={() => updateSettings({ appearance: value })}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
