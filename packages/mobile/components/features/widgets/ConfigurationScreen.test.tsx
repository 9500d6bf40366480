import { act, render } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppProviders } from '@/components/layout/AppProviders';
import { ServicesProvider } from '@/services/ServicesProvider';
import { findAssignedPreset } from '@/store/widgets';
import { createWidgetInfo, readDrawnWidget } from '@/test/androidWidget';
import { setAppState } from '@/test/appState';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { pressByRole } from '@/test/pressByRole';

import { ConfigurationScreen } from './ConfigurationScreen';

async function selectTimeFrame(name: string) {
  const callbacks = { renderWidget: jest.fn(), setResult: jest.fn() };
  await render(
    <ServicesProvider services={createFakeServices()}>
      <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 0, left: 0 }}>
        <AppProviders>
          <ConfigurationScreen widgetInfo={createWidgetInfo({ widgetId: 7 })} {...callbacks} />
        </AppProviders>
      </SafeAreaInsetsContext>
    </ServicesProvider>,
  );
  await pressByRole('button', /Time frame/);
  await pressByRole('radio', name);
  return callbacks;
}

it('assigns the chosen options to the widget and draws it', async () => {
  const { renderWidget, setResult } = await selectTimeFrame('1 week');

  await pressByRole('button', 'Done');

  expect(findAssignedPreset('marketMap', 7).timeFrame).toBe('1W');
  expect(readDrawnWidget(renderWidget.mock.lastCall[0]).label).toContain('AAPL −1.84%');
  expect(setResult).toHaveBeenCalledWith('ok');
});

it('changes nothing when closed', async () => {
  const { setResult } = await selectTimeFrame('1 week');

  await pressByRole('button', 'Close');

  expect(findAssignedPreset('marketMap', 7).timeFrame).toBe('1D');
  expect(setResult).toHaveBeenCalledWith('cancel');
});

if (Platform.OS === 'android') {
  it('closes by the back button', async () => {
    const { setResult } = await selectTimeFrame('1 week');

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(setResult).toHaveBeenCalledWith('cancel');
  });

  it('leaves the back button to the app once another activity has been in front', async () => {
    const { setResult } = await selectTimeFrame('1 week');
    await setAppState('background');
    await setAppState('active');

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(setResult).not.toHaveBeenCalled();
  });
}

it("opens the app's Paywall for a locked option", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();

  await selectTimeFrame('1 month, needs Supporter');

  expect(openUrl).toHaveBeenCalledWith('tickertile://paywall?feature=widgets');
});
