import {pino} from 'pino';

import {type AppParts, createApp} from '../../server/src/app';
import {createDrizzleStores} from '../../server/src/database/drizzleStores';
import {listen} from '../../server/src/http/listen';
import type {Stores} from '../../server/src/stores';
import {
  createMigratedDatabase,
  emptyTables,
  type ScratchDatabase,
} from '../database/databases';
import {createMemoryStores} from '../memory/memoryStores';
import {createOutbox, movableClock} from '../server/standIns';
import {worldAt} from './world';

/** Where the clock of every test stands until the test moves it. */
export const START = Date.parse('2027-01-08T03:40:00.000Z');

async function startApi(stores: Stores, parts: Partial<AppParts>) {
  const clock = movableClock({now: () => START});
  const outbox = createOutbox();
  const logLines: string[] = [];
  const log = pino({}, {write: line => logLines.push(line)});
  const server = await listen(
    createApp({stores, clock, mailer: outbox, log, proxyHops: 1, ...parts}),
    0,
    '127.0.0.1',
  );
  const world = worldAt(`http://127.0.0.1:${server.port}`, {stores, clock});
  return {...world, clock, outbox, logLines, server};
}

export type TestApi = Awaited<ReturnType<typeof startApi>>;

/** A fresh server for each test. The object is filled in as each one starts. */
export function apiOn(
  freshStores: () => Stores | Promise<Stores>,
  parts: () => Partial<AppParts> = () => ({}),
): TestApi {
  const api = {} as TestApi;
  beforeEach(async () => {
    Object.assign(api, await startApi(await freshStores(), parts()));
  });
  afterEach(() => api.server.close(0));
  return api;
}

/** A database of the suite's own, emptied before each test. */
export function suiteDatabase(): ScratchDatabase {
  const database = {} as ScratchDatabase;
  beforeAll(async () => {
    Object.assign(database, await createMigratedDatabase());
  });
  beforeEach(() => emptyTables(database.pool));
  afterAll(() => database.drop());
  return database;
}

export function apiOnPostgres(database = suiteDatabase()): TestApi {
  return apiOn(() => createDrizzleStores(database.pool));
}

/** Runs the same tests on PostgreSQL and on the in-memory fake. */
export function onBothStores(suite: (api: TestApi) => void): void {
  describe('on PostgreSQL', () => suite(apiOnPostgres()));
  describe('in memory', () => suite(apiOn(() => createMemoryStores())));
}
