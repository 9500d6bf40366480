import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

type Listener = (status: AppStateStatus) => void;

const listeners = new Set<Listener>();

beforeEach(() => {
  listeners.clear();
  Object.assign(AppState, { currentState: 'active' });
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener as Listener);
    return { remove: () => listeners.delete(listener as Listener) };
  });
});

/** Moves the app to the foreground or the background. */
export async function setAppState(status: AppStateStatus): Promise<void> {
  Object.assign(AppState, { currentState: status });
  await act(() => [...listeners].forEach((listener) => listener(status)));
}
