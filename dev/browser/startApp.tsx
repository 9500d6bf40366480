import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { refreshEntitlement } from '@/store/entitlement';
import { loadStores } from '@/store/persistedStores';
import { updateSettings } from '@/store/settings';

import { createBillingMenuItems } from '../billing/menuItems';
import { mountBrowserMenu } from '../billing/mountBrowserMenu';
import { getApiUrl } from '../getApiUrl';
import { createBrowserServices } from './createBrowserServices';
import { emulateFontScale } from './emulateFontScale';
import { loadFallbackFonts } from './loadFallbackFonts';
import './preview.css';

// The bottom sheet's text field calls this, which react-native-web has only under its old name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// A browser scrolls to a focused field, which displaces a sheet that is still opening.
HTMLInputElement.prototype.focus = function focus(this: HTMLInputElement) {
  HTMLElement.prototype.focus.call(this, { preventScroll: true });
};

export async function startApp(): Promise<void> {
  const options = globalThis.harnessOptions ?? {};
  const services = createBrowserServices(options.apiUrl ?? getApiUrl(location.hostname));
  globalThis.devServices = services;
  mountBrowserMenu(createBillingMenuItems(services.billing));

  await Promise.all([loadFallbackFonts(), loadStores()]);
  if (options.isSupporter) {
    services.billing.grant();
    await refreshEntitlement(services.billing);
  }
  if (options.settings) updateSettings(options.settings);
  if (options.fontScale) emulateFontScale(options.fontScale);

  registerRootComponent(() => <AppRoot services={services} />);
}
