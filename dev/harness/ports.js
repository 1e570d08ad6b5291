const { once } = require('node:events');
const net = require('node:net');

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Binds and releases `port` on loopback. Resolves to the port; rejects if it is in use. */
async function probePort(port) {
  const server = net.createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

function findFreePort() {
  return probePort(0);
}

module.exports = { LOOPBACK_ADDRESS, findFreePort, probePort };
