import { fireEvent, screen } from '@testing-library/react-native';

import { useWatchlists } from '@/store/watchlists';
import { createTestCollection } from '@/test/fakes/watchlistFixtures';
import { pressByRole } from '@/test/pressByRole';
import { renderApp } from '@/test/renderApp';
import { finishAnimations } from '@/test/timers';

const FIVE_SYMBOLS = ['AAPL', 'MSFT', 'INTC', 'JPM', 'V'];

const listSymbols = () => useWatchlists.getState().watchlists.map(({ symbols }) => symbols);

async function toggleList(name: RegExp) {
  await fireEvent.press(screen.getByRole('checkbox', { name }));
  await finishAnimations();
}

async function pressStar(options: { isSupporter?: boolean } = {}) {
  const app = await renderApp({ route: '/company/NVDA', ...options });
  await pressByRole('button', /a watchlist/);
  return app;
}

it('starts a first watchlist', async () => {
  await pressStar();
  await toggleList(/^My watchlist/);
  expect(listSymbols()).toEqual([['NVDA']]);
});

it('removes the stock from an unchecked list', async () => {
  useWatchlists.setState(createTestCollection({ name: 'Tech', symbols: ['NVDA', 'AAPL'] }));
  await pressStar();
  await toggleList(/^Tech/);
  expect(listSymbols()).toEqual([['AAPL']]);
});

it('puts the stock into a new list', async () => {
  useWatchlists.setState(createTestCollection({}));
  await pressStar({ isSupporter: true });
  await pressByRole('button', 'New watchlist');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Chips');
  await pressByRole('button', 'Create');
  expect(useWatchlists.getState().watchlists[1]).toMatchObject({
    name: 'Chips',
    symbols: ['NVDA'],
  });
});

it('opens the Paywall for the sixth symbol of a free user, and the list still holds five', async () => {
  useWatchlists.setState(createTestCollection({ symbols: FIVE_SYMBOLS }));
  const app = await pressStar();
  expect(app.getPathname()).toBe('/paywall');
  expect(listSymbols()).toEqual([FIVE_SYMBOLS]);
});

it('adds the sixth symbol after a purchase', async () => {
  useWatchlists.setState(createTestCollection({ symbols: FIVE_SYMBOLS }));
  await pressStar();
  await pressByRole('button', 'Start free trial');
  expect(listSymbols()).toEqual([[...FIVE_SYMBOLS, 'NVDA']]);
});

it('tells a Supporter that a list of 300 has reached the limit', async () => {
  const symbols = Array.from({ length: 300 }, (_, index) => `S${index}`);
  useWatchlists.setState(createTestCollection({ name: 'Full', symbols }));
  await pressStar({ isSupporter: true });
  await toggleList(/^Full/);
  expect(screen.getByText('Limit reached. A watchlist holds 300 stocks.')).toBeOnTheScreen();
  expect(listSymbols()).toEqual([symbols]);
});

it('opens the Paywall for a list that a lapse made read-only', async () => {
  useWatchlists.setState(createTestCollection({}, { name: 'Second' }));
  const app = await pressStar();
  await toggleList(/^Second/);
  expect([app.getPathname(), listSymbols()]).toEqual(['/paywall', [[], []]]);
});
