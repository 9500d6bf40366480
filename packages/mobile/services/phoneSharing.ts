import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from './Sharing';

export const phoneSharing: Sharing = {
  async shareView(viewRef, { fileName, dialogTitle }) {
    const uri = await captureRef(viewRef, { format: 'png', fileName });
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle });
  },
};
