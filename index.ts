import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { commonServices } from '@/common-services';
import { deviceReminderServices } from '@/features/reminders/device-reminder-services';
import { deviceProgressSync } from '@/features/sync/cloud/device-progress-sync';
import { systemClock } from '@/lib/system-clock';
import type { Services } from '@/types/services';

import { App } from './App';

const services: Services = {
  ...commonServices,
  ...deviceReminderServices,
  clock: systemClock,
  progressSync: deviceProgressSync,
};

registerRootComponent(() => createElement(App, { services }));
