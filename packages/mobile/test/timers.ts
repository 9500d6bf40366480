import { act } from '@testing-library/react-native';

const STEP_MS = 100;

/** Advances the fake clock, running timers, animation frames and the renders that they cause. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(STEP_MS, durationMs - elapsedMs)));
  }
}

/** Advances the fake clock far enough for a transition, such as a sheet opening, to finish. */
export function finishAnimations(): Promise<void> {
  return advanceTime(1_000);
}
