import type { ComponentType } from 'react';

/** Shows the review reminder as local notifications. It receives times only, never any notes. */
export type ReminderScheduler = {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt if it still can. Resolves to whether permission is granted. */
  requestPermission: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  /** Cancels every reminder, then schedules one at each of the future Unix `times`. */
  replaceSchedule: (times: readonly number[]) => Promise<void>;
  /** Reports each tap, including one that launched the app. Returns the unsubscriber. */
  subscribeToTaps: (listener: () => void) => () => void;
};

/** A local time, with `hours` from 0 to 23. */
export type TimeOfDay = { hours: number; minutes: number };

export type TimePickerProps = {
  accessibilityLabel: string;
  /** Only its time of day matters. */
  value: Date;
  onChange: (value: Date) => void;
};

export type ReminderServices = {
  reminderScheduler: ReminderScheduler;
  /** A compact control that shows a time and opens the platform's picker. */
  TimePicker: ComponentType<TimePickerProps>;
};
