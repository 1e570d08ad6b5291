const { execFile } = require('node:child_process');
const { promisify } = require('node:util');

const { PROJECT_DIRECTORY } = require('./paths');

/** Keeps the Expo CLI from calling Expo's services and from opening windows. */
const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI with `commandArguments` and resolves to its standard output. */
async function runExpo(commandArguments, environment = {}) {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production', ...environment },
  });
  return stdout;
}

module.exports = { EXPO_ENVIRONMENT, runExpo };
