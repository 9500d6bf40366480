import type { WidgetHost } from '@/services/WidgetHost';
import { getStandardDimensions } from '@/widgets/dimensions';
import type { WidgetDocument } from '@/widgets/document/types';

const SCREEN = { width: 390, height: 844 };

export interface FakeWidgetHost extends WidgetHost {
  /** The last document of each placed widget, by preset id. */
  documents: Record<string, WidgetDocument>;
}

/** A Home Screen with a medium widget for each of `placedPresetIds`. */
export function createFakeWidgetHost(placedPresetIds: readonly string[] = []): FakeWidgetHost {
  const documents: FakeWidgetHost['documents'] = {};
  return {
    documents,
    async updateWidgets({ presets, loadDocument }) {
      for (const preset of presets.filter(({ id }) => placedPresetIds.includes(id))) {
        documents[preset.id] = await loadDocument(preset, [
          getStandardDimensions('medium', SCREEN),
        ]);
      }
    },
  };
}
