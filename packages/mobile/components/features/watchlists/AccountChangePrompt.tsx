import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { acceptCurrentAccount, setSyncOn, useSyncSettings, useSyncStatus } from '@/store/sync';

/** Asks before the lists are uploaded to another iCloud account. Renders nothing otherwise. */
export function AccountChangePrompt(): ReactElement | null {
  const { t } = useTranslation();
  const isOn = useSyncSettings((settings) => settings.isOn);
  const status = useSyncStatus();
  if (!isOn || status !== 'accountChanged') return null;
  return (
    <View
      role="alert"
      className="mx-3 mb-2.5 gap-2.5 rounded-button border border-warning-border bg-warning-tint p-3"
    >
      <Text className="font-medium text-sm text-warning">
        {t('watchlists.sync.accountChanged')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="medium"
          className="grow"
          label={t('watchlists.sync.upload')}
          onPress={acceptCurrentAccount}
        />
        <Button
          size="medium"
          className="grow"
          variant="secondary"
          label={t('watchlists.sync.keepLocal')}
          onPress={() => setSyncOn(false)}
        />
      </View>
    </View>
  );
}
