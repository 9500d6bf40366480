import { getMapScreenLayout } from './mapLayout';

const PORTRAIT_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const LANDSCAPE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };

test('the map takes over half of a phone in portrait', () => {
  expect(getMapScreenLayout({ width: 390, height: 844 }, PORTRAIT_INSETS, false).viewport).toEqual({
    width: 374,
    height: 441,
  });
});

test('the map fits between the header and the tab bar in landscape, clear of the notch', () => {
  expect(getMapScreenLayout({ width: 844, height: 390 }, LANDSCAPE_INSETS, false).viewport).toEqual(
    { width: 734, height: 249 },
  );
});

test.each([
  [899, 0],
  [900, 360],
])('a window of %d pt gives a company a pane of %d pt', (width, expectedPaneWidth) => {
  expect(getMapScreenLayout({ width, height: 700 }, PORTRAIT_INSETS, true).paneWidth).toBe(
    expectedPaneWidth,
  );
});
