import { getTranslator } from '../../support/translate';
import type { Scenario } from '../Scenario';

const openPreview: Scenario['steps'] = (page, { variant }) =>
  page.getByRole('button', { name: getTranslator(variant.locale)('share.title') }).click();

export const scenarios: Scenario[] = [
  { name: 'market', route: '/', isSupporter: true, steps: openPreview },
  {
    name: 'sector',
    route: '/?sector=technology',
    isSupporter: true,
    settings: { colorMetric: 'pe', themeId: 'newsprint' },
    steps: openPreview,
  },
];
