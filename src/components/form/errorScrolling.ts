import { createContext, useContext, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** The views of the surrounding form's fields that show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** Returns the ref for a field's view, which the form scrolls to while `hasError` is true. */
export function useInvalidFieldRef(hasError: boolean): RefObject<View | null> {
  const invalidFields = useContext(InvalidFieldsContext);
  const fieldRef = useRef<View>(null);

  useEffect(() => {
    const field = fieldRef.current;
    if (!hasError || !field) return;
    invalidFields?.add(field);
    return () => void invalidFields?.delete(field);
  }, [hasError, invalidFields]);
  return fieldRef;
}

interface ErrorScrolling {
  invalidFields: Set<View>;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
}

function measureOffset(field: View, content: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(content, (_x, y) => resolve(y)));
}

/** Scrolls to the first field with an error after each submission, since it may be out of view. */
export function useErrorScrolling(submitCount: number, isSubmitting: boolean): ErrorScrolling {
  const [invalidFields] = useState(() => new Set<View>());
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const content = contentRef.current;
    if (isSubmitting || invalidFields.size === 0 || !content) return;

    void Promise.all([...invalidFields].map((field) => measureOffset(field, content))).then(
      (offsets) => scrollRef.current?.scrollTo({ y: Math.min(...offsets) }),
    );
  }, [submitCount, isSubmitting, invalidFields]);
  return { invalidFields, scrollRef, contentRef };
}
