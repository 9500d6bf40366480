import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Snapshot } from '@/lib/api/types';
import { getSecurityLabels } from '@/lib/market/securityNames';

import { ChangePill } from './ChangePill';

interface SecurityRowProps {
  security: Snapshot;
  onPress: () => void;
  /** Replaces the second line. */
  detail?: string;
  /** Shown before the symbol's badge, such as a rank. */
  leading?: ReactNode;
  /** Shown between the name and the price, such as a sparkline. Large text leaves it out. */
  chart?: ReactNode;
  /** A control of its own, after the price. */
  trailing?: ReactNode;
}

/** Gives its room to the name in a narrow window and under large text. */
export function SymbolBadge({ symbol }: { symbol: string }): ReactElement | null {
  const isNarrow = useIsNarrow();
  if (isNarrow) return null;
  const [code = symbol] = symbol.split('.');
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-icon bg-accent-tint">
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        className={
          code.length > 4
            ? 'font-bold text-[8.5px] text-accent-text'
            : 'font-bold text-[10px] text-accent-text'
        }
      >
        {code}
      </Text>
    </View>
  );
}

export function SecurityRow({
  security,
  onPress,
  detail,
  leading,
  chart,
  trailing,
}: SecurityRowProps): ReactElement {
  const { language, formatPrice } = useFormatter();
  const isLargeText = useIsLargeText();
  const { title, subtitle } = getSecurityLabels(security, language);

  return (
    <View className="flex-row items-center">
      <Touchable
        feedback="highlight"
        onPress={onPress}
        className="min-h-[62px] flex-1 flex-row items-center gap-2.5 px-3.5 py-2"
      >
        {leading}
        <SymbolBadge symbol={security.symbol} />
        <View className={isLargeText ? 'flex-1 gap-1' : 'flex-1 flex-row items-center gap-2.5'}>
          <View className={isLargeText ? undefined : 'flex-1'}>
            <Text numberOfLines={isLargeText ? undefined : 2} className="font-bold">
              {title}
            </Text>
            <Text numberOfLines={isLargeText ? undefined : 1} className="text-sm text-secondary">
              {detail ?? subtitle}
            </Text>
          </View>
          {!isLargeText && chart}
          <View
            className={
              isLargeText
                ? 'flex-row flex-wrap items-center gap-2'
                : 'min-w-[80px] items-end gap-0.5'
            }
          >
            <Text isNumeric className="font-semibold">
              {formatPrice(security.price, security.currency)}
            </Text>
            <ChangePill changePct={security.changePct} />
          </View>
        </View>
      </Touchable>
      {trailing && <View className="pr-3">{trailing}</View>}
    </View>
  );
}

export function SecurityRowsSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <Skeleton className="rounded-card border border-border bg-surface">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-[62px] flex-row items-center gap-2.5 px-3.5">
          <SkeletonBlock className="h-10 w-10 rounded-icon" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-14" />
            <SkeletonBlock className="h-3 w-28" />
          </View>
          <View className="items-end gap-2">
            <SkeletonBlock className="h-3.5 w-16" />
            <SkeletonBlock className="h-4 w-20" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
