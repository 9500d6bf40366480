import { z } from 'zod';

import { LANGUAGES } from '@/lib/format/languages';
import { COLOR_METRICS, MARKET_IDS, SIZE_MODES, TIME_FRAMES } from '@/lib/market/constants';
import { DEFAULT_ICON_ID, DEFAULT_THEME_ID, DEFAULT_TIME_FRAME } from '@/lib/plan/limits';
import { MAP_THEME_IDS } from '@/lib/theme/mapThemes';

import { createPersistedStore } from './createPersistedStore';

/** `themeId`, `iconId` and `timeFrame` keep the user's choice while a lapse locks it. */
const settingsSchema = z.object({
  colorScheme: z.enum(['greenUp', 'redUp']),
  appearance: z.enum(['light', 'dark', 'system']),
  themeId: z.enum(MAP_THEME_IDS),
  iconId: z.string(),
  marketId: z.enum(MARKET_IDS),
  timeFrame: z.enum(TIME_FRAMES),
  sizeMode: z.enum(SIZE_MODES),
  colorMetric: z.enum(COLOR_METRICS),
  closeNoteOn: z.boolean(),
  guideSeen: z.boolean(),
  language: z.enum(['system', ...LANGUAGES]),
});
export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = {
  colorScheme: 'greenUp',
  appearance: 'system',
  themeId: DEFAULT_THEME_ID,
  iconId: DEFAULT_ICON_ID,
  marketId: 'sp500',
  timeFrame: DEFAULT_TIME_FRAME,
  sizeMode: 'cap',
  colorMetric: 'change',
  closeNoteOn: false,
  guideSeen: false,
  language: 'system',
};

export const useSettings = createPersistedStore({
  name: 'settings',
  version: 1,
  schema: settingsSchema,
  initialState: DEFAULT_SETTINGS,
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}
