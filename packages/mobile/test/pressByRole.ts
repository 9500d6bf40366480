import { screen, userEvent } from '@testing-library/react-native';

import { finishAnimations } from './timers';

/** Waits for the control, presses it, and lets the sheet or screen that follows settle. */
export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await finishAnimations();
}
