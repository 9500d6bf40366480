import { Platform } from 'react-native';

import { loadStoreKit } from '@/modules/store-kit';

import type { Billing } from '../Billing';
import { createStoreKitBilling } from './createStoreKitBilling';
import { unavailableBilling } from './unavailableBilling';

export function createPhoneBilling(): Billing {
  return Platform.OS === 'ios' ? createStoreKitBilling(loadStoreKit()) : unavailableBilling;
}
