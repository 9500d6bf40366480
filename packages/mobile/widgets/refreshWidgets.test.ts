import { savePreset } from '@/store/widgets';
import { createFakeApi } from '@/test/fakes/createFakeApi';
import { createFakeWidgetHost } from '@/test/fakes/createFakeWidgetHost';

import { createDefaultPreset } from './preset';
import { refreshWidgets, refreshWidgetsBeforeSuspension } from './refreshWidgets';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps the write made before a suspension when an earlier refresh ends after it', async () => {
  const { apiUrl, fetch } = createFakeApi({ condition: 'hanging' });
  const widgetHost = createFakeWidgetHost(['marketMap']);
  void refreshWidgets({ apiUrl, fetch, widgetHost });
  await jest.advanceTimersByTimeAsync(1000);
  savePreset({ ...createDefaultPreset('marketMap'), timeFrame: '1W' });
  void refreshWidgetsBeforeSuspension({ apiUrl, fetch, widgetHost });

  // The earlier refresh times out, and the later one is still waiting.
  await jest.advanceTimersByTimeAsync(10_000);

  expect(widgetHost.documents.marketMap?.source?.timeFrame).toBe('1W');
});
