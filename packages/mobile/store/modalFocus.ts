import type { HostInstance } from 'react-native';
import { create } from 'zustand';

interface ModalFocusState {
  /** While a sheet is open, the screens under it are hidden from screen readers. */
  openModalCount: number;
  /** The control that was pressed last. A sheet returns the screen reader's focus to it. */
  lastPressedElement: HostInstance | null;
}

export const useModalFocusStore = create<ModalFocusState>(() => ({
  openModalCount: 0,
  lastPressedElement: null,
}));

export function changeOpenModalCount(difference: 1 | -1): void {
  useModalFocusStore.setState(({ openModalCount }) => ({
    openModalCount: openModalCount + difference,
  }));
}
