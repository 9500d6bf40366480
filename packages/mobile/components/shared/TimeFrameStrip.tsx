import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { usePermissions } from '@/hooks/usePermissions';
import { useTimeFrame } from '@/hooks/useTimeFrame';
import type { TimeFrame } from '@/lib/api/types';
import { TIME_FRAMES } from '@/lib/market/constants';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

interface TimeFrameStripProps {
  /** Moves the highlight during a drag, without changing the time frame. */
  highlightedTimeFrame?: TimeFrame | null;
}

/** Shows and changes the app's current time frame. */
export function TimeFrameStrip({ highlightedTimeFrame }: TimeFrameStripProps): ReactElement {
  const { t } = useTranslation();
  const { timeFrame: currentTimeFrame, selectTimeFrame } = useTimeFrame();
  const { canUseTimeFrame } = usePermissions();
  const isLargeText = useIsLargeText();
  // One narrow line has no room for a lock beside each label.
  const isLockBelowLabel = useIsNarrow() && !isLargeText;

  return (
    <View
      role="radiogroup"
      aria-label={t('market.timeFrame')}
      className={mergeClassNames(
        'flex-row rounded-button border border-border bg-surface p-[3px]',
        isLargeText && 'flex-wrap',
      )}
    >
      {TIME_FRAMES.map((timeFrame) => {
        const isHighlighted = timeFrame === (highlightedTimeFrame ?? currentTimeFrame);
        const isLocked = !canUseTimeFrame(timeFrame);
        const name = t(`market.timeFrames.long.${timeFrame}`);
        return (
          <Touchable
            key={timeFrame}
            role="radio"
            aria-checked={timeFrame === currentTimeFrame}
            aria-label={isLocked ? t('common.lockedOption', { name }) : name}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => selectTimeFrame(timeFrame)}
            className={mergeClassNames(
              'min-h-8 flex-row items-center justify-center rounded-icon',
              isLargeText ? 'min-h-11 w-1/3 gap-1' : 'min-w-7 grow gap-px',
              isHighlighted && 'bg-accent',
            )}
          >
            <Text
              className={mergeClassNames(
                'font-semibold text-[12px] leading-[16px] text-secondary',
                isLocked && 'text-muted',
                isHighlighted && 'text-on-accent',
              )}
            >
              {t(`market.timeFrames.short.${timeFrame}`)}
            </Text>
            {isLocked && (
              <View
                className={
                  isLockBelowLabel ? 'absolute inset-x-0 bottom-0 items-center' : undefined
                }
              >
                <Icon
                  icon={Lock}
                  size={isLargeText ? 14 : 9}
                  color={isHighlighted ? 'onAccent' : 'muted'}
                />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
