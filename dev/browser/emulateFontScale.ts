import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
const SCALED_PROPERTIES = ['font-size', 'line-height'];

/** Reads the scaling props from React's tree, because react-native-web drops them. */
function getMaxScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
  // The search ends at the parent element, whose type is a tag name.
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Scales text as a phone's text size setting does, which react-native-web does not support. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    const elements = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR));
    // Children come first, so that one that inherits its size reads it before it is scaled.
    for (const element of elements.reverse()) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, getMaxScale(element));
      const style = getComputedStyle(element);
      for (const property of SCALED_PROPERTIES) {
        const size = parseFloat(style.getPropertyValue(property));
        if (size > 0) element.style.setProperty(property, `${size * scale}px`);
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
