import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';

export interface ShareOptions {
  /** Without an extension. */
  fileName: string;
  dialogTitle: string;
}

export interface Sharing {
  /** Captures the view as a PNG and opens the share sheet. Resolves when the sheet closes. */
  shareView: (viewRef: RefObject<HostInstance | null>, options: ShareOptions) => Promise<void>;
}
