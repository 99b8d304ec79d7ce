import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

const DIST = path.join(__dirname, '../../server/dist');

type Settings = Record<string, string>;

/** Every setting is given, so that none can come from a real server/.env. */
const SETTINGS: Settings = {
  DATABASE_URL: '',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Hitoiki <no-reply@example.test>',
  TRUST_PROXY: '1',
  HOST: '127.0.0.1',
  PORT: '0',
  GEOCODER_URL: '',
  LOG_LEVEL: 'info',
};

export interface Ending {
  exitCode: unknown;
  stdout: string;
  stderr: string;
}

export function runBuilt(
  script: 'main' | 'admin',
  settings: Settings,
  args: string[] = [],
) {
  return new Promise<Ending>(resolve => {
    execFile(
      process.execPath,
      [path.join(DIST, script), ...args],
      {env: {...process.env, ...SETTINGS, ...settings}},
      (error, stdout, stderr) =>
        resolve({exitCode: error?.code ?? 0, stdout, stderr}),
    );
  });
}

export function runAdmin(databaseUrl: string, ...args: string[]) {
  return runBuilt('admin', {DATABASE_URL: databaseUrl}, args);
}

/** Starts a server whose first line of output is JSON that gives its port. */
export async function startServerProcess(
  settings: Settings,
  args = [path.join(DIST, 'main')],
) {
  const child = spawn(process.execPath, args, {
    env: {...process.env, ...SETTINGS, ...settings},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([code]) => code as number | null);
  const [line] = await Promise.race([
    once(createInterface(child.stdout), 'line') as Promise<[string]>,
    exited.then(() => Promise.reject(new Error('The server did not start.'))),
  ]);

  return {
    url: `http://127.0.0.1:${(JSON.parse(line) as {port: number}).port}`,
    pid: child.pid!,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
