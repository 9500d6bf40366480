import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/services/ServicesProvider';
import { requestPushPermission, usePushPermission } from '@/store/pushPermission';

interface PermissionNoticeProps {
  message: string;
  className?: string;
}

/** Shows `message` with the way to allow notifications, for as long as they are not allowed. */
export function PermissionNotice({
  message,
  className,
}: PermissionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { push } = useServices();
  const permission = usePushPermission();
  if (permission === null || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('alerts.permission.openSettings'), onPress: () => void push.openSettings() }
      : { label: t('alerts.permission.allow'), onPress: () => void requestPushPermission(push) };
  return (
    <View className={className}>
      <Notice icon={BellOff} message={message} action={action} />
    </View>
  );
}
