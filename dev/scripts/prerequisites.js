const { spawnSync } = require('node:child_process');
const fs = require('node:fs');

const { getServerProcessOptions } = require('../harness/django');
const { getServerExecutable } = require('../harness/paths');

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function requireServerPackages() {
  if (!fs.existsSync(getServerExecutable('django-admin'))) {
    exitWithMessage("The server's packages are missing. Run: poetry -C server install");
  }
}

/** Runs manage.py with its output on the terminal. If it fails, exits with its status. */
function runManagementCommandOrExit(commandArguments, environment) {
  const { status } = spawnSync(getServerExecutable('python'), ['manage.py', ...commandArguments], {
    ...getServerProcessOptions(environment),
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

module.exports = { exitWithMessage, requireServerPackages, runManagementCommandOrExit };
