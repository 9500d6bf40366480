import { getTranslator } from '../../support/translate';
import type { Scenario } from '../Scenario';

function createSheetScenario(name: string, row: 'appIcon' | 'language'): Scenario {
  return {
    name,
    route: '/settings',
    steps: (page, { variant }) =>
      page
        .getByRole('button', { name: getTranslator(variant.locale)(`settings.${row}.title`) })
        .click(),
  };
}

export const scenarios: Scenario[] = [
  { name: 'free', route: '/settings', height: 1640 },
  {
    name: 'supporter',
    route: '/settings',
    isSupporter: true,
    settings: { themeId: 'neon', colorScheme: 'redUp' },
  },
  { name: 'offline', route: '/settings', apiCondition: 'offline' },
  createSheetScenario('app-icon', 'appIcon'),
  createSheetScenario('language', 'language'),
  { name: 'legal-terms', route: '/legal/terms' },
  { name: 'legal-privacy', route: '/legal/privacy' },
  { name: 'legal-credits', route: '/legal/credits' },
];
