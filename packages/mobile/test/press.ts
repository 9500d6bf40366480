import { fireEvent, screen } from '@testing-library/react-native';

import { finishAnimations } from './timers';

/** Presses the button once it is on screen, and waits for the sheet or screen that it opens. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
  await finishAnimations();
}
