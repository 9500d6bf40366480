import AppWindow from 'lucide-react-native/icons/app-window';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type ImageSourcePropType, View } from 'react-native';

import daylightPreview from '@/assets/icons/daylight/preview.png';
import defaultPreview from '@/assets/icons/default/preview.png';
import goldPreview from '@/assets/icons/gold/preview.png';
import neonPreview from '@/assets/icons/neon/preview.png';
import newsprintPreview from '@/assets/icons/newsprint/preview.png';
import pastelPreview from '@/assets/icons/pastel/preview.png';
import terminalPreview from '@/assets/icons/terminal/preview.png';
import violetPreview from '@/assets/icons/violet/preview.png';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAppIconId } from '@/hooks/useAppIconId';
import { usePermissions } from '@/hooks/usePermissions';
import { usePlanGate } from '@/hooks/usePlanGate';
import { APP_ICON_IDS, type AppIconId } from '@/lib/theme/appIcons';
import { useServices } from '@/services/ServicesProvider';
import { updateSettings, useSettings } from '@/store/settings';
import { showToast } from '@/store/toast';

import { PictureOption } from './PictureOption';

const PREVIEWS: Record<AppIconId, ImageSourcePropType> = {
  default: defaultPreview,
  daylight: daylightPreview,
  violet: violetPreview,
  pastel: pastelPreview,
  neon: neonPreview,
  terminal: terminalPreview,
  newsprint: newsprintPreview,
  gold: goldPreview,
};

const PREVIEW_SIZE = { width: 64, height: 64 };

export function AppIconRow(): ReactElement {
  const { t } = useTranslation();
  const { appIcons } = useServices();
  const { canUseAppIcon } = usePermissions();
  const runIfAllowed = usePlanGate();
  const currentIconId = useAppIconId();
  const [isOpen, setIsOpen] = useState(false);

  function changeIcon(iconId: AppIconId): void {
    const previousIconId = useSettings.getState().iconId;
    // Stored first, because useEntitlementSync restores the stored icon when the system's
    // confirmation returns the app to the foreground.
    updateSettings({ iconId });
    appIcons.setIconId(iconId).catch(() => {
      updateSettings({ iconId: previousIconId });
      showToast({ message: t('settings.appIcon.failed') });
    });
  }

  return (
    <>
      <ListRow
        icon={AppWindow}
        title={t('settings.appIcon.title')}
        value={t(`settings.icons.${currentIconId}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('settings.appIcon.title')}>
        <View
          role="radiogroup"
          aria-label={t('settings.appIcon.title')}
          className="-m-1 flex-row flex-wrap"
        >
          {APP_ICON_IDS.map((iconId) => (
            <PictureOption
              key={iconId}
              name={t(`settings.icons.${iconId}`)}
              isSelected={iconId === currentIconId}
              isLocked={!canUseAppIcon(iconId)}
              onPress={() =>
                runIfAllowed(canUseAppIcon(iconId), 'appIcons', () => changeIcon(iconId))
              }
            >
              <View className="mt-1.5 self-center overflow-hidden rounded-button border border-border-strong">
                <Image aria-hidden source={PREVIEWS[iconId]} style={PREVIEW_SIZE} />
              </View>
            </PictureOption>
          ))}
        </View>
      </Sheet>
    </>
  );
}
