import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '@/test/fakes/createFakeApi';
import { createSnapshot } from '@/test/fakes/marketFixtures';
import { renderApp } from '@/test/renderApp';
import { finishAnimations } from '@/test/timers';

async function findRankedSymbols() {
  const titles = await screen.findAllByText(/^(AAPL|MSFT|NVDA|INTC|JPM|LLY|JNJ|V)$/);
  return titles.map((title) => title.props.children);
}

async function chooseOption(chipName: RegExp, optionName: RegExp) {
  await fireEvent.press(screen.getByRole('button', { name: chipName }));
  await finishAnimations();
  await fireEvent.press(screen.getByRole('radio', { name: optionName }));
  await finishAnimations();
}

it('ranks the gainers', async () => {
  await renderApp({ route: '/movers' });
  expect(await findRankedSymbols()).toEqual(['NVDA', 'JNJ', 'AAPL']);
});

it('ranks the losers', async () => {
  await renderApp({ route: '/movers' });
  await fireEvent.press(screen.getByRole('radio', { name: 'Losers' }));
  expect(await findRankedSymbols()).toEqual(['INTC', 'LLY', 'MSFT', 'JPM']);
});

it('shows the volume of the most active', async () => {
  await renderApp({ route: '/movers' });
  await fireEvent.press(screen.getByRole('radio', { name: 'Most active' }));
  expect(await screen.findByText('Vol. 90M')).toBeOnTheScreen();
});

it('opens the company of a row', async () => {
  const app = await renderApp({ route: '/movers' });
  await fireEvent.press(await screen.findByRole('button', { name: /Nvidia/ }));
  expect(app.getPathname()).toBe('/company/NVDA');
});

it('follows the chosen market', async () => {
  await renderApp({ route: '/movers' });
  await chooseOption(/^Market/, /^Nikkei 225/);
  expect(await screen.findByText('Toyota')).toBeOnTheScreen();
});

it('follows the chosen time frame', async () => {
  await renderApp({ route: '/movers' });
  await chooseOption(/^Time frame/, /^1 week/);
  expect(await findRankedSymbols()).toEqual(['INTC', 'LLY', 'MSFT', 'JPM']);
});

it('opens the market of a deep link', async () => {
  await renderApp({ route: '/movers?market=nikkei225' });
  expect(await screen.findByText('Toyota')).toBeOnTheScreen();
});

it('opens the ranking and time frame of a deep link', async () => {
  await renderApp({ route: '/movers?ranking=losers&frame=1W' });
  expect(await findRankedSymbols()).toEqual(['NVDA', 'JNJ', 'AAPL']);
});

it('opens the Paywall for a deep link to a locked time frame', async () => {
  const app = await renderApp({ route: '/movers?frame=1Y' });
  await finishAnimations();
  expect(app.getPathname()).toBe('/paywall');
});

it('says when nothing rose', async () => {
  const api = createFakeApi({ snapshots: [createSnapshot({ symbol: 'AAPL', changePct: -1 })] });
  await renderApp({ route: '/movers', services: { api } });
  expect(await screen.findByText('Nothing here rose in this time frame.')).toBeOnTheScreen();
});

it('shows the cached ranking while offline', async () => {
  const api = createFakeApi();
  const app = await renderApp({ route: '/movers', services: { api } });
  await screen.findByText('Nvidia');
  api.condition = 'offline';
  await app.relaunch('/movers');
  expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Nvidia')).toBeOnTheScreen();
});
