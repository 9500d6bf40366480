import Calendar from 'lucide-react-native/icons/calendar';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Palette from 'lucide-react-native/icons/palette';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { TimeFramePicker } from '@/components/shared/TimeFramePicker';
import { ChipPicker } from '@/components/ui/ChipPicker';
import { COLOR_METRICS, SIZE_MODES } from '@/lib/market/constants';
import { updateSettings, useSettings } from '@/store/settings';

export const MapControls = memo(function MapControls(): ReactElement {
  const { t } = useTranslation();
  const selectedSizeMode = useSettings((settings) => settings.sizeMode);
  const selectedMetric = useSettings((settings) => settings.colorMetric);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-1.5 px-3 py-1.5"
    >
      <ChipPicker
        title={t('map.sizeMode.title')}
        icon={LayoutDashboard}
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
        icon={Palette}
        options={COLOR_METRICS.map((value) => ({
          value,
          label: t(`map.metrics.${value}.name`),
          description: t(`map.metrics.${value}.description`),
        }))}
        value={selectedMetric}
        onChange={(colorMetric) => updateSettings({ colorMetric })}
      />
      <TimeFramePicker icon={Calendar} />
    </ScrollView>
  );
});
