import type { WidgetDimensions } from '@/widgets/dimensions';
import type { PresetSummary, WidgetDocument } from '@/widgets/document/types';
import type { WidgetPreset } from '@/widgets/preset';

export interface WidgetUpdate {
  presets: readonly (WidgetPreset & PresetSummary)[];
  loadDocument: (
    preset: WidgetPreset,
    dimensions: readonly WidgetDimensions[],
  ) => Promise<WidgetDocument>;
}

/** The system's Home Screen and Lock Screen. */
export interface WidgetHost {
  /** Loads the documents that the platform needs, and has its widgets drawn again. */
  updateWidgets: (update: WidgetUpdate) => Promise<void>;
}
