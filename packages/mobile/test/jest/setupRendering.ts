import 'expo-router/testing-library';
import { readFileSync } from 'node:fs';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { installAutomaticLayout, PHONE_WINDOW, setWindow } from '../layout';

// expo-router's testing library mocks both on import.
jest.dontMock('react-native-reanimated');
jest.dontMock('react-native-worklets');
jest
  .requireActual<typeof import('react-native-reanimated')>('react-native-reanimated')
  .setUpTests();

// Reanimated's replacement has no delay, which makes a second of animation 1,000 frames.
const FRAME_DURATION_MS = 16;
globalThis.requestAnimationFrame = (callback) =>
  Number(setTimeout(() => callback(performance.now()), FRAME_DURATION_MS));

const stylesheet = readFileSync(process.env.STYLESHEET_PATH ?? '', 'utf8');

setupAllComponents();
installAutomaticLayout();

beforeEach(() => {
  setWindow(PHONE_WINDOW);
  registerCSS(stylesheet, {
    inlineRem: 16,
    grouping: ['^group(/.*)?'],
    ignorePropertyWarningRegex: ['^--tw-'],
  });
});
