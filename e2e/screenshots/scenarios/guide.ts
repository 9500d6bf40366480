import { getTranslator } from '../../support/translate';
import type { Scenario } from '../Scenario';

export const scenarios = ['map', 'hold', 'time-frames', 'widgets'].map(
  (name, stepIndex): Scenario => ({
    name,
    route: '/',
    settings: { guideSeen: false },
    async steps(page, { variant }) {
      const nextButton = page.getByRole('button', {
        name: getTranslator(variant.locale)('guide.next'),
        exact: true,
      });
      for (let pressCount = 0; pressCount < stepIndex; pressCount += 1) await nextButton.click();
    },
  }),
);
