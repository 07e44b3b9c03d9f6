/** What a phone provides and react-native-web does not. */
import { AccessibilityInfo, Dimensions, TextInput, type TextInputProps } from 'react-native';

/** A browser ends a long press with a click on the sheet that it opened under the finger. */
function suppressClickAfterLongPress(): void {
  document.addEventListener('touchend', (event) => {
    const isTargetCovered =
      event.target instanceof Element &&
      event.target.closest('[aria-hidden="true"]:has(+ [role="dialog"])') !== null;
    if (isTargetCovered && event.cancelable) event.preventDefault();
  });
}

/** react-native-web ignores `submitBehavior`, and knows only `blurOnSubmit`, which it replaced. */
function supportSubmitBehavior(): void {
  const component = TextInput as unknown as {
    render: (props: TextInputProps, ref: unknown) => unknown;
  };
  const renderInput = component.render;
  component.render = (props, ref) => {
    const isSubmitting = props.multiline && (props.submitBehavior ?? 'newline') !== 'newline';
    return renderInput(isSubmitting ? { ...props, blurOnSubmit: true } : props, ref);
  };
}

/** A desktop browser has no share sheet, so a prompt shows the text that a phone would send. */
function installShareSheet(): void {
  navigator.share ??= async (data) => void prompt('Share', data?.text);
}

export function installBrowserPolyfills(fontScale = 1): void {
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  suppressClickAfterLongPress();
  installShareSheet();
  supportSubmitBehavior();

  if (fontScale !== 1) {
    const getDimensions = Dimensions.get;
    Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  }
}
