import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import type { FieldKey } from './task-draft';

/** Records the position of a field, of the details section, or of a detail within its card. */
export type RecordLayout = (key: FieldKey | 'details', event: LayoutChangeEvent) => void;

interface FieldScroll {
  readonly scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  readonly recordLayout: RecordLayout;
  readonly scrollToField: (fieldKey: FieldKey) => void;
}

export function useFieldScroll(): FieldScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef(new Map<FieldKey | 'details', number>());
  const isMotionReduced = useReducedMotion();

  return {
    scrollViewRef,
    recordLayout(key, event) {
      offsetsRef.current.set(key, event.nativeEvent.layout.y);
    },
    scrollToField(fieldKey) {
      const offsets = offsetsRef.current;
      const sectionOffset = typeof fieldKey === 'number' ? (offsets.get('details') ?? 0) : 0;
      scrollViewRef.current?.scrollTo({
        y: sectionOffset + (offsets.get(fieldKey) ?? 0),
        animated: !isMotionReduced,
      });
    },
  };
}
