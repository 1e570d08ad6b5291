const which = require('which');

/** The path of Chromium: CHROMIUM_PATH, or `chromium` on the PATH. */
function findChromium() {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (!executablePath) {
    throw new Error(`"${command}" was not found. Install Chromium, or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

module.exports = { findChromium };
