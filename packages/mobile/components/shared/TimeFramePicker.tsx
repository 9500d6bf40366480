import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipPicker } from '@/components/ui/ChipPicker';
import { usePermissions } from '@/hooks/usePermissions';
import { useTimeFrame } from '@/hooks/useTimeFrame';
import { TIME_FRAMES } from '@/lib/market/constants';

/** Shows and changes the app's current time frame. */
export function TimeFramePicker({ icon }: { icon?: LucideIcon }): ReactElement {
  const { t } = useTranslation();
  const { timeFrame, selectTimeFrame } = useTimeFrame();
  const { canUseTimeFrame } = usePermissions();
  const options = TIME_FRAMES.map((value) => ({
    value,
    label: t(`market.timeFrames.long.${value}`),
    isLocked: !canUseTimeFrame(value),
  }));
  return (
    <ChipPicker
      title={t('market.timeFrame')}
      icon={icon}
      options={options}
      value={timeFrame}
      onChange={selectTimeFrame}
    />
  );
}
