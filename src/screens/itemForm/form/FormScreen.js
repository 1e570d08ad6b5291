import { createContext, useContext, useEffect, useRef } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import { Screen } from '../../../components/Screen';
import { spacing } from '../../../constants/theme';

const LABEL_CLEARANCE = 44;

const ScrollViewRefContext = createContext(null);

function scrollToView(scrollView, view, topMargin) {
  view.measureLayout(scrollView.getInnerViewRef(), (left, top) =>
    scrollView.scrollTo({ y: Math.max(top - topMargin, 0) }),
  );
}

/** A Screen that scrolls to the focused input, and to the first invalid `FieldAnchor`. */
export function FormScreen(screenProps) {
  const scrollViewRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) scrollToView(scrollViewRef.current, input, LABEL_CLEARANCE);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollViewRefContext value={scrollViewRef}>
      <Screen ref={scrollViewRef} {...screenProps} />
    </ScrollViewRefContext>
  );
}

/** Marks the position of the field `name` in a FormScreen. */
export function FieldAnchor({ form, name, style, children }) {
  const scrollViewRef = useContext(ScrollViewRefContext);
  const viewRef = useRef(null);
  const { firstInvalidField } = form;

  useEffect(() => {
    if (firstInvalidField?.name === name) {
      scrollToView(scrollViewRef.current, viewRef.current, spacing.lg);
    }
  }, [firstInvalidField, name, scrollViewRef]);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {children}
    </View>
  );
}
