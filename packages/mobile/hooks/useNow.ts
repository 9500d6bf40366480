import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;
const TICK_INTERVAL_MS = 15_000;

/** Calls `listener` periodically and on each change of app state. Returns its clean-up function. */
export function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the start of the current minute, in milliseconds since the epoch. */
export function useNow(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  );
}
