const { execFile } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { promisify } = require('node:util');

const { SERVER_DIRECTORY, getServerExecutable } = require('./paths');

const DEFAULT_DATABASE_URL = 'postgres://localhost/lotbook_dev';

/** The address of a database with a new name, on the PostgreSQL server of DATABASE_URL. */
function createTemporaryDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/lotbook_test_${randomBytes(6).toString('hex')}`;
  return url.href;
}

/** Options for a child process that runs in server/, on the development settings by default. */
function getServerProcessOptions(environment = {}) {
  return {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DJANGO_SETTINGS_MODULE: 'dev.settings', ...environment },
  };
}

/** Runs manage.py with `commandArguments` and resolves to its standard output. */
async function runManagementCommand(commandArguments, environment) {
  const { stdout } = await promisify(execFile)(
    getServerExecutable('python'),
    ['manage.py', ...commandArguments],
    getServerProcessOptions(environment),
  );
  return stdout;
}

module.exports = { createTemporaryDatabaseUrl, getServerProcessOptions, runManagementCommand };
