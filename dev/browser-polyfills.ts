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

/** react-native-web ignores `submitBehavior`, so Enter would add a line to the title. */
function blurOnEnter(): void {
  document.addEventListener(
    'keydown',
    (event) => {
      if (
        event.key !== 'Enter' ||
        event.isComposing ||
        !(event.target instanceof HTMLTextAreaElement)
      )
        return;
      if (event.target.enterKeyHint === '') return;
      event.preventDefault();
      event.target.blur();
    },
    { capture: true },
  );
}

export function installBrowserPolyfills(fontScale = 1): void {
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  suppressClickAfterLongPress();
  blurOnEnter();

  if (fontScale !== 1) {
    const getDimensions = Dimensions.get;
    Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  }
}
