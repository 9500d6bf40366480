import { useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/components/layout/goBack';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SUPPORTER_FEATURES, WATCHLIST_LIMITS } from '@/lib/plan/limits';
import { useServices } from '@/services/ServicesProvider';

import { BenefitList } from './BenefitList';
import { LegalLinks } from './LegalLinks';
import { PaywallMap } from './PaywallMap';
import { PlanOffer } from './PlanOffer';
import { StoreUnavailable } from './StoreUnavailable';
import { SubscriptionDetails } from './SubscriptionDetails';
import { useCloseOnUnlock } from './useCloseOnUnlock';

/** Below this window width the title is set smaller, so that the plans show without scrolling. */
const COMPACT_WIDTH = 380;

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { billing } = useServices();
  const params = useLocalSearchParams<{ feature?: string }>();
  const feature = SUPPORTER_FEATURES.find((candidate) => candidate === params.feature);
  const { isAlreadySupporter } = useCloseOnUnlock();
  const offer = billing.isAvailable ? <PlanOffer /> : <StoreUnavailable />;

  return (
    <Screen isFullWidth>
      <ScrollView contentContainerClassName="items-center">
        <PaywallMap />
        <View
          className="-mt-7 w-full max-w-[520px] gap-4 px-5"
          style={{ paddingBottom: bottom + 8 }}
        >
          <View className="gap-1">
            <Text
              role="heading"
              maxFontSizeMultiplier={1.5}
              className={
                width < COMPACT_WIDTH ? 'font-extrabold text-2xl' : 'font-extrabold text-3xl'
              }
            >
              {t(isAlreadySupporter ? 'paywall.supporter.title' : 'paywall.title')}
            </Text>
            <Text className="text-secondary">
              {isAlreadySupporter
                ? t('paywall.supporter.message')
                : t(`paywall.reasons.${feature ?? 'general'}`, WATCHLIST_LIMITS.free)}
            </Text>
          </View>
          <BenefitList feature={isAlreadySupporter ? undefined : feature} />
          <View>
            {isAlreadySupporter ? <SubscriptionDetails /> : offer}
            <LegalLinks />
          </View>
        </View>
      </ScrollView>
      <View className="absolute right-3 top-3">
        <IconButton icon={X} label={t('common.close')} onPress={goBack} />
      </View>
    </Screen>
  );
}
