import { Skia } from '@shopify/react-native-skia';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';

test('a font that fails to load offers a retry that draws the map', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(Skia.Data, 'fromURI').mockRejectedValueOnce(new Error('Out of memory'));
  await renderApp();

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByTestId('heat-map')).toBeOnTheScreen();
});
