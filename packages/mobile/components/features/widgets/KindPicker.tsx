import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';
import { WIDGET_KINDS, type WidgetKind } from '@/widgets/preset';

import { useOptionLock } from './useOptionLock';

const ICONS: Record<WidgetKind, LucideIcon> = {
  marketMap: LayoutDashboard,
  sectors: ChartPie,
  watchlist: Star,
  movers: ArrowUpDown,
};

interface KindPickerProps {
  selectedKind: WidgetKind;
  onSelect: (kind: WidgetKind) => void;
}

export function KindPicker({ selectedKind, onSelect }: KindPickerProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isOptionLocked = useOptionLock();
  return (
    <View role="radiogroup" aria-label={t('widgets.kind')} className="flex-row flex-wrap gap-1.5">
      {WIDGET_KINDS.map((kind) => {
        const name = t(`widgets.native.${kind}.name`);
        const isSelected = kind === selectedKind;
        const isLocked = isOptionLocked({ kind });
        const iconColor = isLocked ? 'muted' : 'secondary';
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            aria-label={isLocked ? t('common.lockedOption', { name }) : name}
            onPress={() => onSelect(kind)}
            className={mergeClassNames(
              'items-center justify-center gap-1 rounded-button border px-0.5 py-2.5',
              isNarrow ? 'w-[45%] grow' : 'flex-1',
              isSelected ? 'border-accent bg-accent-tint' : 'border-border bg-surface',
            )}
          >
            <Icon icon={ICONS[kind]} size={20} color={isSelected ? 'accentText' : iconColor} />
            <Text
              className={mergeClassNames(
                'text-center font-semibold text-xs',
                isSelected && 'text-accent-text',
                isLocked && 'text-muted',
              )}
            >
              {name}
            </Text>
            {isLocked && (
              <View className="absolute right-2 top-2">
                <Icon icon={Lock} size={11} color="muted" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
