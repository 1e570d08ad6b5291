const { spawn } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {
  createTemporaryDatabaseUrl,
  getServerProcessOptions,
  runManagementCommand,
} = require('./django');
const { createMailbox } = require('./mailbox');
const { createMarketplaceClient } = require('./marketplaceClient');
const { BUILD_DIRECTORY, getServerExecutable } = require('./paths');
const { LOOPBACK_ADDRESS, findFreePort } = require('./ports');
const { waitUntil } = require('./waitUntil');

/** Starts runserver on `address`. Its output goes to build/logs/. */
function spawnServer(address, environment) {
  const logDirectory = path.join(BUILD_DIRECTORY, 'logs');
  fs.mkdirSync(logDirectory, { recursive: true });
  const logFile = fs.openSync(path.join(logDirectory, 'test-server.log'), 'a');
  return spawn(getServerExecutable('python'), ['manage.py', 'runserver', '--noreload', address], {
    ...getServerProcessOptions(environment),
    stdio: ['ignore', logFile, logFile],
  });
}

/**
 * Starts the real server on a free loopback port, with its own database, photos and mailbox.
 * `environment` is for `runManagementCommand`. `stop` removes everything again.
 */
async function startTestServer() {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lotbook-'));
  const mailDirectory = path.join(dataDirectory, 'mail');
  fs.mkdirSync(mailDirectory);
  const environment = {
    DATABASE_URL: createTemporaryDatabaseUrl(),
    EMAIL_URL: `filemail:///${mailDirectory}`,
    MEDIA_ROOT: path.join(dataDirectory, 'media'),
    MARKETPLACE_API_KEY: randomUUID(),
    // Every test signs in from the same IP address.
    SIGN_IN_REQUESTS_PER_MINUTE: '100000',
  };
  await runManagementCommand(['create_database'], environment);
  await runManagementCommand(['migrate'], environment);

  const address = `${LOOPBACK_ADDRESS}:${await findFreePort()}`;
  const apiUrl = `http://${address}`;
  const serverProcess = spawnServer(address, environment);
  const exited = once(serverProcess, 'exit');
  await waitUntil(`${apiUrl} is healthy`, async () => (await fetch(`${apiUrl}/health`)).ok);

  async function stop() {
    serverProcess.kill('SIGKILL');
    await exited;
    await runManagementCommand(['drop_database'], environment);
    fs.rmSync(dataDirectory, { recursive: true });
  }

  return {
    apiUrl,
    environment,
    mailbox: createMailbox(mailDirectory),
    marketplace: createMarketplaceClient(apiUrl, environment.MARKETPLACE_API_KEY),
    stop,
  };
}

module.exports = { startTestServer };
