import Globe from 'lucide-react-native/icons/globe';
import Sunset from 'lucide-react-native/icons/sunset';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { usePermissions } from '@/hooks/usePermissions';
import { usePlanGate } from '@/hooks/usePlanGate';
import { useServices } from '@/services/ServicesProvider';
import { toggleCloseNoteMarket, useAlerts } from '@/store/alerts';
import { requestPushPermission } from '@/store/pushPermission';
import { updateSettings, useSettings } from '@/store/settings';

import { CloseNoteMarketSheet } from './CloseNoteMarketSheet';
import { PermissionNotice } from './PermissionNotice';

/** The close-of-day note's switch for a card in Settings, with its markets while it is on. */
export function CloseNoteRow(): ReactElement {
  const { t } = useTranslation();
  const { push } = useServices();
  const { canUseCloseNote } = usePermissions();
  const runIfAllowed = usePlanGate();
  const isOn = useSettings((settings) => settings.closeNoteOn);
  const marketIds = useAlerts((state) => state.closeNoteMarketIds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('alerts.closeNote.title');

  function setIsOn(closeNoteOn: boolean): void {
    updateSettings({ closeNoteOn });
    if (!closeNoteOn) return;
    if (marketIds.length === 0) toggleCloseNoteMarket(useSettings.getState().marketId);
    void requestPushPermission(push);
  }

  function describeMarkets(): string {
    const [firstId] = marketIds;
    if (!firstId) return t('alerts.closeNote.none');
    return marketIds.length === 1
      ? t(`market.names.${firstId}`)
      : t('alerts.closeNote.several', { marketCount: marketIds.length });
  }

  if (!canUseCloseNote) {
    const unlock = (): void => runIfAllowed(false, 'closeNote', () => setIsOn(true));
    return <ListRow icon={Sunset} title={title} isLocked onPress={unlock} />;
  }
  return (
    <View>
      <ListRow icon={Sunset} title={title} subtitle={t('alerts.closeNote.description')}>
        <Switch label={title} isOn={isOn} onChange={setIsOn} />
      </ListRow>
      {isOn && (
        <View className="border-t border-border">
          <ListRow
            icon={Globe}
            title={t('alerts.closeNote.markets')}
            value={describeMarkets()}
            onPress={() => setIsSheetOpen(true)}
          />
          <PermissionNotice message={t('alerts.permission.closeNote')} className="px-3.5 pb-3.5" />
        </View>
      )}
      <CloseNoteMarketSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
