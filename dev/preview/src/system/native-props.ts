import type { PressableProps, ScrollViewProps, TextProps } from 'react-native';

/** react-native-web renders each outermost `Text` and each `TextInput` with this attribute. */
export const TEXT_SELECTOR = '[dir="auto"]';

type NativeProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> &
  Pick<PressableProps, 'hitSlop'> &
  Pick<ScrollViewProps, 'scrollEnabled'>;

type Fiber = { type: unknown; memoizedProps: NativeProps | null; return: Fiber | null };

/**
 * Returns a prop that a phone's view receives and that react-native-web leaves out of the DOM. It is read from the
 * components between `element` and its parent element in React's fiber tree.
 */
export function getNativeProp<Name extends keyof NativeProps>(
  element: Element,
  name: Name,
): NativeProps[Name] {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber = fiberKey ? (Reflect.get(element, fiberKey) as Fiber).return : null;
  while (fiber && typeof fiber.type !== 'string') {
    const value = fiber.memoizedProps?.[name];
    if (value !== undefined) return value;
    fiber = fiber.return;
  }
  return undefined;
}
