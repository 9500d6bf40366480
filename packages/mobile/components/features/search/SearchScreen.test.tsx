import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateSettings, useSettings } from '@/store/settings';
import { createFakeApi } from '@/test/fakes/createFakeApi';
import { renderApp } from '@/test/renderApp';
import { advanceTime, finishAnimations } from '@/test/timers';

async function typeQuery(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Search'), text);
}

async function openToyota() {
  const app = await renderApp({ route: '/search' });
  await typeQuery('toyota');
  await fireEvent.press(await screen.findByRole('button', { name: /Toyota/ }));
  return app;
}

it('suggests the largest members of the current market', async () => {
  await renderApp({ route: '/search' });
  const rows = await screen.findAllByRole('button', { name: /^Show on map/ });
  expect(rows[0]).toHaveAccessibleName('Show on map, AAPL');
});

it('opens the company of a result from any market', async () => {
  expect((await openToyota()).getPathname()).toBe('/company/7203.T');
});

it('lists an opened result as recent after a restart', async () => {
  await (await openToyota()).relaunch('/search');
  expect(await screen.findByText('Toyota')).toBeOnTheScreen();
});

it('clears the recent searches', async () => {
  await (await openToyota()).relaunch('/search');
  await fireEvent.press(await screen.findByRole('button', { name: 'Clear' }));
  expect(screen.queryByText('Toyota')).toBeNull();
});

it('shows a result on the map of its own market', async () => {
  const app = await renderApp({ route: '/search' });
  await typeQuery('トヨタ');
  await fireEvent.press(await screen.findByRole('button', { name: 'Show on map, 7203.T' }));
  await finishAnimations();
  expect([app.getPathname(), useSettings.getState().marketId]).toEqual(['/', 'nikkei225']);
});

it('sends no request for text that is replaced at once', async () => {
  const api = createFakeApi();
  await renderApp({ route: '/search', services: { api } });
  for (const text of ['v', 'vi', 'vis', 'visa']) await typeQuery(text);
  await advanceTime(500);
  expect(api.requests).not.toContain('GET /securities?query=vis');
});

it('searches the cached markets while offline', async () => {
  const api = createFakeApi();
  const app = await renderApp({ services: { api }, settings: { marketId: 'nikkei225' } });
  await screen.findByText(/advancing/);
  await act(() => updateSettings({ marketId: 'sp500' }));
  api.condition = 'offline';
  await app.relaunch('/search');
  await typeQuery('toy');
  expect(await screen.findByText('Toyota')).toBeOnTheScreen();
  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await renderApp({ route: '/search' });
  await typeQuery('%&?');
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});
