import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { DEV_ENVIRONMENT } from '../../../dev/server/devServices';

function buildEnvironment(server, overrides) {
  const { DATABASE_URL, PUBLIC_URL, SMTP_URL } = server.context.settings;
  return {
    ...process.env,
    ...DEV_ENVIRONMENT,
    DATABASE_URL,
    PUBLIC_URL,
    SMTP_URL,
    NODE_ENV: 'production',
    ROLE: 'worker',
    ...overrides,
  };
}

/** Runs a built entry point, `admin` or `main`, until it exits. */
export function runProductionCommand(
  server,
  [entryName, ...commandArguments],
  environment = {},
) {
  return new Promise(resolve => {
    execFile(
      process.execPath,
      [`server/dist/${entryName}.js`, ...commandArguments],
      { env: buildEnvironment(server, environment), timeout: 120_000 },
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

/**
 * Starts the built server on the database of a `startTestServer` server, as a worker unless
 * `environment` sets ROLE. The process is killed when the test ends. While it runs, avoid
 * `server.runJobs` and `server.readMail`, which would run its jobs in the test process.
 */
export async function spawnProductionProcess(server, environment = {}) {
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    env: buildEnvironment(server, environment),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const logLines = [];
  const exited = once(child, 'exit');

  async function sendSignal(signal) {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  }

  onTestFinished(() => sendSignal('SIGKILL'));
  await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      if (line.includes('Worksprig started')) {
        resolve();
      }
    });
    exited.then(([exitCode]) =>
      reject(new Error(`server/dist/main.js exited with code ${exitCode}`)),
    );
  });

  return {
    logLines,
    /** `kill -9`. */
    kill: () => sendSignal('SIGKILL'),
    /** A graceful stop. Resolves to the exit code. */
    stop: () => sendSignal('SIGTERM'),
  };
}
