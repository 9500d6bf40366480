import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Watchlist } from '@/lib/watchlists/watchlist';
import { renameWatchlist } from '@/store/watchlists';

import { NameSheet } from './NameSheet';
import { useWatchlistActions } from './useWatchlistActions';

interface EditableWatchlistRowProps {
  watchlist: Watchlist;
  /** Moves the list up (−1) or down (1). Omitted when the lists cannot be reordered. */
  onMove?: (offset: number) => void;
}

export function EditableWatchlistRow({
  watchlist,
  onMove,
}: EditableWatchlistRowProps): ReactElement {
  const { t } = useTranslation();
  const { isReadOnly, runIfEditable, deleteWithUndo } = useWatchlistActions();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const { id, name, symbols } = watchlist;
  const stockCount = t('watchlists.stockCount', { count: symbols.length });
  const moveActions = [
    { name: 'moveUp', label: t('watchlists.moveUp') },
    { name: 'moveDown', label: t('watchlists.moveDown') },
  ];

  return (
    <Card className="min-h-[62px] flex-row items-center gap-2 py-2 pr-3">
      {onMove && (
        <Sortable.Handle>
          <View testID="drag-handle" className="-mr-3.5 h-11 w-11 items-center justify-center">
            <Icon icon={GripVertical} color="muted" />
          </View>
        </Sortable.Handle>
      )}
      <View
        accessible
        role="group"
        aria-label={`${name}, ${stockCount}`}
        accessibilityActions={onMove && moveActions}
        onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
          onMove?.(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        className={onMove ? 'flex-1 pl-1' : 'flex-1 pl-4'}
      >
        <Text className="font-semibold">{name}</Text>
        <Text className="text-sm text-secondary">{stockCount}</Text>
      </View>
      <IconButton
        icon={isReadOnly(watchlist) ? Lock : Pencil}
        label={`${t('watchlists.rename')}, ${name}`}
        onPress={() => runIfEditable(watchlist, () => setIsNameSheetOpen(true))}
      />
      <IconButton
        icon={Trash}
        label={`${t('common.delete')}, ${name}`}
        onPress={() => deleteWithUndo(watchlist)}
      />
      <NameSheet
        isOpen={isNameSheetOpen}
        onClose={() => setIsNameSheetOpen(false)}
        currentName={name}
        onSubmit={(nextName) => renameWatchlist(id, nextName)}
      />
    </Card>
  );
}
