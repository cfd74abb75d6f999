import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, ToggleRow } from '@/components/ui/ListRow';
import { setTimeOfDay } from '@/features/reminders/plan-reminders';
import { updateSettings, useSettingsStore } from '@/features/settings/settings-store';
import { formatTimeOfDay } from '@/lib/format';
import { useScreenQuery } from '@/lib/use-screen-query';
import { useServices } from '@/lib/use-services';
import { useWrite } from '@/lib/use-write';

/** The reminder's switch for Settings, with its time while it is on. */
export function ReminderRow(): ReactNode {
  const { clock, reminderScheduler, TimePicker } = useServices();
  const reminder = useSettingsStore((settings) => settings.reminder);
  const [isDeniedDialogVisible, setIsDeniedDialogVisible] = useState(false);
  const permission = useScreenQuery(['reminderPermission'], reminderScheduler.hasPermission);
  const permissionRequest = useWrite(reminderScheduler.requestPermission, {
    onSuccess: (isGranted) => (isGranted ? setEnabled(true) : setIsDeniedDialogVisible(true)),
  });
  const isActive = reminder.isEnabled && permission.data !== false;
  const time = setTimeOfDay(clock.getNow(), reminder.timeOfDay);

  function setEnabled(isEnabled: boolean): void {
    updateSettings({ reminder: { ...reminder, isEnabled } });
  }

  function setTime(date: Date): void {
    const timeOfDay = { hours: date.getHours(), minutes: date.getMinutes() };
    updateSettings({ reminder: { ...reminder, timeOfDay } });
  }

  function openSystemSettings(): void {
    // The reminder becomes active as soon as the learner returns with the permission granted.
    setEnabled(true);
    void reminderScheduler.openSystemSettings();
  }

  return (
    <>
      <ToggleRow
        role="switch"
        leading={<IconTile icon="bell" tone="info" />}
        title="Review reminder"
        subtitle={
          isActive
            ? `At ${formatTimeOfDay(time.getTime())} if anything is due`
            : 'On days with reviews due'
        }
        isChecked={isActive}
        onChange={(isChecked) => (isChecked ? permissionRequest.mutate() : setEnabled(false))}
      />
      {isActive && (
        <View className="border-t border-border">
          <ListRow
            leading={<IconTile icon="clock" tone="info" />}
            title="Time"
            trailing={
              <TimePicker accessibilityLabel="Reminder time" value={time} onChange={setTime} />
            }
          />
        </View>
      )}
      <ConfirmDialog
        isVisible={isDeniedDialogVisible}
        title="Notifications are off"
        message="To get a reminder, allow notifications for Dogear in your phone’s settings. Reminders never show your notes."
        confirmLabel="Open settings"
        confirmVariant="primary"
        cancelLabel="Not now"
        onConfirm={openSystemSettings}
        onClose={() => setIsDeniedDialogVisible(false)}
      />
    </>
  );
}
