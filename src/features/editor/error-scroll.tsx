/** Scrolls the error that refused a Save into view, however long the text above it is. */
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { FormScrollView } from '@/components/ui/form-scroll-view';

import { type FieldKey, useEditorState } from './editor-store';

/** This much of a field shows above its error, which stays above the keyboard of a small phone. */
const VISIBLE_FIELD_HEIGHT = 120;

const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

export function EditorScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({
        y: Math.max(top - VISIBLE_FIELD_HEIGHT, 0),
        animated: !isMotionReduced,
      }),
    );
  }

  return (
    <FormScrollView ref={scrollViewRef}>
      <View ref={contentRef} collapsable={false}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </FormScrollView>
  );
}

/** Wraps the message of the field with `fieldKey`. */
export function ErrorAnchor({
  fieldKey,
  children,
}: PropsWithChildren<{ fieldKey: FieldKey }>): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  const refusedSave = useEditorState((state) =>
    state.refusedSave?.fieldKey === fieldKey ? state.refusedSave : null,
  );

  const scrollToAnchor = useEffectEvent(() => {
    if (viewRef.current) scrollToView?.(viewRef.current);
  });
  useEffect(() => {
    if (refusedSave) scrollToAnchor();
  }, [refusedSave]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
