import type { Browser, Page } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

import { findAccessibilityViolations } from '../support/accessibility';
import { setApiCondition } from '../support/apiCondition';
import { preparePage } from '../support/preparePage';
import type { ScenarioContext } from './Scenario';
import type { Shot } from './selectShots';
import { type Variant, VARIANTS } from './variants';
import { collectProblems, trackPendingRequests } from './watchPage';

export interface ScreenshotOptions {
  appUrl: string;
  apiUrl: string;
  scale: number;
  scansAccessibility: boolean;
}

export interface Screenshot {
  id: string;
  image: Buffer;
  width: number;
  problems: string[];
}

const LAUNCH_TIMEOUT_MS = 300_000;
const RENDER_TIMEOUT_MS = 45_000;
const STEP_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 100;
/** Longer than the app's longest transition. */
const QUIET_DURATION_MS = 700;

async function openPage(browser: Browser, variant: Variant, scale: number): Promise<Page> {
  const { width, height, colorScheme, locale, insets } = variant;
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: scale,
    colorScheme,
    locale,
    hasTouch: true,
    timezoneId: 'America/New_York',
  });
  const page = await context.newPage();
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LAUNCH_TIMEOUT_MS);
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // tsx compiles named functions, also those sent to the page, with a call to this helper.
  await page.addInitScript('globalThis.__name = (target) => target');
  return page;
}

async function waitUntilRendered(page: Page): Promise<void> {
  const firstText = page.locator('#root [dir="auto"]').first();
  const deadline = Date.now() + RENDER_TIMEOUT_MS;
  while ((await firstText.count()) === 0) {
    if ((await page.pageErrors()).length > 0 || Date.now() > deadline) {
      throw new Error('The app did not render.');
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

async function waitUntilQuiet(isBusy: () => Promise<boolean>): Promise<void> {
  const deadline = Date.now() + STEP_TIMEOUT_MS;
  let quietSince = Date.now();
  while (Date.now() - quietSince < QUIET_DURATION_MS && Date.now() < deadline) {
    await sleep(POLL_INTERVAL_MS);
    if (await isBusy()) quietSince = Date.now();
  }
}

async function runScenario(
  page: Page,
  { scenario }: Shot,
  variant: Variant,
  { appUrl, apiUrl }: ScreenshotOptions,
): Promise<void> {
  const { route, isSupporter, records, settings } = scenario;
  const pendingRequests = trackPendingRequests(page);
  let apiCondition = scenario.apiCondition ?? 'online';

  async function isLoading(): Promise<boolean> {
    if (apiCondition === 'slow')
      return [...pendingRequests].some((r) => r.url().startsWith(appUrl));
    return pendingRequests.size > 0 || (await page.getByRole('progressbar').count()) > 0;
  }

  const context: ScenarioContext = {
    variant,
    apiUrl,
    setApiCondition(condition) {
      apiCondition = condition;
      return setApiCondition(page, apiUrl, condition);
    },
    async waitUntilSettled() {
      await waitUntilRendered(page);
      await waitUntilQuiet(isLoading);
    },
  };

  await preparePage(page, { apiUrl, isSupporter, records, settings, fontScale: variant.fontScale });
  await context.setApiCondition(apiCondition);
  await scenario.prepare?.(page, context);
  const [bundle] = await Promise.all([
    page.waitForResponse((response) => response.request().resourceType() === 'script', {
      timeout: LAUNCH_TIMEOUT_MS,
    }),
    page.goto(new URL(route, appUrl).href),
  ]);
  if (!bundle.ok()) {
    // Chromium discards the body of a script that it refuses.
    const { message } = (await (await fetch(bundle.url())).json()) as { message: string };
    throw new Error(`The bundle did not build: ${message}`);
  }
  await context.waitUntilSettled();
  if (!scenario.steps) return;
  await scenario.steps(page, context);
  await context.waitUntilSettled();
}

/** A scenario that fails still yields an image, with the failure among its `problems`. */
export async function takeScreenshot(
  browser: Browser,
  shot: Shot,
  options: ScreenshotOptions,
): Promise<Screenshot> {
  const baseVariant: Variant = VARIANTS[shot.variantName];
  const variant = { ...baseVariant, height: shot.scenario.height ?? baseVariant.height };
  const page = await openPage(browser, variant, options.scale);
  const problems = collectProblems(page);

  await runScenario(page, shot, variant, options).catch((error: unknown) =>
    problems.add(`failed: ${String(error)}`),
  );
  const image = await page.screenshot({ timeout: LAUNCH_TIMEOUT_MS });
  const violations = options.scansAccessibility ? await findAccessibilityViolations(page) : [];
  await page.context().close();

  return { id: shot.id, image, width: variant.width, problems: [...problems, ...violations] };
}
