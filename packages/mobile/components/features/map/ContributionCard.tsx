import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TREND_TEXT_CLASS_NAMES } from '@/components/shared/ChangePill';
import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import type { Snapshot } from '@/lib/api/types';
import { getTrend } from '@/lib/format/numbers';
import { getCurrentSnapshot, type MapData } from '@/lib/market/mapData';
import { getDisplayName, getSecurityLabels } from '@/lib/market/securityNames';
import type { Contribution } from '@/lib/market/statistics';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

const MAX_FRACTION_DIGITS = 6;
const MAX_BAR_WIDTH = 52;

const KINDS = {
  contributors: {
    icon: TrendingUp,
    emptyKey: 'map.contribution.noContributors',
    barClassName: 'h-1 min-w-1 rounded-full bg-up-fill',
  },
  detractors: {
    icon: TrendingDown,
    emptyKey: 'map.contribution.noDetractors',
    barClassName: 'h-1 min-w-1 rounded-full bg-down-fill',
  },
} as const;

interface ContributionCardProps {
  kind: keyof typeof KINDS;
  contributions: readonly Contribution[];
  /** The magnitude that takes a full bar, which both cards share. */
  fullBarPoints: number;
  data: MapData;
  className?: string;
  onSelectSecurity: (security: Snapshot) => void;
}

/** Returns enough digits for two significant ones in the largest contribution, which is tiny in a small group. */
function getFractionDigits(largestPoints: number): number {
  const digitCount = 1 - Math.floor(Math.log10(Math.abs(largestPoints)));
  return Math.min(Math.max(2, digitCount), MAX_FRACTION_DIGITS);
}

export function ContributionCard({
  kind,
  contributions,
  fullBarPoints,
  data,
  className,
  onSelectSecurity,
}: ContributionCardProps): ReactElement {
  const { t } = useTranslation();
  const { language, formatChange, formatNumber } = useFormatter();
  const largestPoints = contributions[0]?.points ?? 1;
  const fractionDigits = getFractionDigits(largestPoints);

  function renderRow({ securityIndex, points }: Contribution): ReactElement | undefined {
    const security = getCurrentSnapshot(data, securityIndex);
    if (!security) return undefined;
    const trend = getTrend(points, fractionDigits);
    const pointsText = (trend === 'up' ? '+' : '') + formatNumber(points, fractionDigits);
    const change = formatChange(security.changePct);
    return (
      <Touchable
        key={security.symbol}
        feedback="highlight"
        aria-label={t('map.contribution.rowLabel', {
          name: getDisplayName(security, language),
          change,
          points: pointsText,
        })}
        onPress={() => onSelectSecurity(security)}
        className="min-h-12 justify-center px-3.5 py-1.5"
      >
        <View className="flex-row items-center justify-between gap-2">
          <Text numberOfLines={1} className="shrink font-bold text-sm">
            {getSecurityLabels(security, language).title}
          </Text>
          <View
            className={KINDS[kind].barClassName}
            style={{ width: (MAX_BAR_WIDTH * Math.abs(points)) / fullBarPoints }}
          />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-1">
          <Text isNumeric className="text-xs text-secondary">
            {change}
          </Text>
          <Text
            isNumeric
            className={mergeClassNames('font-semibold text-xs', TREND_TEXT_CLASS_NAMES[trend])}
          >
            {t('map.contribution.points', { points: pointsText })}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Card className={className} testID={kind}>
      <CardHeader icon={KINDS[kind].icon} title={t(`map.contribution.${kind}`)} />
      <View className="border-t border-border py-1">
        {contributions.map(renderRow)}
        {contributions.length === 0 && (
          <Text className="px-3.5 py-3.5 text-sm text-secondary">{t(KINDS[kind].emptyKey)}</Text>
        )}
      </View>
    </Card>
  );
}
