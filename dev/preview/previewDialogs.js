function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Shows a modal <dialog>. Resolves to the pressed label, or to '' if it is dismissed. */
function showDialog({ title, message, buttonLabels }) {
  const buttons = buttonLabels.map((label) => createElement('button', { value: label }, [label]));
  const dialog = createElement(
    'dialog',
    { className: 'system-dialog', role: 'alertdialog', ariaLabel: title },
    [
      createElement('h2', { textContent: title }),
      createElement('p', { textContent: message }),
      createElement('form', { method: 'dialog' }, buttons),
    ],
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export async function confirm({ title, message, confirmLabel, cancelLabel }) {
  const buttonLabels = [cancelLabel, confirmLabel];
  return (await showDialog({ title, message, buttonLabels })) === confirmLabel;
}

export function openSystemSettings() {
  return showDialog({
    title: 'System settings',
    message: 'A phone opens its settings here. In a browser, allow the camera in the address bar.',
    buttonLabels: ['OK'],
  });
}
