import { screen } from '@testing-library/react-native';

import { updateSettings, useSettings } from '@/store/settings';

import { pressByRole } from './pressByRole';
import { renderApp } from './renderApp';

describe('renderApp', () => {
  it('opens the route that it is given', async () => {
    const app = await renderApp({ route: '/company/AAPL' });

    expect(app.getPathname()).toBe('/company/AAPL');
  });

  it('keeps stored records over a relaunch', async () => {
    updateSettings({ colorScheme: 'redUp' });
    const app = await renderApp();

    await app.relaunch();

    expect(useSettings.getState().colorScheme).toBe('redUp');
  });

  it('starts each test with the default settings', async () => {
    await renderApp();

    expect(useSettings.getState().colorScheme).toBe('greenUp');
  });

  it('lets a sheet open and close', async () => {
    await renderApp();
    await pressByRole('button', /S&P 500/);

    await pressByRole('button', 'Close');

    expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
  });
});
