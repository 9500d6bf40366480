import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { useServices } from '@/services/ServicesProvider';
import { setSyncOn, useSyncSettings, useSyncStatus } from '@/store/sync';

import { AccountChangePrompt } from './AccountChangePrompt';

export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const { syncStore } = useServices();
  const isOn = useSyncSettings((settings) => settings.isOn);
  const status = useSyncStatus();

  if (!syncStore) {
    return (
      <ListRow
        icon={Smartphone}
        title={t('watchlists.sync.storage')}
        subtitle={t('watchlists.sync.status.off')}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={Cloud}
        title={t('watchlists.sync.title')}
        subtitle={t(`watchlists.sync.status.${isOn ? status : 'off'}`)}
      >
        <Switch label={t('watchlists.sync.title')} isOn={isOn} onChange={setSyncOn} />
      </ListRow>
      <AccountChangePrompt />
    </>
  );
}
