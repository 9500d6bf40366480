import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { type SupporterFeature, WATCHLIST_LIMITS } from '@/lib/plan/limits';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

const BENEFITS = [
  { id: 'timeFrames', icon: Calendar, features: ['timeFrames'] },
  { id: 'widgets', icon: LayoutGrid, features: ['widgets'] },
  { id: 'alerts', icon: Bell, features: ['alerts', 'closeNote'] },
  { id: 'watchlists', icon: Star, features: ['watchlists', 'watchlistSize'] },
  { id: 'looks', icon: Palette, features: ['themes', 'appIcons', 'share'] },
] as const;

/** The benefit that includes `feature` is emphasized. */
export function BenefitList({ feature }: { feature?: SupporterFeature }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {BENEFITS.map(({ id, icon, features }) => (
        <View key={id} className="flex-row items-center gap-3">
          <IconBadge icon={icon} />
          <Text
            className={mergeClassNames(
              'flex-1',
              features.some((candidate) => candidate === feature) &&
                'font-semibold text-accent-text',
            )}
          >
            {t(`paywall.benefits.${id}`, WATCHLIST_LIMITS.supporter)}
          </Text>
        </View>
      ))}
    </View>
  );
}
