import html2canvas from 'html2canvas-pro';

import type { Sharing } from '@/services/Sharing';

const PIXEL_RATIO = 2;

/** Downloads the image, since the browser has no share sheet. */
export const browserSharing: Sharing = {
  async shareView(viewRef, { fileName }) {
    const canvas = await html2canvas(viewRef.current as unknown as HTMLElement, {
      scale: PIXEL_RATIO,
      logging: false,
      // A phone captures the view at its own size, but html2canvas applies the preview's scale.
      onclone: (_document, element) => element.parentElement?.style.removeProperty('transform'),
    });
    const link = document.createElement('a');
    link.href = canvas.toDataURL('image/png');
    link.download = `${fileName}.png`;
    link.click();
  },
};
