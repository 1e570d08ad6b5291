const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

/** The path of an executable in the server's virtual environment. */
function getServerExecutable(name) {
  return path.join(SERVER_DIRECTORY, '.venv', 'bin', name);
}

module.exports = { BUILD_DIRECTORY, PROJECT_DIRECTORY, SERVER_DIRECTORY, getServerExecutable };
