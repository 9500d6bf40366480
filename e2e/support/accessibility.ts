import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const SERIOUS_IMPACTS = ['serious', 'critical'];
// These concern the harness's HTML page or a keyboard, which the app on a phone does not have.
const BROWSER_ONLY_RULES = [
  'aria-hidden-focus',
  'document-title',
  'html-has-lang',
  'scrollable-region-focusable',
];

/** Returns one line for each element with a serious accessibility violation. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).disableRules(BROWSER_ONLY_RULES).analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, help, nodes }) =>
      nodes.map(({ html, any }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160);
        return `${id}: ${any[0]?.message ?? help}: ${element}`;
      }),
    );
}
