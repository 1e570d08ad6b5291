import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { waitUntil } from '../harness/waitUntil';

const runCommand = promisify(execFile);

const PSQL_OPTIONS = ['--no-psqlrc', '--quiet', '--tuples-only', '--no-align'];
const SERVER_CONNECTIONS = `pg_stat_activity WHERE datname = current_database()
  AND backend_type = 'client backend' AND application_name <> 'psql'`;

async function runQuery(stack, statement) {
  const commandArguments = [...PSQL_OPTIONS, '--command', statement];
  const { stdout } = await runCommand('psql', [
    ...commandArguments,
    stack.environment.DATABASE_URL,
  ]);
  return stdout.trim();
}

export async function dropDatabaseConnections(stack) {
  await runQuery(stack, `SELECT pg_terminate_backend(pid) FROM ${SERVER_CONNECTIONS}`);
}

/** Kills the child processes of the stack's gunicorn master, which then starts new ones. */
export async function killApiWorkers(stack) {
  const { stdout } = await runCommand('pgrep', ['-P', stack.processes.api.getPid()]);
  for (const pid of stdout.trim().split('\n')) process.kill(Number(pid), 'SIGKILL');
}

/**
 * Calls `startPush`, then `injectFault` while that push has changed an item but has not committed.
 * A lock on the table of operation results holds the push at that point.
 */
export async function interruptPush(stack, startPush, injectFault) {
  const session = spawn('psql', [...PSQL_OPTIONS, stack.environment.DATABASE_URL]);
  try {
    session.stdin.write('BEGIN; LOCK sync_operationresult IN EXCLUSIVE MODE; SELECT 1;\n');
    await once(session.stdout, 'data');
    await startPush();
    await waitUntil('the push waits for the lock', () =>
      runQuery(stack, `SELECT pid FROM ${SERVER_CONNECTIONS} AND wait_event = 'relation'`),
    );
    await injectFault(stack);
  } finally {
    session.stdin.end();
    await once(session, 'exit');
  }
}
