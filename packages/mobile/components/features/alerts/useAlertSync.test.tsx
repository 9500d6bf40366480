import { act } from '@testing-library/react-native';

import { updateSettings, useSettings } from '@/store/settings';
import { createNotification } from '@/test/fakes/createFakeAlertServer';
import { createFakePush } from '@/test/fakes/createFakePush';
import { renderWithAlerts } from '@/test/renderWithAlerts';
import { advanceTime, finishAnimations } from '@/test/timers';

const route = '/alerts';

describe('registration', () => {
  it('follows a new token', async () => {
    const { push, server } = await renderWithAlerts({ route });
    await act(() => push.setToken('new-token'));
    await advanceTime(100);
    expect(server.registrations.at(-1)?.pushToken).toBe('new-token');
  });

  it('follows the language', async () => {
    const { server } = await renderWithAlerts({ route });
    await act(() => updateSettings({ language: 'ja' }));
    await advanceTime(100);
    expect(server.registrations.at(-1)?.language).toBe('ja');
  });

  it('follows a purchase', async () => {
    const { billing, server } = await renderWithAlerts({ route, isSupporter: false });
    await act(() => billing.grant());
    await advanceTime(100);
    expect(server.registrations.at(-1)?.entitlementExpiresAt).toEqual(expect.any(String));
  });
});

describe('a pushed notification', () => {
  it('is shown once when it is repeated and also collected', async () => {
    const { push, server } = await renderWithAlerts({ route });
    const notification = createNotification();
    server.outbox.push(notification);
    await act(() => {
      push.receive(notification);
      push.receive(notification);
    });
    await advanceTime(100);
    expect([push.presented, server.outbox]).toEqual([[notification], []]);
  });
});

describe('a tap on a notification', () => {
  it('opens the company', async () => {
    const app = await renderWithAlerts({ route });
    await act(() => app.push.open(createNotification({ symbol: '7203.T' })));
    expect(app.getPathname()).toBe('/company/7203.T');
  });

  it('opens the company from a cold start', async () => {
    const push = createFakePush('granted');
    push.open(createNotification({ symbol: 'NVDA' }));
    const app = await renderWithAlerts({ push });
    expect(app.getPathname()).toBe('/company/NVDA');
  });

  it.each(['/alerts', '/settings', '/'])(
    'opens the market of a close note from %s',
    async (from) => {
      const app = await renderWithAlerts({ route: from });
      await act(() => app.push.open(createNotification({ symbol: null, marketId: 'nikkei225' })));
      await finishAnimations();
      expect([app.getPathname(), useSettings.getState().marketId]).toEqual(['/', 'nikkei225']);
    },
  );
});
