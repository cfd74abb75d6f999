import AsyncStorage from '@react-native-async-storage/async-storage';

import { devClock } from '../dev-clock';
import { createFakeBilling } from './fake-billing';

export const devBilling = createFakeBilling(devClock, AsyncStorage);
