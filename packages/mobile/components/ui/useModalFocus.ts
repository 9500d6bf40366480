import { type RefObject, useEffect } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';

import { changeOpenModalCount, useModalFocusStore } from '@/store/modalFocus';

async function moveScreenReaderFocus(element: HostInstance | null): Promise<void> {
  if (element && (await AccessibilityInfo.isScreenReaderEnabled())) {
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
  }
}

/**
 * Hides the screen from screen readers while the calling modal is mounted, then returns their
 * focus to the control that opened it. Returns a function that moves the focus to `targetRef`.
 */
export function useModalFocus(targetRef: RefObject<HostInstance | null>): () => void {
  useEffect(() => {
    const { lastPressedElement: openingElement } = useModalFocusStore.getState();
    changeOpenModalCount(1);
    return () => {
      changeOpenModalCount(-1);
      void moveScreenReaderFocus(openingElement);
    };
  }, []);
  return () => void moveScreenReaderFocus(targetRef.current);
}
