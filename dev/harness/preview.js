const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');

const sirv = require('sirv');

const { runExpo } = require('./expo');
const { PROJECT_DIRECTORY } = require('./paths');
const { LOOPBACK_ADDRESS } = require('./ports');

const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', 'preview');

/** Makes a production build of the browser preview. */
async function buildPreview() {
  await runExpo(['export', PREVIEW_DIRECTORY, '--platform', 'web']);
}

/** Serves the output of `buildPreview` on a free loopback port. */
async function servePreview() {
  const server = http.createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist')));
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  return {
    url: `http://${LOOPBACK_ADDRESS}:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

module.exports = { buildPreview, servePreview };
