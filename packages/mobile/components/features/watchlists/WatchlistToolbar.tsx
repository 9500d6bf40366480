import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeFramePicker } from '@/components/shared/TimeFramePicker';
import { Chip } from '@/components/ui/Chip';
import { ChipPicker } from '@/components/ui/ChipPicker';
import { ChipRow } from '@/components/ui/ChipRow';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { SIZE_MODES } from '@/lib/market/constants';
import { SORT_KEYS } from '@/lib/watchlists/entries';
import { updateWatchlistView, useWatchlistView } from '@/store/watchlistView';

interface WatchlistToolbarProps {
  /** False when a stock has no market cap, so that the map must use equal weight. */
  canSizeByCap: boolean;
  isReadOnly: boolean;
  onAddStocks: () => void;
}

export function WatchlistToolbar({
  canSizeByCap,
  isReadOnly,
  onAddStocks,
}: WatchlistToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { view, sortKey, sizeMode } = useWatchlistView();
  const isNarrow = useIsNarrow();
  return (
    <ChipRow>
      <TimeFramePicker />
      {view === 'map' && canSizeByCap && (
        <ChipPicker
          title={t('map.sizeMode.title')}
          icon={isNarrow ? undefined : LayoutDashboard}
          options={SIZE_MODES.map((value) => ({ value, label: t(`map.sizeMode.${value}.name`) }))}
          value={sizeMode}
          onChange={(value) => updateWatchlistView({ sizeMode: value })}
        />
      )}
      {view !== 'map' && (
        <ChipPicker
          title={t('watchlists.sort')}
          icon={isNarrow ? undefined : ArrowDownWideNarrow}
          options={SORT_KEYS.map((value) => ({ value, label: t(`watchlists.sortKeys.${value}`) }))}
          value={sortKey}
          onChange={(value) => updateWatchlistView({ sortKey: value })}
        />
      )}
      <Chip
        icon={isNarrow ? undefined : Plus}
        label={t('watchlists.addStocks')}
        isLocked={isReadOnly}
        onPress={onAddStocks}
      />
    </ChipRow>
  );
}
