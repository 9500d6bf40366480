import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { registerApp } from '@/registerApp';
import { createPhoneServices } from '@/services/createPhoneServices';

import { createDevBilling } from './billing/createDevBilling';
import { createBillingMenuItems } from './billing/menuItems';
import { getApiUrl } from './getApiUrl';

// `hostUri` is the address at which this phone reached the bundler.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const billing = createDevBilling();

void registerDevMenuItems(
  createBillingMenuItems(billing).map((item) => ({ ...item, shouldCollapse: true })),
);
registerApp({ ...createPhoneServices(getApiUrl(hostname)), billing });
