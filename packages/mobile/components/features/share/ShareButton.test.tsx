import { screen, within } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { createFakeApi } from '@/test/fakes/createFakeApi';
import { createFakeSharing } from '@/test/fakes/createFakeSharing';
import { createMarketState, createSnapshot } from '@/test/fakes/marketFixtures';
import { readImageViewPixels } from '@/test/imageViewPixels';
import { PHONE_WINDOW } from '@/test/layout';
import { pressByRole } from '@/test/pressByRole';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';
import { finishAnimations } from '@/test/timers';

import { MAP_SIZE } from './ShareImage';

async function openPreview(options: RenderAppOptions = {}): Promise<ReturnType<typeof within>> {
  await renderApp({ isSupporter: true, ...options });
  await finishAnimations();
  await pressByRole('button', 'Share this map');
  return within(screen.getByTestId('share-image'));
}

it("captions the image with the market, time frame, data's date, legend and app name", async () => {
  const api = createFakeApi({
    marketState: createMarketState({ updatedAt: '2026-03-15T12:00:00Z' }),
  });

  const image = await openPreview({ services: { api }, settings: { timeFrame: '1M' } });

  for (const text of ['S&P 500', '1 month', /Mar 1\d, 2026/, '−10%', '+10%', 'Tickertile']) {
    expect(image.getByText(text)).toBeOnTheScreen();
  }
  expect(image.queryByText('Sample data')).toBeNull();
});

it('dates the image of a closed market by its last trading day', async () => {
  const api = createFakeApi({
    snapshots: [createSnapshot({ symbol: 'AAPL', asOf: '2026-03-13T20:00:00Z' })],
    marketState: createMarketState({ status: 'closed', updatedAt: '2026-03-15T12:00:00Z' }),
  });

  const image = await openPreview({ services: { api } });

  expect(image.getByText('Closed · Mar 13, 2026')).toBeOnTheScreen();
});

it('marks an image of simulated data', async () => {
  const api = createFakeApi({ marketState: createMarketState({ isSimulated: true }) });

  const image = await openPreview({ services: { api } });

  expect(image.getByText('Sample data')).toBeOnTheScreen();
});

it('names the zoomed sector, the color metric and equal weight', async () => {
  const image = await openPreview({
    route: '/?sector=technology',
    settings: { colorMetric: 'pe', sizeMode: 'equal' },
  });

  expect(image.getByText('Technology')).toBeOnTheScreen();
  expect(image.getByText('S&P 500 · 1 day · P/E · Equal weight')).toBeOnTheScreen();
});

it('draws a rising tile red under red-up', async () => {
  await openPreview({
    route: '/?sector=technology&industry=Hardware',
    settings: { colorScheme: 'redUp' },
  });

  const color = readImageViewPixels('share-map').getColor(60, 120);

  expect(parseInt(color.slice(1, 3), 16)).toBeGreaterThan(parseInt(color.slice(3, 5), 16));
});

it("renders the map at the image's size in device pixels, whatever the window's width", async () => {
  await openPreview({ window: { ...PHONE_WINDOW, width: 320 } });

  expect(readImageViewPixels('share-map').width).toBe(MAP_SIZE.width * PixelRatio.get());
});

it('opens the share sheet with the previewed image', async () => {
  const sharing = createFakeSharing();
  await openPreview({ services: { sharing } });

  await pressByRole('button', 'Share image');

  expect(sharing.shares).toMatchObject([{ fileName: 'Tickertile-sp500-1D' }]);
});

it('shows a message when sharing fails', async () => {
  const sharing = Object.assign(createFakeSharing(), { isFailing: true });
  await openPreview({ services: { sharing } });

  await pressByRole('button', 'Share image');

  expect(screen.getByText(/The image couldn’t be shared/)).toBeOnTheScreen();
});

it('shows a free user the preview only after a purchase', async () => {
  await renderApp();
  await finishAnimations();

  await pressByRole('button', 'Share this map, needs Supporter');
  expect(screen.queryByTestId('share-image', { includeHiddenElements: true })).toBeNull();
  await pressByRole('button', 'Start free trial');

  expect(screen.getByTestId('share-image')).toBeOnTheScreen();
});

it('is disabled without a map', async () => {
  await renderApp({
    isSupporter: true,
    services: { api: createFakeApi({ condition: 'offline' }) },
  });

  expect(await screen.findByRole('button', { name: 'Share this map' })).toBeDisabled();
});
