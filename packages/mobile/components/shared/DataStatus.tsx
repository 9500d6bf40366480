import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNow } from '@/hooks/useNow';
import type { MarketState } from '@/lib/api/types';
import { getFreshness, REFRESH_INTERVAL_MS } from '@/lib/market/freshness';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

import { describeTradingStatus } from './describeTradingStatus';

interface DataStatusProps {
  query: { isError: boolean; isFetching: boolean; dataUpdatedAt: number };
  /** The state of each market that the data comes from. */
  states: readonly MarketState[];
}

/** One line that says how current the data on screen is: trading status, offline, stale or sample. */
export function DataStatus({ query, states }: DataStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const sampleLabel = states.some((state) => state.isSimulated) && t('market.status.sampleData');
  // `dataUpdatedAt` is 0 while the rows of the previous query stand in.
  const fetchedAt = query.dataUpdatedAt || now;
  const { updatedAt, isStale } = getFreshness(states, fetchedAt, now);

  if (query.isError || isStale) {
    const time = formatter.formatRecentTime(updatedAt, now);
    const labels = [
      isStale && t('market.status.stale'),
      t('market.status.lastUpdated', { time }),
      sampleLabel && isNarrow && !isLargeText ? t('market.status.shortSampleData') : sampleLabel,
    ];
    return (
      <View
        role="status"
        className="shrink flex-row items-center gap-1 rounded-pill border border-warning-border bg-warning-tint px-1.5 py-px"
      >
        <Icon icon={query.isError ? CloudOff : ClockAlert} size={12} color="warning" />
        <Text
          numberOfLines={isLargeText ? undefined : 1}
          className="shrink font-semibold text-xs text-warning"
        >
          {labels.filter(Boolean).join(' · ')}
        </Text>
      </View>
    );
  }

  const state = states.find(({ status }) => status === 'open') ?? states[0];
  if (!state) return null;
  const isShowingCache = query.isFetching && now - query.dataUpdatedAt > 2 * REFRESH_INTERVAL_MS;
  const statusLabel = sampleLabel
    ? `${t(`market.status.${state.status}`)} · ${sampleLabel}`
    : describeTradingStatus(state, now, t, formatter);
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View
        className={mergeClassNames(
          'h-1.5 w-1.5 rounded-full',
          state.status === 'open' && !isShowingCache ? 'bg-success' : 'bg-muted',
        )}
      />
      <Text className="shrink text-xs text-secondary">
        {isShowingCache ? t('market.status.updating') : statusLabel}
      </Text>
    </View>
  );
}
