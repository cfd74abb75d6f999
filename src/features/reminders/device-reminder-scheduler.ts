import { Mutex } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { ReminderScheduler } from '@/types/reminders';

const CHANNEL_ID = 'review-reminder';

const CONTENT: Notifications.NotificationContentInput = {
  title: 'Time for a quick review',
  body: 'You have questions ready for another pass.',
  sound: true,
};

// Two interleaved replacements would leave the notifications of both.
const scheduleMutex = new Mutex();

async function hasPermission(): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  return granted;
}

async function requestPermission(): Promise<boolean> {
  // Android 13 shows its permission prompt only once a channel exists.
  await createChannel();
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted;
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Review reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function replaceSchedule(times: readonly number[]): Promise<void> {
  await scheduleMutex.acquire();
  try {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    for (const date of times) {
      await Notifications.scheduleNotificationAsync({
        content: CONTENT,
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    }
  } finally {
    scheduleMutex.release();
  }
}

function subscribeToTaps(listener: () => void): () => void {
  function handleTap(): void {
    // Otherwise the next subscriber would receive the same tap again.
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  if (Notifications.getLastNotificationResponse()) handleTap();
  return () => subscription.remove();
}

/** Sets no notification handler, so a reminder is not shown while the app is in the foreground. */
export const deviceReminderScheduler: ReminderScheduler = {
  hasPermission,
  requestPermission,
  openSystemSettings: () => Linking.openSettings(),
  replaceSchedule,
  subscribeToTaps,
};
