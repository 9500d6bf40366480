import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { createFakeApi } from '@/test/fakes/createFakeApi';
import { renderApp } from '@/test/renderApp';
import { finishAnimations } from '@/test/timers';

it('shows the price and its change', async () => {
  await renderApp({ route: '/company/NVDA' });
  expect(await screen.findByText('+$3.31 · 1 day')).toBeOnTheScreen();
  expect(screen.getByText('$120.00')).toBeOnTheScreen();
  expect(screen.getByText('+2.84%')).toBeOnTheScreen();
});

it('shows the key figures', async () => {
  await renderApp({ route: '/company/NVDA' });
  for (const figure of ['$2.5T', '0.50%', '40.5', '26.1', 'Technology', 'Semiconductors']) {
    expect(await screen.findByText(figure)).toBeOnTheScreen();
  }
});

it('shows a security in its own currency', async () => {
  await renderApp({ route: '/company/7203.T' });
  expect(await screen.findByText('¥45T')).toBeOnTheScreen();
});

it('shows a loss in place of a negative P/E', async () => {
  await renderApp({ route: '/company/INTC' });
  expect(await screen.findByText('Loss')).toBeOnTheScreen();
});

it.each([
  ['P/E (TTM)', 'Price ÷ earnings per share of the last 4 quarters'],
  ['P/E (NTM)', 'Price ÷ consensus earnings per share for the next 12 months'],
])('opens the formula of %s', async (name, formula) => {
  await renderApp({ route: '/company/NVDA' });
  await fireEvent.press(await screen.findByRole('button', { name }));
  await finishAnimations();
  expect(screen.getByText(formula)).toBeOnTheScreen();
});

it('marks the price within the 52-week range', async () => {
  await renderApp({ route: '/company/AAPL' });
  expect(await screen.findByTestId('range-marker')).toHaveStyle({ left: '75%' });
});

it('shows the price under the finger while the chart is scrubbed', async () => {
  await renderApp({ route: '/company/NVDA' });
  await screen.findByLabelText(/^Price chart, 1 day/);
  const drag = createGestureController('chart-drag');
  await act(() => {
    drag.begin({ x: 0 });
    drag.activate({ x: 0 });
    drag.update({ x: 0 });
  });
  expect(await screen.findByText('$116.69')).toBeOnTheScreen();
});

it('shows the change of another time frame', async () => {
  await renderApp({ route: '/company/NVDA' });
  await fireEvent.press(await screen.findByRole('radio', { name: '1 week' }));
  expect(await screen.findByText('−5.68%')).toBeOnTheScreen();
});

it.each([
  [/^Sector/, 'Technology'],
  [/^Industry/, 'Semiconductors'],
])('opens the map from the row %s', async (name, expectedTitle) => {
  const app = await renderApp({ route: '/company/NVDA' });
  await fireEvent.press(await screen.findByRole('button', { name }));
  await finishAnimations();
  expect(app.getPathname()).toBe('/');
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('opens the map from a company that another tab opened', async () => {
  const app = await renderApp({ route: '/movers' });
  await fireEvent.press(await screen.findByRole('button', { name: /Nvidia/ }));
  await fireEvent.press(await screen.findByRole('button', { name: /^Sector/ }));
  await finishAnimations();
  expect(app.getPathname()).toBe('/');
});

it('shows a member of a cached market while offline', async () => {
  const api = createFakeApi();
  const app = await renderApp({ services: { api } });
  await screen.findByText(/advancing/);
  api.condition = 'offline';
  await app.relaunch('/settings');
  await act(() => router.push('/company/MSFT'));
  expect(await screen.findByText('$420.00')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

it('loads on Retry after a failed request', async () => {
  const api = createFakeApi({ condition: 'refusing' });
  await renderApp({ route: '/company/NVDA', services: { api } });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.condition = 'online';
  await fireEvent.press(retryButton);
  expect(await screen.findByText('$120.00')).toBeOnTheScreen();
});

it.each(['GONE', 'AAPL,MSFT'])('says that the symbol %s is not available', async (symbol) => {
  await renderApp({ route: `/company/${symbol}` });
  expect(await screen.findByText('This stock is not available')).toBeOnTheScreen();
});
