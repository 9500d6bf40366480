import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { MARKET_IDS, RANKINGS, TIME_FRAMES } from '@/lib/market/constants';
import type { Watchlist } from '@/lib/watchlists/watchlist';
import { useWatchlists } from '@/store/watchlists';
import {
  findWatchlist,
  listSectorIds,
  OPTIONS_BY_KIND,
  type PresetOption,
  type WidgetPreset,
} from '@/widgets/preset';

import { useOptionLock } from './useOptionLock';

const TITLE_KEYS = {
  marketId: 'market.market',
  sector: 'market.sector',
  watchlistId: 'widgets.native.watchlist.name',
  ranking: 'movers.ranking',
  timeFrame: 'market.timeFrame',
} as const satisfies Record<PresetOption, string>;

interface Choice {
  value: string;
  label: string;
}

function listChoices(
  t: TFunction,
  option: PresetOption,
  preset: WidgetPreset,
  watchlists: readonly Watchlist[],
): Choice[] {
  switch (option) {
    case 'marketId':
      return MARKET_IDS.map((value) => ({ value, label: t(`market.names.${value}`) }));
    case 'sector':
      return listSectorIds(preset.marketId).map((value) => ({
        value,
        label: t(`market.sectors.${value}`),
      }));
    case 'watchlistId':
      return watchlists.map(({ id, name }) => ({ value: id, label: name }));
    case 'ranking':
      return RANKINGS.map((value) => ({ value, label: t(`movers.rankings.${value}`) }));
    case 'timeFrame':
      return TIME_FRAMES.map((value) => ({ value, label: t(`market.timeFrames.long.${value}`) }));
  }
}

interface PresetOptionsProps {
  preset: WidgetPreset;
  /** Also receives the changes that are locked. */
  onChange: (changes: Partial<WidgetPreset>) => void;
}

function OptionPicker({
  option,
  preset,
  onChange,
}: PresetOptionsProps & { option: PresetOption }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isLocked = useOptionLock();
  const watchlists = useWatchlists((state) => state.watchlists);
  const title = t(TITLE_KEYS[option]);
  const choices = listChoices(t, option, preset, watchlists);
  const selectedValue =
    option === 'watchlistId' ? findWatchlist(preset, watchlists)?.id : preset[option];
  if (choices.length === 0) return <ListRow title={title} value={t('widgets.noWatchlists')} />;
  return (
    <>
      <ListRow
        title={title}
        value={choices.find(({ value }) => value === selectedValue)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <View role="radiogroup">
          {choices.map(({ value, label }) => (
            <OptionRow
              key={value}
              title={label}
              isSelected={value === selectedValue}
              isLocked={isLocked({ [option]: value })}
              onPress={() => {
                setIsOpen(false);
                onChange({ [option]: value });
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

/** One row for each option of the preset's kind. */
export function PresetOptions(props: PresetOptionsProps): ReactElement {
  return (
    <Card isDivided>
      {OPTIONS_BY_KIND[props.preset.kind].map((option) => (
        <OptionPicker key={option} option={option} {...props} />
      ))}
    </Card>
  );
}
