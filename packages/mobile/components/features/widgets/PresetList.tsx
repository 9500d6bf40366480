import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { OptionRow } from '@/components/ui/OptionRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useWatchlists } from '@/store/watchlists';
import { getPresetName } from '@/widgets/document/createStrings';
import { findWatchlist, isDefaultPreset, type WidgetPreset } from '@/widgets/preset';

interface PresetListProps {
  presets: readonly WidgetPreset[];
  selectedId: string | undefined;
  onSelect: (preset: WidgetPreset) => void;
  /** Adds a delete button to each preset but the default one. */
  onDelete?: (preset: WidgetPreset) => void;
}

export function PresetList({
  presets,
  selectedId,
  onSelect,
  onDelete,
}: PresetListProps): ReactElement {
  const { t } = useTranslation();
  const watchlists = useWatchlists((state) => state.watchlists);
  return (
    <>
      <SectionTitle>{t('widgets.presets')}</SectionTitle>
      <Card role="radiogroup" className="gap-1 px-2.5 py-1.5">
        {presets.map((preset) => {
          const name = getPresetName(t, preset, findWatchlist(preset, watchlists));
          const isDefault = isDefaultPreset(preset);
          return (
            <View key={preset.id} className="flex-row items-center gap-3">
              <View className="flex-1">
                <OptionRow
                  title={name}
                  subtitle={isDefault ? t('widgets.defaultPreset') : undefined}
                  isSelected={preset.id === selectedId}
                  onPress={() => onSelect(preset)}
                />
              </View>
              {onDelete && !isDefault && (
                <IconButton
                  icon={Trash}
                  label={t('widgets.deletePreset', { name })}
                  onPress={() => onDelete(preset)}
                />
              )}
            </View>
          );
        })}
      </Card>
    </>
  );
}
