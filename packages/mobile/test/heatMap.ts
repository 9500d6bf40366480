import { act, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/lib/heat-map/calloutPosition';
import type { Rect } from '@/lib/treemap/types';

import { estimateSize } from './layout';
import { type Pixels, readCanvasPixels } from './pixels';
import { advanceTime, finishAnimations } from './timers';

const MAP_TEST_ID = 'heat-map';
/** How far inside a tile its fill is read: past the gap and the corner, and short of the label. */
const FILL_OFFSET = 6;

export const SHORT_SWIPE_LEFT = -90;

/** Returns the rectangle of the tile or group whose spoken label starts with `name`. */
export function getMapRect(name: string): Rect {
  const element = within(screen.getByTestId(MAP_TEST_ID)).getByLabelText(new RegExp(`^${name}, `));
  const { left, top, width, height } = StyleSheet.flatten(element.props.style);
  return { x: left, y: top, width, height };
}

export function getCenter(name: string): Point {
  const { x, y, width, height } = getMapRect(name);
  return { x: x + width / 2, y: y + height / 2 };
}

export function readMapPixels(): Pixels {
  return readCanvasPixels(MAP_TEST_ID, estimateSize(screen.getByTestId(MAP_TEST_ID).props.style));
}

export function readTileColor(name: string): string {
  const { x, y, height } = getMapRect(name);
  return readMapPixels().getColor(x + FILL_OFFSET, y + height - FILL_OFFSET);
}

export async function tapMap({ x, y }: Point): Promise<void> {
  const tap = createGestureController(`${MAP_TEST_ID}-tap`);
  await act(() => {
    tap.begin({ x, y });
    tap.activate({ x, y });
    tap.end({ x, y });
  });
  await finishAnimations();
}

export function tapHeader(name: string): Promise<void> {
  const { x, y } = getMapRect(name);
  return tapMap({ x: x + FILL_OFFSET, y: y + FILL_OFFSET });
}

export async function pinchMap(scale: number, { x, y }: Point = { x: 0, y: 0 }): Promise<void> {
  const pinch = createGestureController(`${MAP_TEST_ID}-pinch`);
  await act(() => {
    pinch.begin();
    pinch.activate();
    pinch.update({ scale, focalX: x, focalY: y });
    pinch.end();
  });
  await finishAnimations();
}

interface Drag<Position> {
  moveTo: (position: Position) => Promise<void>;
  release: () => Promise<void>;
  cancel: () => Promise<void>;
}

async function startDrag<Position extends Record<string, number>>(
  gestureName: string,
  startPosition: Position,
): Promise<Drag<Position>> {
  const pan = createGestureController(`${MAP_TEST_ID}-${gestureName}`);
  let lastPosition: Record<string, number> = startPosition;
  async function sendEvent(
    phase: 'begin' | 'activate' | 'update' | 'end' | 'cancel',
    position = lastPosition,
  ): Promise<void> {
    lastPosition = position;
    await act(() => pan[phase](position));
    await advanceTime(1);
  }

  await sendEvent('begin');
  await sendEvent('activate');
  await sendEvent('update');
  return {
    moveTo: (position) => sendEvent('update', position),
    release: () => sendEvent('end'),
    cancel: () => sendEvent('cancel'),
  };
}

export function holdMap({ x, y }: Point): Promise<Drag<{ x: number; y: number }>> {
  return startDrag('hold', { x, y });
}

export function dragMap(translationX: number): Promise<Drag<{ translationX: number }>> {
  return startDrag('swipe', { translationX });
}

/** Resolves at the start of the animation that the swipe causes. */
export async function swipeMap(translationX: number): Promise<void> {
  await (await dragMap(translationX)).release();
}
