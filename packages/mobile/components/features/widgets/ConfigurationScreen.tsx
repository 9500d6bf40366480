import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useServices } from '@/services/ServicesProvider';
import { flushStores } from '@/store/persistedStores';
import { showToast } from '@/store/toast';
import { addPreset, assignPreset, MAX_PRESETS_PER_KIND, usePresetsOfKind } from '@/store/widgets';
import { createAndroidWidget } from '@/widgets/android/createAndroidWidget';
import { getWidgetDimensions, getWidgetPreset } from '@/widgets/android/placedWidget';
import { PAYWALL_LINK } from '@/widgets/links';
import { loadWidgetDocument } from '@/widgets/loadWidgetDocument';
import { editPreset, hasSameOptions, type WidgetPreset } from '@/widgets/preset';
import { refreshWidgets } from '@/widgets/refreshWidgets';

import { PresetList } from './PresetList';
import { PresetOptions } from './PresetOptions';
import { useOptionLock } from './useOptionLock';
import { WidgetPreview } from './WidgetPreview';

/** The screen is an activity of its own, outside the app's navigator. */
function openPaywall(): void {
  void Linking.openURL(PAYWALL_LINK);
}

/** Chooses the preset of one Android widget. Options that no preset has become a new preset. */
export function ConfigurationScreen({
  widgetInfo,
  renderWidget,
  setResult,
}: WidgetConfigurationScreenProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const isLocked = useOptionLock();
  const [draft, setDraft] = useState(() => getWidgetPreset(widgetInfo));
  const presets = usePresetsOfKind(draft.kind);
  const savedPreset = presets.find((preset) => hasSameOptions(preset, draft));
  const dimensions = getWidgetDimensions(widgetInfo);

  // Both activities share the back listeners, and after a pause the app's can be the one in front.
  const [hasPaused, setHasPaused] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') setHasPaused(true);
    });
    return () => subscription.remove();
  }, []);
  useBackHandler(!hasPaused, () => setResult('cancel'));

  function editDraft(changes: Partial<WidgetPreset>): void {
    if (isLocked(changes)) openPaywall();
    else setDraft(editPreset(draft, changes));
  }

  async function applyDraft(): Promise<void> {
    if (!savedPreset && presets.length >= MAX_PRESETS_PER_KIND) {
      showToast({ message: t('widgets.limitReached', { limit: MAX_PRESETS_PER_KIND }) });
      return;
    }
    const preset = savedPreset ?? addPreset(draft);
    assignPreset(widgetInfo.widgetId, preset.id);
    await flushStores();
    const document = await loadWidgetDocument(services, preset, [dimensions], 'cacheOnly');
    renderWidget(createAndroidWidget(document, widgetInfo));
    setResult('ok');
    await refreshWidgets(services);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(`widgets.native.${draft.kind}.name`)}
        onClose={() => setResult('cancel')}
      />
      <ScreenScrollView>
        <WidgetPreview preset={draft} dimensions={dimensions} />
        {isLocked({ ...draft, size: dimensions.size }) && (
          <Notice
            tone="info"
            icon={Lock}
            message={t('paywall.reasons.widgets')}
            action={{ label: t('widgets.messages.locked.title'), onPress: openPaywall }}
          />
        )}
        <PresetOptions preset={draft} onChange={editDraft} />
        <Button label={t('common.done')} onPress={() => void applyDraft()} />
        <PresetList presets={presets} selectedId={savedPreset?.id} onSelect={setDraft} />
      </ScreenScrollView>
    </Screen>
  );
}
