/** Redraws the images of Android's widget picker from the sample data of `npm run dev`. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createApiClient } from '@/lib/api/client';
import {
  fetchMarketReturns,
  fetchMarketSnapshots,
  fetchMovers,
  fetchSnapshots,
} from '@/lib/api/marketRequests';
import { getFormatter } from '@/lib/format/formatter';
import { createTestWatchlist } from '@/test/fakes/watchlistFixtures';
import { createTestData, createTestDocument, DATA_TIME } from '@/test/fakes/widgetFixtures';
import { serializeSvg } from '@/widgets/android/serializeSvg';
import type { WidgetData } from '@/widgets/document/WidgetData';
import { drawWidget } from '@/widgets/drawing/drawWidget';
import { WIDGET_KINDS, type WidgetKind } from '@/widgets/preset';

import { getLaunchOptions } from '../support/chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../packages/mobile/assets/widgets');
const API_URL = 'http://localhost:8000';
const PIXEL_RATIO = 2.5;
const FONT_FILES_BY_WEIGHT = {
  500: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  700: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

const watchlist = createTestWatchlist(0, {
  name: 'My list',
  symbols: ['NVDA', 'AAPL', 'MSFT', 'TSLA', 'AMZN', 'META', 'AMD', 'COST'],
});

async function fetchDataByKind(): Promise<Record<WidgetKind, WidgetData>> {
  const api = createApiClient({ apiUrl: API_URL, fetch });
  const members = await fetchMarketSnapshots(api, 'sp500');
  const { indexLevel, indexChangePct } = await fetchMarketReturns(api, 'sp500');
  const index = { level: indexLevel, change: indexChangePct['1D'] };
  return {
    marketMap: createTestData(members, { index }),
    sectors: createTestData(members.filter(({ sector }) => sector === 'technology')),
    watchlist: createTestData(await fetchSnapshots(api, watchlist.symbols, '1D')),
    movers: createTestData((await fetchMovers(api, 'sp500', '1D')).gainers),
  };
}

function createSvg(kind: WidgetKind, data: WidgetData): string {
  const document = createTestDocument(
    { kind },
    { watchlist, data: { ...data, isSimulated: true } },
  );
  const formatter = getFormatter({ language: 'en', tag: 'en-GB' });
  return serializeSvg(
    drawWidget(document, { mode: 'dark', formatter, now: DATA_TIME }),
    PIXEL_RATIO,
  );
}

/** The installed fonts differ between machines, so the images use the app's font. */
function createFontStyle(): string {
  const fontFaces = Object.entries(FONT_FILES_BY_WEIGHT).map(([weight, file]) => {
    const source = `data:font/ttf;base64,${readFileSync(require.resolve(file), 'base64')}`;
    return `@font-face { font-family: Inter; font-weight: ${weight}; src: url(${source}) }`;
  });
  return `<style>${fontFaces.join('')} svg { font-family: Inter }</style>`;
}

async function createWidgetPreviews(): Promise<void> {
  const dataByKind = await fetchDataByKind();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const kind of WIDGET_KINDS) {
      await page.setContent(createFontStyle() + createSvg(kind, dataByKind[kind]));
      const imagePath = path.join(OUTPUT_DIRECTORY, `${kind}.png`);
      await page.locator('svg').screenshot({ path: imagePath, omitBackground: true });
      console.log(imagePath);
    }
  } finally {
    await browser.close();
  }
}

void createWidgetPreviews();
