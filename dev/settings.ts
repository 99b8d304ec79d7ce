import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import path from 'node:path';

import dotenv from 'dotenv';

dotenv.config({path: path.join(__dirname, '.env')});

const {env} = process;

// Linux packages let the current user in by the socket, but not over TCP.
const SOCKETS = '/var/run/postgresql';

function localServerUrl(): string {
  const role = encodeURIComponent(userInfo().username);
  const bySocket = existsSync(`${SOCKETS}/.s.PGSQL.5432`)
    ? `?host=${SOCKETS}`
    : '';
  return `postgres://${role}@localhost/postgres${bySocket}`;
}

export const devSettings = {
  databaseUrl: env.DATABASE_URL || localServerUrl(),
  chromiumPath: env.CHROMIUM_PATH,
  host: env.HOST || '127.0.0.1',
  port: Number(env.PORT || 8080),
};
