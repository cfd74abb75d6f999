import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { commonServices } from '@/common-services';
import { createStoreBilling } from '@/features/billing/store/store-billing';
import { deviceExtractionServices } from '@/features/extraction/device/device-extraction-services';
import { deviceReminderServices } from '@/features/reminders/device-reminder-services';
import { ZoomablePageViewer } from '@/features/sources/components/ZoomablePageViewer';
import { deviceProgressSync } from '@/features/sync/cloud/device-progress-sync';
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
