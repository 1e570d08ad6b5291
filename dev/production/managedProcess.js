const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');

const { LOOPBACK_ADDRESS } = require('../harness/ports');
const { waitUntil } = require('../harness/waitUntil');

async function probeListener(port) {
  const socket = net.connect(port, LOOPBACK_ADDRESS);
  await once(socket, 'connect');
  socket.destroy();
  return true;
}

/**
 * A child process that can be stopped and started again. `command` is the executable followed by
 * its arguments. `start` resolves once the process listens on `port`, if it has one.
 */
function createManagedProcess({ command, port, spawnOptions, logPath }) {
  let child = null;

  const isRunning = () => child?.exitCode === null && child.signalCode === null;
  const readLog = () => fs.readFileSync(logPath, 'utf8');

  async function start() {
    if (isRunning()) return;
    fs.mkdirSync(path.dirname(logPath), { recursive: true });
    const logFile = fs.openSync(logPath, 'a');
    const stdio = ['ignore', logFile, logFile];
    child = spawn(command[0], command.slice(1), { ...spawnOptions, stdio });
    fs.closeSync(logFile);
    await once(child, 'spawn');
    if (port) await waitUntil(`port ${port} is open`, () => !isRunning() || probeListener(port));
    if (!isRunning()) throw new Error(`${command[0]} exited during start-up:\n${readLog()}`);
  }

  async function stop() {
    if (!isRunning()) return;
    child.kill('SIGTERM');
    await once(child, 'exit');
  }

  return { start, stop, readLog, getPid: () => child.pid };
}

module.exports = { createManagedProcess };
