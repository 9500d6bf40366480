import { Skia } from '@shopify/react-native-skia';
import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import type { TimeFrame } from '@/lib/api/types';
import { getFormatter } from '@/lib/format/formatter';
import { createMapScene, type MapScene } from '@/lib/heat-map/scene';
import { createMapData } from '@/lib/market/mapData';
import { getMapPalette } from '@/lib/theme/mapPalette';
import { createSnapshot } from '@/test/fakes/marketFixtures';
import { readCanvasPixels } from '@/test/pixels';
import { advanceTime, finishAnimations } from '@/test/timers';

import { AnimatedMap } from './AnimatedMap';

const VIEWPORT = { width: 300, height: 200 };

function createScene(tileCount: number, timeFrame: TimeFrame): MapScene {
  const snapshots = Array.from({ length: tileCount }, (_, index) =>
    createSnapshot({ symbol: `S${index}` }),
  );
  return createMapScene(createMapData(snapshots, timeFrame), {
    ...VIEWPORT,
    isFlat: true,
    metric: 'change',
    palette: getMapPalette({ themeId: 'classic', mode: 'dark', colorScheme: 'greenUp' }),
    text: {
      formatter: getFormatter({ language: 'en', tag: 'en' }),
      painter: { measureText: (text) => text.length, drawLine: () => undefined },
      getGroupNames: () => [],
      getSmallerTitle: String,
    },
  });
}

async function startSweep(tileCount: number, onRender = () => undefined): Promise<void> {
  const createMap = (timeFrame: TimeFrame) => (
    <Profiler id="map" onRender={onRender}>
      <AnimatedMap scene={createScene(tileCount, timeFrame)} testID="map" />
    </Profiler>
  );
  await render(createMap('1D'));
  await finishAnimations();
  await screen.rerender(createMap('1W'));
  await advanceTime(200);
}

/** Returns the name of each draw call that the current animation frame makes. */
function listDrawCalls(): string[] {
  const { prototype } = (
    CanvasKit as unknown as { Canvas: { prototype: Record<string, () => void> } }
  ).Canvas;
  const spies = Object.keys(prototype)
    .filter((name) => name.startsWith('draw'))
    .map((name) => ({ name, spy: jest.spyOn(prototype, name) }));
  readCanvasPixels('map', VIEWPORT);
  const names = spies.flatMap(({ name, spy }) => spy.mock.calls.map(() => name));
  spies.forEach(({ spy }) => spy.mockRestore());
  return names;
}

test('a sweep animates with no React render', async () => {
  const onRender = jest.fn();
  await startSweep(1, onRender);
  const colorBefore = readCanvasPixels('map', VIEWPORT).getColor(10, 10);
  onRender.mockClear();

  await finishAnimations();

  expect(readCanvasPixels('map', VIEWPORT).getColor(10, 10)).not.toBe(colorBefore);
  expect(onRender).not.toHaveBeenCalled();
});

test.each([1, 1_000])('a frame of a sweep over %d tiles makes 14 draw calls', async (tileCount) => {
  await startSweep(tileCount);

  expect(listDrawCalls()).toHaveLength(14);
});

test('every image is disposed once the map unmounts', async () => {
  const surface = Skia.Surface.Make(1, 1);
  const makeImage = jest.spyOn(Object.getPrototypeOf(surface), 'makeImageSnapshot');
  await startSweep(1);
  await screen.rerender(<></>);
  await finishAnimations();

  expect(makeImage.mock.results.map(({ value }) => value.ref.isDeleted())).toEqual([true, true]);
});
