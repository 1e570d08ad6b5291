import { TextField } from './TextField';

export function EmailField(textFieldProps) {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...textFieldProps}
    />
  );
}
