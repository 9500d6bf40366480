import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_ALERT_COUNT } from '@/lib/alerts/alert';
import { createPriceAlert } from '@/test/fakes/createFakeAlertServer';
import { createFakePush } from '@/test/fakes/createFakePush';
import { pressByRole } from '@/test/pressByRole';
import { renderWithAlerts } from '@/test/renderWithAlerts';
import { advanceTime } from '@/test/timers';

const route = '/company/AAPL';
const PERMISSION_MESSAGE = 'Notifications are off, so this alert can’t reach you.';

async function saveTarget(text: string): Promise<void> {
  await pressByRole('button', /^Price alert/);
  await fireEvent.changeText(screen.getByLabelText('Target price ($)'), text);
  await pressByRole('button', 'Save alert');
}

it('explains a denied permission, then notifies once after it is allowed and the price crosses', async () => {
  const push = createFakePush();
  push.setDialogAnswer('denied');
  const { server } = await renderWithAlerts({ route, push });

  await saveTarget('210');
  expect(screen.getByText(PERMISSION_MESSAGE)).toBeOnTheScreen();

  push.setPermission('granted');
  await act(() => server.setPrice('AAPL', 211));
  await act(() => server.setPrice('AAPL', 212));
  await advanceTime(100);
  expect(push.presented).toHaveLength(1);

  await pressByRole('button', 'Manage alerts (1)');
  expect(screen.getByText(/^Triggered · \$211.00/)).toBeOnTheScreen();
});

it('links the permission message to the system settings', async () => {
  const { push } = await renderWithAlerts({ route, push: createFakePush('denied') });
  await pressByRole('button', 'Price alert');
  await pressByRole('button', 'Open Settings');
  expect(push.settingsOpenCount).toBe(1);
});

it('closes the sheet and marks the bell after saving', async () => {
  await renderWithAlerts({ route });
  await saveTarget('210');
  expect(screen.getByRole('button', { name: 'Price alert, 1 active' })).toBeOnTheScreen();
});

it.each([
  ['199', 'Choose a target above the current price, $200.00.'],
  ['200', 'Choose a target above the current price, $200.00.'],
  ['', 'Enter a price greater than zero.'],
])('refuses the target "%s" inline', async (text, expectedMessage) => {
  const { server } = await renderWithAlerts({ route });
  await saveTarget(text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(server.alerts).toEqual([]);
});

it('saves a quick pick below the price', async () => {
  const { server } = await renderWithAlerts({ route });
  await pressByRole('button', 'Price alert');
  await fireEvent.press(screen.getByRole('radio', { name: 'Falls below' }));
  await pressByRole('radio', '−5%');
  await pressByRole('button', 'Save alert');
  expect(server.alerts).toMatchObject([{ symbol: 'AAPL', direction: 'below', target: 190 }]);
});

it('reads the target in the language of the app', async () => {
  const { server } = await renderWithAlerts({ route, settings: { language: 'de' } });
  await pressByRole('button', 'Kursalarm');
  await fireEvent.changeText(screen.getByLabelText('Zielkurs ($)'), '1.234,5');
  await pressByRole('button', 'Alarm speichern');
  expect(server.alerts).toMatchObject([{ target: 1234.5 }]);
});

it('sends an alert that was saved offline after a relaunch', async () => {
  const { api, server, relaunch } = await renderWithAlerts({ route });
  await screen.findByRole('button', { name: 'Price alert' });
  api.condition = 'offline';
  await saveTarget('210');

  api.condition = 'online';
  await relaunch('/alerts');

  expect(server.alerts).toMatchObject([{ target: 210 }]);
});

it('refuses an alert beyond the limit', async () => {
  const alerts = Array.from({ length: MAX_ALERT_COUNT }, (_, index) =>
    createPriceAlert({ id: `alert-${index}`, symbol: 'MSFT' }),
  );
  await renderWithAlerts({ route, alerts });
  await pressByRole('button', 'Price alert');
  expect(screen.getByText(/limit of 100 alerts/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save alert' })).toBeDisabled();
});

it('opens the Paywall for a free user', async () => {
  const app = await renderWithAlerts({ route, isSupporter: false });
  await pressByRole('button', 'Price alert, needs Supporter');
  expect(app.getPathname()).toBe('/paywall');
});
