import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPriceAlert } from '@/test/fakes/createFakeAlertServer';
import { createFakeApi } from '@/test/fakes/createFakeApi';
import { pressByRole } from '@/test/pressByRole';
import { renderWithAlerts } from '@/test/renderWithAlerts';
import { advanceTime } from '@/test/timers';

const route = '/alerts';
const TRIGGERED = {
  state: 'triggered',
  target: 190,
  triggeredAt: '2026-03-04T15:00:00Z',
  triggeredPrice: 191,
} as const;

it('restores the alerts that the server holds', async () => {
  await renderWithAlerts({ route, alerts: [createPriceAlert({ target: 210 })] });
  expect(await screen.findByText('Active · 5.0% away')).toBeOnTheScreen();
});

it('leads from the empty state to the search', async () => {
  const app = await renderWithAlerts({ route });
  await pressByRole('button', 'Find a stock');
  expect(app.getPathname()).toBe('/search');
});

it('offers Retry when the alerts could never be loaded', async () => {
  const api = createFakeApi({ condition: 'offline' });
  await renderWithAlerts({ route, api, alerts: [createPriceAlert()] });
  api.condition = 'online';
  await pressByRole('button', 'Retry');
  expect(screen.getByText('Above $210.00')).toBeOnTheScreen();
});

it('edits the target', async () => {
  const { server } = await renderWithAlerts({ route, alerts: [createPriceAlert()] });
  await pressByRole('button', /^Above \$210/);
  await fireEvent.changeText(screen.getByDisplayValue('210.00'), '220');
  await pressByRole('button', 'Save alert');
  expect(server.alerts).toMatchObject([{ id: 'alert-1', target: 220 }]);
});

it('re-arms a triggered alert, which waits for a new crossing', async () => {
  await renderWithAlerts({ route, alerts: [createPriceAlert(TRIGGERED)] });
  await pressByRole('button', /^Re-arm/);
  expect(screen.getByText('Active · Waiting for a new crossing')).toBeOnTheScreen();
});

it('deletes an alert on the server', async () => {
  const { server } = await renderWithAlerts({ route, alerts: [createPriceAlert()] });
  await pressByRole('button', /^Delete/);
  expect(server.alerts).toEqual([]);
});

it('undoes a deletion that the server has already made', async () => {
  const { server } = await renderWithAlerts({ route, alerts: [createPriceAlert()] });
  await pressByRole('button', /^Delete/);
  await pressByRole('button', 'Undo');
  expect(server.alerts).toMatchObject([{ id: 'alert-1', target: 210 }]);
});

it('marks a change that is not yet sent, and sends it within a minute of reconnecting', async () => {
  const { api, server } = await renderWithAlerts({ route, alerts: [createPriceAlert(TRIGGERED)] });
  api.condition = 'offline';
  await pressByRole('button', /^Re-arm/);
  expect(screen.getByText('Waiting to be sent')).toBeOnTheScreen();

  api.condition = 'online';
  await advanceTime(60_000);
  expect(server.alerts).toMatchObject([{ state: 'active' }]);
});

it('pauses alerts on a lapse', async () => {
  const { billing } = await renderWithAlerts({ route, alerts: [createPriceAlert()] });
  await act(() => billing.lapse());
  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

it('lists the alerts of one company until all are asked for', async () => {
  const alerts = [createPriceAlert(), createPriceAlert({ id: '2', symbol: 'MSFT', target: 450 })];
  await renderWithAlerts({ route: '/alerts?symbol=AAPL', alerts });
  expect(screen.queryByText('Above $450.00')).toBeNull();
  await pressByRole('button', 'Show all alerts');
  expect(screen.getByText('Above $450.00')).toBeOnTheScreen();
});
