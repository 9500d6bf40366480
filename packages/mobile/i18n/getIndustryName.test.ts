import { getI18n } from './getI18n';
import { getIndustryName } from './getIndustryName';

const { t } = getI18n('de');

it('translates a known industry', () => {
  expect(getIndustryName(t, 'Semiconductors')).toBe('Halbleiter');
});

it.each(['Space Mining', '银行', '{{count}} $t(common.back)', 'constructor'])(
  'shows the unknown industry %s as it is',
  (industry) => {
    expect(getIndustryName(t, industry)).toBe(industry);
  },
);
