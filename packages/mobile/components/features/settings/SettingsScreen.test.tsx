import { screen } from '@testing-library/react-native';

import { createPalette } from '@/lib/theme/tokens';
import { unavailableBilling } from '@/services/billing/unavailableBilling';
import { useEntitlement } from '@/store/entitlement';
import { createFakeApi } from '@/test/fakes/createFakeApi';
import { createFakeAppIcons } from '@/test/fakes/createFakeAppIcons';
import { createFakeBilling, createSupporterEntitlement } from '@/test/fakes/createFakeBilling';
import { readImageViewPixels } from '@/test/imageViewPixels';
import { pressByRole } from '@/test/pressByRole';
import { renderApp } from '@/test/renderApp';
import { finishAnimations } from '@/test/timers';

const route = '/settings';

/** Returns the color channels in a corner of the preview's largest tile, a stock that rose. */
function readRisingTile(): { red: number; green: number } {
  const color = readImageViewPixels('market-preview-classic').getColor(12, 12);
  return { red: parseInt(color.slice(1, 3), 16), green: parseInt(color.slice(3, 5), 16) };
}

describe('appearance', () => {
  it('switches the app to dark', async () => {
    await renderApp({ route, settings: { appearance: 'light' } });

    await pressByRole('radio', 'Dark');

    const { primary } = createPalette({ mode: 'dark', colorScheme: 'greenUp', isColorSafe: false });
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: primary });
  });

  it("turns a theme preview's rising tile red under red-up", async () => {
    await renderApp({ route });
    await finishAnimations();
    const before = readRisingTile();

    await pressByRole('radio', 'Red is up');

    const after = readRisingTile();
    expect(before.green).toBeGreaterThan(before.red);
    expect(after.red).toBeGreaterThan(after.green);
  });

  it('lets a free user choose Color Safe and keeps it after a relaunch', async () => {
    const app = await renderApp({ route });

    await pressByRole('radio', 'Color Safe');
    await app.relaunch(route);

    expect(await screen.findByRole('radio', { name: 'Color Safe' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Blue is up' })).toBeChecked();
  });

  it('offers the themes without any market data', async () => {
    await renderApp({
      route,
      isSupporter: true,
      services: { api: createFakeApi({ condition: 'offline' }) },
    });

    await pressByRole('radio', 'Terminal');

    expect(screen.getByRole('radio', { name: 'Terminal' })).toBeChecked();
  });
});

describe('the app icon', () => {
  it('changes after the purchase that a locked icon leads to', async () => {
    const app = await renderApp({ route });

    await pressByRole('button', /App icon/);
    await pressByRole('radio', 'Gold, needs Supporter');
    expect(app.services.appIcons.getIconId()).toBe('default');
    await pressByRole('button', 'Start free trial');

    expect(app.services.appIcons.getIconId()).toBe('gold');
  });

  it('stays and shows a message when the system refuses the change', async () => {
    const appIcons = Object.assign(createFakeAppIcons(), { isRefusing: true });
    await renderApp({ route, isSupporter: true, services: { appIcons } });

    await pressByRole('button', /App icon/);
    await pressByRole('radio', 'Gold');

    expect(screen.getByText(/The icon couldn’t be changed/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Default' })).toBeChecked();
  });
});

describe('the language', () => {
  it('switches without a restart', async () => {
    await renderApp({ route });

    await pressByRole('button', /Language/);
    await pressByRole('radio', 'Deutsch');

    expect(screen.getByRole('button', { name: /Sprache/ })).toHaveTextContent(/Deutsch/);
  });

  it("returns to the device's", async () => {
    await renderApp({ route, settings: { language: 'ja' } });

    await pressByRole('button', /言語/);
    await pressByRole('radio', '端末の設定');

    expect(screen.getByRole('button', { name: /Language/ })).toHaveTextContent(/System/);
  });
});

describe('the plan', () => {
  it.each([
    [{ willRenew: true, inTrial: false }, /Yearly plan · Renews Jun 1\d, 2101/],
    [{ willRenew: true, inTrial: true }, /Free trial until Jun 1\d, 2101/],
    [{ willRenew: false, inTrial: true }, /Ends Jun 1\d, 2101/],
  ])('is described for %j', async (state, description) => {
    useEntitlement.setState({
      ...createSupporterEntitlement(),
      ...state,
      expiresAt: '2101-06-15T12:00:00Z',
    });

    await renderApp({ route });

    expect(await screen.findByText(description)).toBeOnTheScreen();
  });

  it('is restored from Settings', async () => {
    const billing = Object.assign(createFakeBilling(), {
      restorableEntitlement: createSupporterEntitlement(),
    });
    await renderApp({ route, services: { billing } });

    await pressByRole('button', 'Restore purchases');

    expect(screen.getByText('You’re a Supporter')).toBeOnTheScreen();
  });

  it('survives a restore while the store is unreachable', async () => {
    const billing = Object.assign(createFakeBilling(), { isReachable: false });
    await renderApp({ route, isSupporter: true, services: { billing } });

    await pressByRole('button', 'Restore purchases');

    expect(screen.getByText(/The store can’t be reached/)).toBeOnTheScreen();
    expect(screen.getByText('You’re a Supporter')).toBeOnTheScreen();
  });

  it('offers no restore on a platform without a store', async () => {
    await renderApp({ route, services: { billing: unavailableBilling } });

    expect(await screen.findByText('The store isn’t available on this device')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Restore purchases/ })).toBeNull();
  });
});

it('opens the price alerts after the purchase that their locked row leads to', async () => {
  const app = await renderApp({ route });

  await pressByRole('button', 'Price alerts, needs Supporter');
  await pressByRole('button', 'Start free trial');

  expect(app.getPathname()).toBe('/alerts');
});

it('shows the disclaimer and the trademark note', async () => {
  await renderApp({ route });

  expect(await screen.findByText(/It is not investment advice/)).toBeOnTheScreen();
  expect(screen.getByText(/do not sponsor or endorse Tickertile/)).toBeOnTheScreen();
});

it('credits the sources of the history', async () => {
  await renderApp({ route });

  await pressByRole('button', 'Data and credits');

  expect(screen.getByText(/Robert Shiller/)).toBeOnTheScreen();
});

it('shows the not-found screen for a link to an unknown legal page', async () => {
  await renderApp({ route: '/legal/unknown' });

  expect(await screen.findByText('This link leads nowhere')).toBeOnTheScreen();
});
