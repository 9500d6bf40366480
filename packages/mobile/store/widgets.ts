import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { useShallow } from 'zustand/shallow';

import {
  createDefaultPreset,
  presetSchema,
  WIDGET_KINDS,
  type WidgetKind,
  type WidgetPreset,
} from '@/widgets/preset';

import { createPersistedStore } from './createPersistedStore';

/** Each preset costs a document and a request at every update. */
export const MAX_PRESETS_PER_KIND = 8;

export const useWidgets = createPersistedStore({
  name: 'widgets',
  version: 1,
  schema: z.object({
    presets: z.array(presetSchema),
    /** Android only. On iOS the system stores each widget's choice. */
    presetIdsByWidgetId: z.record(z.string(), z.string()),
  }),
  initialState: { presets: WIDGET_KINDS.map(createDefaultPreset), presetIdsByWidgetId: {} },
});

export function usePresetsOfKind(kind: WidgetKind): WidgetPreset[] {
  return useWidgets(useShallow(({ presets }) => presets.filter((preset) => preset.kind === kind)));
}

/** Returns the preset with `id`, or the default preset of `kind` when there is none. */
export function findPreset(kind: WidgetKind, id?: string): WidgetPreset {
  const presets = useWidgets.getState().presets.filter((preset) => preset.kind === kind);
  return (
    presets.find((preset) => preset.id === id) ??
    presets.find((preset) => preset.id === kind) ??
    createDefaultPreset(kind)
  );
}

/** Replaces the preset with the same id, or appends `preset`. */
export function savePreset(preset: WidgetPreset): void {
  useWidgets.setState(({ presets }) => ({
    presets: presets.some(({ id }) => id === preset.id)
      ? presets.map((other) => (other.id === preset.id ? preset : other))
      : [...presets, preset],
  }));
}

/** Saves the options of `preset` under a new id, and returns the new preset. */
export function addPreset(preset: WidgetPreset): WidgetPreset {
  const addedPreset = { ...preset, id: randomUUID() };
  savePreset(addedPreset);
  return addedPreset;
}

export function deletePreset(id: string): void {
  useWidgets.setState(({ presets }) => ({ presets: presets.filter((preset) => preset.id !== id) }));
}

export function findAssignedPreset(kind: WidgetKind, widgetId: number): WidgetPreset {
  return findPreset(kind, useWidgets.getState().presetIdsByWidgetId[widgetId]);
}

export function assignPreset(widgetId: number, presetId: string): void {
  useWidgets.setState(({ presetIdsByWidgetId }) => ({
    presetIdsByWidgetId: { ...presetIdsByWidgetId, [widgetId]: presetId },
  }));
}

export function unassignPreset(widgetId: number): void {
  useWidgets.setState(({ presetIdsByWidgetId: { [widgetId]: _presetId, ...otherPresetIds } }) => ({
    presetIdsByWidgetId: otherPresetIds,
  }));
}
