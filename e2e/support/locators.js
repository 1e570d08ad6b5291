export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Matches `text` on the screen in front only: covered screens stay in the document. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Opens Item Detail from the Stock tab. */
export async function openItem(page, itemName) {
  await openTab(page, 'Stock');
  await getText(page.getByTestId('stock-list'), itemName).first().click();
}

/** Presses a button of the system's confirmation dialog. */
export function answerDialog(page, buttonName) {
  return getButton(page.getByRole('alertdialog'), buttonName).click();
}
