import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { showToast } from '@/store/toast';
import { addPreset, MAX_PRESETS_PER_KIND, savePreset } from '@/store/widgets';
import { hasSameOptions, type WidgetPreset } from '@/widgets/preset';

interface PresetActionsProps {
  draft: WidgetPreset;
  /** The saved presets of the draft's kind. */
  presets: readonly WidgetPreset[];
  onAdd: (preset: WidgetPreset) => void;
}

/** A widget lists presets by their options, so no two presets may have the same ones. */
export function PresetActions({ draft, presets, onAdd }: PresetActionsProps): ReactElement {
  const { t } = useTranslation();
  const duplicate = presets.find((preset) => hasSameOptions(preset, draft));
  const isResized = duplicate?.id === draft.id && duplicate.size !== draft.size;

  function saveDraft(): void {
    savePreset(draft);
    showToast({ message: t('widgets.saved') });
  }

  function saveDraftAsNew(): void {
    if (presets.length >= MAX_PRESETS_PER_KIND) {
      showToast({ message: t('widgets.limitReached', { limit: MAX_PRESETS_PER_KIND }) });
      return;
    }
    onAdd(addPreset(draft));
    showToast({ message: t('widgets.saved') });
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        variant="secondary"
        className="grow"
        label={t('widgets.saveAsNew')}
        isDisabled={duplicate !== undefined}
        onPress={saveDraftAsNew}
      />
      <Button
        className="grow"
        label={t('common.save')}
        isDisabled={duplicate !== undefined && !isResized}
        onPress={saveDraft}
      />
    </View>
  );
}
