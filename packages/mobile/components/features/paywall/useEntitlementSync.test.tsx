import { act, screen } from '@testing-library/react-native';

import { FREE_ENTITLEMENT } from '@/lib/plan/entitlement';
import { useEntitlement } from '@/store/entitlement';
import { setAppState } from '@/test/appState';
import { createFakeAppIcons } from '@/test/fakes/createFakeAppIcons';
import { createFakeBilling, createSupporterEntitlement } from '@/test/fakes/createFakeBilling';
import { pressByRole } from '@/test/pressByRole';
import { renderApp } from '@/test/renderApp';
import { advanceTime, finishAnimations } from '@/test/timers';

const MINUTE_MS = 60_000;

/** Launches as a Supporter who chose a paid theme, icon and time frame. */
async function renderWithPaidChoices(storedEntitlement = createSupporterEntitlement()) {
  const billing = createFakeBilling(createSupporterEntitlement());
  const appIcons = createFakeAppIcons();
  await appIcons.setIconId('gold');
  const setIconId = jest.spyOn(appIcons, 'setIconId');
  useEntitlement.setState(storedEntitlement);
  const app = await renderApp({
    route: '/settings',
    services: { billing, appIcons },
    settings: { themeId: 'neon', iconId: 'gold', timeFrame: '5Y' },
  });
  return { app, billing, appIcons, setIconId };
}

it('falls back to the free theme, icon and time frame on a lapse', async () => {
  const { billing, appIcons } = await renderWithPaidChoices();

  await act(billing.lapse);
  await finishAnimations();

  expect(screen.getByRole('radio', { name: 'Classic' })).toBeChecked();
  expect(appIcons.getIconId()).toBe('default');
  await pressByRole('tab', 'Map');
  expect(screen.getByRole('radio', { name: '1 day' })).toBeChecked();
});

it('restores the theme, icon and time frame on a renewal after a lapse and a relaunch', async () => {
  const { app, billing, appIcons } = await renderWithPaidChoices();
  await act(billing.lapse);
  await app.relaunch('/settings');

  await act(() => billing.grant());
  await finishAnimations();

  expect(screen.getByRole('radio', { name: 'Neon' })).toBeChecked();
  expect(appIcons.getIconId()).toBe('gold');
  await pressByRole('tab', 'Map');
  expect(screen.getByRole('radio', { name: '5 years' })).toBeChecked();
});

it('leaves the icon alone when the subscription renewed while the app was closed', async () => {
  const expiresAt = new Date(Date.now() - MINUTE_MS).toISOString();

  const { setIconId } = await renderWithPaidChoices({ ...createSupporterEntitlement(), expiresAt });

  expect(await screen.findByText('You’re a Supporter')).toBeOnTheScreen();
  expect(setIconId).not.toHaveBeenCalled();
});

it('holds the entitlement until its expiry while the store is unreachable', async () => {
  const expiresAt = new Date(Date.now() + MINUTE_MS).toISOString();
  useEntitlement.setState({ ...createSupporterEntitlement(), expiresAt });
  const billing = Object.assign(createFakeBilling(), { isReachable: false });
  await renderApp({ route: '/settings', services: { billing } });
  expect(await screen.findByText('You’re a Supporter')).toBeOnTheScreen();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('Become a Supporter')).toBeOnTheScreen();
});

it('reads the store again on a return to the foreground', async () => {
  const billing = Object.assign(createFakeBilling(createSupporterEntitlement()), {
    isReachable: false,
  });
  await renderApp({ route: '/settings', services: { billing } });
  await screen.findByText('Become a Supporter');

  await setAppState('background');
  billing.isReachable = true;
  await setAppState('active');

  expect(await screen.findByText('You’re a Supporter')).toBeOnTheScreen();
});

it('ends a stored entitlement that the store reports as ended at launch', async () => {
  const billing = createFakeBilling(FREE_ENTITLEMENT);

  await renderApp({ route: '/settings', isSupporter: true, services: { billing } });

  expect(await screen.findByText('Become a Supporter')).toBeOnTheScreen();
});
