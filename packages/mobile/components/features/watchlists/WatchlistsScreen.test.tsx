import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { addSymbol, useWatchlists } from '@/store/watchlists';
import { updateWatchlistView } from '@/store/watchlistView';
import { createFakeApi } from '@/test/fakes/createFakeApi';
import { createFakeBilling } from '@/test/fakes/createFakeBilling';
import { createSnapshot } from '@/test/fakes/marketFixtures';
import { createTestCollection, createTestWatchlist } from '@/test/fakes/watchlistFixtures';
import { pressByRole } from '@/test/pressByRole';
import { renderApp } from '@/test/renderApp';
import { finishAnimations } from '@/test/timers';

const EMPTY_STATE = 'Star a stock to start a watchlist.';

const listNames = () => useWatchlists.getState().watchlists.map(({ name }) => name);
const findTiles = async () =>
  within(await screen.findByTestId('watchlist-map')).getAllByRole('button');

async function submitName(name: string, buttonName: string) {
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressByRole('button', buttonName);
}

function seedListView(...watchlists: Parameters<typeof createTestCollection>) {
  useWatchlists.setState(createTestCollection(...watchlists));
  updateWatchlistView({ view: 'list' });
}

it('goes from the empty state to a map of three starred stocks, and back when the list is deleted', async () => {
  await renderApp({ route: '/watchlists' });
  await pressByRole('button', 'New watchlist');
  await submitName('Tech', 'Create');
  for (const symbol of ['AAPL', 'MSFT', 'NVDA']) {
    await act(() => router.push(`/company/${symbol}`));
    await pressByRole('button', 'Add to a watchlist');
    await fireEvent.press(screen.getByRole('checkbox', { name: /^Tech/ }));
    await pressByRole('button', 'Close');
    await pressByRole('button', 'Back');
  }
  expect(await findTiles()).toHaveLength(3);

  await pressByRole('button', 'Edit watchlists');
  await pressByRole('button', 'Delete, Tech');
  expect(screen.getByText(EMPTY_STATE)).toBeOnTheScreen();
});

describe('editing', () => {
  it('refuses a blank name', async () => {
    await renderApp({ route: '/watchlists' });
    await pressByRole('button', 'New watchlist');
    await submitName('   ', 'Create');
    expect(screen.getByText('Enter a name of up to 40 characters.')).toBeOnTheScreen();
  });

  it('speaks the error of a refused name', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderApp({ route: '/watchlists' });
    await pressByRole('button', 'New watchlist');
    await submitName('', 'Create');
    expect(announce).toHaveBeenCalledWith('Enter a name of up to 40 characters.');
  });

  it('keeps a renamed list after a restart', async () => {
    seedListView({ name: 'Old' });
    const app = await renderApp({ route: '/edit-watchlists' });
    await pressByRole('button', 'Rename, Old');
    await submitName('New', 'Save');
    await app.relaunch('/watchlists');
    expect(screen.getByText('New · 0')).toBeOnTheScreen();
  });

  it('restores a deleted list on Undo', async () => {
    seedListView({ name: 'A' }, { name: 'B' });
    await renderApp({ route: '/edit-watchlists', isSupporter: true });
    await pressByRole('button', 'Delete, A');
    await pressByRole('button', 'Undo');
    expect(listNames()).toEqual(['A', 'B']);
  });

  it('reorders the lists with an accessibility action', async () => {
    seedListView({ name: 'A' }, { name: 'B' });
    await renderApp({ route: '/edit-watchlists', isSupporter: true });
    await fireEvent(screen.getByLabelText('A, 0 stocks'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    expect(listNames()).toEqual(['B', 'A']);
  });

  it('adds a stock by search', async () => {
    seedListView({});
    await renderApp({ route: '/watchlists' });
    await pressByRole('button', 'Add stocks');
    await fireEvent.changeText(screen.getByRole('searchbox'), 'toyota');
    await pressByRole('button', 'Add 7203.T');
    await pressByRole('button', 'Done');
    expect(await screen.findByText('¥2,850')).toBeOnTheScreen();
  });

  it('puts a removed stock back at its index on Undo', async () => {
    seedListView({ symbols: ['AAPL', 'MSFT'] });
    await renderApp({ route: '/watchlists' });
    await pressByRole('button', 'Remove AAPL');
    await pressByRole('button', 'Undo');
    expect(useWatchlists.getState().watchlists[0]?.symbols).toEqual(['AAPL', 'MSFT']);
  });
});

describe('views', () => {
  it('opens the list of a deep link', async () => {
    seedListView({ symbols: ['AAPL'] }, { symbols: ['V'] });
    await renderApp({ route: `/watchlists?list=${createTestWatchlist(1).id}`, isSupporter: true });
    expect(await screen.findByText('Visa')).toBeOnTheScreen();
  });

  it('gives a stock without a market cap a tile', async () => {
    useWatchlists.setState(createTestCollection({ symbols: ['A', 'B'] }));
    const snapshots = [
      createSnapshot({ symbol: 'A' }),
      createSnapshot({ symbol: 'B', marketCap: null }),
    ];
    await renderApp({ route: '/watchlists', services: { api: createFakeApi({ snapshots }) } });
    expect(await findTiles()).toHaveLength(2);
  });

  it('requests the charts of a list together', async () => {
    useWatchlists.setState(createTestCollection({ symbols: ['MSFT', 'AAPL'] }));
    const api = createFakeApi();
    await renderApp({ route: '/watchlists', services: { api } });
    await fireEvent.press(screen.getByRole('radio', { name: 'Charts' }));
    await finishAnimations();
    expect(api.requests.filter((request) => request.includes('/prices'))).toEqual([
      'GET /prices?symbols=AAPL,MSFT&frame=1D',
    ]);
  });

  it('mounts only the rows near the screen of a list of 300', async () => {
    const snapshots = Array.from({ length: 300 }, (_, index) =>
      createSnapshot({ symbol: `S${index}` }),
    );
    seedListView({ symbols: snapshots.map(({ symbol }) => symbol) });
    await renderApp({
      route: '/watchlists',
      isSupporter: true,
      services: { api: createFakeApi({ snapshots }) },
    });
    expect((await screen.findAllByText('$100.00')).length).toBeLessThan(40);
  });

  it('marks a symbol that the server no longer knows', async () => {
    seedListView({ symbols: ['AAPL', 'GONE'] });
    await renderApp({ route: '/watchlists' });
    expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
  });

  it('keeps the values of a list that is edited offline', async () => {
    seedListView({ symbols: ['AAPL', '7203.T'] });
    const api = createFakeApi();
    const app = await renderApp({ route: '/watchlists', services: { api } });
    await screen.findByText('¥2,850');
    api.condition = 'offline';
    await app.relaunch('/watchlists');
    await pressByRole('button', 'Remove AAPL');
    expect(screen.getByText('¥2,850')).toBeOnTheScreen();
  });
});

describe('limits', () => {
  it('opens the Paywall for the second list of a free user', async () => {
    seedListView({});
    const app = await renderApp({ route: '/watchlists' });
    await pressByRole('button', 'New watchlist');
    expect(app.getPathname()).toBe('/paywall');
  });

  it('tells a Supporter with 21 lists that the limit is reached', async () => {
    seedListView(...Array.from({ length: 21 }, () => ({})));
    await renderApp({ route: '/watchlists', isSupporter: true });
    await pressByRole('button', 'New watchlist');
    expect(screen.getByText('Limit reached. You can have 21 watchlists.')).toBeOnTheScreen();
  });

  it('opens the Paywall for an Undo that would give a free user a sixth symbol', async () => {
    seedListView({ symbols: ['AAPL', 'MSFT', 'NVDA', 'INTC', 'JPM'] });
    const app = await renderApp({ route: '/watchlists' });
    await pressByRole('button', 'Remove AAPL');
    await act(() => addSymbol(createTestWatchlist(0).id, 'V'));
    await pressByRole('button', 'Undo');
    expect(app.getPathname()).toBe('/paywall');
  });

  it('lets a lapsed user undo a removal from a list of more than five', async () => {
    seedListView({ symbols: ['AAPL', 'MSFT', 'NVDA', 'INTC', 'JPM', 'V'] });
    await renderApp({ route: '/watchlists' });
    await pressByRole('button', 'Remove AAPL');
    await pressByRole('button', 'Undo');
    expect(useWatchlists.getState().watchlists[0]?.symbols).toHaveLength(6);
  });

  it('lets a lapsed user remove from a first list of more than five', async () => {
    seedListView({ symbols: ['AAPL', 'MSFT', 'NVDA', 'INTC', 'JPM', 'V', 'LLY'] });
    await renderApp({ route: '/watchlists' });
    await pressByRole('button', 'Remove AAPL');
    expect(screen.getByText('List 0 · 6')).toBeOnTheScreen();
  });

  it('makes a second list read-only from a lapse until the renewal', async () => {
    seedListView({}, { symbols: ['V'] });
    const billing = createFakeBilling();
    await renderApp({
      route: `/watchlists?list=${createTestWatchlist(1).id}`,
      isSupporter: true,
      services: { billing },
    });
    await screen.findByText('Visa');
    await act(() => billing.lapse());
    expect(screen.queryByRole('button', { name: 'Remove V' })).toBeNull();
    await act(() => billing.grant());
    expect(screen.getByRole('button', { name: 'Remove V' })).toBeOnTheScreen();
  });
});
