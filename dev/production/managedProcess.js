const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');

const { LOOPBACK_ADDRESS } = require('../harness/ports');
const { waitUntil } = require('../harness/waitUntil');

const RESTART_DELAY_MS = 2000;

async function probeListener(port) {
  const socket = net.connect(port, LOOPBACK_ADDRESS);
  await once(socket, 'connect');
  socket.destroy();
  return true;
}

/**
 * A child process that is restarted if it exits, as by `Restart=always` in the systemd units.
 * `command` is the executable followed by its arguments. `start` resolves once the process listens
 * on `port`, if it has one.
 */
function createManagedProcess({ command, port, spawnOptions, logPath }) {
  let child = null;
  let restartTimer = null;

  const isRunning = () => child?.exitCode === null && child.signalCode === null;
  const readLog = () => fs.readFileSync(logPath, 'utf8');

  function spawnChild() {
    const logFile = fs.openSync(logPath, 'a');
    const stdio = ['ignore', logFile, logFile];
    child = spawn(command[0], command.slice(1), { ...spawnOptions, stdio });
    child.once('exit', scheduleRestart);
    fs.closeSync(logFile);
  }

  function scheduleRestart() {
    restartTimer = setTimeout(spawnChild, RESTART_DELAY_MS);
  }

  async function start() {
    if (child) return;
    fs.mkdirSync(path.dirname(logPath), { recursive: true });
    spawnChild();
    await once(child, 'spawn');
    if (port) await waitUntil(`port ${port} is open`, () => !isRunning() || probeListener(port));
    if (!isRunning()) throw new Error(`${command[0]} exited during start-up:\n${readLog()}`);
  }

  async function stop() {
    clearTimeout(restartTimer);
    if (isRunning()) {
      child.off('exit', scheduleRestart).kill('SIGTERM');
      await once(child, 'exit');
    }
    child = null;
  }

  return { start, stop, readLog, getPid: () => child.pid };
}

module.exports = { createManagedProcess };
