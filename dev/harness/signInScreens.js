/** Signs in on the Playwright `page`, with the code that `server` mails to `email`. */
async function signInThroughScreens(page, server, email) {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Send Code' }).click();
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await server.mailbox.getSignInCode(email));
  await codeField.waitFor({ state: 'hidden' });
}

module.exports = { signInThroughScreens };
