import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { Screen } from '../../../components/Screen';
import { spacing } from '../../../constants/theme';

const FormScrollContext = createContext(null);

/** A Screen that keeps its focused `FieldAnchor` in view, and scrolls to the first invalid one. */
export function FormScreen(screenProps) {
  const scrollViewRef = useRef(null);
  const focusedViewRef = useRef(null);

  const formScroll = useMemo(
    () => ({
      scrollToView(view) {
        const scrollView = scrollViewRef.current;
        view.measureLayout(scrollView.getInnerViewRef(), (left, top) =>
          scrollView.scrollTo({ y: Math.max(top - spacing.lg, 0) }),
        );
      },
      setFocusedView(view) {
        focusedViewRef.current = view;
      },
    }),
    [],
  );

  // The keyboard shrinks the ScrollView. On Android that happens only after keyboardDidShow.
  function handleLayout() {
    if (focusedViewRef.current) formScroll.scrollToView(focusedViewRef.current);
  }

  return (
    <FormScrollContext value={formScroll}>
      <Screen ref={scrollViewRef} onLayout={handleLayout} {...screenProps} />
    </FormScrollContext>
  );
}

export function useFormScroll() {
  return useContext(FormScrollContext);
}

/** Marks the position of the field `name` in a FormScreen. */
export function FieldAnchor({ form, name, style, children }) {
  const { scrollToView, setFocusedView } = useFormScroll();
  const viewRef = useRef(null);
  const { firstInvalidField } = form;

  useEffect(() => {
    if (firstInvalidField?.name === name) scrollToView(viewRef.current);
  }, [firstInvalidField, name, scrollToView]);

  // An input that unmounts while focused sends no blur event.
  useEffect(() => () => setFocusedView(null), [setFocusedView]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      onFocus={() => setFocusedView(viewRef.current)}
      onBlur={() => setFocusedView(null)}
      style={style}
    >
      {children}
    </View>
  );
}
