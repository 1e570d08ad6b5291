// On a phone, a TextInput's change event carries the selection. react-native-web leaves it out.
document.addEventListener(
  'input',
  (event) => {
    event.selection = { start: event.target.selectionStart, end: event.target.selectionEnd };
  },
  { capture: true },
);
