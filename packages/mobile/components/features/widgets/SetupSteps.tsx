import SquarePlus from 'lucide-react-native/icons/square-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function SetupSteps(): ReactElement {
  const { t } = useTranslation();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const steps = [
    t('widgets.steps.hold'),
    t(`widgets.steps.${platform}.add`),
    t(`widgets.steps.${platform}.configure`),
  ];
  return (
    <Card isDivided>
      <CardHeader icon={SquarePlus} title={t('widgets.steps.title')} />
      <View className="gap-3 p-3.5">
        {steps.map((step, index) => (
          <View key={step} accessible className="flex-row gap-2.5">
            <Text isNumeric className="min-w-7 text-center font-bold text-accent-text">
              {index + 1}
            </Text>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      </View>
      <Text className="p-3.5 text-sm text-secondary">{t(`widgets.steps.${platform}.more`)}</Text>
    </Card>
  );
}
