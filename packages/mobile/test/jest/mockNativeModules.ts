import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { installSkiaApi } from '../skia/installSkiaApi';

jest.mock('@shopify/react-native-skia/src/sksg/Container', () =>
  jest.requireActual('../skia/containers'),
);

installSkiaApi();
