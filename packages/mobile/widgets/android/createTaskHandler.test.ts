import type {
  WidgetInfo,
  WidgetRepresentation,
  WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { useEntitlement } from '@/store/entitlement';
import { loadStores } from '@/store/persistedStores';
import { useWatchlists } from '@/store/watchlists';
import { assignPreset, savePreset, useWidgets } from '@/store/widgets';
import { createWidgetInfo, type DrawnWidget, readDrawnWidget } from '@/test/androidWidget';
import { createFakeApi, type FakeApi } from '@/test/fakes/createFakeApi';
import { createSupporterEntitlement } from '@/test/fakes/createFakeBilling';
import { createSnapshot } from '@/test/fakes/marketFixtures';
import { createTestCollection } from '@/test/fakes/watchlistFixtures';

import { createDefaultPreset } from '../preset';
import { createTaskHandler } from './createTaskHandler';

let api: FakeApi;

beforeAll(loadStores);
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 2, 4, 13, 45), advanceTimers: true });
  api = createFakeApi();
});
afterEach(() => jest.useRealTimers());

async function runTask(
  info: Partial<WidgetInfo> = {},
  widgetAction: WidgetTaskHandlerProps['widgetAction'] = 'WIDGET_UPDATE',
): Promise<WidgetRepresentation[]> {
  const widgets: WidgetRepresentation[] = [];
  const renderWidget = (widget: WidgetRepresentation): number => widgets.push(widget);
  await createTaskHandler(api)({ widgetInfo: createWidgetInfo(info), widgetAction, renderWidget });
  return widgets;
}

async function updateWidget(info?: Partial<WidgetInfo>): Promise<DrawnWidget> {
  return readDrawnWidget((await runTask(info)).at(-1) as WidgetRepresentation);
}

function advanceHalfHour(): void {
  jest.setSystemTime(Date.now() + 30 * 60_000);
}

it("shows a loading state, then the map, when added before the app's first launch", async () => {
  const labels = (await runTask({}, 'WIDGET_ADDED')).map((widget) => readDrawnWidget(widget).label);

  expect(labels).toEqual([
    expect.stringContaining('Loading'),
    expect.stringContaining('AAPL +0.92%'),
  ]);
});

it('draws at the size that the launcher reports', async () => {
  const { svg } = await updateWidget({ width: 301, height: 177 });

  expect(svg).toContain('width="602" height="354" viewBox="0 0 301 177"');
});

it('draws a light and a dark form', async () => {
  const widget = (await runTask()).at(-1) as WidgetRepresentation;

  expect(readDrawnWidget(widget, 'light').svg).toContain('#f8fafc');
  expect(readDrawnWidget(widget, 'dark').svg).toContain('#090e1a');
});

it('fetches only the returns on a periodic update', async () => {
  await runTask();
  advanceHalfHour();
  api.requests.length = 0;

  await runTask();

  expect(api.requests).toEqual(['GET /markets/sp500/returns']);
});

it.each(['offline', 'refusing', 'truncating'] as const)(
  'keeps the last values and their time while the API is %s',
  async (condition) => {
    await runTask();
    advanceHalfHour();
    api.condition = condition;

    // The mock of expo-localization reports a 24-hour clock.
    expect((await updateWidget()).label).toMatch(/13:45.*AAPL \+0\.92%/);
  },
);

it('says that there is no data when offline with no last values', async () => {
  api.condition = 'offline';

  expect((await updateWidget()).label).toContain('No data yet');
});

it('locks, without a request, when a free user makes it large', async () => {
  const { label, link } = await updateWidget({ height: 400 });

  expect(label).toContain('Unlock');
  expect(link).toBe('tickertile://paywall?feature=widgets');
  expect(api.requests).toEqual([]);
});

it('draws the preset that was assigned to the widget', async () => {
  savePreset({ ...createDefaultPreset('marketMap'), id: 'weekly', timeFrame: '1W' });
  assignPreset(7, 'weekly');

  expect((await updateWidget()).label).toContain('AAPL −1.84%');
});

it('forgets the assignment of a removed widget', async () => {
  assignPreset(7, 'marketMap');

  await runTask({}, 'WIDGET_DELETED');

  expect(useWidgets.getState().presetIdsByWidgetId).toEqual({});
});

describe('for a Supporter', () => {
  const watchlistWidget = { widgetName: 'WatchlistWidget' };

  beforeEach(() => useEntitlement.setState(createSupporterEntitlement()));

  it('keeps 10 tiles, 6 of them gray, when a refresh returns 4 of 10 symbols', async () => {
    const symbols = [...'ABCDEFGHIJ'];
    useWatchlists.setState(createTestCollection({ symbols }));
    api.snapshots = symbols.map((symbol) => createSnapshot({ symbol }));
    await runTask(watchlistWidget);
    advanceHalfHour();
    api.snapshots = api.snapshots.slice(0, 4);

    const { svg } = await updateWidget(watchlistWidget);

    expect(svg.match(/>[A-J]</g)).toHaveLength(10);
    expect(svg.match(/fill="#a3a3a6"/g)).toHaveLength(6);
  });

  it("keeps markup in a watchlist's name as text", async () => {
    useWatchlists.setState(createTestCollection({ name: '<g>R&D', symbols: ['AAPL'] }));

    expect((await updateWidget(watchlistWidget)).svg).toContain('&#60;g&#62;R&#38;D');
  });

  it('takes new rows from the movers endpoint on each update', async () => {
    await runTask({ widgetName: 'MoversWidget' });
    advanceHalfHour();
    api.snapshots.push(createSnapshot({ symbol: 'ACN', changePct: 5.85 }));

    expect((await updateWidget({ widgetName: 'MoversWidget' })).label).toContain('ACN +5.85%');
  });

  it.each([
    [34, 'AAPL'],
    [36, 'Unlock'],
  ])('%i days after an expiry that was set to renew, shows %s', async (dayCount, expectedText) => {
    const expiresAt = new Date(Date.now() - dayCount * 24 * 60 * 60_000).toISOString();
    useEntitlement.setState({ expiresAt, willRenew: true });

    expect((await updateWidget({ height: 400 })).label).toContain(expectedText);
  });
});
