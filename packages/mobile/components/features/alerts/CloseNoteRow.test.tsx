import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePush } from '@/test/fakes/createFakePush';
import { pressByRole } from '@/test/pressByRole';
import { renderWithAlerts } from '@/test/renderWithAlerts';
import { advanceTime } from '@/test/timers';

const route = '/settings';

async function setSwitch(isOn: boolean): Promise<void> {
  await fireEvent(screen.getByLabelText('Close-of-day note'), 'valueChange', isOn);
  await advanceTime(100);
}

it('starts with the market on the map, and registers each further one', async () => {
  const { server } = await renderWithAlerts({ route, settings: { marketId: 'dow30' } });
  await setSwitch(true);
  await pressByRole('button', /^Markets/);
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Nikkei 225' }));
  await advanceTime(100);
  expect(server.registrations.at(-1)?.closeNoteMarketIds).toEqual(['dow30', 'nikkei225']);
});

it('registers no market once it is switched off', async () => {
  const { server } = await renderWithAlerts({ route });
  await setSwitch(true);
  await setSwitch(false);
  expect(server.registrations.map((entry) => entry.closeNoteMarketIds).slice(-2)).toEqual([
    ['sp500'],
    [],
  ]);
});

it('explains a denied permission', async () => {
  await renderWithAlerts({ route, push: createFakePush('denied') });
  await setSwitch(true);
  expect(screen.getByText(/the note can’t reach you/)).toBeOnTheScreen();
});

it('opens the Paywall for a free user', async () => {
  const app = await renderWithAlerts({ route, isSupporter: false });
  await pressByRole('button', 'Close-of-day note, needs Supporter');
  expect(app.getSearchParams()).toEqual({ feature: 'closeNote' });
});
