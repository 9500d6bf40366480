import Calendar from 'lucide-react-native/icons/calendar';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Palette from 'lucide-react-native/icons/palette';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { TimeFramePicker } from '@/components/shared/TimeFramePicker';
import { ChipPicker } from '@/components/ui/ChipPicker';
import { ChipRow } from '@/components/ui/ChipRow';
import { COLOR_METRICS, SIZE_MODES } from '@/lib/market/constants';
import { updateSettings, useSettings } from '@/store/settings';
import { estimateTextWidth } from '@/widgets/document/measureText';

const LABEL_FONT_SIZE = 13;
/** The row with its icons and a typical time frame, less the labels of the other two chips. */
const FIXED_ROW_WIDTH = 260;

export const MapControls = memo(function MapControls(): ReactElement {
  const { t } = useTranslation();
  const selectedSizeMode = useSettings((settings) => settings.sizeMode);
  const selectedMetric = useSettings((settings) => settings.colorMetric);
  const { width, fontScale } = useWindowDimensions();

  // The current time frame is left out, so that a swipe does not show or hide the icons.
  const labels =
    t(`map.sizeMode.${selectedSizeMode}.name`) + t(`map.metrics.${selectedMetric}.name`);
  const labelsWidth = estimateTextWidth(labels, 'default') * LABEL_FONT_SIZE * fontScale;
  const hasIcons = FIXED_ROW_WIDTH + labelsWidth <= width;

  return (
    <ChipRow>
      <ChipPicker
        title={t('map.sizeMode.title')}
        icon={hasIcons ? LayoutDashboard : undefined}
        options={SIZE_MODES.map((value) => ({
          value,
          label: t(`map.sizeMode.${value}.name`),
          description: t(`map.sizeMode.${value}.description`),
        }))}
        value={selectedSizeMode}
        onChange={(sizeMode) => updateSettings({ sizeMode })}
      />
      <ChipPicker
        title={t('map.metricTitle')}
        icon={hasIcons ? Palette : undefined}
        options={COLOR_METRICS.map((value) => ({
          value,
          label: t(`map.metrics.${value}.name`),
          description: t(`map.metrics.${value}.description`),
        }))}
        value={selectedMetric}
        onChange={(colorMetric) => updateSettings({ colorMetric })}
      />
      <TimeFramePicker icon={hasIcons ? Calendar : undefined} />
    </ChipRow>
  );
});
