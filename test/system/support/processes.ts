/** Child processes and free loopback ports. */
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

export function startProcess([command, ...args]: string[], options = {}) {
  const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
  let output = '';
  let hasExited = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  child.on('error', error => (output += error.message));
  const exitCode = new Promise(resolve => child.on('close', resolve)).finally(
    () => (hasExited = true)
  );

  return {
    pid: child.pid,
    getOutput: () => output,
    /** Resolves with the first truthy result of `check`. Rejects if the process exits first. */
    async waitUntil(check: (output: string) => unknown) {
      while (!hasExited) {
        const result = await check(output);
        if (result) return result;
        await waitForTimeout(50);
      }
      throw new Error(`${command} exited:\n${output}`);
    },
    /** Resolves with the exit code. */
    kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Each worker has its own block below the ephemeral range, so a port stays free until used. */
let nextPort = 20_000 + Number(process.env.VITEST_POOL_ID) * 1000 + randomInt(900);

export async function findFreePort() {
  const port = nextPort++;
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return findFreePort();
  }
  await once(server.close(), 'close');
  return port;
}
