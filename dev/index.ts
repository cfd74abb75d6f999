import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { commonServices } from '@/common-services';
import type { Services } from '@/types/services';

import { App } from '../App';
import { devBilling } from './billing/dev-billing';
import { registerCommands } from './commands';
import { devClock } from './dev-clock';

const services: Services = {
  ...commonServices,
  clock: devClock,
  billing: devBilling,
};

registerCommands(services);
registerRootComponent(() => createElement(App, { services }));
