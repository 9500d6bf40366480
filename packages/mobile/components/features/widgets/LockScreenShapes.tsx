import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Text, type TextProps } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { getTrend } from '@/lib/format/numbers';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';
import { CAPTION_SEPARATOR, getCaptionParts } from '@/widgets/document/createStrings';
import type { WidgetDocument, WidgetValues } from '@/widgets/document/types';

const TREND_ICONS = { up: ArrowUpRight, down: ArrowDownRight, flat: Minus } as const;
const RING_SIZE = 72;
const RING_STROKE_WIDTH = 5;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const TRACK_OPACITY = 0.3;
/** The ring shows the time of older values in place of its name. */
const MAX_CURRENT_AGE_MS = 3_600_000;

/** Keeps its size under large text, like the rest of a preview. */
function ShapeText({ className, ...props }: TextProps): ReactElement {
  return (
    <Text
      isNumeric
      allowFontScaling={false}
      numberOfLines={1}
      className={mergeClassNames('font-medium text-on-accent', className)}
      {...props}
    />
  );
}

function Ring({ share }: { share: number }): ReactElement {
  const { colors } = useTheme();
  const center = RING_SIZE / 2;
  const circleProps = {
    cx: center,
    cy: center,
    r: RING_RADIUS,
    fill: 'none',
    stroke: colors.onAccent,
    strokeWidth: RING_STROKE_WIDTH,
  };
  return (
    <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
      <Circle {...circleProps} opacity={TRACK_OPACITY} />
      <Circle
        {...circleProps}
        strokeLinecap="round"
        strokeDasharray={[share * RING_LENGTH, RING_LENGTH]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}

function Bar({ share }: { share: number }): ReactElement {
  return (
    <View className="my-0.5 h-1 overflow-hidden rounded-full">
      <View className="absolute inset-0 bg-on-accent" style={{ opacity: TRACK_OPACITY }} />
      <View className="h-1 rounded-full bg-on-accent" style={{ width: `${share * 100}%` }} />
    </View>
  );
}

interface LockScreenShapesProps {
  document: WidgetDocument;
  values: WidgetValues;
}

/** The inline, circular and rectangular widgets. targets/widgets/LockScreenView.swift is its counterpart. */
export function LockScreenShapes({ document, values }: LockScreenShapesProps): ReactElement {
  const { t } = useTranslation();
  const { formatChange, formatInstant, formatNumber, formatRecentTime } = useFormatter();
  const now = useNow();
  const { title, strings } = document;
  const { change, indexLevel, advancerShare } = values;
  const updateTime = formatRecentTime(values.updatedAt, now);
  const status = values.isSimulated ? strings.sampleData : updateTime;
  const needsStatus = values.isSimulated || now - values.updatedAt > MAX_CURRENT_AGE_MS;
  const summary = `${title} ${formatChange(change)}`;
  const levelPrefix = indexLevel === null ? '' : `${formatNumber(indexLevel, 0)} `;

  return (
    <View
      accessible
      role="img"
      aria-label={t('widgets.lockScreenPreview', { summary })}
      className="items-center gap-1 px-3"
    >
      <View className="flex-row items-center gap-1">
        <Icon icon={TREND_ICONS[getTrend(change)]} size={16} color="onAccent" />
        <ShapeText className="shrink text-sm">{summary + CAPTION_SEPARATOR + status}</ShapeText>
      </View>
      <ShapeText className="font-bold text-[48px] leading-[60px]">
        {formatInstant(now, 'time')}
      </ShapeText>
      <View className="flex-row items-center gap-4">
        <View
          className="items-center justify-center"
          style={{ width: RING_SIZE, height: RING_SIZE }}
        >
          <Ring share={advancerShare ?? 0} />
          <ShapeText
            className={
              needsStatus ? 'max-w-[60px] text-[7px] leading-[13px]' : 'text-[11px] leading-[13px]'
            }
          >
            {needsStatus ? status : t('widgets.native.lockScreen.shortName')}
          </ShapeText>
          <ShapeText className="font-bold text-[13px] leading-[16px]">
            {formatChange(change, 1)}
          </ShapeText>
        </View>
        <View className="w-44">
          <ShapeText className="font-bold text-xs">{title}</ShapeText>
          <ShapeText className="font-bold text-md">{levelPrefix + formatChange(change)}</ShapeText>
          {advancerShare !== null && <Bar share={advancerShare} />}
          <ShapeText className="text-xs">
            {getCaptionParts(strings, values, updateTime).join(CAPTION_SEPARATOR)}
          </ShapeText>
        </View>
      </View>
    </View>
  );
}
