import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type HostInstance, useWindowDimensions, View } from 'react-native';

import { useMapScene } from '@/components/shared/heat-map/useMapScene';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/services/ServicesProvider';
import { useSettings } from '@/store/settings';

import { IMAGE_SIZE, MAP_SIZE, ShareImage } from './ShareImage';
import type { SharedMap } from './useShareCaption';

const MAX_WINDOW_HEIGHT_SHARE = 0.58;

/** Lays the image out at its full size, which is what gets captured, and shows it scaled down. */
export function SharePreview({ map }: { map: SharedMap }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { height: windowHeight } = useWindowDimensions();
  const metric = useSettings((settings) => settings.colorMetric);
  const sizeMode = useSettings((settings) => settings.sizeMode);
  const scene = useMapScene({
    ...MAP_SIZE,
    data: map.data,
    zoomPath: map.zoomPath,
    metric,
    sizeMode,
  });
  const imageRef = useRef<HostInstance>(null);
  const [availableWidth, setAvailableWidth] = useState(IMAGE_SIZE.width);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  const scale = Math.min(
    availableWidth / IMAGE_SIZE.width,
    (windowHeight * MAX_WINDOW_HEIGHT_SHARE) / IMAGE_SIZE.height,
  );

  function shareImage(): void {
    const fileName = `Tickertile-${map.marketId}-${map.data.timeFrame}`;
    setStatus('sharing');
    sharing.shareView(imageRef, { fileName, dialogTitle: t('share.title') }).then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  return (
    <View className="gap-3" onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      <View
        className="items-center justify-center self-center overflow-hidden rounded-icon border border-border-strong"
        style={{ width: IMAGE_SIZE.width * scale, height: IMAGE_SIZE.height * scale }}
      >
        <View style={{ transform: [{ scale }] }}>
          {scene && <ShareImage ref={imageRef} map={map} scene={scene} />}
        </View>
      </View>
      {status === 'failed' && (
        <Notice tone="danger" icon={CircleAlert} message={t('share.failed')} />
      )}
      <Button
        icon={Share}
        label={t('share.action')}
        isBusy={status === 'sharing'}
        isDisabled={!scene}
        onPress={shareImage}
      />
    </View>
  );
}
