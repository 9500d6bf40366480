import { ExtensionStorage } from '@bacons/apple-targets';
import { Dimensions } from 'react-native';
import { z } from 'zod';

import { parseJson } from '@/lib/storage/parseJson';
import type { WidgetHost } from '@/services/WidgetHost';

import { getStandardDimensions } from '../dimensions';
import type { PresetSummary, WidgetDocument } from '../document/types';
import { appGroup } from '../nativeNames.json';
import { LOCK_SCREEN_PRESET, WIDGET_SIZES } from '../preset';

// targets/widgets/DocumentStore.swift reads the same keys, and writes `values/<preset id>`.
const PRESETS_KEY = 'presets';
const DOCUMENT_KEY_PREFIX = 'document/';
const VALUES_KEY_PREFIX = 'values/';

const storedPresetsSchema = z.array(z.object({ id: z.string() })).catch([]);

const documentIdentitySchema = z.object({
  version: z.number(),
  source: z.object({ key: z.string() }),
  layouts: z.array(z.object({ locksAt: z.number().nullable() })),
});

/** Returns a string that is equal for two documents with the same source and locks. */
function getIdentity(document: unknown): string | undefined {
  return JSON.stringify(documentIdentitySchema.safeParse(document).data);
}

/** Keeps the stored tiles and values when the app is offline and its cache has dropped them. */
function writeDocument(storage: ExtensionStorage, document: WidgetDocument): void {
  const key = DOCUMENT_KEY_PREFIX + document.presetId;
  const lacksValues = document.source !== null && document.values === null;
  if (lacksValues && getIdentity(parseJson(storage.get(key) ?? '')) === getIdentity(document))
    return;
  storage.set(key, JSON.stringify(document));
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
