import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { commonServices } from '@/common-services';
import { createProgressSync } from '@/features/sync/cloud/create-progress-sync';
import type { Services } from '@/types/services';

import { App } from '../App';
import { devBilling } from './billing/dev-billing';
import { ignoreChartPropErrors } from './chart-preview';
import { registerCommands } from './commands';
import { devClock } from './dev-clock';
import { devExtractionServices } from './extraction/dev-extraction-services';
import { ModalPageViewer } from './ModalPageViewer';
import { devReminderServices } from './reminders/dev-reminder-services';
import { devCloudFileStore } from './sync/dev-cloud-file-store';

const services: Services = {
  ...commonServices,
  ...devExtractionServices,
  ...devReminderServices,
  clock: devClock,
  PageViewer: ModalPageViewer,
  billing: devBilling,
  progressSync: createProgressSync(devCloudFileStore),
};

ignoreChartPropErrors();
registerCommands(services);
registerRootComponent(() => createElement(App, { services }));
