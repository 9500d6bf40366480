import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { MapScene } from '@/lib/heat-map/scene';
import { formatMetricValue } from '@/lib/market/metrics';
import { MIDDLE_COLOR_INDEX } from '@/lib/theme/colorScale';

function Ramp({ colors }: { colors: readonly string[] }): ReactElement {
  return (
    <View className="h-1.5 min-w-4 flex-1 overflow-hidden rounded-full">
      <LinearGradient
        colors={colors as [string, string, ...string[]]}
        start={[0, 0]}
        end={[1, 0]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

interface MapLegendProps {
  scene: MapScene;
  allowFontScaling?: boolean;
}

/** The colors of `scene` from its lowest value to its highest. A percentile scale also shows its median. */
export function MapLegend({ scene, allowFontScaling }: MapLegendProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { metric, scale } = scene.values;
  const { ramp, noData } = scene.palette;
  const colors = scale?.isReversed ? [...ramp].reverse() : ramp;
  const formatValue = (value: number | null = null): string =>
    metric === 'change'
      ? formatter.formatChange(value, 0)
      : formatMetricValue(formatter, metric, value);
  const [low, high] = [formatValue(scale?.low), formatValue(scale?.high)];
  const renderText = (text: string): ReactElement => (
    <Text
      isNumeric
      allowFontScaling={allowFontScaling}
      className="font-medium text-xs text-secondary"
    >
      {text}
    </Text>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('map.legend.label', { metric: t(`map.metrics.${metric}.name`), low, high })}
      className="min-h-5 flex-row flex-wrap items-center gap-x-2 px-1"
    >
      {renderText(low)}
      {metric === 'change' ? (
        <Ramp colors={colors} />
      ) : (
        <>
          <Ramp colors={colors.slice(0, MIDDLE_COLOR_INDEX + 1)} />
          {renderText(formatValue(scale?.middle))}
          <Ramp colors={colors.slice(MIDDLE_COLOR_INDEX)} />
        </>
      )}
      {renderText(high)}
      <View className="ml-1.5 flex-row items-center gap-1">
        <View className="h-2 w-2 rounded-sm" style={{ backgroundColor: noData }} />
        {renderText(t('map.legend.noData'))}
      </View>
    </View>
  );
}
