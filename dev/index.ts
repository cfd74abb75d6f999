import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { commonServices } from '@/common-services';
import type { Services } from '@/types/services';

import { App } from '../App';
import { devBilling } from './billing/dev-billing';
import { registerCommands } from './commands';
import { devClock } from './dev-clock';
import { devReminderServices } from './reminders/dev-reminder-services';

const services: Services = {
  ...commonServices,
  ...devReminderServices,
  clock: devClock,
  billing: devBilling,
};

registerCommands(services);
registerRootComponent(() => createElement(App, { services }));
