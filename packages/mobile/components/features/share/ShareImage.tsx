import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type HostInstance, Image, View } from 'react-native';

import appIcon from '@/assets/icons/default/preview.png';
import { TREND_TEXT_CLASS_NAMES } from '@/components/shared/ChangePill';
import { MapLegend } from '@/components/shared/heat-map/MapLegend';
import { HeatMapImage } from '@/components/shared/heat-map/HeatMapImage';
import { Text, type TextProps } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { getTrend } from '@/lib/format/numbers';
import { getSceneChange, type MapScene } from '@/lib/heat-map/scene';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

import { type SharedMap, useShareCaption } from './useShareCaption';

/** In points, at 4:5. The PNG is 1080 × 1350 pixels on a 2× screen and 1620 × 2025 on a 3× screen. */
export const IMAGE_SIZE = { width: 540, height: 675 };
export const MAP_SIZE = { width: 512, height: 520 };

const LOGO_STYLE = { width: 24, height: 24, borderRadius: 6 };

/** The image has a fixed size, so its text ignores the system's text size. */
function ImageText(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

interface ShareImageProps {
  ref: Ref<HostInstance>;
  map: SharedMap;
  scene: MapScene;
}

export function ShareImage({ ref, map, scene }: ShareImageProps): ReactElement {
  const { t } = useTranslation();
  const { formatChange } = useFormatter();
  const { title, subtitle, dateLine } = useShareCaption(map);
  const changePct = getSceneChange(scene, map.returns);

  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label={t('share.preview', { title, caption: `${subtitle}, ${dateLine}` })}
      collapsable={false}
      testID="share-image"
      className="justify-between bg-background p-3.5"
      style={IMAGE_SIZE}
    >
      <View className="px-0.5">
        <View className="flex-row items-center justify-between gap-3">
          <ImageText adjustsFontSizeToFit className="shrink font-extrabold text-2xl">
            {title}
          </ImageText>
          <ImageText
            className={mergeClassNames(
              'font-extrabold text-2xl',
              TREND_TEXT_CLASS_NAMES[getTrend(changePct, 2)],
            )}
          >
            {formatChange(changePct)}
          </ImageText>
        </View>
        <ImageText adjustsFontSizeToFit className="font-medium text-secondary">
          {subtitle}
        </ImageText>
      </View>
      <HeatMapImage scene={scene} testID="share-map" />
      <MapLegend scene={scene} allowFontScaling={false} />
      <View className="flex-row items-center gap-2 px-0.5">
        <Image aria-hidden source={appIcon} style={LOGO_STYLE} />
        <ImageText className="flex-1 font-bold text-md">{t('common.appName')}</ImageText>
        {map.returns.isSimulated && (
          <ImageText className="font-semibold text-sm text-warning">
            {t('market.status.sampleData')}
          </ImageText>
        )}
        <ImageText className="text-sm text-secondary">{dateLine}</ImageText>
      </View>
    </View>
  );
}
