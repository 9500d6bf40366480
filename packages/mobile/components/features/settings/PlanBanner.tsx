import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePermissions } from '@/hooks/usePermissions';
import { usePlanStatus } from '@/hooks/usePlanStatus';
import { ACCENT_GRADIENT } from '@/lib/theme/tokens';

/** The offer for a free user, or the plan's status for a Supporter. Both lead to the Paywall. */
export function PlanBanner(): ReactElement {
  const { t } = useTranslation();
  const { isSupporter } = usePermissions();
  const { planName, renewal } = usePlanStatus();
  return (
    <Touchable
      onPress={() => router.navigate('/paywall')}
      className="min-h-16 flex-row items-center gap-3 overflow-hidden rounded-card px-4 py-3"
    >
      <LinearGradient
        colors={ACCENT_GRADIENT}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View>
        <Icon icon={Crown} size={24} color="onAccent" isFilled={isSupporter} />
      </View>
      <View className="flex-1">
        <Text className="font-bold text-md text-on-accent">
          {t(isSupporter ? 'paywall.supporter.title' : 'paywall.subscribe')}
        </Text>
        <Text className="text-sm text-on-accent">
          {isSupporter ? `${planName} · ${renewal}` : t('settings.plan.message')}
        </Text>
      </View>
      <View>
        <Icon icon={ChevronRight} size={18} color="onAccent" />
      </View>
    </Touchable>
  );
}
