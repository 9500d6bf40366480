import { screen } from '@testing-library/react-native';

import { pressByRole } from '@/test/pressByRole';
import { type RenderedApp, renderApp } from '@/test/renderApp';

const FIRST_TITLE = 'The market at a glance';
const SECOND_TITLE = 'Hold a tile to read it';

function renderFreshInstall(): Promise<RenderedApp> {
  return renderApp({ settings: { guideSeen: false } });
}

it('leads a fresh install through four cards to the S&P 500 by sector at 1D', async () => {
  await renderFreshInstall();

  for (const title of [FIRST_TITLE, SECOND_TITLE, 'Swipe through time']) {
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
    await pressByRole('button', 'Next');
  }
  expect(screen.getByRole('heading', { name: 'Keep it on your Home Screen' })).toBeOnTheScreen();
  await pressByRole('button', 'Done');

  expect(screen.queryByLabelText(/^Tip \d of 4$/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Market, S&P 500' })).toBeOnTheScreen();
  for (const sector of [/^Technology/, /^Financials/, /^Health Care/]) {
    expect(screen.getAllByRole('button', { name: sector })).not.toHaveLength(0);
  }
  expect(screen.getByRole('radio', { name: '1 day' })).toBeChecked();
});

it('stays away after Skip and a relaunch', async () => {
  const app = await renderFreshInstall();

  await pressByRole('button', 'Skip');
  await app.relaunch();

  await screen.findByRole('radio', { name: '1 day' });
  expect(screen.queryByText(FIRST_TITLE)).toBeNull();
});

it('moves aside while the time-frame picker is open and returns on the same card', async () => {
  await renderFreshInstall();
  await pressByRole('button', 'Next');

  await pressByRole('button', 'Time frame, 1 day');
  expect(screen.queryByText(SECOND_TITLE, { includeHiddenElements: true })).toBeNull();
  await pressByRole('button', 'Close');

  expect(screen.getByText(SECOND_TITLE)).toBeOnTheScreen();
});

it('starts again at the first card from Settings', async () => {
  await renderFreshInstall();
  await pressByRole('button', 'Next');
  await pressByRole('button', 'Skip');

  await pressByRole('tab', 'Settings');
  await pressByRole('button', 'Show the guide again');

  expect(screen.getByText(FIRST_TITLE)).toBeOnTheScreen();
});
