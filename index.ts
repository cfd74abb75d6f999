import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { commonServices } from '@/common-services';
import { deviceExtractionServices } from '@/features/extraction/device-extraction-services';
import { createStoreBilling } from '@/features/billing/store/store-billing';
import { deviceReminderServices } from '@/features/reminders/device-reminder-services';
import { deviceProgressSync } from '@/features/sync/cloud/device-progress-sync';
import { ZoomablePageViewer } from '@/features/sources/ZoomablePageViewer';
import { systemClock } from '@/lib/system-clock';
import type { Services } from '@/types/services';

import { App } from './App';

const services: Services = {
  ...commonServices,
  ...deviceExtractionServices,
  ...deviceReminderServices,
  clock: systemClock,
  billing: createStoreBilling(),
  PageViewer: ZoomablePageViewer,
  progressSync: deviceProgressSync,
};

registerRootComponent(() => createElement(App, { services }));
