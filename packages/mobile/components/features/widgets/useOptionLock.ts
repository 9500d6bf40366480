import { usePermissions } from '@/hooks/usePermissions';
import { createDefaultPreset, type WidgetPreset } from '@/widgets/preset';

const FREE_PRESET = createDefaultPreset('marketMap');

/**
 * Returns a function that tells whether `changes` need Supporter. It judges them against the free
 * widget, so that the free options of a preset that a lapse has locked stay available.
 */
export function useOptionLock(): (changes: Partial<WidgetPreset>) => boolean {
  const { canUseWidget } = usePermissions();
  return (changes) => !canUseWidget({ ...FREE_PRESET, ...changes });
}
