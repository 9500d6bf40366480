import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import type { WidgetDimensions } from '@/widgets/dimensions';
import { WIDGET_CORNER_RADIUS } from '@/widgets/drawing/drawWidget';
import type { WidgetPreset } from '@/widgets/preset';

import { DrawingView } from './DrawingView';
import { usePreviewDrawing } from './usePreviewDrawing';
import { Wallpaper } from './Wallpaper';

/** The screen's padding and the least wallpaper, on both sides together. */
const HORIZONTAL_MARGIN = 40;

interface WidgetPreviewProps {
  preset: WidgetPreset;
  dimensions: WidgetDimensions;
}

/** Shows the widget at its true size, unless the window is narrower than that. */
export function WidgetPreview({ preset, dimensions }: WidgetPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { drawing, hasFailed, retry } = usePreviewDrawing(preset, dimensions);
  const scale = Math.min(1, (useWindowDimensions().width - HORIZONTAL_MARGIN) / dimensions.width);
  const skeletonStyle = {
    width: dimensions.width * scale,
    height: dimensions.height * scale,
    borderRadius: WIDGET_CORNER_RADIUS,
  };
  return (
    <>
      <Wallpaper>
        {drawing ? (
          <View accessible role="img" aria-label={t('widgets.preview', { summary: drawing.label })}>
            <DrawingView drawing={drawing} scale={scale} />
          </View>
        ) : (
          <Skeleton>
            <View className="bg-skeleton" style={skeletonStyle} />
          </Skeleton>
        )}
      </Wallpaper>
      {hasFailed && (
        <Notice
          icon={CloudOff}
          message={t('widgets.loadFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
    </>
  );
}
