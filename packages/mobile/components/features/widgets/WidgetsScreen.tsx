import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePlanGate } from '@/hooks/usePlanGate';
import { showToast } from '@/store/toast';
import { deletePreset, findPreset, savePreset, usePresetsOfKind } from '@/store/widgets';
import { getStandardDimensions } from '@/widgets/dimensions';
import { editPreset, WIDGET_SIZES, type WidgetKind, type WidgetPreset } from '@/widgets/preset';

import { KindPicker } from './KindPicker';
import { LockScreenPreview } from './LockScreenPreview';
import { PresetActions } from './PresetActions';
import { PresetList } from './PresetList';
import { PresetOptions } from './PresetOptions';
import { SetupSteps } from './SetupSteps';
import { useOptionLock } from './useOptionLock';
import { WidgetPreview } from './WidgetPreview';

export function WidgetsScreen(): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const isLocked = useOptionLock();
  const runIfAllowed = usePlanGate();
  const [draft, setDraft] = useState(() => findPreset('marketMap'));
  const presets = usePresetsOfKind(draft.kind);

  function editDraft(changes: Partial<WidgetPreset>): void {
    runIfAllowed(!isLocked(changes), 'widgets', () => setDraft(editPreset(draft, changes)));
  }

  function selectKind(kind: WidgetKind): void {
    if (kind === draft.kind) return;
    runIfAllowed(!isLocked({ kind }), 'widgets', () => setDraft(findPreset(kind)));
  }

  function deleteWithUndo(preset: WidgetPreset): void {
    deletePreset(preset.id);
    if (preset.id === draft.id) setDraft(findPreset(preset.kind));
    showToast({
      message: t('widgets.deleted'),
      action: { label: t('common.undo'), onPress: () => savePreset(preset) },
    });
  }

  const sizeOptions = WIDGET_SIZES.map((size) => ({
    value: size,
    label: t(`widgets.sizes.${size}`),
    isLocked: isLocked({ size }),
  }));

  return (
    <Screen>
      <ScreenHeader title={t('widgets.title')} />
      <ScreenScrollView>
        <KindPicker selectedKind={draft.kind} onSelect={selectKind} />
        <WidgetPreview preset={draft} dimensions={getStandardDimensions(draft.size, window)} />
        <SegmentedControl
          label={t('widgets.size')}
          options={sizeOptions}
          value={draft.size}
          onChange={(size) => editDraft({ size })}
        />
        <PresetOptions preset={draft} onChange={editDraft} />
        <PresetActions draft={draft} presets={presets} onAdd={setDraft} />
        <PresetList
          presets={presets}
          selectedId={draft.id}
          onSelect={setDraft}
          onDelete={deleteWithUndo}
        />
        <SetupSteps />
        {Platform.OS !== 'android' && <LockScreenPreview />}
      </ScreenScrollView>
    </Screen>
  );
}
