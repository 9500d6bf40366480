import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShareButton } from '@/components/features/share/ShareButton';
import { useGroupNames } from '@/components/shared/heat-map/useGroupNames';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { MarketId } from '@/lib/api/types';
import type { MapData } from '@/lib/market/mapData';
import type { ZoomPath } from '@/lib/treemap/types';

/** A longer group name, such as most industries', is set smaller so that two lines fit the row. */
const MAX_LARGE_TITLE_LENGTH = 16;

interface MapHeaderProps {
  marketId: MarketId;
  data: MapData | undefined;
  zoomPath: ZoomPath;
  onZoomOut: () => void;
  onChooseMarket: () => void;
}

export function MapHeader({
  marketId,
  data,
  zoomPath,
  onZoomOut,
  onChooseMarket,
}: MapHeaderProps): ReactElement {
  const { t } = useTranslation();
  const getGroupNames = useGroupNames();
  const isNarrow = useIsNarrow();
  const marketName = t(`market.names.${marketId}`);
  const level = zoomPath.at(-1);
  const groupName = level && getGroupNames(level)[0];

  // A zoom replaces the element that had the screen reader's focus, so the new level is spoken.
  useAnnouncement(groupName);

  return (
    <View className="min-h-11 flex-row items-center gap-2 px-3">
      {groupName === undefined ? (
        <View className="flex-1 flex-row">
          <Touchable
            aria-label={`${t('market.market')}, ${marketName}`}
            onPress={onChooseMarket}
            className="min-h-11 shrink flex-row items-center gap-1.5 px-1"
          >
            <Text maxFontSizeMultiplier={1.5} className="shrink font-extrabold text-xl">
              {marketName}
            </Text>
            <Icon icon={ChevronDown} size={18} color="secondary" />
          </Touchable>
        </View>
      ) : (
        <>
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onZoomOut} />
          <Text
            role="heading"
            testID="zoom-title"
            maxFontSizeMultiplier={1.5}
            className={
              isNarrow || groupName.length > MAX_LARGE_TITLE_LENGTH
                ? 'flex-1 font-extrabold'
                : 'flex-1 font-extrabold text-xl'
            }
          >
            {groupName}
          </Text>
        </>
      )}
      <IconButton icon={Search} label={t('common.search')} onPress={() => router.push('/search')} />
      <ShareButton marketId={marketId} data={data} zoomPath={zoomPath} />
    </View>
  );
}
