/** What a phone provides and react-native-web does not. */
import { AccessibilityInfo, Dimensions } from 'react-native';

/** A browser ends a long press with a click on the sheet that it opened under the finger. */
function suppressClickAfterLongPress(): void {
  document.addEventListener('touchend', (event) => {
    const isTargetCovered =
      event.target instanceof Element &&
      event.target.closest('[aria-hidden="true"]:has(+ [role="dialog"])') !== null;
    if (isTargetCovered && event.cancelable) event.preventDefault();
  });
}

export function installBrowserPolyfills(fontScale = 1): void {
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  suppressClickAfterLongPress();

  if (fontScale !== 1) {
    const getDimensions = Dimensions.get;
    Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  }
}
