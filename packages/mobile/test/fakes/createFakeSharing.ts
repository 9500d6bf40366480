import type { ShareOptions, Sharing } from '@/services/Sharing';

export interface FakeSharing extends Sharing {
  shares: ShareOptions[];
  /** While true, `shareView` rejects. */
  isFailing: boolean;
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    shares: [],
    isFailing: false,
    shareView(viewRef, options) {
      if (sharing.isFailing || viewRef.current === null) {
        return Promise.reject(new Error(`Could not capture fileName=${options.fileName}`));
      }
      sharing.shares.push(options);
      return Promise.resolve();
    },
  };
  return sharing;
}
