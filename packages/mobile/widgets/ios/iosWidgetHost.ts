import { ExtensionStorage } from '@bacons/apple-targets';
import { Dimensions } from 'react-native';
import { z } from 'zod';

import { parseJson } from '@/lib/storage/parseJson';
import type { WidgetHost } from '@/services/WidgetHost';

import { getStandardDimensions } from '../dimensions';
import { DOCUMENT_VERSION, type PresetSummary, type WidgetDocument } from '../document/types';
import { appGroup } from '../nativeNames.json';
import { LOCK_SCREEN_PRESET, WIDGET_SIZES } from '../preset';

// targets/widgets/DocumentStore.swift reads the same keys, and writes `values/<preset id>`.
const PRESETS_KEY = 'presets';
const DOCUMENT_KEY_PREFIX = 'document/';
const VALUES_KEY_PREFIX = 'values/';

const storedPresetsSchema = z.array(z.object({ id: z.string() })).catch([]);

const storedContentSchema = z.object({
  version: z.literal(DOCUMENT_VERSION),
  source: z.looseObject({ key: z.string() }),
  values: z.looseObject({}),
  layouts: z.array(z.looseObject({})),
});

/**
 * Gives a document without values the tiles and values of `storedJson`, if those have the same
 * source. They outlive the app's cache, which can drop them while the app is offline.
 */
function keepStoredContent(document: WidgetDocument, storedJson: string): object {
  const stored = storedContentSchema.safeParse(parseJson(storedJson)).data;
  if (!stored || stored.source.key !== document.source?.key) return document;
  const layouts = document.layouts.map((layout, index) => ({
    ...layout,
    ...stored.layouts[index],
    locksAt: layout.locksAt,
  }));
  return { ...document, ...stored, layouts };
}

function writeDocument(storage: ExtensionStorage, document: WidgetDocument): void {
  const key = DOCUMENT_KEY_PREFIX + document.presetId;
  const content = document.values ? document : keepStoredContent(document, storage.get(key) ?? '');
  storage.set(key, JSON.stringify(content));
}

function replacePresetList(storage: ExtensionStorage, summaries: PresetSummary[]): void {
  for (const { id } of storedPresetsSchema.parse(parseJson(storage.get(PRESETS_KEY) ?? ''))) {
    if (summaries.some((summary) => summary.id === id)) continue;
    storage.remove(DOCUMENT_KEY_PREFIX + id);
    storage.remove(VALUES_KEY_PREFIX + id);
  }
  storage.set(PRESETS_KEY, JSON.stringify(summaries));
}

/** Writes a document for every preset to the App Group, since the user can pick any of them. */
export const iosWidgetHost: WidgetHost = {
  async updateWidgets({ presets, loadDocument }) {
    const storage = new ExtensionStorage(appGroup);
    const screen = Dimensions.get('screen');
    const dimensions = WIDGET_SIZES.map((size) => getStandardDimensions(size, screen));
    const documents = await Promise.all([
      loadDocument(LOCK_SCREEN_PRESET, []),
      ...presets.map((preset) => loadDocument(preset, dimensions)),
    ]);
    for (const document of documents) writeDocument(storage, document);
    replacePresetList(
      storage,
      presets.map(({ id, kind, name }) => ({ id, kind, name })),
    );
    ExtensionStorage.reloadWidget();
  },
};
