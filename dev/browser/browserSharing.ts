import html2canvas from 'html2canvas-pro';

import type { Sharing } from '@/services/Sharing';

const PIXEL_RATIO = 2;

/** Makes html2canvas capture what a phone does: the view at its own size, with sharp images. */
function prepareClone(element: HTMLElement): void {
  element.parentElement?.style.removeProperty('transform');
  // react-native-web draws an Image as a CSS background, which html2canvas renders at 1×.
  for (const image of element.querySelectorAll('img')) {
    image.previousElementSibling?.remove();
    image.style.opacity = '1';
  }
}

/** Downloads the image, since the browser has no share sheet. */
export const browserSharing: Sharing = {
  async shareView(viewRef, { fileName }) {
    const canvas = await html2canvas(viewRef.current as unknown as HTMLElement, {
      scale: PIXEL_RATIO,
      logging: false,
      onclone: (_document, element) => prepareClone(element),
    });
    const link = document.createElement('a');
    link.href = canvas.toDataURL('image/png');
    link.download = `${fileName}.png`;
    link.click();
  },
};
