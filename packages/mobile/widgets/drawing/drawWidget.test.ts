import { getFormatter } from '@/lib/format/formatter';
import { createSnapshot } from '@/test/fakes/marketFixtures';
import { createTestWatchlist } from '@/test/fakes/watchlistFixtures';
import { createTestData, createTestDocument, DATA_TIME } from '@/test/fakes/widgetFixtures';

import type { WidgetDocument } from '../document/types';
import { drawWidget } from './drawWidget';
import type { WidgetDrawing } from './shapes';

const DAY_MS = 24 * 60 * 60_000;
const formatter = getFormatter({ language: 'en', tag: 'en-GB' });

function drawInDark(document: WidgetDocument, now = DATA_TIME): WidgetDrawing {
  return drawWidget(document, { mode: 'dark', formatter, now });
}

function listTexts(document: WidgetDocument, now?: number): string[] {
  return drawInDark(document, now).shapes.flatMap((shape) =>
    shape.type === 'text' ? shape.text : [],
  );
}

it.each([
  [3, '#088742'],
  [-9, '#dc2635'],
  [0, '#2b3548'],
  [null, '#6e6e72'],
])('fills a tile whose change is %p with %s', (changePct, fill) => {
  const data = createTestData([createSnapshot({ symbol: 'AAPL', changePct })]);

  const rects = drawInDark(createTestDocument({}, { data })).shapes.filter(
    ({ type }) => type === 'rect',
  );

  expect(rects.at(-1)).toMatchObject({ fill });
});

describe('the caption', () => {
  it('has the time of the values', () => {
    expect(listTexts(createTestDocument())).toContain('1D · 13:45');
  });

  it('adds the date once the values are from another day', () => {
    expect(listTexts(createTestDocument(), DATA_TIME + DAY_MS)).toContain('1D · 4 Mar, 13:45');
  });

  it('says "Sample data" while the feed is simulated, also in a small widget', () => {
    const data = createTestData(undefined, { isSimulated: true });

    expect(listTexts(createTestDocument({ size: 'small' }, { data }))).toContain(
      'Sample data · 1D · 13:45',
    );
  });
});

describe('a widget that needs Supporter', () => {
  const document = createTestDocument({ size: 'large' }, { supporterUntil: DATA_TIME + 1 });

  it('shows its tiles until the subscription ends', () => {
    expect(listTexts(document)).toContain('AAPL');
  });

  it('then shows only "Unlock" and opens the Paywall', () => {
    expect(listTexts(document, DATA_TIME + 1)).toEqual(['Unlock', 'with Supporter']);
    expect(drawInDark(document, DATA_TIME + 1).link).toBe('tickertile://paywall?feature=widgets');
  });
});

it.each([
  ['No data yet', {}, { data: null }],
  ['Loading', {}, { data: null, isLoading: true }],
  ['No stocks yet', { kind: 'watchlist' }, { data: null, watchlist: createTestWatchlist(0) }],
  ['Nothing to show', { kind: 'sectors' }, { data: createTestData([]) }],
  ['No movers', { kind: 'movers' }, { data: createTestData([]) }],
] as const)('says "%s" in place of the content', (title, presetChanges, overrides) => {
  expect(listTexts(createTestDocument(presetChanges, overrides))[0]).toBe(title);
});

it.each([
  ['medium', 8],
  ['small', 0],
] as const)('links the rows of a %s Movers widget to %i companies', (size, linkCount) => {
  expect(drawInDark(createTestDocument({ kind: 'movers', size })).linkAreas).toHaveLength(
    linkCount,
  );
});

it('truncates a watchlist name that does not fit beside its change', () => {
  const watchlist = createTestWatchlist(0, {
    name: 'Dividend growers of the world',
    symbols: ['AAPL'],
  });

  const [title] = listTexts(
    createTestDocument({ kind: 'watchlist', size: 'small' }, { watchlist }),
  );

  expect(title).toMatch(/^Dividend.*…$/);
});
