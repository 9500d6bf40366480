import type { Page } from '@playwright/test';

import type { StoredAlert } from '@/lib/alerts/alert';

import { getTranslator } from '../../support/translate';
import type { Scenario, ScenarioContext } from '../Scenario';

function createAlert(index: number, fields: Partial<StoredAlert>): StoredAlert {
  return {
    id: `00000000-0000-4000-8000-00000000000${index}`,
    symbol: 'NVDA',
    direction: 'above',
    target: 135,
    currency: 'USD',
    revision: 1,
    createdAt: '2026-03-02T15:00:00Z',
    triggeredAt: null,
    triggeredPrice: null,
    uploadStatus: 'pending',
    referenceQuote: null,
    ...fields,
  };
}

const records = {
  alerts: {
    alerts: [
      createAlert(1, {}),
      createAlert(2, {
        target: 150,
        triggeredAt: '2026-03-04T15:42:00Z',
        triggeredPrice: 150.37,
        uploadStatus: 'uploaded',
      }),
      createAlert(3, { symbol: 'AAPL', direction: 'below', target: 180 }),
      createAlert(4, { symbol: '7203.T', currency: 'JPY', direction: 'below', target: 2000 }),
      createAlert(5, { symbol: 'SHEL.L', currency: 'GBp', target: 1500 }),
    ],
    deletedIds: [],
    isRestored: true,
    closeNoteMarketIds: ['sp500', 'nikkei225'],
    lastPushToken: null,
    shownNotificationIds: [],
  },
};

async function openSetup(page: Page, { variant }: ScenarioContext): Promise<void> {
  const name = getTranslator(variant.locale)('alerts.setup.title');
  await page.getByRole('button', { name }).click();
  await page.getByRole('textbox').click({ trial: true });
}

async function saveAlert(page: Page, { variant }: ScenarioContext): Promise<void> {
  const name = getTranslator(variant.locale)('alerts.setup.save');
  await page.getByRole('button', { name }).click();
}

const setup = { route: '/company/NVDA', isSupporter: true };
const list = { route: '/alerts', isSupporter: true };
const closeNote = {
  route: '/settings',
  isSupporter: true,
  records,
  settings: { closeNoteOn: true },
};

export const scenarios: Scenario[] = [
  { ...setup, name: 'setup', steps: openSetup },
  {
    ...setup,
    name: 'setup-passed',
    async steps(page, context) {
      await openSetup(page, context);
      await page.getByRole('textbox').fill('1');
      await saveAlert(page, context);
    },
  },
  {
    ...setup,
    name: 'setup-denied',
    async steps(page, context) {
      await page.evaluate(() => devServices.push.setPermission('denied'));
      await openSetup(page, context);
      await page.getByRole('radio', { name: /^\+5/ }).click();
      await saveAlert(page, context);
    },
  },
  { ...list, name: 'list', records },
  { ...list, name: 'list-offline', records, apiCondition: 'offline' },
  { ...list, name: 'list-lapsed', records, isSupporter: false },
  { ...list, name: 'empty' },
  { ...list, name: 'empty-free', isSupporter: false },
  { ...list, name: 'loading', apiCondition: 'slow' },
  { ...list, name: 'error', apiCondition: 'refusing' },
  {
    ...closeNote,
    name: 'close-note',
    steps: (page, { variant }) =>
      page
        .getByText(getTranslator(variant.locale)('alerts.permission.allow'))
        .scrollIntoViewIfNeeded(),
  },
  {
    ...closeNote,
    name: 'close-note-markets',
    steps: (page, { variant }) =>
      page
        .getByRole('button', { name: getTranslator(variant.locale)('alerts.closeNote.markets') })
        .click(),
  },
];
