import {userInfo} from 'node:os';
import path from 'node:path';

import dotenv from 'dotenv';

dotenv.config({path: path.join(__dirname, '.env')});

const {env} = process;

export const devSettings = {
  databaseUrl:
    env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres`,
  chromiumPath: env.CHROMIUM_PATH,
  host: env.HOST || '127.0.0.1',
  port: Number(env.PORT || 8080),
};
