import { act, screen } from '@testing-library/react-native';

import { FREE_ENTITLEMENT } from '@/lib/plan/entitlement';
import type { Billing } from '@/services/Billing';
import { unavailableBilling } from '@/services/billing/unavailableBilling';
import { useEntitlement } from '@/store/entitlement';
import { createFakeBilling, createSupporterEntitlement } from '@/test/fakes/createFakeBilling';
import { pressByRole } from '@/test/pressByRole';
import { type RenderedApp, renderApp } from '@/test/renderApp';

function renderPaywall(billing: Billing = createFakeBilling()): Promise<RenderedApp> {
  return renderApp({ route: '/paywall', services: { billing } });
}

/** Opens the Paywall as a free user does, so that choosing the Neon theme is its pending action. */
async function openPaywallForNeon(billing: Billing = createFakeBilling()): Promise<RenderedApp> {
  const app = await renderApp({ route: '/settings', services: { billing } });
  await pressByRole('radio', 'Neon, needs Supporter');
  return app;
}

describe('the offer', () => {
  it("shows the store's prices, the trial and the renewal terms", async () => {
    await renderPaywall();

    const yearly = await screen.findByRole('radio', { name: /Yearly/, checked: true });
    expect(yearly).toHaveTextContent(/\$19\.99 \/ year.*First 7 days free · Save 44%/);
    expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/\$2\.99 \/ month/);
    expect(
      screen.getByText('Free for 7 days, then $19.99 a year. Renews until you cancel.'),
    ).toBeOnTheScreen();
  });

  it('promises no trial to a user who has had one', async () => {
    await renderPaywall(Object.assign(createFakeBilling(), { isEligibleForTrial: false }));

    expect(await screen.findByRole('button', { name: 'Become a Supporter' })).toBeOnTheScreen();
    expect(screen.queryByText(/free/i)).toBeNull();
  });

  it('names the feature that was tapped', async () => {
    await openPaywallForNeon();

    expect(screen.getByText('This theme comes with Supporter.')).toBeOnTheScreen();
  });

  it('gives the general reason for an unknown feature in a link', async () => {
    await renderApp({ route: '/paywall?feature=constructor' });

    expect(
      await screen.findByText('Supporter unlocks everything in Tickertile.'),
    ).toBeOnTheScreen();
  });

  it('shows a skeleton until the store answers', async () => {
    await renderPaywall({
      ...createFakeBilling(),
      getProducts: () => new Promise(() => undefined),
    });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads the plans on Retry after the store was unreachable', async () => {
    const billing = Object.assign(createFakeBilling(), { isReachable: false });
    await renderPaywall(billing);
    await screen.findByText(/The store can’t be reached/);

    billing.isReachable = true;
    await pressByRole('button', 'Retry');

    expect(screen.getByRole('radio', { name: /Yearly/ })).toBeOnTheScreen();
  });

  it('sells nothing on a platform without a store', async () => {
    await renderPaywall(unavailableBilling);

    expect(await screen.findByText('The store isn’t available on this device')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it.each([
    ['Terms of use', 'Cancelling and refunds'],
    ['Privacy', 'No account, no tracking'],
  ])('links to the page "%s"', async (name, heading) => {
    await renderPaywall();

    await pressByRole('link', name);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('closes the Paywall and completes the action that opened it', async () => {
    const app = await openPaywallForNeon();

    await pressByRole('button', 'Start free trial');

    expect(app.getPathname()).toBe('/settings');
    expect(screen.getByRole('radio', { name: 'Neon' })).toBeChecked();
  });

  it('buys the selected plan', async () => {
    await renderPaywall();

    await pressByRole('radio', /Monthly/);
    await pressByRole('button', 'Become a Supporter');

    expect(useEntitlement.getState()).toMatchObject({ plan: 'monthly', inTrial: false });
  });

  it.each([
    ['failed', /The purchase didn’t go through/],
    ['cancelled', /Purchase cancelled/],
    ['pending', /waiting for approval/],
  ] as const)('shows a message and grants nothing when %s', async (purchaseOutcome, message) => {
    const app = await renderPaywall(Object.assign(createFakeBilling(), { purchaseOutcome }));

    await pressByRole('button', 'Start free trial');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(useEntitlement.getState()).toEqual(FREE_ENTITLEMENT);
    expect(app.getPathname()).toBe('/paywall');
  });

  it('starts once however often the button is pressed', async () => {
    const purchase = jest.fn(() => new Promise<never>(() => undefined));
    await renderPaywall({ ...createFakeBilling(), purchase });

    await pressByRole('button', 'Start free trial');
    await pressByRole('button', 'Start free trial');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('completes the action when it is approved while a legal page is open', async () => {
    const billing = createFakeBilling();
    const app = await openPaywallForNeon(billing);
    await pressByRole('link', 'Privacy');

    await act(() => billing.grant());
    await pressByRole('button', 'Back');

    expect(app.getPathname()).toBe('/settings');
    expect(screen.getByRole('radio', { name: 'Neon' })).toBeChecked();
  });

  it('does not run the action of a Paywall that was closed earlier', async () => {
    await openPaywallForNeon();
    await pressByRole('button', 'Close');

    await pressByRole('button', /Become a Supporter/);
    await pressByRole('button', 'Start free trial');

    expect(screen.getByRole('radio', { name: 'Classic' })).toBeChecked();
  });
});

describe('a restore', () => {
  it('completes the action when it finds a subscription', async () => {
    const restorableEntitlement = createSupporterEntitlement();
    await openPaywallForNeon(Object.assign(createFakeBilling(), { restorableEntitlement }));

    await pressByRole('button', 'Restore purchases');

    expect(screen.getByRole('radio', { name: 'Neon' })).toBeChecked();
  });

  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressByRole('button', 'Restore purchases');

    expect(screen.getByText(/no active subscription to restore/)).toBeOnTheScreen();
  });
});

it("shows a Supporter the plan and opens the store's subscription page", async () => {
  const billing = createFakeBilling(createSupporterEntitlement());
  await renderApp({ route: '/paywall', isSupporter: true, services: { billing } });

  await pressByRole('button', 'Manage subscription');

  expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  expect(billing.manageRequestCount).toBe(1);
});

it("shows a cancellation made on the store's subscription page", async () => {
  const entitlement = createSupporterEntitlement();
  const billing = createFakeBilling(entitlement);
  await renderApp({ route: '/paywall', isSupporter: true, services: { billing } });
  billing.getEntitlement = async () => ({ ...entitlement, willRenew: false });

  await pressByRole('button', 'Manage subscription');

  expect(screen.getByText(/^Ends /)).toBeOnTheScreen();
});
