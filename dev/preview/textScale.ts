// Emulates the system text size, which react-native-web fixes at 1. It checks layout, not native text measurement.
import {Dimensions, StyleSheet, Text, TextInput, type TextProps} from 'react-native';

type Metrics = ReturnType<typeof Dimensions.get>;

interface Fiber {
  type: unknown;
  return: Fiber | null;
  alternate: Fiber | null;
  memoizedProps: TextProps;
}

const getUnscaledMetrics = Dimensions.get;
const addResizeListener = Dimensions.addEventListener;
const scaleListeners = new Set<Function>();
const observer = new MutationObserver(scaleAllText);
// useWindowDimensions needs the same object for as long as nothing changes.
let scaledMetrics = new WeakMap<Metrics, Metrics>();
let textScale = 1;

Dimensions.get = dimension => {
  const metrics = getUnscaledMetrics(dimension);
  const result = scaledMetrics.get(metrics) ?? {...metrics, fontScale: textScale};
  scaledMetrics.set(metrics, result);
  return result;
};

Dimensions.addEventListener = (type, listener) => {
  const subscription = addResizeListener(type, listener);
  scaleListeners.add(listener);
  return {
    remove() {
      subscription.remove();
      scaleListeners.delete(listener);
    },
  };
};

/** React keeps two fibers for an element, and the element may point to the one from the previous render. */
function getCurrentFiber(element: HTMLElement): Fiber | null {
  const properties = Object.entries(element);
  const fiber: Fiber | null = properties.find(([key]) => key.startsWith('__reactFiber'))?.[1] ?? null;
  const currentProps = properties.find(([key]) => key.startsWith('__reactProps'))?.[1];
  return fiber?.alternate && fiber.memoizedProps !== currentProps ? fiber.alternate : fiber;
}

/** Returns the props of the Text or TextInput that drew `element`. The DOM does not carry the scaling props. */
function getTextProps(element: HTMLElement): TextProps {
  let fiber = getCurrentFiber(element);
  while (fiber && fiber.type !== Text && fiber.type !== TextInput) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps ?? {};
}

function scaleAllText(): void {
  for (const element of document.querySelectorAll<HTMLElement>('div[dir="auto"], h1, h2, input, textarea')) {
    const {style, allowFontScaling = true, maxFontSizeMultiplier} = getTextProps(element);
    const {fontSize = 14, lineHeight} = StyleSheet.flatten(style) ?? {};
    const multiplier = allowFontScaling ? Math.min(textScale, maxFontSizeMultiplier || Infinity) : 1;
    element.style.fontSize = `${fontSize * multiplier}px`;
    element.style.lineHeight = lineHeight ? `${lineHeight * multiplier}px` : '';
  }
}

export function setTextScale(scale: number): void {
  textScale = scale;
  scaledMetrics = new WeakMap();
  scaleListeners.forEach(listener => listener({window: Dimensions.get('window'), screen: Dimensions.get('screen')}));
  observer.observe(document.body, {subtree: true, childList: true, attributeFilter: ['class']});
  // Typing can change the maxFontSizeMultiplier of a field.
  document.addEventListener('input', scaleAllText);
  scaleAllText();
  // The render that follows can change maxFontSizeMultiplier without changing the DOM.
  requestIdleCallback(scaleAllText, {timeout: 100});
}
