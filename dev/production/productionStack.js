const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { getServiceCommand, prepareNginx } = require('./deployFiles');
const { createManagedProcess } = require('./managedProcess');
const {
  createTemporaryDatabaseUrl,
  getServerProcessOptions,
  runManagementCommand,
} = require('../harness/django');
const { createMailbox } = require('../harness/mailbox');
const { createMarketplaceClient } = require('../harness/marketplaceClient');
const { BUILD_DIRECTORY, getServerExecutable } = require('../harness/paths');
const { LOOPBACK_ADDRESS, findFreePort } = require('../harness/ports');

/** The processes that deploy/systemd/ defines. */
const SERVICE_NAMES = ['api', 'live', 'worker', 'beat'];
const PORT_NAMES = ['api', 'live', 'nginx', 'redirect', 'redis', 'smtp'];

async function allocateLocations() {
  const freePorts = await Promise.all(PORT_NAMES.map(() => findFreePort()));
  const ports = Object.fromEntries(PORT_NAMES.map((name, index) => [name, freePorts[index]]));
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lotbook-production-'));
  // When root starts nginx, its workers run as `nobody` and buffer request bodies in here.
  fs.chmodSync(dataDirectory, 0o755);
  const mailDirectory = path.join(dataDirectory, 'mail');
  fs.mkdirSync(mailDirectory);
  return { ports, dataDirectory, mailDirectory };
}

function buildEnvironment({ ports, dataDirectory }, workerCount) {
  return {
    DJANGO_SETTINGS_MODULE: 'config.settings',
    DATABASE_URL: createTemporaryDatabaseUrl(),
    REDIS_URL: `redis://${LOOPBACK_ADDRESS}:${ports.redis}/0`,
    EMAIL_URL: `smtp://${LOOPBACK_ADDRESS}:${ports.smtp}`,
    SECRET_KEY: randomBytes(32).toString('hex'),
    ALLOWED_HOSTS: LOOPBACK_ADDRESS,
    MEDIA_ROOT: path.join(dataDirectory, 'media'),
    MARKETPLACE_API_KEY: randomBytes(32).toString('hex'),
    DEFAULT_FROM_EMAIL: 'Lotbook <no-reply@lotbook.example>',
    SUPPORT_EMAIL: 'support@lotbook.example',
    TRUSTED_PROXY_COUNT: '1',
    WEB_CONCURRENCY: String(workerCount),
    // Debian installs nginx outside the PATH of users other than root.
    PATH: `${process.env.PATH}:/usr/sbin`,
  };
}

function buildCommands(locations) {
  const { ports, dataDirectory, mailDirectory } = locations;
  const redisOptions = ['--bind', LOOPBACK_ADDRESS, '--port', ports.redis, '--dir', dataDirectory];
  return {
    redis: ['redis-server', ...redisOptions, '--save', ''],
    smtp: [
      getServerExecutable('python'),
      ...['-m', 'aiosmtpd', '--nosetuid', '--listen', `${LOOPBACK_ADDRESS}:${ports.smtp}`],
      ...['--class', 'dev.smtp_handler.FileHandler', path.join(mailDirectory, 'messages.log')],
    ],
    nginx: prepareNginx(locations),
    ...Object.fromEntries(SERVICE_NAMES.map((name) => [name, getServiceCommand(name, locations)])),
  };
}

function createProcesses(locations, environment) {
  const logDirectory = path.join(BUILD_DIRECTORY, 'logs', path.basename(locations.dataDirectory));
  const entries = Object.entries(buildCommands(locations)).map(([name, command]) => [
    name,
    createManagedProcess({
      command,
      port: locations.ports[name],
      spawnOptions: getServerProcessOptions(environment),
      logPath: path.join(logDirectory, `${name}.log`),
    }),
  ]);
  return Object.fromEntries(entries);
}

/**
 * Runs the files in deploy/ on free loopback ports, with a database, Redis and an SMTP server of
 * their own. The result extends that of `startTestServer`. `apiUrl` is nginx, which requires
 * NODE_EXTRA_CA_CERTS to name the output of certificate.js. Logs go to build/logs/.
 */
async function startProductionStack({ workerCount = 2 } = {}) {
  const locations = await allocateLocations();
  const environment = buildEnvironment(locations, workerCount);
  const databaseEnvironment = { DATABASE_URL: environment.DATABASE_URL };
  const processes = createProcesses(locations, environment);
  const services = SERVICE_NAMES.map((name) => processes[name]);
  const dependencies = [processes.redis, processes.smtp, processes.nginx];

  const startServices = () => Promise.all(services.map((service) => service.start()));
  const stopServices = () => Promise.all(services.map((service) => service.stop()));

  async function stop() {
    await stopServices();
    await Promise.all(dependencies.map((dependency) => dependency.stop()));
    await runManagementCommand(['drop_database'], databaseEnvironment);
    fs.rmSync(locations.dataDirectory, { recursive: true });
  }

  try {
    await runManagementCommand(['create_database'], databaseEnvironment);
    await runManagementCommand(['migrate'], environment);
    await Promise.all(dependencies.map((dependency) => dependency.start()));
    await startServices();
  } catch (error) {
    await stop();
    throw error;
  }

  const apiUrl = `https://${LOOPBACK_ADDRESS}:${locations.ports.nginx}`;
  return {
    apiUrl,
    environment,
    mailbox: createMailbox(locations.mailDirectory),
    marketplace: createMarketplaceClient(apiUrl, environment.MARKETPLACE_API_KEY),
    ports: locations.ports,
    processes,
    startServices,
    stopServices,
    stop,
  };
}

module.exports = { startProductionStack };
