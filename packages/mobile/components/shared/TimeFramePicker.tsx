import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePermissions } from '@/hooks/usePermissions';
import { useTimeFrame } from '@/hooks/useTimeFrame';
import { TIME_FRAMES } from '@/lib/market/constants';

/** A chip with the app's current time frame, and the sheet that changes it. */
export function TimeFramePicker({ icon }: { icon?: LucideIcon }): ReactElement {
  const { t } = useTranslation();
  const { timeFrame: currentTimeFrame, selectTimeFrame } = useTimeFrame();
  const { canUseTimeFrame } = usePermissions();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`market.timeFrames.long.${currentTimeFrame}`);

  return (
    <>
      <Chip
        isPicker
        icon={icon}
        label={label}
        aria-label={`${t('market.timeFrame')}, ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('market.timeFrame')}>
        <View role="radiogroup">
          {TIME_FRAMES.map((timeFrame) => (
            <OptionRow
              key={timeFrame}
              title={t(`market.timeFrames.long.${timeFrame}`)}
              isSelected={timeFrame === currentTimeFrame}
              isLocked={!canUseTimeFrame(timeFrame)}
              onPress={() => {
                setIsOpen(false);
                selectTimeFrame(timeFrame);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
