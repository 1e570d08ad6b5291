import { useEffect, useState } from 'react';

import { TextField } from '../../../components/TextField';
import { mapCaretIndex, regroupNumberInput } from '../../../domain/digitGrouping';
import { useInputFormat } from '../../../hooks/useInputFormat';

/** A TextField that groups thousands as the user types, and keeps the caret beside its digit. */
export function NumberField({ value, onChangeText, ...textFieldProps }) {
  const inputFormat = useInputFormat();
  const [selection, setSelection] = useState();

  // While `selection` is set, the user cannot move the caret.
  useEffect(() => {
    if (!selection) return undefined;
    const timeoutId = setTimeout(() => setSelection(undefined));
    return () => clearTimeout(timeoutId);
  }, [selection]);

  function restoreCaret({ nativeEvent }) {
    const regroupedText = regroupNumberInput(value, nativeEvent.text, inputFormat);
    const textBeforeCaret = nativeEvent.text.slice(0, nativeEvent.selection.end);
    const index = mapCaretIndex(textBeforeCaret, regroupedText, inputFormat);
    setSelection(regroupedText === nativeEvent.text ? undefined : { start: index, end: index });
  }

  return (
    <TextField
      value={value}
      selection={selection}
      onChange={restoreCaret}
      onChangeText={(text) => onChangeText(regroupNumberInput(value, text, inputFormat))}
      autoComplete="off"
      {...textFieldProps}
    />
  );
}
