import type { Snapshot } from '@/lib/api/types';
import { getStandardDimensions } from '@/widgets/dimensions';
import {
  createWidgetDocument,
  type DocumentOptions,
} from '@/widgets/document/createWidgetDocument';
import type { WidgetDocument } from '@/widgets/document/types';
import type { WidgetData } from '@/widgets/document/WidgetData';
import { createDefaultPreset, type WidgetPreset, type WidgetSize } from '@/widgets/preset';

import { createSampleSnapshots } from './marketFixtures';

export const DATA_TIME = new Date(2026, 2, 4, 13, 45).getTime();

export function createTestData(
  securities: Snapshot[] = createSampleSnapshots(),
  overrides: Partial<WidgetData> = {},
): WidgetData {
  return {
    securities,
    marketIds: ['sp500'],
    fetchedAt: DATA_TIME,
    updatedAt: DATA_TIME,
    isSimulated: false,
    index: null,
    ...overrides,
  };
}

/** The medium Market Map of a Supporter, in English, unless the arguments say otherwise. */
export function createTestDocument(
  presetChanges: Partial<WidgetPreset> = {},
  overrides: Partial<DocumentOptions> = {},
): WidgetDocument {
  const size: WidgetSize = presetChanges.size ?? 'medium';
  return createWidgetDocument({
    preset: { ...createDefaultPreset('marketMap'), ...presetChanges },
    watchlist: undefined,
    data: createTestData(),
    dimensions: [getStandardDimensions(size, { width: 390, height: 844 })],
    apiUrl: 'https://api.test',
    locale: { language: 'en', tag: 'en-GB' },
    appearance: 'system',
    colorScheme: 'greenUp',
    themeId: 'classic',
    supporterUntil: Date.UTC(2100, 0),
    ...overrides,
  });
}
