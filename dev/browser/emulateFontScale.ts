import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
const SCALED_PROPERTIES = ['font-size', 'line-height'];
/** react-native-web puts at most two context providers between `Text` and its element. */
const MAX_FIBER_DEPTH = 3;

/** Reads the scaling props from React's tree, because react-native-web drops them. */
function getMaxScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (fiberEntry?.[1] ?? null) as Fiber | null;
  for (let depth = 0; fiber && depth <= MAX_FIBER_DEPTH; depth += 1, fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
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
