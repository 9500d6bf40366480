import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { BottomSheetModal, BottomSheetModalProvider, BottomSheetView } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import {
  Canvas,
  Fill,
  LinearGradient,
  Paragraph,
  Rect,
  Skia,
  useFonts,
} from '@shopify/react-native-skia';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { makeMutable, type SharedValue, withTiming } from 'react-native-reanimated';
import { CartesianChart, Line } from 'victory-native';
import { readCanvasPixels } from './pixels';
import { advanceTime, finishAnimations } from './timers';

const RED = '#ff0000';
const WHITE = '#ffffff';
const CANVAS_STYLE = { width: 100, height: 20 };

function Bar({ width }: { width: SharedValue<number> }) {
  const pan = usePanGesture({
    testID: 'pan',
    onUpdate: (event) => width.set(event.translationX),
  });
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={pan}>
        <Canvas testID="canvas" style={CANVAS_STYLE}>
          <Fill color={WHITE} />
          <Rect x={0} y={0} width={width} height={20} color={RED} />
        </Canvas>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

function createParagraph(text: string, fonts: NonNullable<ReturnType<typeof useFonts>>) {
  return Skia.ParagraphBuilder.Make({}, fonts)
    .pushStyle({ fontFamilies: ['Inter'], fontSize: 16, color: Skia.Color(RED) })
    .addText(text)
    .build();
}

function Label({ text }: { text: string }) {
  const fonts = useFonts({ Inter: [Inter_700Bold] });
  return (
    <Canvas testID="canvas" style={CANVAS_STYLE}>
      {fonts && <Paragraph paragraph={createParagraph(text, fonts)} x={0} y={0} width={100} />}
    </Canvas>
  );
}

async function drawLabel(text: string): Promise<Map<string, number>> {
  await render(<Label text={text} />);
  await finishAnimations();
  return readCanvasPixels('canvas').countColors();
}

describe('test harness', () => {
  it('resolves class names to styles', async () => {
    await render(<View testID="row" className="flex-row" />);

    expect(screen.getByTestId('row')).toHaveStyle({ flexDirection: 'row' });
  });

  it('draws an animation at its current frame', async () => {
    const width = makeMutable(0);
    await render(<Bar width={width} />);

    width.set(withTiming(100, { duration: 400 }));
    await advanceTime(200);

    const pixels = readCanvasPixels('canvas');
    expect([pixels.getColor(25, 10), pixels.getColor(75, 10)]).toEqual([RED, WHITE]);
  });

  it('draws a gradient', async () => {
    await render(
      <Canvas testID="canvas" style={CANVAS_STYLE}>
        <Fill>
          <LinearGradient start={{ x: 10, y: 0 }} end={{ x: 90, y: 0 }} colors={[RED, WHITE]} />
        </Fill>
      </Canvas>,
    );

    const pixels = readCanvasPixels('canvas');
    expect([pixels.getColor(0, 0), pixels.getColor(99, 0)]).toEqual([RED, WHITE]);
  });

  it('runs gesture callbacks', async () => {
    await render(<Bar width={makeMutable(0)} />);

    const pan = createGestureController('pan');
    await act(() => {
      pan.begin();
      pan.activate();
      pan.update({ translationX: 30 });
    });

    expect(readCanvasPixels('canvas').countColors().get(RED)).toBe(30 * 20);
  });

  it.each([
    ['A', 'B'],
    ['東', '京'],
    ['삼', '성'],
  ])('draws %s and %s as different glyphs', async (first, second) => {
    expect(await drawLabel(first)).not.toEqual(await drawLabel(second));
  });

  it('opens a bottom sheet', async () => {
    const sheet = createRef<BottomSheetModal>();
    const onChange = jest.fn();
    await render(
      <GestureHandlerRootView>
        <BottomSheetModalProvider>
          <BottomSheetModal ref={sheet} onChange={(index) => onChange(index)}>
            <BottomSheetView>
              <Text>Sheet content</Text>
            </BottomSheetView>
          </BottomSheetModal>
        </BottomSheetModalProvider>
      </GestureHandlerRootView>,
    );

    await act(() => sheet.current?.present());
    await finishAnimations();

    expect(screen.getByText('Sheet content')).toBeOnTheScreen();
    expect(onChange).toHaveBeenCalledWith(0);
  });

  it('renders the rows of a FlashList', async () => {
    await render(<FlashList data={['AAPL']} renderItem={({ item }) => <Text>{item}</Text>} />);

    expect(await screen.findByText('AAPL')).toBeOnTheScreen();
  });

  it('draws a chart', async () => {
    const data = [0, 1].map((value) => ({ x: value, y: value }));
    await render(
      <GestureHandlerRootView testID="chart">
        <CartesianChart data={data} xKey="x" yKeys={['y']}>
          {({ points }) => <Line points={points.y} color={RED} strokeWidth={4} />}
        </CartesianChart>
      </GestureHandlerRootView>,
    );
    await finishAnimations();

    const pixels = readCanvasPixels('chart');
    expect(pixels.getColor(pixels.width / 2, pixels.height / 2)).toBe(RED);
  });
});
