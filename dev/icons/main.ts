/** Redraws every file in packages/mobile/assets/icons. Run with `npm run generate:icons`. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import loadCanvasKit from 'canvaskit-wasm';

import { drawIcon, type IconLayers } from './drawIcon';
import { ICON_STYLES, SILHOUETTE_STYLE, type IconStyle } from './styles';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../packages/mobile/assets/icons');

/** Keeps the treemap's corners inside the 66 dp safe circle of a 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.43;

const FILES_PER_STYLE: Record<string, IconLayers> = {
  'icon.png': { size: 1024, hasBackground: true, treemapScale: 0.72 },
  'preview.png': { size: 216, hasBackground: true, treemapScale: 0.72 },
  'foreground.png': { size: 432, hasBackground: false, treemapScale: ADAPTIVE_SCALE },
  'background.png': { size: 432, hasBackground: true, treemapScale: 0 },
};

async function generateIcons(): Promise<void> {
  const kit = await loadCanvasKit();

  async function writeIcon(fileName: string, style: IconStyle, layers: IconLayers): Promise<void> {
    const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, drawIcon(kit, style, layers));
  }

  for (const [iconId, style] of Object.entries(ICON_STYLES)) {
    for (const [fileName, layers] of Object.entries(FILES_PER_STYLE)) {
      await writeIcon(path.join(iconId, fileName), style, layers);
    }
  }
  await writeIcon('splash.png', ICON_STYLES.default, {
    size: 512,
    hasBackground: false,
    treemapScale: 1,
  });
  await writeIcon('monochrome.png', SILHOUETTE_STYLE, {
    size: 432,
    hasBackground: false,
    treemapScale: ADAPTIVE_SCALE,
  });
  await writeIcon('notification.png', SILHOUETTE_STYLE, {
    size: 96,
    hasBackground: false,
    treemapScale: 0.92,
  });
}

void generateIcons();
