import express, {type Handler, Router} from 'express';
import {pino} from 'pino';

import {nearestFirst, systemClock} from '@hitoiki/domain';

import {ownProfile} from '../../server/src/accounts/record';
import {openSession} from '../../server/src/accounts/sessions';
import {createApp} from '../../server/src/app';
import {runDailyJob} from '../../server/src/dailyJob/rules';
import type {Geocoder} from '../../server/src/geocoding/geocoder';
import type {Stores} from '../../server/src/stores';
import {type DevState, type Network, NETWORKS} from '../controls';
import {buildersFor} from '../sample/builders';
import {DISTRICTS} from '../sample/inventSpot';
import {TEST_LOGINS} from '../sample/logins';
import {seedSampleData} from '../sample/seed';
import {faults} from './faults';
import {createOutbox, movableClock} from './standIns';

export interface DevStorage {
  stores: Stores;
  empty(): Promise<void>;
  /** Where the clock stood last time, for storage that outlives the process. */
  clockOffsetMs?: number;
  saveClockOffset?(ms: number): Promise<void>;
}

const inventedAddresses: Geocoder = {
  async addressAt(position) {
    const {ward, name} = nearestFirst(Object.values(DISTRICTS), position)[0]!;
    const block = (degrees: number) =>
      (Math.floor(Math.abs(degrees) * 5000) % 30) + 1;
    return `${ward}${name}${block(position.lat)}-${block(position.lng)}`;
  },
};

/** The real server with stand-ins handed in, its controls, and the preview. */
export function createDevBackend(storage: DevStorage, preview: Handler) {
  const {stores} = storage;
  const clock = movableClock(systemClock);
  clock.offsetMs = storage.clockOffsetMs ?? 0;
  const context = {stores, clock};
  const outbox = createOutbox();
  const conditions = {network: 'normal' as Network};

  async function setClockOffset(ms: number) {
    clock.offsetMs = ms;
    await storage.saveClockOffset?.(ms);
  }

  const controls = Router()
    .get('/state', (_req, res) => {
      res.json({
        ...conditions,
        clockOffsetMs: clock.offsetMs,
        codes: outbox.codes.slice(0, 5),
      } satisfies DevState);
    })
    .post('/network/:name', (req, res) => {
      conditions.network =
        NETWORKS.find(name => name === req.params.name) ?? 'normal';
      res.json({});
    })
    .post('/clock/:ms', async (req, res) => {
      await setClockOffset(clock.offsetMs + (Number(req.params.ms) || 0));
      res.json({});
    })
    .post('/daily-job', async (_req, res) => {
      res.json({recounted: await runDailyJob(context)});
    })
    .post('/reset', async (_req, res) => {
      await storage.empty();
      await setClockOffset(0);
      await seedSampleData(context);
      res.json({});
    });

  for (const login of TEST_LOGINS) {
    controls.post(`/sign-in/${login.email}`, async (_req, res) => {
      const user =
        (await stores.users.findByMailbox(login.email)) ??
        (await buildersFor(context).addUser(login));
      res.json({
        token: await openSession(stores, user.id, clock.now()),
        user: ownProfile(user),
      });
    });
  }

  const api = createApp({
    ...context,
    mailer: outbox,
    geocoder: inventedAddresses,
    log: pino({level: 'warn'}),
    proxyHops: 0,
  });
  const app = express()
    .use(preview)
    .use('/dev', controls)
    .use(
      faults(() => conditions.network),
      api,
    );
  return {app, context, outbox, conditions};
}
