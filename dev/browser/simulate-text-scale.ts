import { Dimensions } from 'react-native';

interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

const SCALED_ATTRIBUTE = 'data-text-scaled';
// react-native-web gives `dir` to every outermost Text and to every TextInput.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

/** react-native-web drops the scaling props, so they are read from the React tree. */
function getMaxScale(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber = entry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleText(textScale: number) {
  const elements = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR));
  for (const element of elements) element.removeAttribute(SCALED_ATTRIBUTE);

  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(textScale, getMaxScale(element));
    const scaleLength = (length: string) =>
      length === 'normal' ? length : `${parseFloat(length) * scale}px`;
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

/** Approximates the system's text size setting, which a browser does not apply to pixel sizes. */
export function simulateTextScale(textScale: number): void {
  Dimensions.get('window').fontScale = textScale;
  new MutationObserver(() => scaleText(textScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
