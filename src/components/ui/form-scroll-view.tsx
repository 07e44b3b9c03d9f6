import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { Platform } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/use-screen-metrics';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { useToastClearance } from '../overlay/toast-layout';

interface FormScrollViewProps extends PropsWithChildren {
  readonly ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps the focused field, and the message under it, above the keyboard. */
export function FormScrollView({ ref, children }: FormScrollViewProps): ReactElement {
  const bottomInset = useBottomInset();
  const toastClearance = useToastClearance();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={SPACING.huge}
      // By default the form returns to its offset at focus, wherever it has been scrolled since.
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'on-drag'}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_GUTTER,
        paddingBottom: bottomInset + toastClearance + SPACING.md,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
