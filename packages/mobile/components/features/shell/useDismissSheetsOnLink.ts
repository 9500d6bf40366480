import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { Linking } from 'react-native';

/** Sheets are drawn above the navigator, so an open one would cover the screen that a link opens. */
export function useDismissSheetsOnLink(): void {
  const { dismissAll } = useBottomSheetModal();

  useEffect(() => {
    const subscription = Linking.addEventListener('url', () => dismissAll());
    return () => subscription.remove();
  }, [dismissAll]);
}
