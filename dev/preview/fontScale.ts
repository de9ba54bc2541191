import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps;
}

/** react-native-web drops the font scaling props before the DOM, so they are read from React's tree. */
function findTextProps(element: HTMLElement): TextProps | undefined {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  let fiber: Fiber | null = hostFiber?.return;
  for (; fiber && !fiber.stateNode; fiber = fiber.return) {
    if (fiber.type === Text || fiber.type === TextInput) return fiber.memoizedProps;
  }
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const props = findTextProps(element);
  if (!props || props.allowFontScaling === false) return;
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  if (!fontSize) return;

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  element.dataset.scaledText = '';
  element.style.setProperty('--font-size', `${fontSize * scale}px`);
  element.style.setProperty('--line-height', lineHeight ? `${lineHeight * scale}px` : 'normal');
}

/** Enlarges all text as a phone's text size setting does. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>('[dir], span')
      .forEach((element) => scaleText(element, fontScale));
  }).observe(document.body, { childList: true, subtree: true, attributeFilter: ['class'] });
}
