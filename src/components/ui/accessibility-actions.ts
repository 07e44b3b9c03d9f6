import type { AccessibilityProps } from 'react-native';

/** Returns the props that offer screen readers one action for each label in `handlersByLabel`. */
export function createAccessibilityActions(
  handlersByLabel: Readonly<Record<string, () => void>>,
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: Object.keys(handlersByLabel).map((label) => ({ name: label, label })),
    onAccessibilityAction: (event) => handlersByLabel[event.nativeEvent.actionName]?.(),
  };
}
