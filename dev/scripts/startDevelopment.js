// `npm run dev`: prepares the database, then runs the API, Expo's phone server and the preview.
const os = require('node:os');
const { parseArgs } = require('node:util');

const { concurrently } = require('concurrently');
const qrCode = require('qrcode-terminal');

const {
  exitWithMessage,
  requireServerPackages,
  runManagementCommandOrExit,
} = require('./prerequisites');
const { getServerProcessOptions } = require('../harness/django');
const { EXPO_ENVIRONMENT } = require('../harness/expo');
const { LOOPBACK_ADDRESS, probePort } = require('../harness/ports');

function requirePort(variableName, defaultPort) {
  const port = process.env[variableName] ?? defaultPort;
  return probePort(Number(port)).catch(() =>
    exitWithMessage(`Port ${port} is not available. Stop what uses it, or set ${variableName}.`),
  );
}

function findLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  return (
    process.env.LAN_ADDRESS ??
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ??
    exitWithMessage('This computer has no LAN address. Join the Wi-Fi, or set LAN_ADDRESS.')
  );
}

function printAddresses({ apiUrl, phoneUrl, previewUrl, isLan }) {
  console.log(`
Browser preview  ${previewUrl}
Phone (Expo Go)  ${phoneUrl}
API              ${apiUrl}
Back office      ${apiUrl}/admin/

Sign-in codes appear below. Ctrl-C stops everything.
`);
  if (isLan) qrCode.generate(phoneUrl, { small: true });
}

async function startDevelopment({ lan: isLan }) {
  requireServerPackages();
  const apiPort = await requirePort('API_PORT', 8000);
  const phonePort = await requirePort('PHONE_PORT', 8081);
  const previewPort = await requirePort('PREVIEW_PORT', 8082);
  const host = isLan ? findLanAddress() : LOOPBACK_ADDRESS;
  const apiUrl = `http://${host}:${apiPort}`;

  runManagementCommandOrExit(['create_database']);
  runManagementCommandOrExit(['migrate', '--verbosity', '0']);
  runManagementCommandOrExit(['seed_demo']);

  printAddresses({
    apiUrl,
    phoneUrl: `exp://${host}:${phonePort}`,
    previewUrl: `http://localhost:${previewPort}`,
    isLan,
  });

  const expoEnvironment = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl };
  const commands = [
    {
      name: 'api',
      command: `.venv/bin/python manage.py runserver ${isLan ? '0.0.0.0' : host}:${apiPort}`,
      ...getServerProcessOptions({ PYTHONUNBUFFERED: '1' }),
    },
    {
      name: 'phone',
      command: `expo start --port ${phonePort} ${isLan ? '--lan' : '--localhost'}`,
      env: { ...expoEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
    {
      name: 'preview',
      command: `expo start dev/preview --web --port ${previewPort} --localhost`,
      env: expoEnvironment,
    },
  ];
  const { result } = concurrently(commands, { killOthersOn: ['failure', 'success'] });
  await result.catch(() => process.exit(1));
}

startDevelopment(parseArgs({ options: { lan: { type: 'boolean' } } }).values);
