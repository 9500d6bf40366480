import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getCurrentLocale } from '@/i18n/getCurrentLocale';
import { getFormatter } from '@/lib/format/formatter';
import { addPreset, useWidgets } from '@/store/widgets';
import { createFakeApi } from '@/test/fakes/createFakeApi';
import { createMarketState } from '@/test/fakes/marketFixtures';
import { pressByRole } from '@/test/pressByRole';
import { renderApp } from '@/test/renderApp';
import { createDefaultPreset } from '@/widgets/preset';

const route = '/widgets';

async function selectOneWeek(): Promise<void> {
  await pressByRole('button', /Time frame/);
  await pressByRole('radio', '1 week');
}

function listMarketMapTimeFrames(): string[] {
  return useWidgets
    .getState()
    .presets.flatMap(({ kind, timeFrame }) => (kind === 'marketMap' ? timeFrame : []));
}

it('previews the chosen kind with live values', async () => {
  await renderApp({ route, isSupporter: true });

  await pressByRole('radio', 'Movers');

  expect(
    await screen.findByLabelText(/^Preview: Gainers · S&P 500.*NVDA \+2\.84%/),
  ).toBeOnTheScreen();
});

it('previews the Lock Screen widgets only on iOS', async () => {
  await renderApp({ route });
  await screen.findByLabelText(/^Preview: S&P 500.*AAPL/);

  await waitFor(() => {
    const previews = screen.queryAllByLabelText(/^Lock Screen preview: S&P 500 [+−]\d/);
    expect(previews).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });
});

if (Platform.OS === 'ios') {
  it("replaces the ring's name when its values are over an hour old", async () => {
    const updatedAt = new Date(Date.now() - 2 * 3_600_000).toISOString();
    const api = createFakeApi({ marketState: createMarketState({ updatedAt }) });
    await renderApp({ route, services: { api } });

    await screen.findByLabelText(/^Lock Screen preview/);

    expect(screen.queryByText('S&P')).not.toBeOnTheScreen();
    expect(
      screen.getByText(getFormatter(getCurrentLocale()).formatRecentTime(updatedAt, Date.now())),
    ).toBeOnTheScreen();
  });
}

it.each(['Sectors', 'Large'])('opens the Paywall when a free user picks %s', async (name) => {
  const app = await renderApp({ route });

  await pressByRole('radio', `${name}, needs Supporter`);

  expect(app.getPathname()).toBe('/paywall');
});

it('saves a change to the default preset', async () => {
  await renderApp({ route });
  await selectOneWeek();

  await pressByRole('button', 'Save');

  expect(listMarketMapTimeFrames()).toEqual(['1W']);
});

it('keeps a new preset after a relaunch', async () => {
  const app = await renderApp({ route });
  await selectOneWeek();
  await pressByRole('button', 'Save as new');

  await app.relaunch(route);

  expect(await screen.findByRole('radio', { name: 'S&P 500 · 1W' })).toBeOnTheScreen();
});

it('restores a deleted preset on Undo', async () => {
  addPreset({ ...createDefaultPreset('marketMap'), timeFrame: '1W' });
  await renderApp({ route });
  await pressByRole('button', 'Delete S&P 500 · 1W');
  expect(listMarketMapTimeFrames()).toEqual(['1D']);

  await pressByRole('button', 'Undo');

  expect(listMarketMapTimeFrames()).toEqual(['1D', '1W']);
});

it('loads the preview on Retry once the connection is back', async () => {
  const api = createFakeApi({ condition: 'offline' });
  await renderApp({ route, services: { api } });
  await screen.findByText('The preview could not be loaded.');
  api.condition = 'online';

  await pressByRole('button', 'Retry');

  expect(await screen.findByLabelText(/^Preview: S&P 500.*AAPL/)).toBeOnTheScreen();
});
