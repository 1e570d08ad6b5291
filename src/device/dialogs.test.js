import { Alert } from 'react-native';

import { confirm } from './dialogs';

function openDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = confirm({ title: 'Delete?', confirmLabel: 'Delete', cancelLabel: 'Cancel' });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { answer, buttons, options };
}

describe('confirm', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press of %s to %s', async (label, expected) => {
    const { answer, buttons } = openDialog();

    buttons.find((button) => button.text === label).onPress();

    expect(await answer).toBe(expected);
  });

  it('resolves to false when the dialog is dismissed', async () => {
    const { answer, options } = openDialog();

    options.onDismiss();

    expect(await answer).toBe(false);
  });
});
