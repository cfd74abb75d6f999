import { Platform } from 'react-native';

import { deviceReminderServices } from '@/features/reminders/device-reminder-services';
import type { ReminderScheduler, ReminderServices } from '@/types/reminders';

import { BrowserTimePicker } from './BrowserTimePicker';

/** A browser cannot schedule notifications, so this writes the schedule to the console. */
const loggingScheduler: ReminderScheduler = {
  hasPermission: async () => true,
  requestPermission: async () => true,
  openSystemSettings: async () => undefined,
  replaceSchedule: async (times) => {
    console.info(
      'Reminder schedule:',
      times.map((time) => new Date(time).toLocaleString()),
    );
  },
  subscribeToTaps: () => () => undefined,
};

export const devReminderServices: ReminderServices =
  Platform.OS === 'web'
    ? { reminderScheduler: loggingScheduler, TimePicker: BrowserTimePicker }
    : deviceReminderServices;
