import { act } from '@testing-library/react-native';

import { updateSettings } from '@/store/settings';
import { addSymbol, useWatchlists } from '@/store/watchlists';
import { setAppState } from '@/test/appState';
import { createFakeApi } from '@/test/fakes/createFakeApi';
import { createFakeBilling, createSupporterEntitlement } from '@/test/fakes/createFakeBilling';
import { createFakeWidgetHost } from '@/test/fakes/createFakeWidgetHost';
import { createTestCollection, createTestWatchlist } from '@/test/fakes/watchlistFixtures';
import { renderApp } from '@/test/renderApp';
import { advanceTime } from '@/test/timers';

/** Launches the app of a Supporter who has a Market Map and a Watchlist widget. */
async function launchWithWidgets() {
  useWatchlists.setState(createTestCollection({ symbols: ['AAPL'] }));
  const widgetHost = createFakeWidgetHost(['marketMap', 'watchlist']);
  const billing = createFakeBilling(createSupporterEntitlement());
  const api = createFakeApi();
  await renderApp({ route: '/alerts', isSupporter: true, services: { api, widgetHost, billing } });
  await advanceTime(2000);
  return { documents: widgetHost.documents, billing, api };
}

async function applyChange(change: () => void): Promise<void> {
  await act(change);
  await advanceTime(2000);
}

it('rewrites a widget when its watchlist changes', async () => {
  const { documents } = await launchWithWidgets();

  await applyChange(() => addSymbol(createTestWatchlist(0).id, 'NVDA'));

  expect(documents.watchlist?.values?.changes).toEqual({ AAPL: 0.92, NVDA: 2.84 });
});

it('rewrites a widget when the language changes', async () => {
  const { documents } = await launchWithWidgets();

  await applyChange(() => updateSettings({ language: 'de' }));

  expect(documents.marketMap?.strings.locked.title).toBe('Freischalten');
});

it('rewrites a widget when the theme changes', async () => {
  const { documents } = await launchWithWidgets();

  await applyChange(() => updateSettings({ themeId: 'terminal' }));

  expect(documents.marketMap?.style.fontDesign).toBe('monospaced');
});

it('locks a widget and returns to the free theme on a lapse', async () => {
  updateSettings({ themeId: 'terminal' });
  const { documents, billing } = await launchWithWidgets();

  await applyChange(() => billing.lapse());

  expect(documents.watchlist?.layouts[0]?.locksAt).toBe(0);
  expect(documents.marketMap?.style.fontDesign).toBe('default');
});

it('rewrites a widget on leaving the app, without waiting for a slow request', async () => {
  const { documents, api } = await launchWithWidgets();
  api.condition = 'hanging';
  await applyChange(() => addSymbol(createTestWatchlist(0).id, 'NVDA'));
  await act(() => updateSettings({ themeId: 'terminal' }));

  await setAppState('background');
  await advanceTime(100);

  expect(documents.watchlist?.style.fontDesign).toBe('monospaced');
});
