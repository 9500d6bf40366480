import { fireEvent, screen } from '@testing-library/react-native';

import { finishAnimations } from './timers';

/** Waits for a button, presses it and lets a sheet or a screen finish its transition. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
  await finishAnimations();
}
