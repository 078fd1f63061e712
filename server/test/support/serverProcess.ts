import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { createScratchStore } from './scratchStore';

type Environment = Record<string, string | undefined>;

// The app's tests run from mobile/, and all others from the root.
export const COMMAND = resolve(existsSync('server') ? '.' : '..', 'dist/server/main.js');
const OUTPUT_KEPT = 200_000;

/** Starts the built `local-gigs` with these settings and no others. */
function launch(args: string[], env: Environment, command = COMMAND) {
  const child = spawn(process.execPath, [command, ...args], { env: { PATH: process.env.PATH, ...env } });
  const printed = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name]
      .setEncoding('utf8')
      .on('data', (text) => (printed[name] = (printed[name] + text).slice(-OUTPUT_KEPT)));
  }
  const exited = once(child, 'close').then(() => ({ code: child.exitCode, ...printed }));
  return { child, printed, exited };
}

export function runCommand(args: string[], env: Environment, input = '') {
  const { child, exited } = launch(args, env);
  child.stdin.end(input);
  return exited;
}

async function serve(args: string[], env: Environment, command: string) {
  const running = launch(['serve', ...args], env, command);
  const url = await new Promise<string>((resolveUrl, reject) => {
    running.child.stdout.on('data', function findUrl() {
      const found = /running at (\S+) /.exec(running.printed.stdout)?.[1];
      if (!found) return;
      running.child.stdout.off('data', findUrl);
      resolveUrl(found);
    });
    void running.exited.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return { ...running, url };
}

/** The real server in a process of its own, on a new store unless `env` names one with DATA_DIR. */
export async function startServerProcess({
  env: given = {} as Environment,
  args = [] as string[],
  command = COMMAND,
} = {}) {
  const store = given.DATA_DIR ? undefined : await createScratchStore();
  const env: Environment = { PORT: '0', RATE_LIMITS: 'off', ...store?.env, ...given };
  let running = await serve(args, env, command);
  const { url } = running;

  function kill(signal: NodeJS.Signals = 'SIGKILL') {
    running.child.kill(signal);
    return running.exited;
  }

  return {
    url,
    env,
    pid: () => running.child.pid,
    output: () => running.printed.stdout + running.printed.stderr,
    kill,
    /** Starts again after `kill`, on the same port and store. */
    async start() {
      running = await serve(args, { ...env, PORT: new URL(url).port }, command);
    },
    async close() {
      await kill();
      await store?.remove();
    },
  };
}
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
