import { createTestCollection } from '@/test/fakes/watchlistFixtures';
import { createDefaultPreset, WIDGET_KINDS, WIDGET_SIZES } from '@/widgets/preset';
import type { WidgetKind, WidgetPreset, WidgetSize } from '@/widgets/preset';

import { getTranslator } from '../../support/translate';
import type { Scenario } from '../Scenario';

const route = '/widgets';
const watchlists = createTestCollection({
  name: 'My list',
  symbols: ['NVDA', 'AAPL', 'MSFT', 'TSLA', 'AMZN', 'META', 'AMD', 'COST', '7203.T', 'GONE1'],
});

function createWidgetsRecord(marketMapChanges: Partial<WidgetPreset>): object {
  const presets = WIDGET_KINDS.map(createDefaultPreset).map((preset) =>
    preset.kind === 'marketMap' ? { ...preset, ...marketMapChanges } : preset,
  );
  const weeklyPreset = { ...createDefaultPreset('marketMap'), id: 'weekly', timeFrame: '1W' };
  return { presets: [...presets, weeklyPreset], presetIdsByWidgetId: {} };
}

function selectWidget(kind: WidgetKind, size: WidgetSize): Scenario['steps'] {
  return async (page, { variant }) => {
    const t = getTranslator(variant.locale);
    for (const name of [t(`widgets.native.${kind}.name`), t(`widgets.sizes.${size}`)]) {
      await page.getByRole('radio', { name, exact: true }).click();
    }
  };
}

export const scenarios: Scenario[] = [
  { name: 'free', route, height: 1100, records: { widgets: createWidgetsRecord({}) } },
  {
    name: 'lock-screen',
    route,
    steps: (page, { variant }) => {
      const name = getTranslator(variant.locale)('widgets.lockScreenPreview', { summary: '' });
      return page.getByRole('img', { name }).scrollIntoViewIfNeeded();
    },
  },
  ...WIDGET_KINDS.flatMap((kind) =>
    WIDGET_SIZES.map((size): Scenario => ({
      name: `preview-${kind}-${size}`,
      route,
      isSupporter: true,
      records: { watchlists },
      variants: ['dark', 'light'],
      steps: selectWidget(kind, size),
    })),
  ),
  {
    name: 'state-locked',
    route,
    records: { widgets: createWidgetsRecord({ marketId: 'dow30' }) },
    variants: ['dark'],
  },
  {
    name: 'state-empty-watchlist',
    route,
    isSupporter: true,
    variants: ['light'],
    steps: selectWidget('watchlist', 'small'),
  },
  { name: 'state-offline', route, apiCondition: 'offline', variants: ['dark'] },
  { name: 'state-loading', route, apiCondition: 'slow', variants: ['light'] },
  {
    name: 'state-locked-markets',
    route,
    variants: ['dark'],
    steps: (page, { variant }) =>
      page.getByRole('button', { name: getTranslator(variant.locale)('market.market') }).click(),
  },
];
