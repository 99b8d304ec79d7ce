import {test as base, expect} from '@playwright/test';
import express from 'express';

import {
  createMigratedDatabase,
  emptyTables,
  type ScratchDatabase,
} from '../../dev/database/databases';
import {createDevBackend} from '../../dev/server/devBackend';
import {worldAt} from '../../dev/testing/world';
import {createDrizzleStores} from '../../server/src/database/drizzleStores';
import {listen} from '../../server/src/http/listen';
import {Phone} from './Phone';

type Backend = ReturnType<typeof createDevBackend> & ReturnType<typeof worldAt>;

interface Fixtures {
  /** The real server, on an empty PostgreSQL database. */
  server: Backend;
  phone: Phone;
  /** Moves the clock of both. */
  pass(ms: number): Promise<void>;
  /** The same, with the app in the background meanwhile. */
  stayAway(ms: number): Promise<void>;
}

export const test = base.extend<Fixtures, {database: ScratchDatabase}>({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
    async ({}, provide) => {
      const database = await createMigratedDatabase();
      await provide(database);
      await database.drop();
    },
    {scope: 'worker'},
  ],

  async server({database: {pool}}, provide) {
    const empty = () => emptyTables(pool);
    await empty();
    const preview = express.static(process.env.PREVIEW_FOLDER!);
    const backend = createDevBackend(
      {stores: createDrizzleStores(pool), empty},
      preview,
    );
    const listener = await listen(backend.app, 0, '127.0.0.1');
    await provide({
      ...backend,
      ...worldAt(`http://127.0.0.1:${listener.port}`, backend.context),
    });
    await listener.close(0);
    // A request that is still running would deadlock with the next emptying.
    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  },

  async phone({page, server}, provide) {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      const isFailedRequest = message
        .text()
        .startsWith('Failed to load resource');
      if (message.type() === 'error' && !isFailedRequest)
        problems.push(message.text());
    });
    page.on('request', request => {
      if (!request.url().startsWith(server.url)) problems.push(request.url());
    });

    await provide(new Phone(page, server.url));
    await page.unrouteAll({behavior: 'ignoreErrors'});
    expect(problems).toEqual([]);
  },

  pass: ({server: {context}, phone}, provide) =>
    provide(async ms => {
      context.clock.advance(ms);
      await phone.set({clockOffsetMs: context.clock.offsetMs});
    }),

  stayAway: ({phone, pass}, provide) =>
    provide(async ms => {
      await phone.set({isInFront: false});
      await pass(ms);
      await phone.set({isInFront: true});
    }),
});

export {expect};
