// Runs before `npm test`, so that a missing prerequisite is reported at once and in one line.
const {
  exitWithMessage,
  requireServerPackages,
  runManagementCommandOrExit,
} = require('./prerequisites');
const { findChromium } = require('../harness/chromium');
const { createTemporaryDatabaseUrl } = require('../harness/django');

requireServerPackages();

const environment = { DATABASE_URL: createTemporaryDatabaseUrl() };
runManagementCommandOrExit(['create_database'], environment);
runManagementCommandOrExit(['drop_database'], environment);

try {
  findChromium();
} catch (error) {
  exitWithMessage(error.message);
}
