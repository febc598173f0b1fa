import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { Billing } from '../../billing';
import { systemClock } from '../clock';

import { createAppStoreBilling, type AppStoreModule } from './app-store-billing';
import { createPlayBilling, type PlayModule } from './play-billing';

export function createStoreBilling(): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(requireNativeModule<AppStoreModule>('StoreBilling'), systemClock)
    : createPlayBilling(requireNativeModule<PlayModule>('StoreBilling'), systemClock);
}
