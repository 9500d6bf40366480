import { index, range, reverse } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { getTrend } from '@/lib/format/numbers';
import type { HistoryYear } from '@/lib/history/types';
import { type ColorScale, getColorIndex } from '@/lib/theme/colorScale';
import { getMapPalette } from '@/lib/theme/mapPalette';

import { openYear } from './navigation';
import { APPROXIMATE_MARK } from './useHistoryText';

const YEARS_PER_DECADE = 10;
const RETURN_SCALE: ColorScale = { low: -35, middle: 0, high: 35, isReversed: false };

function YearCell({
  year: { year, returnPct, isApproximate },
}: {
  year: HistoryYear;
}): ReactElement {
  const { formatNumber } = useFormatter();
  const { theme, getTileColors } = getMapPalette(useTheme());
  const { fill, outline, label } = getTileColors(getColorIndex(RETURN_SCALE, returnPct));
  const sign = getTrend(returnPct, 0) === 'up' ? '+' : '';

  return (
    <Touchable
      testID={`year-cell-${year}`}
      tabIndex={-1}
      onPress={() => openYear(year)}
      className="h-full items-center justify-center"
      style={{
        backgroundColor: fill,
        borderColor: outline ?? fill,
        borderWidth: outline ? 1 : 0,
        borderRadius: theme.cornerRadius > 0 ? 5 : 0,
      }}
    >
      <Text
        allowFontScaling={false}
        className="font-bold text-[10px] tracking-tight"
        style={{ color: label }}
      >
        {(isApproximate ? APPROXIMATE_MARK : sign) + formatNumber(returnPct)}
      </Text>
    </Touchable>
  );
}

/**
 * One row per decade, in the map's colors. Its cells cannot grow, so the list below is the form of
 * the same figures for screen readers, large text and full-size touch targets.
 */
export function YearGrid({ years }: { years: readonly HistoryYear[] }): ReactElement {
  const { t } = useTranslation();
  const yearsByNumber = index(years, ({ year }) => year);
  const decades = reverse(new Set(years.map(({ year }) => year - (year % YEARS_PER_DECADE))));

  return (
    <View aria-hidden className="gap-0.5 p-2.5">
      {decades.map((decade) => (
        <View key={decade} className="flex-row items-center gap-0.5">
          <Text allowFontScaling={false} numberOfLines={1} className="w-9 text-xs text-muted">
            {t('history.years.decade', { year: decade })}
          </Text>
          {range(decade, decade + YEARS_PER_DECADE).map((yearNumber) => {
            const year = yearsByNumber.get(yearNumber);
            return (
              <View key={yearNumber} className="h-[30px] flex-1">
                {year && <YearCell year={year} />}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}
