import { Alert } from 'react-native';

/** Shows the system's confirmation dialog. Resolves to true only if the user confirms. */
export function confirm({ title, message, confirmLabel, cancelLabel, isDestructive }) {
  return new Promise((resolve) => {
    const buttons = [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(true),
      },
    ];
    // On Android the back button and a tap outside dismiss the dialog without pressing a button.
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
}
