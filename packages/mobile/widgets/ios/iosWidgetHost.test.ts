import { ExtensionStorage } from '@bacons/apple-targets';

import { clearCache } from '@/lib/storage/cache';
import { useEntitlement } from '@/store/entitlement';
import { updateSettings } from '@/store/settings';
import { addPreset, deletePreset, savePreset } from '@/store/widgets';
import { createFakeApi, type FakeApi } from '@/test/fakes/createFakeApi';
import { createSupporterEntitlement } from '@/test/fakes/createFakeBilling';

import type { WidgetDocument } from '../document/types';
import { createDefaultPreset } from '../preset';
import { refreshWidgets } from '../refreshWidgets';
import { iosWidgetHost } from './iosWidgetHost';

const appGroupValues = new Map<string, string>();
let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
  appGroupValues.clear();
  const { prototype } = ExtensionStorage;
  jest.spyOn(prototype, 'get').mockImplementation((key) => appGroupValues.get(key) ?? null);
  jest
    .spyOn(prototype, 'set')
    .mockImplementation((key, value) => void appGroupValues.set(key, String(value)));
  jest.spyOn(prototype, 'remove').mockImplementation((key) => void appGroupValues.delete(key));
  jest.spyOn(ExtensionStorage, 'reloadWidget').mockImplementation();
});

function refreshHost(): Promise<void> {
  return refreshWidgets({ apiUrl: api.apiUrl, fetch: api.fetch, widgetHost: iosWidgetHost });
}

function readDocument(presetId: string): WidgetDocument {
  return JSON.parse(appGroupValues.get(`document/${presetId}`) ?? 'null');
}

it('writes three layouts for a preset and reloads the widgets', async () => {
  await refreshHost();

  expect(readDocument('marketMap').layouts.map(({ size }) => size)).toEqual([
    'small',
    'medium',
    'large',
  ]);
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

it("writes the index's values for the Lock Screen of a free user", async () => {
  await refreshHost();

  expect(readDocument('lockScreen').values).toMatchObject({
    indexLevel: 6812.4,
    advancerShare: 3 / 7,
  });
});

it('lists the presets by name for the App Intent', async () => {
  await refreshHost();

  expect(JSON.parse(appGroupValues.get('presets') ?? '')).toContainEqual({
    id: 'sectors',
    kind: 'sectors',
    name: 'Technology · S&P 500 · 1D',
  });
});

it('fetches a market once for all of its presets', async () => {
  useEntitlement.setState(createSupporterEntitlement());

  await refreshHost();

  expect(api.requests.filter((request) => request.endsWith('/returns'))).toHaveLength(1);
});

it('removes the document of a deleted preset', async () => {
  const { id } = addPreset({ ...createDefaultPreset('marketMap'), timeFrame: '1W' });
  await refreshHost();
  expect(readDocument(id)).not.toBeNull();
  deletePreset(id);

  await refreshHost();

  expect(readDocument(id)).toBeNull();
});

it('applies a fixed appearance to a locked document', async () => {
  await refreshHost();
  updateSettings({ appearance: 'dark' });

  await refreshHost();

  const { light, dark } = readDocument('sectors').style;
  expect(light).toEqual(dark);
});

describe('offline with an empty cache', () => {
  beforeEach(async () => {
    useEntitlement.setState(createSupporterEntitlement());
    await refreshHost();
    await clearCache();
    api.condition = 'offline';
  });

  it('keeps the stored values', async () => {
    await refreshHost();

    expect(readDocument('sectors').values?.changes.AAPL).toBe(0.92);
  });

  it('keeps the stored tiles through a renewal', async () => {
    const { tiles } = readDocument('sectors').layouts[0] ?? {};
    useEntitlement.setState({ expiresAt: '2100-01-01T00:00:00.000Z' });

    await refreshHost();

    expect(readDocument('sectors').layouts[0]?.tiles).toEqual(tiles);
  });

  it('drops the stored values when the preset shows another sector', async () => {
    savePreset({ ...createDefaultPreset('sectors'), sector: 'energy' });

    await refreshHost();

    expect(readDocument('sectors').values).toBeNull();
  });

  it('still applies a new color scheme', async () => {
    const { up } = readDocument('sectors').style.dark;
    updateSettings({ colorScheme: 'redUp' });

    await refreshHost();

    expect(readDocument('sectors').style.dark.down).toEqual(up);
  });

  it('still locks on a lapse', async () => {
    useEntitlement.setState({ isSupporter: false });

    await refreshHost();

    expect(readDocument('sectors').layouts.map(({ locksAt }) => locksAt)).toEqual([0, 0, 0]);
  });
});
