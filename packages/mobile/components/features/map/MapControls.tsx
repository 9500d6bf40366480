import Calendar from 'lucide-react-native/icons/calendar';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Palette from 'lucide-react-native/icons/palette';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { TimeFramePicker } from '@/components/shared/TimeFramePicker';
import { COLOR_METRICS, SIZE_MODES } from '@/lib/market/constants';
import { updateSettings, useSettings } from '@/store/settings';

import { OptionPicker } from './OptionPicker';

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
      <OptionPicker
        title={t('map.sizeMode.title')}
        icon={LayoutDashboard}
        options={SIZE_MODES}
        selectedOption={selectedSizeMode}
        getName={(sizeMode) => t(`map.sizeMode.${sizeMode}.name`)}
        getDescription={(sizeMode) => t(`map.sizeMode.${sizeMode}.description`)}
        onSelect={(sizeMode) => updateSettings({ sizeMode })}
      />
      <OptionPicker
        title={t('map.metricTitle')}
        icon={Palette}
        options={COLOR_METRICS}
        selectedOption={selectedMetric}
        getName={(metric) => t(`map.metrics.${metric}.name`)}
        getDescription={(metric) => t(`map.metrics.${metric}.description`)}
        onSelect={(colorMetric) => updateSettings({ colorMetric })}
      />
      <TimeFramePicker icon={Calendar} />
    </ScrollView>
  );
});
