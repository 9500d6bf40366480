import { create } from 'zustand';

/** The action that opened the Paywall. A purchase runs it; closing the Paywall drops it. */
const usePendingAction = create<{ action: (() => void) | null }>(() => ({ action: null }));

export function setPendingAction(action: (() => void) | null): void {
  usePendingAction.setState({ action });
}

export function takePendingAction(): (() => void) | null {
  const { action } = usePendingAction.getState();
  setPendingAction(null);
  return action;
}
