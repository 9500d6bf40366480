import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import * as moversHook from '@/components/features/movers/useMovers';
import { flushStores } from '@/store/persistedStores';
import { updateSettings } from '@/store/settings';
import { pressByRole } from '@/test/pressByRole';
import { renderApp } from '@/test/renderApp';
import { finishAnimations } from '@/test/timers';

it.each([
  ['Watchlists', '/watchlists'],
  ['Movers', '/movers'],
  ['History', '/history'],
  ['Settings', '/settings'],
])('opens the tab %s', async (name, expectedPathname) => {
  const app = await renderApp();
  await fireEvent.press(screen.getByRole('tab', { name }));
  await finishAnimations();
  expect(app.getPathname()).toBe(expectedPathname);
});

it('leads from a bad deep link back to the map', async () => {
  const app = await renderApp({ route: '/no/such/page' });
  await fireEvent.press(screen.getByRole('button', { name: 'Back to the map' }));
  await finishAnimations();
  expect(app.getPathname()).toBe('/');
});

it('recovers a screen that threw on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const useMovers = jest.spyOn(moversHook, 'useMovers').mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderApp({ route: '/movers' });
  useMovers.mockRestore();
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Nvidia')).toBeOnTheScreen();
});

it('switches the language without a restart', async () => {
  await renderApp({ route: '/movers' });
  await act(() => updateSettings({ language: 'de' }));
  expect(await screen.findByText('Gewinner')).toBeOnTheScreen();
  expect(screen.getByText('+2,84 %')).toBeOnTheScreen();
});

it('opens when the stored settings are corrupt', async () => {
  const app = await renderApp();
  await flushStores();
  await AsyncStorage.setItem('record/settings', '{"vers');
  await app.relaunch('/movers');
  expect(await screen.findByText('Nvidia')).toBeOnTheScreen();
});

it('tells the user when a change cannot be saved', async () => {
  await renderApp({ route: '/movers' });
  const error = new Error('Disk is full');
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  await act(() => updateSettings({ timeFrame: '1W' }));
  expect(await screen.findByText(/^Your change could not be saved/)).toBeOnTheScreen();
});

it('hides the screen from screen readers while a sheet is open', async () => {
  await renderApp({ route: '/movers' });
  await fireEvent.press(screen.getByRole('button', { name: /^Time frame/ }));
  await finishAnimations();
  expect(screen.queryByRole('radio', { name: 'Gainers' })).toBeNull();
});

it('closes an open sheet when a link arrives', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener');
  await renderApp({ route: '/movers' });
  await pressByRole('button', /^Time frame/);
  await act(() => {
    for (const [, listener] of addListener.mock.calls) listener({ url: 'tickertile://movers' });
  });
  await finishAnimations();
  expect(screen.getByRole('radio', { name: 'Gainers' })).toBeOnTheScreen();
});
